import type { Person, Relation } from "@ski/shared";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { asStranger, isNewFollower, overlayOf } from "@/services/people/relations";
import { useUser } from "@/stores/account";
import { useOwnItems } from "@/stores/unsent";
import { BY_CURSOR, itemsOf, KEPT_AND_REFRESHED } from "./paging";

export const PEOPLE_KEYS = {
  all: ["people"],
  one: ["people", "one"],
  newFollowers: ["people", "new"],
  blocked: ["people", "blocked"],
  /** Every paged list of relations. */
  lists: ["people", "lists"],
  following: ["people", "lists", "following"],
  followers: ["people", "lists", "followers"],
  search: ["people", "lists", "search"],
} as const;

/** More than anyone reads through. The rest come up as these are confirmed or removed. */
const NEW_FOLLOWERS_AT_ONCE = 100;
const SEARCH_KEPT_MS = 60_000;

/** Follows, confirms, removals and blocks that are waiting to send. A refused one is undone. */
export function usePeopleOverlay() {
  const waiting = useOwnItems(({ write, refusal }) => "person" in write && !refusal);
  return overlayOf(waiting.flatMap(({ write }) => ("person" in write ? [write] : [])));
}

/** The latest write about a skier that has not got through. */
export const useUnsentAbout = (personId: string) =>
  useOwnItems(({ write }) => "person" in write && write.person.id === personId).at(-1);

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
  const { over } = usePeopleOverlay();
  const { data } = useQuery({
    queryKey: PEOPLE_KEYS.newFollowers,
    queryFn: fetchNewFollowers,
    enabled: user !== null,
    ...KEPT_AND_REFRESHED,
  });
  return ((user && data) ?? []).map(over).filter(isNewFollower);
}

export function usePerson(id: string) {
  const { over, isBlocked } = usePeopleOverlay();
  const query = useQuery({
    queryKey: [...PEOPLE_KEYS.one, id],
    queryFn: () => api("getPerson", { params: { id } }),
    ...KEPT_AND_REFRESHED,
  });
  return { query, person: query.data && over(query.data), isBlocked: isBlocked(id) };
}

export function usePeopleSearch(q: string) {
  const { over, isBlocked } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: [...PEOPLE_KEYS.search, q],
    queryFn: () => api("searchPeople", { query: { q } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: SEARCH_KEPT_MS,
    ...BY_CURSOR,
  });
  const found = itemsOf(query.data).filter(({ id }) => !isBlocked(id));
  return { query, people: found.map(over) };
}

export function useFollowing() {
  const { over, followed } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.following,
    queryFn: ({ pageParam: cursor }) => api("listFollowing", { query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  const everyone = [...followed.map(asStranger), ...itemsOf(query.data)];
  return { query, people: everyone.map(over).filter(({ followedByMe }) => followedByMe) };
}

export function useFollowers() {
  const { over } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.followers,
    queryFn: ({ pageParam: cursor }) => api("listFollowers", { query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  const everyone = itemsOf(query.data).map(over);
  return { query, people: everyone.filter(({ followsMe }) => followsMe) };
}

export function useBlocked() {
  const { blocked, isUnblocked } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.blocked,
    queryFn: ({ pageParam: cursor }) => api("listBlocks", { query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  const people = [...blocked, ...itemsOf(query.data)];
  return { query, people: people.filter(({ id }) => !isUnblocked(id)) };
}
