import type { Position } from "@ski/shared";
import { boundsOf, METRES_PER_DEGREE, metresPerDegreeEast, previewLines } from "@ski/shared/track";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon } from "@/components/ui";
import { useLook } from "@/theme";

const MARGIN = 0.12;
const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** Draws lines as an SVG path, true to shape, at the scale that centres `frame` in a box. */
function pathMaker(frame: Position[][], boxWidth: number, boxHeight: number) {
  const [west, south, east, north] = boundsOf(frame.flat());
  const squeeze = metresPerDegreeEast((south + north) / 2) / METRES_PER_DEGREE;
  const fill = Math.max(((east - west) * squeeze) / boxWidth, (north - south) / boxHeight, 1e-9);
  const scale = (1 - 2 * MARGIN) / fill;
  const point = ([lon, lat]: Position) => {
    const x = boxWidth / 2 + (lon - (west + east) / 2) * squeeze * scale;
    const y = boxHeight / 2 - (lat - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return (lines: Position[][]) => lines.map((line) => `M${line.map(point).join("L")}`).join("");
}

interface Props {
  preview: string | null;
  /** The whole of which `preview` is a part, drawn dotted under it. */
  behind?: string | null;
  height?: number;
  /** "fill" takes the parent's width, for a card. */
  width?: number | "fill";
}

/** A session's shape without a map, cheap enough for every row of a list. */
export const TraceThumbnail = memo(function TraceThumbnail({
  preview,
  behind,
  height = 64,
  width = height,
}: Props) {
  const { tw, colors } = useLook();
  const boxWidth = width === "fill" ? height * 2 : width;
  const lines = preview ? previewLines(preview) : [];
  const whole = behind ? previewLines(behind) : lines;
  const pathOf = pathMaker(whole, boxWidth, height);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-lg bg-sunken`,
        { height, width: width === "fill" ? "100%" : width },
      ]}
    >
      {whole.length > 0 ? (
        <Svg width="100%" height={height} viewBox={`0 0 ${boxWidth} ${height}`} testID="trace">
          {behind && (
            <Path
              {...LINE}
              d={pathOf(whole)}
              stroke={colors.outline}
              strokeWidth={2}
              strokeDasharray="1 5"
            />
          )}
          {preview && (
            <Path
              {...LINE}
              d={pathOf(lines)}
              stroke={colors.brand}
              strokeWidth={height > 100 ? 3 : 2}
            />
          )}
        </Svg>
      ) : (
        <Icon name="snow-outline" color="muted" />
      )}
    </View>
  );
});
