import { Refusal, type Kudos, type Page } from "@ski/shared";
import { and, desc, eq, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { kudos, users } from "../db/schema";
import { isHeard, requireSession } from "./access";
import { personFields } from "./accounts";
import type { Actor } from "./context";
import { readCursor, ROWS_TO_FETCH, sortedBelow, timeAndId, toPage, withIsoTime } from "./paging";

export const selectKudos = (db: Database, condition: SQL | undefined) =>
  db
    .select({ sessionId: kudos.sessionId, user: personFields, createdAt: kudos.createdAt })
    .from(kudos)
    .innerJoin(users, eq(users.id, kudos.userId))
    .where(condition)
    .orderBy(desc(kudos.createdAt), desc(kudos.userId));

export async function giveKudos(me: Actor, sessionId: string): Promise<void> {
  const { db, now, userId } = me;
  const { ownerId } = await requireSession(me, sessionId);
  if (ownerId === userId) throw new Refusal("not_allowed", "You cannot give yourself kudos.");
  await db
    .insert(kudos)
    .values({ sessionId, userId, recipientId: ownerId, createdAt: now })
    .onConflictDoNothing();
}

/** Kudos can be taken back even from a session that its giver can no longer see. */
export async function removeKudos(me: Actor, sessionId: string): Promise<void> {
  const removed = await me.db
    .delete(kudos)
    .where(and(eq(kudos.sessionId, sessionId), eq(kudos.userId, me.userId)))
    .returning({ sessionId: kudos.sessionId });
  if (removed.length === 0) await requireSession(me, sessionId);
}

export async function listKudos(
  me: Actor,
  sessionId: string,
  cursor?: string,
): Promise<Page<Kudos>> {
  const after = readCursor(timeAndId, cursor);
  const { ownerId, shared } = await requireSession(me, sessionId);
  const onPage = and(
    eq(kudos.sessionId, sessionId),
    isHeard(me.userId, kudos.userId, ownerId),
    sortedBelow([kudos.createdAt, kudos.userId], after),
  );
  const rows = shared ? await selectKudos(me.db, onPage).limit(ROWS_TO_FETCH) : [];
  return toPage(rows, (row) => [row.createdAt, row.user.id], withIsoTime);
}
