import {
  Refusal,
  reportsListedSince,
  uuid,
  type ConditionReport,
  type Page,
  type ReportBody,
} from "@ski/shared";
import { and, desc, eq, getTableColumns, gte, isNull, or, sql } from "drizzle-orm";
import { z } from "zod";
import { preparedQuery, type Database } from "../db/database";
import { clockHour, groomerRoles, reports, trails } from "../db/schema";
import { noBlockBetween } from "./access";
import { noSuchTrail } from "./catalogue/read";
import type { Context, Visitor } from "./context";
import { isRole } from "./groomer-roles";
import { cursorTime, readCursor, ROWS_TO_FETCH, toPage, withIsoTime } from "./paging";
import { awaitTurn, takeTurn } from "./report-spacing";

type Reporter = Pick<Visitor, "db" | "now" | "userId">;

/** Loose, since a whole mobile network can share one address. */
const REPORTS_PER_SENDER = { limit: 600, windowMs: 3600_000 };

const idTaken = () => new Refusal("not_allowed", "That id belongs to another report.");

const reportFields = {
  ...getTableColumns(reports),
  authorName: sql<string | null>`(select display_name from users where users.id = author_id)`,
};

async function findReplayed({ db, userId }: Reporter, id: string) {
  const [row] = await db.select(reportFields).from(reports).where(eq(reports.id, id));
  if (row && row.authorId !== userId) throw idTaken();
  return row;
}

async function insertReport({ db, userId }: Reporter, body: ReportBody, createdAt: Date) {
  const { guestKey, comment, ...observed } = body;
  const [trail] = await db
    .select({ kind: trails.kind, isOfficial: sql<boolean>`${groomerRoles.userId} is not null` })
    .from(trails)
    .leftJoin(groomerRoles, isRole(userId, trails.facilityId))
    .where(eq(trails.id, body.trailId));
  if (!trail) throw noSuchTrail();
  if (trail.kind !== body.mode) throw new Refusal("invalid", `mode: must be ${trail.kind} here`);

  const { isOfficial } = trail;
  const [row] = await db
    .insert(reports)
    .values({ ...observed, comment: comment || null, authorId: userId, isOfficial, createdAt })
    .onConflictDoNothing()
    .returning(reportFields);
  if (!row) throw idTaken();
  return row;
}

/** `admit` may refuse a new report. A replay is answered before it, or any limit, is asked. */
export async function addReport(
  { db, now, userId }: Reporter,
  body: ReportBody,
  admit?: () => void,
): Promise<ConditionReport> {
  const createdAt = new Date(Math.min(Date.parse(body.createdAt), now.getTime()));
  const turn = { trailId: body.trailId, authorId: userId, guestKey: body.guestKey, createdAt };
  const row = await db.transaction(async (tx) => {
    const reporter = { db: tx, now, userId };
    await awaitTurn(reporter, turn);
    const replayed = await findReplayed(reporter, body.id);
    if (replayed) return replayed;
    await takeTurn(reporter, turn);
    admit?.();
    return insertReport(reporter, body, createdAt);
  });
  return withIsoTime(row);
}

export const receiveReport = (visitor: Visitor, body: ReportBody) =>
  addReport(visitor, body, () =>
    visitor.throttle.spend(REPORTS_PER_SENDER, visitor.userId ?? visitor.address),
  );

const listOrder = [clockHour(reports.createdAt), reports.isOfficial, reports.createdAt, reports.id];
const listKey = z.tuple([z.boolean(), cursorTime, uuid]);

function preparePage(db: Database) {
  const given = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const since = given("since", "timestamptz");
  const time = given("time", "timestamptz");
  const key = [clockHour(time), given("isOfficial", "boolean"), time, given("id", "uuid")];
  return db
    .select(reportFields)
    .from(reports)
    .where(
      and(
        eq(reports.trailId, sql.placeholder("trailId")),
        gte(reports.createdAt, since),
        // The same bound in the terms of the index, so that the scan stops there.
        gte(clockHour(reports.createdAt), clockHour(since)),
        sql`(${sql.join(listOrder, sql`, `)}) < (${sql.join(key, sql`, `)})`,
        or(isNull(reports.authorId), noBlockBetween(given("viewer", "uuid"), reports.authorId)),
      ),
    )
    .orderBy(...listOrder.map((column) => desc(column)))
    .limit(ROWS_TO_FETCH)
    .prepare("trail_reports");
}

const reportPage = preparedQuery(preparePage);
const BEFORE_THE_FIRST = [true, "infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"];

async function requireTrail({ db }: Context, id: string): Promise<void> {
  if (!(await db.$count(trails, eq(trails.id, id)))) throw noSuchTrail();
}

/** The latest clock hour first; within an hour, official reports and then the newest. */
export async function listReports(
  visitor: Reporter,
  trailId: string,
  cursor?: string,
): Promise<Page<ConditionReport>> {
  const { db, now, userId: viewer } = visitor;
  const [isOfficial, time, id] = readCursor(listKey, cursor) ?? BEFORE_THE_FIRST;
  const since = reportsListedSince(now.getTime()).toISOString();
  const rows = await reportPage(db).execute({ trailId, viewer, since, isOfficial, time, id });
  if (rows.length === 0) await requireTrail(visitor, trailId);
  return toPage(rows, (row) => [row.isOfficial, row.createdAt, row.id], withIsoTime);
}
