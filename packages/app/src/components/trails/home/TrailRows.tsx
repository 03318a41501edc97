import { router } from "expo-router";
import { View } from "react-native";
import { Icon, ListRow } from "@/components/ui";
import { useLatestGrooming } from "@/queries/latestGrooming";
import { trailTitle, type ListedTrail } from "@/services/trails";
import { toneOf } from "@/services/trails/grooming";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatKm } from "@/strings/format";
import { LineSwatch } from "../LineSwatch";
import { groomingText } from "../wording";

export const openTrail = (id: string) => router.push({ pathname: "/trail/[id]", params: { id } });

interface Props {
  trails: ListedTrail[];
  /** For a list whose heading does not name the facility. */
  withPlace?: boolean;
  onOpen?: () => void;
}

export function TrailRows({ trails, withPlace, onOpen }: Props) {
  const { byTrail } = useLatestGrooming();
  const now = useNow();
  const factsOf = ({ id, lengthM, hasLine, litTrackOnly }: ListedTrail) => [
    lengthM !== null && `${formatKm(lengthM, 1)} km`,
    byTrail[id] && groomingText(byTrail[id], now),
    litTrackOnly && strings.trails.litTrack,
    !hasLine && strings.trails.noLine,
  ];
  return (
    <View>
      {trails.map((trail) => (
        <ListRow
          key={trail.id}
          title={withPlace ? trailTitle(trail) : trail.name}
          detail={factsOf(trail).filter(Boolean).join(" · ")}
          trailing={
            trail.hasLine ? (
              <LineSwatch tone={toneOf(trail.kind, byTrail[trail.id], now)} />
            ) : (
              <Icon name="chevron-forward" color="muted" />
            )
          }
          onPress={() => {
            onOpen?.();
            openTrail(trail.id);
          }}
        />
      ))}
    </View>
  );
}
