import type { FlagBody } from "@ski/shared";
import { sql } from "drizzle-orm";
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "../columns";
import { userReference } from "./accounts";
import { reports } from "./reports";
import { comments, sessionReference } from "./sessions";

/** One reference per kind of subject, so that a flag goes when its subject does. */
export const flags = pgTable(
  "flags",
  {
    id: uuid().primaryKey(),
    reporterId: userReference(),
    sessionId: sessionReference(),
    commentId: uuid().references(() => comments.id, { onDelete: "cascade" }),
    personId: userReference(),
    reportId: uuid().references(() => reports.id, { onDelete: "cascade" }),
    reason: text().$type<FlagBody["reason"]>().notNull(),
    note: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("one_subject", sql`num_nonnulls(session_id, comment_id, person_id, report_id) = 1`),
    index("flags_by_session").on(table.sessionId),
    index("flags_by_comment").on(table.commentId),
    index("flags_by_report").on(table.reportId),
  ],
);
