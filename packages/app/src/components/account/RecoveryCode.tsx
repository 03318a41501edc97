import { Stack } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Button, EmptyState, Notice, Screen, Text } from "@/components/ui";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { useLook } from "@/theme";

interface Props {
  code: string;
  replacesOld: boolean;
  onSaved: () => void;
}

/** The code can never be shown again, so only its button leaves this screen. */
export function RecoveryCode({ code, replacesOld, onSaved }: Props) {
  const { tw } = useLook();
  const { account } = strings;
  const [isSaved, setSaved] = useState(false);
  usePreventRemove(!isSaved, () => showProblem(account.codeHeading));

  // From an effect, so that the guard above has been lifted.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  return (
    <Screen
      title={account.recoveryCode}
      footer={<Button label={account.codeSaved} onPress={() => setSaved(true)} />}
    >
      <Stack.Screen options={{ headerBackVisible: false }} />
      <View style={tw`gap-3`}>
        <EmptyState icon="key-outline" title={account.codeHeading} body={account.codeBody} />
        <View style={tw`rounded-card border border-outline bg-sunken px-3 py-5`}>
          <Text selectable testID="recovery-code" variant="heading" style={tw`text-center`}>
            {code}
          </Text>
        </View>
        <Notice tone="warning" text={replacesOld ? account.codeReplaced : account.codeShownOnce} />
      </View>
    </Screen>
  );
}
