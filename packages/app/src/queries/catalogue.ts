import { LIMITS, type Mode } from "@ski/shared";
import { useQuery, type FetchStatus } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDebounce } from "use-debounce";
import { useStore } from "zustand";
import { api } from "@/services/api";
import { catalogue } from "@/services/trails";
import { hasAll, pathOf } from "@/services/trails/createMirror";
import { useConnection } from "@/stores/connection";

const TYPING_PAUSE_MS = 200;

/**
 * Reads the phone's copy, and again whenever a county arrives. What was read last stays on show
 * meanwhile, as long as `subject` is the same; `detail` is for what may differ.
 */
export function useCatalogue<Data>(subject: string, read: () => Promise<Data>, detail?: unknown) {
  const files = useStore(catalogue.state, ({ held }) => held.map(pathOf).join());
  return useQuery({
    queryKey: ["catalogue", subject, detail, files],
    queryFn: read,
    placeholderData: (data, query) => (query?.queryKey[1] === subject ? data : undefined),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}

/** How far the copying has come, in the shape that `QueryStatus` takes. */
export function useCatalogueStatus(kind: Mode) {
  const isOnline = useConnection((state) => state.isOnline);
  const isComplete = useStore(catalogue.state, (state) => hasAll(state, kind));
  const isSyncing = useStore(catalogue.state, (state) => state.isSyncing);
  const error = useStore(catalogue.state, (state) => state.failure);
  const checkedAt = useStore(catalogue.state, (state) => state.checkedAt);
  useEffect(() => {
    if (!isComplete) void catalogue.sync();
  }, [isComplete, kind]);
  const fetchStatus: FetchStatus = !isOnline ? "paused" : isSyncing ? "fetching" : "idle";
  return { isComplete, checkedAt, fetchStatus, error, refetch: catalogue.sync };
}

/**
 * A facility with its trails, shortest first. `data` is undefined until that is known (show
 * `QueryStatus`), and null if the facility has no trails of the kind.
 */
export function useFacility(id: string, kind: Mode = "ski") {
  const status = useCatalogueStatus(kind);
  const read = async () => ({
    found: (await catalogue.facility(id, kind)) ?? (status.isComplete ? null : undefined),
  });
  const { data } = useCatalogue(`facility/${kind}/${id}`, read, status.isComplete);
  return { ...status, data: data?.found };
}

/** From the phone's copy. The server is asked only for a trail that the copy lacks. */
export function useTrail(id: string) {
  const saved = useCatalogue(`trail/${id}`, () => catalogue.trail(id));
  const server = useQuery({
    queryKey: ["trail", id],
    queryFn: () => api("getTrail", { params: { id } }),
    enabled: saved.data === null,
    meta: { keepOffline: true },
  });
  const { fetchStatus, error, refetch } = server;
  return { data: saved.data ?? server.data, fetchStatus, error, refetch };
}

/** The facilities that have trails of a kind; undefined until the phone has every county. */
export function useFacilitiesWith(kind: Mode): Set<string> | undefined {
  const { isComplete } = useCatalogueStatus(kind);
  const read = async () =>
    isComplete ? new Set((await catalogue.listing(kind)).facilities.map(({ id }) => id)) : null;
  return useCatalogue(`facility-ids/${kind}`, read, isComplete).data ?? undefined;
}

/**
 * Searches as the user types. The phone's copy answers first and the server's answer replaces it,
 * since only the server knows which towns are not covered. `data` is undefined until there is an
 * answer (show `QueryStatus`), and `savedAt` is set when the server cannot be asked.
 */
export function useFacilitySearch(text: string) {
  const [q] = useDebounce(text.trim().slice(0, LIMITS.searchChars), TYPING_PAUSE_MS);
  const { isComplete, checkedAt } = useCatalogueStatus("ski");
  const saved = useCatalogue("search", async () => (q ? catalogue.search(q) : null), q);
  const server = useQuery({
    queryKey: ["facilities", q],
    queryFn: () => api("searchFacilities", { query: { q } }),
    enabled: q !== "",
    gcTime: 60_000,
  });

  const answer = server.data;
  const isCutOff = !answer && (server.isPaused || server.isError);
  const isSavedUseful = saved.data?.items.length || (isCutOff && isComplete);
  const { fetchStatus, error, refetch } = server;
  return {
    data: answer ?? (isSavedUseful ? (saved.data ?? undefined) : undefined),
    savedAt: isCutOff ? checkedAt : null,
    fetchStatus,
    error,
    refetch,
  };
}
