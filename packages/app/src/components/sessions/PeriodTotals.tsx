import { useWindowDimensions, View } from "react-native";
import { Card, Figure, Text } from "@/components/ui";
import { seasonOf, weekOf, type Period } from "@/services/sessions/history";
import type { LocalSession } from "@/services/sessions/types";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatDuration, formatKm } from "@/strings/format";
import { useLook } from "@/theme";

const CARD_WIDTH = 144;

function PeriodCard({ label, period, testID }: { label: string; period: Period; testID: string }) {
  const { tw } = useLook();
  const { fontScale } = useWindowDimensions();
  const { count, distanceM, movingSec, bySport } = period;
  return (
    <Card testID={testID} style={[tw`grow gap-2`, { flexBasis: CARD_WIDTH * fontScale }]}>
      <View>
        <Figure label={label} value={formatKm(distanceM, 1)} unit="km" />
        <Text variant="meta" color="muted">
          {`${strings.sessions.count(count)} · ${formatDuration(movingSec)}`}
        </Text>
      </View>
      {bySport.length > 0 && (
        <View style={tw`border-t border-line pt-2`}>
          {bySport.map(({ sport, distanceM }) => (
            <View key={sport} style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
              <Text variant="meta" color="muted">
                {strings.common.sports[sport]}
              </Text>
              <Text variant="small">{`${formatKm(distanceM, 1)} km`}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

export function PeriodTotals({ sessions }: { sessions: LocalSession[] }) {
  const { tw } = useLook();
  const now = useNow(10 * 60_000);
  const season = seasonOf(sessions, now);
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <PeriodCard testID="week" label={strings.sessions.week} period={weekOf(sessions, now)} />
      <PeriodCard testID="season" label={strings.sessions.season(season.years)} period={season} />
    </View>
  );
}
