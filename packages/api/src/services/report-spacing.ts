// One report per skier and trail in ten minutes.
import { LIMITS, Refusal, reportWindow } from "@ski/shared";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { guestKeys, reports } from "../db/schema";
import type { Context } from "./context";

export const GUEST_KEY_KEPT_MS = LIMITS.reportIntervalMs;

export interface Turn {
  trailId: string;
  authorId: string | null;
  guestKey?: string;
  createdAt: Date;
}

const keyOf = ({ trailId, authorId, guestKey }: Turn) =>
  Bun.SHA256.hash(JSON.stringify([trailId, authorId, authorId ? null : guestKey]), "base64url");

/** Holds back the skier's other reports on this trail until the transaction ends. */
export async function awaitTurn({ db }: Context, turn: Turn): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${keyOf(turn)}, 0))`);
}

/** Refuses a report that is too close to another. A guest who sends no key cannot be recognised. */
export async function takeTurn({ db, now }: Context, turn: Turn): Promise<void> {
  const { trailId, authorId, guestKey, createdAt } = turn;
  const { after, before } = reportWindow(createdAt.getTime());
  const isClose = (time: PgColumn) => and(gt(time, after), lt(time, before));
  const tooSoon = () =>
    new Refusal("report_too_soon", "You can report on a trail once every 10 minutes.");

  if (authorId) {
    const isOwn = and(eq(reports.authorId, authorId), eq(reports.trailId, trailId));
    if (await db.$count(reports, and(isOwn, isClose(reports.createdAt)))) throw tooSoon();
  } else if (guestKey) {
    const key = keyOf(turn);
    const isRecent = and(eq(guestKeys.key, key), isClose(guestKeys.reportedAt));
    if (await db.$count(guestKeys, isRecent)) throw tooSoon();
    const expiresAt = new Date(now.getTime() + GUEST_KEY_KEPT_MS);
    await db.insert(guestKeys).values({ key, reportedAt: createdAt, expiresAt });
  }
}

export async function forgetGuestKeys({ db, now }: Context): Promise<void> {
  await db.delete(guestKeys).where(lte(guestKeys.expiresAt, now));
}
