import { queryOptions, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { api } from "@/services/api";
import { outbox } from "@/services/outbox";
import { withLogs, type GroomingByTrail } from "@/services/trails/grooming";
import { useConnection } from "@/stores/connection";
import { useUnsent } from "@/stores/unsent";
import { queryClient } from "./client";

const NONE: GroomingByTrail = {};

/** The whole country's, so that asking does not tell which trails are of interest. */
const latestGrooming = queryOptions({
  queryKey: ["latest-grooming"],
  async queryFn() {
    const byTrail: GroomingByTrail = {};
    for (const { trailId, lastGroomedAt, lastTechnique } of (await api("listGrooming", {})).items) {
      if (lastGroomedAt) byTrail[trailId] = { lastGroomedAt, lastTechnique };
    }
    return byTrail;
  },
  refetchInterval: 5 * 60_000,
  meta: { keepOffline: true },
});

outbox.onDelivered("grooming", async ({ body }) => {
  const { queryKey } = latestGrooming;
  // An answer already on its way was read before this log arrived.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (known = NONE) => withLogs(known, [body]));
  void queryClient.invalidateQueries({ queryKey });
});

/** Every trail's latest grooming, with this phone's unsent logs laid over the server's. */
export function useLatestGrooming() {
  const { data = NONE, dataUpdatedAt, isError } = useQuery(latestGrooming);
  const isOnline = useConnection((state) => state.isOnline);
  const unsent = useUnsent("grooming");
  const byTrail = useMemo(() => {
    const logs = unsent.filter(({ refusal }) => !refusal).map(({ write }) => write.body);
    return withLogs(data, logs);
  }, [data, unsent]);
  /** When the server last answered, if it cannot be asked now. */
  const savedAt = (!isOnline || isError) && dataUpdatedAt > 0 ? dataUpdatedAt : null;
  return { byTrail, savedAt };
}

/** Undefined where no grooming is known. */
export const useGrooming = (trailId: string) => useLatestGrooming().byTrail[trailId];
