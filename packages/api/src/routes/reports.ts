import { requestRole } from "../services/groomer-roles";
import { listGrooming, logGrooming } from "../services/grooming";
import { addReport, listReports } from "../services/reports";
import type { Bind } from "./bind";

/** Loose, since a whole mobile network can share one address. */
const REPORTS_PER_SENDER = { limit: 600, windowMs: 3600_000 };

export function reportRoutes(bind: Bind): void {
  bind("addReport", (visitor, { body }) =>
    addReport(visitor, body, () =>
      visitor.throttle.spend(REPORTS_PER_SENDER, visitor.userId ?? visitor.address),
    ),
  );
  bind("listReports", (visitor, { params, query }) =>
    listReports(visitor, params.id, query.cursor),
  );
  bind("logGrooming", (me, { body }) => logGrooming(me, body));
  bind("listGrooming", listGrooming);
  bind("requestRole", (me, { body }) => requestRole(me, body));
}
