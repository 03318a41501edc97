import type { SessionCard } from "@ski/shared";
import { infiniteQueryOptions, useInfiniteQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { withKudos } from "@/services/feed/overlay";
import { useUnsent } from "@/stores/unsent";
import { queryClient } from "./client";
import { BY_CURSOR, itemsOf, KEPT_AND_REFRESHED } from "./paging";
import { usePeopleOverlay } from "./people";

export const CARD_KEYS = {
  /** Every paged list of session cards. */
  all: ["cards"],
  feed: ["cards", "feed"],
  ofPerson: ["cards", "person"],
} as const;

/** A feed scrolled several pages deep is left as it is for this long, to keep the reader's place. */
const DEEP_FEED_FRESH_MS = 5 * 60_000;

const feedQuery = infiniteQueryOptions({
  queryKey: CARD_KEYS.feed,
  queryFn: ({ pageParam: cursor }) => api("getFeed", { query: { cursor } }),
  ...BY_CURSOR,
  ...KEPT_AND_REFRESHED,
  staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? DEEP_FEED_FRESH_MS : 0),
});

export function useFeed() {
  const { hidesSessionsOf } = usePeopleOverlay();
  const query = useInfiniteQuery({ ...feedQuery, refetchOnMount: "always" });
  return { query, cards: itemsOf(query.data).filter(({ ownerId }) => !hidesSessionsOf(ownerId)) };
}

/** One request, however many pages were loaded. If it fails, they all stay. */
export const reloadFeedFromTop = (): Promise<void> =>
  queryClient.prefetchInfiniteQuery({ ...feedQuery, pages: 1, staleTime: 0 });

export const refreshStaleFeed = (): void =>
  void queryClient.refetchQueries(
    { queryKey: CARD_KEYS.feed, stale: true },
    { cancelRefetch: false },
  );

export function useSessionsOf(id: string) {
  const query = useInfiniteQuery({
    queryKey: [...CARD_KEYS.ofPerson, id],
    queryFn: ({ pageParam: cursor }) =>
      api("listPersonSessions", { params: { id }, query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  return { query, cards: itemsOf(query.data) };
}

/** A session's kudos with my unsent tap laid over. Renders again only for this session's taps. */
export function useKudos(session: SessionCard) {
  const [unsent] = useUnsent("kudos", ({ sessionId }) => sessionId === session.id);
  const isWaiting = unsent !== undefined && !unsent.refusal;
  const { gaveKudos, kudosCount } = isWaiting ? withKudos(session, unsent.write.given) : session;
  return { gaveKudos, kudosCount, unsent };
}

export const useUnsentCommentsOn = (sessionId: string) =>
  useUnsent("comment", (write) => write.sessionId === sessionId);
