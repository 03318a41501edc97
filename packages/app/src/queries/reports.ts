import { infiniteQueryOptions, useInfiniteQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { api } from "@/services/api";
import { outbox } from "@/services/outbox";
import { ownReports } from "@/services/reports";
import type { ReportedTrail } from "@/services/reports/createOwnReports";
import { reportRows } from "@/services/reports/rows";
import { useUser } from "@/stores/account";
import { useUnsent } from "@/stores/unsent";
import { queryClient } from "./client";
import { BY_CURSOR, itemsOf } from "./paging";

const trailReports = (id: string) =>
  infiniteQueryOptions({
    queryKey: ["reports", id],
    queryFn: ({ pageParam: cursor }) => api("listReports", { params: { id }, query: { cursor } }),
    ...BY_CURSOR,
    meta: { keepOffline: true },
  });

outbox.onDelivered("report", ({ body }) => {
  void queryClient.invalidateQueries({ queryKey: trailReports(body.trailId).queryKey });
});

/** A trail's reports, with this phone's own laid over the server's. */
export function useTrailReports(trail: ReportedTrail, now: number) {
  const query = useInfiniteQuery(trailReports(trail.id));
  const user = useUser();
  const sent = useStore(ownReports.state, (state) => state.sent);
  const unsent = useUnsent("report", ({ body }) => body.trailId === trail.id);
  const listed = itemsOf(query.data);
  return { query, rows: reportRows({ trail, user, now, listed, sent, unsent }) };
}
