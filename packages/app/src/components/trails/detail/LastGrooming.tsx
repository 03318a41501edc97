import { View } from "react-native";
import { Card, Section, Text } from "@/components/ui";
import { useGrooming } from "@/queries/latestGrooming";
import { toneOf } from "@/services/trails/grooming";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";
import { LineSwatch } from "../LineSwatch";
import { groomingText } from "../wording";

export function LastGrooming({ trailId }: { trailId: string }) {
  const { tw } = useLook();
  const grooming = useGrooming(trailId);
  const now = useNow();
  return (
    <Section title={strings.trails.lastGrooming}>
      <Card style={tw`flex-row items-center`}>
        <LineSwatch tone={toneOf("ski", grooming, now)} />
        <View style={tw`flex-1`}>
          <Text variant="strong">{groomingText(grooming, now)}</Text>
          {grooming && (
            <Text variant="meta" color="muted">
              {formatDayAndTime(grooming.lastGroomedAt)}
            </Text>
          )}
        </View>
      </Card>
    </Section>
  );
}
