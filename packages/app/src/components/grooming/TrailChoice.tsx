import { View } from "react-native";
import { groomingText } from "@/components/trails/wording";
import { Button, CheckRow, Section } from "@/components/ui";
import { useLatestGrooming } from "@/queries/latestGrooming";
import type { ListedTrail } from "@/services/trails";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatKm } from "@/strings/format";

interface Props {
  trails: ListedTrail[];
  chosen: string[];
  onChange: (ids: string[]) => void;
}

export function TrailChoice({ trails, chosen, onChange }: Props) {
  const { grooming } = strings;
  const { byTrail } = useLatestGrooming();
  const now = useNow();
  const hasAll = trails.every(({ id }) => chosen.includes(id));
  // Loops at one facility often share a name, and then the length tells them apart.
  const detailOf = ({ id, lengthM }: ListedTrail) =>
    [lengthM !== null && `${formatKm(lengthM, 1)} km`, groomingText(byTrail[id], now)]
      .filter(Boolean)
      .join(" · ");
  return (
    <Section title={grooming.trails}>
      <View>
        {trails.map((trail) => (
          <CheckRow
            key={trail.id}
            title={trail.name}
            detail={detailOf(trail)}
            checked={chosen.includes(trail.id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...chosen, trail.id] : chosen.filter((id) => id !== trail.id))
            }
          />
        ))}
      </View>
      {trails.length > 1 && (
        <Button
          variant="secondary"
          label={hasAll ? grooming.selectNone : grooming.selectAll}
          onPress={() => onChange(hasAll ? [] : trails.map(({ id }) => id))}
        />
      )}
    </Section>
  );
}
