import { useState, type ComponentProps } from "react";
import { View } from "react-native";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

interface Props extends ComponentProps<typeof Sheet> {
  hasTypedText: () => boolean;
}

/** A sheet that asks before it closes on typed text. It asks in its footer, as it covers dialogs. */
export function DraftSheet({ hasTypedText, onClose, footer, ...rest }: Props) {
  const { tw } = useLook();
  const { draft } = strings;
  const [isAsking, setAsking] = useState(false);
  const question = (
    <>
      <Notice tone="warning" text={draft.question} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button variant="secondary" label={draft.discard} onPress={onClose} style={tw`grow`} />
        <Button label={draft.keep} onPress={() => setAsking(false)} style={tw`grow`} />
      </View>
    </>
  );
  return (
    <Sheet
      onClose={() => (hasTypedText() ? setAsking(true) : onClose())}
      footer={isAsking ? question : footer}
      {...rest}
    />
  );
}
