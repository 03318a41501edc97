import { PROFILE_STEP_M, type Trail } from "@ski/shared";
import { View } from "react-native";
import { ElevationChart } from "@/components/sessions/ElevationChart";
import { Card, Figure, Notice, Section, Text } from "@/components/ui";
import { steepestDescent } from "@/services/trails/routes";
import * as strings from "@/strings";
import { formatNumber } from "@/strings/format";
import { useLook } from "@/theme";

export function Gradient({ profile }: { profile: number[] }) {
  const { trails } = strings;
  if (profile.length < 2) {
    return (
      <Section title={trails.gradient}>
        <Notice text={trails.gradientUnknown} />
      </Section>
    );
  }
  const [low, high] = [Math.min(...profile), Math.max(...profile)];
  return (
    <Section title={trails.gradient}>
      <Card>
        <ElevationChart
          points={profile.map((altM, index) => ({ altM, distanceM: index * PROFILE_STEP_M }))}
          label={trails.profileLabel(formatNumber(low), formatNumber(high))}
        />
        <View>
          <Figure
            label={trails.steepestDescent}
            value={formatNumber(steepestDescent(profile))}
            unit="%"
          />
          <Text variant="meta" color="muted">
            {trails.steepestNote(PROFILE_STEP_M)}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

function crossingsText({ geometry, crossings }: Trail): string {
  if (crossings.length > 0) return formatNumber(crossings.length);
  // Crossings are found along the line, so without one nothing is known of them.
  return geometry ? strings.trails.noCrossings : strings.trails.unknown;
}

export function CrossingsAndWidth({ route }: { route: Trail }) {
  const { tw } = useLook();
  const { trails } = strings;
  const width = route.widthM === null ? trails.unknown : `${formatNumber(route.widthM, 1)} m`;
  return (
    <Section title={trails.route}>
      <Card>
        <View style={tw`flex-row flex-wrap gap-3`}>
          <Figure size="compact" label={trails.crossings} value={crossingsText(route)} />
          <Figure size="compact" label={trails.width} value={width} />
        </View>
        <Text variant="meta" color="muted">
          {trails.routeNote}
        </Text>
      </Card>
    </Section>
  );
}
