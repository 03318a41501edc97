import { requestRole } from "../services/groomer-roles";
import { logGrooming } from "../services/grooming";
import { createGroomingList } from "../services/grooming-list";
import { listReports, receiveReport } from "../services/reports";
import type { Bind } from "./bind";

export function reportRoutes(bind: Bind): void {
  bind("addReport", (visitor, { body }) => receiveReport(visitor, body));
  bind("listReports", (visitor, { params, query }) =>
    listReports(visitor, params.id, query.cursor),
  );
  bind("logGrooming", (me, { body }) => logGrooming(me, body));
  bind("listGrooming", createGroomingList());
  bind("requestRole", (me, { body }) => requestRole(me, body));
}
