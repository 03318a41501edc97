import { useMutation } from "@tanstack/react-query";
import { FlatList, View } from "react-native";
import { SignInNotice } from "@/components/account/SignInNotice";
import { Button, EmptyState, Notice, Screen } from "@/components/ui";
import { outbox } from "@/services/outbox";
import { useSignInExpired } from "@/stores/account";
import { useConnection } from "@/stores/connection";
import { showProblem } from "@/stores/toast";
import { useAllUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { UnsentCard } from "./UnsentCard";

async function sendNow() {
  await outbox.flush();
  if (outbox.unsent().some((item) => !item.refusal)) showProblem(strings.outbox.stillWaiting);
}

export function UnsentScreen() {
  const { tw } = useLook();
  const texts = strings.outbox;
  const items = useAllUnsent();
  const isOnline = useConnection((state) => state.isOnline);
  const isExpired = useSignInExpired();
  const sending = useMutation({ mutationFn: sendNow });
  const waiting = items.filter((item) => !item.refusal);
  const refused = items.filter((item) => item.refusal);

  return (
    <Screen
      title={texts.title}
      scroll={false}
      footer={
        waiting.length > 0 &&
        isOnline &&
        !isExpired && (
          <Button label={texts.sendNow} busy={sending.isPending} onPress={sending.mutate} />
        )
      }
    >
      <FlatList
        // What needs a decision comes first.
        data={[...refused, ...waiting]}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <UnsentCard item={item} />}
        contentContainerStyle={tw`w-full max-w-2xl grow gap-3 self-center p-4`}
        ListHeaderComponent={
          isExpired || (!isOnline && waiting.length > 0) ? (
            <View style={tw`gap-3`}>
              <SignInNotice />
              {!isOnline && <Notice icon="cloud-offline-outline" text={texts.offline} />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="cloud-done-outline" title={texts.allSent} body={texts.allSentBody} />
        }
      />
    </Screen>
  );
}
