import type { Person, Relation } from "@ski/shared";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { isNewFollower, relationAfter, type RelationWrite } from "@/services/people/relations";
import { useUser } from "@/stores/account";
import { useAllUnsent } from "@/stores/unsent";

/** More than anyone reads through. The rest come up as these are confirmed or removed. */
const NEW_FOLLOWERS_AT_ONCE = 100;

/** The server lists unconfirmed followers first, so the first confirmed one ends the search. */
async function fetchNewFollowers(): Promise<Relation[]> {
  const found: Relation[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await api("listFollowers", { query: { cursor } });
    found.push(...items.filter(isNewFollower));
    cursor = (items.every(isNewFollower) && nextCursor) || undefined;
  } while (cursor && found.length < NEW_FOLLOWERS_AT_ONCE);
  return found;
}

/** My followers whom I have not confirmed. */
export function useNewFollowers(): Person[] {
  const user = useUser();
  const writes = useAllUnsent().flatMap(({ write, refusal }): RelationWrite[] =>
    "person" in write && !refusal ? [write] : [],
  );
  const { data } = useQuery({
    queryKey: ["people", "new"],
    queryFn: fetchNewFollowers,
    enabled: user !== null,
    staleTime: 0,
    meta: { keepOffline: true },
  });
  return ((user && data) ?? [])
    .map((relation) => writes.reduce(relationAfter, relation))
    .filter(isNewFollower);
}
