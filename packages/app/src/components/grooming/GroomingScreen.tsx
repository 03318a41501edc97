import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { Button, Chips, EmptyState, QueryStatus, Screen, Section } from "@/components/ui";
import { useFacility } from "@/queries/catalogue";
import { useFacilityNames, useGroomerRoles } from "@/queries/groomerRoles";
import { requireSignIn } from "@/services/account/requireSignIn";
import { credentials } from "@/services/api";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";
import { reasonFor } from "@/strings/errors";
import { GroomingForm } from "./GroomingForm";

function Refused() {
  const { grooming, account } = strings;
  const user = useUser();
  return (
    <Screen title={grooming.log}>
      <EmptyState
        icon="lock-closed-outline"
        title={grooming.refused}
        body={reasonFor("not_groomer")}
      >
        {user ? (
          <Button label={grooming.request} onPress={() => router.replace("/groomer-role")} />
        ) : (
          <Button label={account.signIn} onPress={() => void requireSignIn("grooming")} />
        )}
      </EmptyState>
    </Screen>
  );
}

function FacilityChoice({ ids, chosen }: { ids: string[]; chosen: string }) {
  const names = useFacilityNames(ids);
  return (
    <Section title={strings.grooming.facility}>
      <Chips
        label={strings.grooming.facility}
        options={ids}
        labels={names}
        value={chosen}
        onChange={(facility) => router.setParams({ facility })}
      />
    </Section>
  );
}

function FacilityLog({ id, choice }: { id: string; choice: ReactNode }) {
  const { grooming } = strings;
  const query = useFacility(id);
  if (query.data) return <GroomingForm {...query.data} choice={choice} />;
  return (
    <Screen title={grooming.log}>
      {choice}
      {query.data === null ? (
        <EmptyState
          icon="snow-outline"
          title={grooming.noTrailsTitle}
          body={grooming.noTrailsBody}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

/** For groomers only, however it is reached. `?facility=` picks one of several. */
export function GroomingScreen() {
  const { granted } = useGroomerRoles();
  const { facility: id = granted[0] } = useLocalSearchParams<{ facility?: string }>();
  // The role may have been granted or ended since the app last asked.
  useEffect(() => void credentials.refresh(), []);
  if (!id || !granted.includes(id)) return <Refused />;
  const choice = granted.length > 1 && <FacilityChoice ids={granted} chosen={id} />;
  return <FacilityLog key={id} id={id} choice={choice} />;
}
