import type { ProfilePoint } from "@ski/shared/track";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/ui";
import { formatKm, formatNumber } from "@/strings/format";
import { useLook } from "@/theme";

const WIDTH = 300;
const HEIGHT = 96;
const INSET = 2;
/** A smaller range would draw flat ground as mountains. */
const LEAST_RANGE_M = 20;

/** Height over distance. `label` is what a screen reader hears instead. */
export function ElevationChart({ points, label }: { points: ProfilePoint[]; label: string }) {
  const { tw, colors } = useLook();
  const lengthM = points.at(-1)?.distanceM;
  if (!lengthM) return null;
  const heights = points.map(({ altM }) => altM);
  const low = Math.min(...heights);
  const high = Math.max(...heights, low + LEAST_RANGE_M);
  const line = points
    .map(({ distanceM, altM }) => {
      const y = INSET + ((high - altM) / (high - low)) * (HEIGHT - 2 * INSET);
      return `${((distanceM / lengthM) * WIDTH).toFixed(1)} ${y.toFixed(1)}`;
    })
    .join("L");
  const axis = (text: string) => (
    <Text variant="small" color="muted">
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={label} style={tw`flex-row gap-2`}>
      <View style={[tw`items-end justify-between self-start`, { minHeight: HEIGHT }]}>
        {axis(`${formatNumber(high)} m`)}
        {axis(`${formatNumber(low)} m`)}
      </View>
      <View style={tw`flex-1 gap-1`}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`M0 ${HEIGHT}L${line}V${HEIGHT}Z`} fill={colors.brandTint} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={colors.brand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={tw`flex-row justify-between`}>
          {axis("0")}
          {axis(`${formatKm(lengthM, 1)} km`)}
        </View>
      </View>
    </View>
  );
}
