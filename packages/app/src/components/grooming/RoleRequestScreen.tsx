import { LIMITS, type Facility } from "@ski/shared";
import { useState } from "react";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { FoundFacilities } from "@/components/trails/search/FoundFacilities";
import { Screen, Text, TextField } from "@/components/ui";
import { useGroomerRoles } from "@/queries/groomerRoles";
import { useUser } from "@/stores/account";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { RoleRequestSheet } from "./RoleRequestSheet";

function FacilityFinder() {
  const { grooming, trails } = strings;
  const { granted, asked } = useGroomerRoles();
  const [text, setText] = useState("");
  const [chosen, setChosen] = useState<Facility | null>(null);

  function choose(facility: Facility) {
    if (granted.includes(facility.id)) showToast(grooming.alreadyGranted);
    else if (asked.includes(facility.id)) showToast(grooming.alreadyAsked);
    else setChosen(facility);
  }

  return (
    <>
      <TextField
        autoFocus
        label={trails.searchLabel}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchChars}
        autoCorrect={false}
        returnKeyType="search"
      />
      {text.trim() === "" ? (
        <Text color="muted">{grooming.requestIntro}</Text>
      ) : (
        <FoundFacilities text={text} onChoose={choose} />
      )}
      {chosen && <RoleRequestSheet facility={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

export function RoleRequestScreen() {
  const user = useUser();
  return (
    <Screen title={strings.grooming.role}>
      {user ? <FacilityFinder /> : <SignInPrompt reason="grooming" icon="snow-outline" />}
    </Screen>
  );
}
