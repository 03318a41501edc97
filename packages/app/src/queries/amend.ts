import type { Page } from "@ski/shared";
import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryKey,
} from "@tanstack/react-query";
import { queryClient } from "./client";

export type Pages<Item> = InfiniteData<Page<Item>>;
type Change<Data> = (data: Data) => Data;

/** Changes that a request under way may not know of, to be made again when it answers. */
const owed = new WeakMap<Query, Change<unknown>[]>();

function apply(query: Query, change: Change<unknown>) {
  const { data } = query.state;
  if (data === undefined) return;
  const changed = replaceEqualDeep(data, change(data));
  // Not setQueryData, which would pass old data off as freshly loaded.
  if (changed !== data) query.setState({ data: changed });
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== "updated" || event.query.state.fetchStatus !== "idle") return;
  const changes = owed.get(event.query) ?? [];
  owed.delete(event.query);
  for (const change of changes) apply(event.query, change);
});

/**
 * Makes a change that the server already has to every cached query under a key, so that no reply
 * which was already on its way can undo it. Making the change twice must do no more than once.
 */
export function amend<Data>(queryKey: QueryKey, change: Change<Data>): void {
  const anyChange = change as Change<unknown>;
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    apply(query, anyChange);
    if (query.state.fetchStatus === "idle") continue;
    owed.set(query, [...(owed.get(query) ?? []), anyChange]);
  }
}

/** `amend` for paged lists. Returning null drops the item. */
export function amendItems<Item>(queryKey: QueryKey, change: (item: Item) => Item | null): void {
  amend<Pages<Item>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => change(item) ?? []),
    })),
  }));
}

/** `amend` for a list that is sorted newest first. */
export function addFirst<Item>(queryKey: QueryKey, item: Item, idOf: (item: Item) => string): void {
  amend<Pages<Item>>(queryKey, (data) => {
    const [first, ...later] = data.pages;
    const isListed = data.pages.some(({ items }) => items.some((it) => idOf(it) === idOf(item)));
    if (!first || isListed) return data;
    return { ...data, pages: [{ ...first, items: [item, ...first.items] }, ...later] };
  });
}
