import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, RefreshControl, View, type FlatListProps } from "react-native";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";
import { useLook } from "@/theme";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { QueryStatus } from "./QueryStatus";
import { Spinner } from "./Spinner";

type PagedQuery = UseInfiniteQueryResult<unknown>;

type ScrollEvents = "onLayout" | "onContentSizeChange" | "onPointerDown" | "onTouchStart";

interface Props<Item> extends Pick<FlatListProps<Item>, ScrollEvents> {
  query: PagedQuery;
  /** The query's items, with whatever is unsent laid over them. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Shown when the query has answered and there are no items. */
  empty: ReactNode;
  /** Comes after the last page that is loaded. */
  footer?: ReactNode;
  /** Pages load on a tap of a button with this label, rather than by scrolling to the end. */
  moreLabel?: string;
  /** What a pull does, if not refetching the query. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
}

const idOf = (item: { id: string }) => item.id;

/** An item that moved between two requests arrives on two pages. */
const withoutRepeats = <Item extends { id: string }>(items: Item[]) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

function StaleNotice({ query }: { query: PagedQuery }) {
  const { paging, common } = strings;
  if (query.data === undefined) return null;
  if (query.isPaused) return <Notice icon="cloud-offline-outline" text={paging.offline} />;
  if (!query.isRefetchError) return null;
  return (
    <Notice icon="cloud-offline-outline" text={`${paging.stale} ${explainError(query.error)}`}>
      <Button
        variant="ghost"
        label={common.tryAgain}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </Notice>
  );
}

export function NextPage({ query, moreLabel }: { query: PagedQuery; moreLabel?: string }) {
  if (!query.hasNextPage) return null;
  if (query.isPaused)
    return <Notice icon="cloud-offline-outline" text={strings.paging.moreLater} />;
  if (query.isFetchingNextPage) return <Spinner />;
  return (
    <>
      {query.isFetchNextPageError && <Notice tone="warning" text={explainError(query.error)} />}
      <Button
        variant="secondary"
        label={moreLabel ?? strings.paging.more}
        onPress={query.fetchNextPage}
      />
    </>
  );
}

/** A virtualised list over an infinite query. Put it in a `Screen` that does not scroll. */
export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { query, items, renderItem, header, empty, footer, moreLabel, onRefresh, ...rest } = props;
  const { tw, colors } = useLook();
  const [isPulled, setPulled] = useState(false);

  function refresh() {
    setPulled(true);
    void (onRefresh ?? query.refetch)().finally(() => setPulled(false));
  }

  // The list tells of its end once, perhaps during a refresh, so the wish is kept until it can be met.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const isNextDue =
    endReachedAt === items.length && hasNextPage && fetchStatus === "idle" && !isError;
  useEffect(() => {
    if (isNextDue) void fetchNextPage({ cancelRefetch: false });
  }, [isNextDue, fetchNextPage]);

  const noItems = query.data === undefined ? <QueryStatus query={query} /> : empty;
  return (
    <FlatList
      data={withoutRepeats(items)}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          {header}
          <StaleNotice query={query} />
        </View>
      }
      ListEmptyComponent={query.hasNextPage ? null : <View style={tw`grow`}>{noItems}</View>}
      ListFooterComponent={
        <View style={tw`gap-3`}>
          <NextPage query={query} moreLabel={moreLabel} />
          {footer}
        </View>
      }
      onEndReached={moreLabel ? undefined : () => setEndReachedAt(items.length)}
      onEndReachedThreshold={2}
      // The defaults keep 21 screens of cards, and add ten at a time.
      windowSize={7}
      maxToRenderPerBatch={3}
      refreshControl={
        <RefreshControl
          refreshing={isPulled && !query.isPaused}
          onRefresh={refresh}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors.surface}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`w-full max-w-2xl grow gap-3 self-center p-4`}
      {...rest}
    />
  );
}
