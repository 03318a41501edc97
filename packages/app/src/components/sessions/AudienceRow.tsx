import { useState } from "react";
import { View } from "react-native";
import { Button, CheckRow, Icon, Sheet, Text, Touchable } from "@/components/ui";
import type { Audience } from "@/stores/audience";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** Sits beside the Share button and names the new followers whom sharing lets in. */
export function AudienceRow({ audience: { waiting, letIn, choose } }: { audience: Audience }) {
  const { tw } = useLook();
  const { sharing } = strings;
  const [isChoosing, setChoosing] = useState(false);
  if (waiting.length === 0) return null;
  const close = () => setChoosing(false);
  const leftOut = waiting.length - letIn.length;
  const sentences = [
    letIn.length > 0 && sharing.lettingIn(letIn.map(({ displayName }) => displayName).join(", ")),
    leftOut > 0 && sharing.leftOut(leftOut),
  ];

  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={tw`min-h-12 flex-row items-center gap-2`}>
        <Icon name="person-add-outline" size={20} color="muted" />
        <Text variant="meta" maxFontSizeMultiplier={1.3} style={tw`flex-1`}>
          {sentences.filter(Boolean).join(". ")}
        </Text>
        <Icon name="chevron-forward" size={20} color="muted" />
      </Touchable>
      {isChoosing && (
        <Sheet
          title={sharing.newFollowers}
          onClose={close}
          footer={<Button label={sharing.done} onPress={close} />}
        >
          <Text color="muted">{sharing.chooseBody}</Text>
          <View>
            {waiting.map((person) => (
              <CheckRow
                key={person.id}
                title={person.displayName}
                detail={`@${person.username}`}
                checked={letIn.includes(person)}
                onChange={(checked) => choose(person, checked)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
