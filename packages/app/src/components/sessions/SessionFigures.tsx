import { paceOf } from "@ski/shared";
import { View } from "react-native";
import { Figure } from "@/components/ui";
import * as strings from "@/strings";
import { formatDuration, formatKm, formatNumber, formatPace } from "@/strings/format";
import { useLook } from "@/theme";

interface Props {
  session: {
    distanceM: number;
    movingSec: number;
    elapsedSec?: number | null;
    ascentM?: number | null;
  };
  /** Distance, time and pace only, in one row of a card. */
  compact?: boolean;
}

export function SessionFigures({ session, compact }: Props) {
  const { tw } = useLook();
  const { common, sessions } = strings;
  const { distanceM, movingSec, elapsedSec, ascentM } = session;
  const pace = paceOf(session);
  const figures = [
    { testID: "distance", label: common.distance, value: formatKm(distanceM), unit: "km" },
    { testID: "moving-time", label: common.movingTime, value: formatDuration(movingSec) },
    {
      testID: "pace",
      label: common.averagePace,
      value: formatPace(pace),
      unit: pace === null ? undefined : "/km",
    },
    !compact &&
      elapsedSec != null && {
        testID: "elapsed-time",
        label: sessions.elapsedTime,
        value: formatDuration(elapsedSec),
      },
    !compact &&
      ascentM != null && {
        testID: "ascent",
        label: sessions.ascent,
        value: formatNumber(ascentM),
        unit: "m",
      },
  ].filter((figure) => figure !== false);

  return (
    <View style={tw.style("flex-row flex-wrap gap-y-3", compact && "gap-x-2")}>
      {figures.map((figure) => (
        <View key={figure.testID} style={compact ? tw`grow` : tw`min-w-1/3 pr-1`}>
          <Figure {...figure} size={compact ? "compact" : "regular"} />
        </View>
      ))}
    </View>
  );
}
