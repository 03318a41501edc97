import type { Page } from "@ski/shared";
import type { InfiniteData } from "@tanstack/react-query";

/** Spread into `infiniteQueryOptions` for any list of the API. */
export const BY_CURSOR = {
  // Not undefined, which the saved copy would bring back as null.
  initialPageParam: "",
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor ?? undefined,
};

export const itemsOf = <Item>(data: InfiniteData<Page<Item>> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** For what other skiers can change: shown from the phone at once, and asked for again. */
export const KEPT_AND_REFRESHED = { staleTime: 0, meta: { keepOffline: true } };
