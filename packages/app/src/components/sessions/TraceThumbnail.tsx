import { boundsOf, METRES_PER_DEGREE, metresPerDegreeEast, previewLines } from "@ski/shared/track";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon } from "@/components/ui";
import { useTheme } from "@/theme";

const MARGIN = 0.12;

/** The preview as an SVG path, centred in a box and true to shape. */
function pathOf(preview: string, boxWidth: number, boxHeight: number): string {
  const lines = previewLines(preview);
  const [west, south, east, north] = boundsOf(lines.flat());
  const squeeze = metresPerDegreeEast((south + north) / 2) / METRES_PER_DEGREE;
  const fill = Math.max(((east - west) * squeeze) / boxWidth, (north - south) / boxHeight, 1e-9);
  const scale = (1 - 2 * MARGIN) / fill;
  const x = (lon: number) =>
    (boxWidth / 2 + (lon - (west + east) / 2) * squeeze * scale).toFixed(1);
  const y = (lat: number) => (boxHeight / 2 - (lat - (south + north) / 2) * scale).toFixed(1);
  return lines
    .map((line) => `M${line.map(([lon, lat]) => `${x(lon)} ${y(lat)}`).join("L")}`)
    .join("");
}

interface Props {
  preview: string | null;
  height?: number;
  /** "fill" takes the parent's width, for a card. */
  width?: number | "fill";
}

/** A session's shape without a map, cheap enough for every row of a list. */
export const TraceThumbnail = memo(function TraceThumbnail({
  preview,
  height = 64,
  width = height,
}: Props) {
  const { tw, colors } = useTheme();
  const boxWidth = width === "fill" ? height * 2 : width;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-lg bg-sunken`,
        { height, width: width === "fill" ? "100%" : width },
      ]}
    >
      {preview ? (
        <Svg width="100%" height={height} viewBox={`0 0 ${boxWidth} ${height}`} testID="trace">
          <Path
            d={pathOf(preview, boxWidth, height)}
            fill="none"
            stroke={colors.brand}
            strokeWidth={height > 100 ? 3 : 2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="snow-outline" color="muted" />
      )}
    </View>
  );
});
