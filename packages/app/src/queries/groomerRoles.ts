import { catalogue } from "@/services/trails";
import { useUser } from "@/stores/account";
import { useUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { useCatalogue } from "./catalogue";

/** The facilities where the user grooms, and those asked for, whether or not the request is sent. */
export function useGroomerRoles() {
  const user = useUser();
  const unsent = useUnsent("roleRequest");
  const granted = user?.facilityIds ?? [];
  const unsentIds = unsent.map(({ write }) => write.body.facilityId);
  const pending = (user?.requestedFacilityIds ?? []).filter((id) => !unsentIds.includes(id));
  return { granted, pending, unsent, asked: [...pending, ...unsentIds] };
}

/** Names facilities from the phone's catalogue. One that it does not hold is just "Facility". */
export function useFacilityNames(ids: string[]): Record<string, string> {
  const nameOf = async (id: string) => {
    const found =
      (await catalogue.facility(id, "ski")) ?? (await catalogue.facility(id, "rollerski"));
    return found?.facility.name;
  };
  const { data } = useCatalogue(`facility-names/${ids.join()}`, () => Promise.all(ids.map(nameOf)));
  return Object.fromEntries(
    ids.map((id, index) => [id, data?.[index] ?? strings.grooming.facility]),
  );
}
