import { TRAIL_CASING, TRAIL_LINES, type TrailTone } from "@ski/map";
import Svg, { Path } from "react-native-svg";
import { useLook } from "@/theme";

const STROKE = "M4 5H32";

/** A piece of trail line as the map draws it. Words always go with it. */
export function LineSwatch({ tone }: { tone: TrailTone }) {
  const casing = TRAIL_CASING[useLook().scheme];
  const { colour, width, dash } = TRAIL_LINES[tone];
  return (
    <Svg width={36} height={10} aria-hidden>
      <Path d={STROKE} stroke={casing.colour} strokeWidth={casing.width} strokeLinecap="round" />
      <Path
        d={STROKE}
        stroke={colour}
        strokeWidth={width}
        strokeDasharray={dash.length > 0 ? dash : undefined}
      />
    </Svg>
  );
}
