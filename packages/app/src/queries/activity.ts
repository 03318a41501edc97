import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { useSignInExpired, useUser } from "@/stores/account";
import { useUnsent } from "@/stores/unsent";
import { queryClient } from "./client";
import { BY_CURSOR, itemsOf, KEPT_AND_REFRESHED } from "./paging";
import { PEOPLE_KEYS, usePeopleOverlay } from "./people";

export const ACTIVITY_KEYS = {
  all: ["activity"],
  list: ["activity", "list"],
  /** What is unread on the first page, for the dot. */
  unread: ["activity", "unread"],
} as const;

/** There is no push service. Asking stops while the app is in the background or offline. */
const ASK_EVERY_MS = 60_000;

export function useActivity() {
  const { isBlocked } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: ACTIVITY_KEYS.list,
    queryFn: ({ pageParam: cursor }) => api("listActivity", { query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  return { query, events: itemsOf(query.data).filter(({ actor }) => !isBlocked(actor.id)) };
}

/** A new follower in the list needs its Confirm button too. */
export const reloadActivity = () =>
  Promise.all(
    [ACTIVITY_KEYS.list, PEOPLE_KEYS.newFollowers].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );

export const isAfter = (time: string, other: string): boolean =>
  Date.parse(time) > Date.parse(other);

export function useHasUnreadActivity(): boolean {
  const isSignedIn = useUser() !== null;
  const isExpired = useSignInExpired();
  const { isBlocked } = usePeopleOverlay();
  const [seen] = useUnsent("activitySeen");
  const { data = [] } = useQuery({
    queryKey: ACTIVITY_KEYS.unread,
    queryFn: async () => (await api("listActivity", { query: {} })).items.filter((it) => it.unread),
    enabled: isSignedIn && !isExpired,
    refetchInterval: ASK_EVERY_MS,
    meta: { keepOffline: true },
  });
  return data.some(
    ({ actor, createdAt }) =>
      !isBlocked(actor.id) && (!seen || isAfter(createdAt, seen.write.upTo)),
  );
}
