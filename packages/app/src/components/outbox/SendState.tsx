import { View } from "react-native";
import { Button, Notice, Pill } from "@/components/ui";
import { outbox } from "@/services/outbox";
import type { OutboxItem } from "@/services/outbox/createOutbox";
import { showError } from "@/stores/toast";
import * as strings from "@/strings";
import { reasonFor } from "@/strings/errors";
import { useLook } from "@/theme";

export function WaitingPill() {
  return <Pill tone="warning" icon="time-outline" label={strings.outbox.waiting} />;
}

/** "Waiting to send", or why the server refused, with the two ways on. */
export function SendState({ item }: { item: OutboxItem }) {
  const { tw } = useLook();
  if (!item.refusal) return <WaitingPill />;
  return (
    <Notice tone="danger" text={`${strings.outbox.notSent}. ${reasonFor(item.refusal)}`}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={strings.outbox.sendAgain}
          onPress={() => outbox.retry(item).catch(showError)}
          style={tw`grow bg-surface`}
        />
        <Button
          variant="secondary"
          label={strings.common.remove}
          onPress={() => outbox.remove(item).catch(showError)}
          style={tw`grow bg-surface`}
        />
      </View>
    </Notice>
  );
}
