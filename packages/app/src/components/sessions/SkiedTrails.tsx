import type { SkiedTrail } from "@ski/shared";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ListRow, Pill, Section } from "@/components/ui";
import * as strings from "@/strings";

function SkiedTrailRow({ trail: { id, name, share, headline } }: { trail: SkiedTrail }) {
  const covered = strings.sessions.covered(Math.round(share * 100));
  return (
    <ListRow
      icon="trail-sign-outline"
      title={name}
      trailing={
        <View>
          <Pill tone={headline ? "good" : "neutral"} label={covered} />
        </View>
      }
      onPress={() => router.push({ pathname: "/trail/[id]", params: { id } })}
    />
  );
}

/** Loops share corridors, so those that were only touched are folded away. */
export function SkiedTrails({ trails }: { trails: SkiedTrail[] }) {
  const [isUnfolded, setUnfolded] = useState(false);
  if (trails.length === 0) return null;
  const touched = trails.filter((trail) => !trail.headline);
  const row = (trail: SkiedTrail) => <SkiedTrailRow key={trail.id} trail={trail} />;
  return (
    <Section title={strings.sessions.trails}>
      <View>
        {trails.filter((trail) => trail.headline).map(row)}
        {touched.length > 0 && (
          <ListRow
            icon={isUnfolded ? "chevron-up" : "chevron-down"}
            color="muted"
            title={strings.sessions.alsoTouched(touched.length)}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
        {isUnfolded && touched.map(row)}
      </View>
    </Section>
  );
}
