import { View } from "react-native";
import { Card, Icon, Section, Text, type IconName } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";

const STATEMENTS: [keyof typeof strings.privacy.statements, IconName][] = [
  ["position", "location-outline"],
  ["private", "lock-closed-outline"],
  ["shared", "people-outline"],
  ["reports", "snow-outline"],
  ["tracking", "eye-off-outline"],
];

export function PrivacySummary() {
  const { tw } = useLook();
  const { privacy } = strings;
  return (
    <>
      <Section title={privacy.whatLeaves}>
        <Card>
          {STATEMENTS.map(([key, icon]) => (
            <View key={key} style={tw`flex-row gap-3`}>
              <Icon name={icon} size={20} color="brandInk" />
              <Text variant="meta" style={tw`flex-1`}>
                {privacy.statements[key]}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
      <Section title={privacy.mapData}>
        <Text variant="meta" color="muted">
          {privacy.credits}
        </Text>
      </Section>
    </>
  );
}
