import type { Person, SessionCard, SessionComment } from "@ski/shared";
import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryFilters,
} from "@tanstack/react-query";
import { useLayoutEffect } from "react";
import { api } from "@/services/api";
import { threadOf } from "@/services/feed/overlay";
import { useUnsent } from "@/stores/unsent";
import type { Pages } from "./amend";
import { queryClient } from "./client";
import { CARD_KEYS, useKudos, useUnsentCommentsOn } from "./feed";
import { isGone } from "./gone";
import { BY_CURSOR, itemsOf, KEPT_AND_REFRESHED } from "./paging";
import { usePeopleOverlay } from "./people";

/** Each is followed by the session's id. */
export const SESSION_KEYS = {
  all: ["shared-session"],
  detail: ["shared-session", "detail"],
  kudos: ["shared-session", "kudos"],
  comments: ["shared-session", "comments"],
  /** My comments that landed while the end of the thread was not loaded. Never fetched. */
  landed: ["shared-session", "landed"],
} as const;

export const sessionQuery = (id: string) =>
  queryOptions({
    queryKey: [...SESSION_KEYS.detail, id],
    queryFn: () => api("getSession", { params: { id } }),
    ...KEPT_AND_REFRESHED,
  });

/** Every query about one session. */
export const aboutSession = (id: string): QueryFilters => ({
  queryKey: SESSION_KEYS.all,
  predicate: ({ queryKey }) => queryKey.at(-1) === id,
});

export const reloadSession = (id: string) => queryClient.invalidateQueries(aboutSession(id));

export const cachedCards = (): SessionCard[] =>
  queryClient
    .getQueriesData<Pages<SessionCard>>({ queryKey: CARD_KEYS.all })
    .flatMap(([, data]) => itemsOf(data));

/** A session opens at once, and with no signal, from its card. Track and splits follow. */
function startFromCard(id: string) {
  const { queryKey } = sessionQuery(id);
  const card = cachedCards().find((each) => each.id === id);
  if (!card || queryClient.getQueryData(queryKey)) return;
  queryClient.setQueryData(queryKey, { ...card, splits: [], track: null }, { updatedAt: 0 });
}

export function useSharedSession(id: string) {
  const { hidesSessionsOf } = usePeopleOverlay();
  const query = useQuery(sessionQuery(id));
  useLayoutEffect(() => startFromCard(id), [id]);
  const isHidden = query.data !== undefined && hidesSessionsOf(query.data.ownerId);
  return { query, isUnavailable: isHidden || isGone(query.error) };
}

export function useKudosGivers(session: SessionCard, me: Person) {
  const { id } = session;
  const { isBlocked } = usePeopleOverlay();
  const { gaveKudos, kudosCount } = useKudos(session);
  const query = useInfiniteQuery({
    queryKey: [...SESSION_KEYS.kudos, id],
    queryFn: ({ pageParam: cursor }) => api("listKudos", { params: { id }, query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  // My own kudos is told by the session alone, so that the list and the button always agree.
  const others = itemsOf(query.data)
    .map(({ user }) => user)
    .filter((user) => user.id !== me.id && !isBlocked(user.id));
  return { query, kudosCount, givers: gaveKudos ? [me, ...others] : others };
}

export function useThread(id: string, me: Person) {
  const { isBlocked } = usePeopleOverlay();
  const query = useInfiniteQuery({
    queryKey: [...SESSION_KEYS.comments, id],
    queryFn: ({ pageParam: cursor }) => api("listComments", { params: { id }, query: { cursor } }),
    ...BY_CURSOR,
    ...KEPT_AND_REFRESHED,
  });
  const { data: landed = [] } = useQuery<SessionComment[]>({
    queryKey: [...SESSION_KEYS.landed, id],
    queryFn: skipToken,
  });
  const isComplete = query.data !== undefined && !query.hasNextPage;
  const thread = threadOf({
    me,
    loaded: itemsOf(query.data),
    landed: isComplete ? [] : landed,
    writing: useUnsentCommentsOn(id),
    deleting: useUnsent("deleteComment", ({ sessionId }) => sessionId === id),
    isBlocked,
  });
  return { query, ...thread };
}
