import { Refusal } from "@ski/shared";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/query-persist-client-core";
import type { InfiniteData, Query } from "@tanstack/react-query";
import { files } from "@/device/files";
import { credentials } from "@/services/api";
import { KEPT_FOR_MS, queryClient } from "./client";

const KEPT_QUERIES = 80;
const KEPT_PAGES = 3;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const firstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;

/** A failed refresh keeps what was loaded before, unless the server says that it is gone. */
const isWorthKeeping = ({ meta, state: { data, error } }: Query) =>
  meta?.keepOffline === true &&
  data !== undefined &&
  !(error instanceof Refusal && error.code === "not_found");

function serializeNewest({ clientState, ...client }: PersistedClient): string {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, KEPT_QUERIES)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPages(state.data), status: "success", error: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Saves are throttled, so one can come due after the account has changed or been deleted. */
const persisterUntil = (signal: AbortSignal) =>
  createAsyncStoragePersister({
    key: "cache/queries.json",
    storage: {
      getItem: (path) => files.readText(path).then((text) => (signal.aborted ? null : text)),
      setItem: (path, text) => (signal.aborted ? undefined : files.write(path, text)),
      removeItem: files.remove,
    },
    serialize: serializeNewest,
  });

let saving: AbortController | undefined;

export const stopSavingOfflineCache = (): void => saving?.abort();

/** Replaces what is in memory with what is saved for whoever is signed in, and keeps it saved. */
export async function loadOfflineCache(): Promise<void> {
  stopSavingOfflineCache();
  const { signal } = (saving = new AbortController());
  // A cache written for another account, or in another format, is dropped rather than shown.
  const buster = `1:${credentials.userId()}`;
  const options = { queryClient, persister: persisterUntil(signal), buster };
  queryClient.removeQueries({ type: "inactive" });
  void queryClient.resetQueries();
  // It is only a cache: the library removes a torn file, and everything loads afresh.
  await persistQueryClientRestore({ ...options, maxAge: KEPT_FOR_MS }).catch(() => {});
  if (signal.aborted) return;
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  });
  signal.addEventListener("abort", unsubscribe);
}
