import type { LiveTotals } from "@ski/shared/track";
import { View } from "react-native";
import { Figure } from "@/components/ui";
import { useRecorder } from "@/stores/recording";
import * as strings from "@/strings";
import { formatDuration, formatKm, formatPace } from "@/strings/format";
import { useLook } from "@/theme";

const READOUTS = {
  time: (totals) => formatDuration(totals.elapsedSec),
  distance: (totals) => formatKm(totals.distanceM),
  pace: (totals) => formatPace(totals.currentPaceSecPerKm),
  lastKm: (totals) => formatPace(totals.lastKmSec),
} satisfies Record<string, (totals: LiveTotals) => string>;
type Readout = keyof typeof READOUTS;

/** Renders again only when the text changes. */
export const useReadout = (name: Readout): string =>
  useRecorder(({ totals }) => READOUTS[name](totals));

function LiveFigure({ name, minWidth }: { name: Readout; minWidth: `${number}%` }) {
  const value = useReadout(name);
  return (
    <View style={{ minWidth }}>
      <Figure size="live" label={strings.recording[name]} value={value} testID={`live-${name}`} />
    </View>
  );
}

/** The left column has room for hours, so that nothing moves as the session grows. */
export function LiveFigures() {
  const { tw } = useLook();
  return (
    <View style={tw`flex-row flex-wrap gap-x-2 gap-y-3`}>
      <LiveFigure name="time" minWidth="55%" />
      <LiveFigure name="distance" minWidth="40%" />
      <LiveFigure name="pace" minWidth="55%" />
      <LiveFigure name="lastKm" minWidth="40%" />
    </View>
  );
}
