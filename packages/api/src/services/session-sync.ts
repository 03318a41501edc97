import {
  Refusal,
  type Page,
  type SessionBody,
  type SessionCard,
  type SessionChange,
  type ValidInputOf,
} from "@ski/shared";
import { and, eq, gt, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Database } from "../db/database";
import { deletedSessions, sessions, users } from "../db/schema";
import { noSuchSession } from "./access";
import { accountGone } from "./accounts";
import type { Actor } from "./context";
import { readCursor, ROWS_TO_FETCH, toPage } from "./paging";
import { getCard, ownFields, toOwnSession } from "./session-cards";
import { allowedEdit, editFrom } from "./session-edits";

/**
 * Runs one change to a skier's sessions; `change` says whether it used the version. The lock on
 * their row makes versions commit in order and without gaps, so a phone that has seen one version
 * has seen all before it.
 */
export function withNextVersion(
  { db, userId }: Actor,
  change: (tx: Database, version: number) => Promise<boolean>,
): Promise<void> {
  const isOwner = eq(users.id, userId);
  return db.transaction(async (tx) => {
    const [owner] = await tx
      .select({ version: users.sessionVersion })
      .from(users)
      .where(isOwner)
      .for("no key update");
    if (!owner) throw accountGone();
    const sessionVersion = owner.version + 1;
    if (await change(tx, sessionVersion))
      await tx.update(users).set({ sessionVersion }).where(isOwner);
  });
}

/** Refuses an id that someone else has deleted. */
async function wasDeleted(tx: Database, id: string, userId: string): Promise<boolean> {
  const [tombstone] = await tx.select().from(deletedSessions).where(eq(deletedSessions.id, id));
  if (tombstone && tombstone.ownerId !== userId) throw noSuchSession();
  return tombstone !== undefined;
}

export async function saveSession(me: Actor, body: SessionBody): Promise<SessionCard> {
  const edit = editFrom(body, me.now);
  const isThis = eq(sessions.id, body.id);
  await withNextVersion(me, async (tx, version) => {
    const [stored] = await tx.select().from(sessions).where(isThis);
    if (stored) {
      if (stored.ownerId !== me.userId) throw noSuchSession();
      const allowed = allowedEdit(body, edit, stored);
      if (!allowed) return false;
      await tx
        .update(sessions)
        .set({ ...allowed, version })
        .where(isThis);
      return true;
    }
    if (await wasDeleted(tx, body.id, me.userId)) {
      throw new Refusal("session_deleted", "This session has been deleted.");
    }
    const made = await tx
      .insert(sessions)
      .values({ ...edit, ownerId: me.userId, version })
      .onConflictDoNothing({ target: sessions.id })
      .returning({ id: sessions.id });
    if (made.length === 0) throw noSuchSession();
    return true;
  });
  return getCard(me, body.id);
}

/** An id that is not here yet gets a tombstone too: its upload may still be on its way. */
export function deleteSession(me: Actor, id: string): Promise<void> {
  return withNextVersion(me, async (tx, version) => {
    if (await wasDeleted(tx, id, me.userId)) return false;
    await tx.delete(sessions).where(and(eq(sessions.id, id), eq(sessions.ownerId, me.userId)));
    if ((await tx.$count(sessions, eq(sessions.id, id))) > 0) throw noSuchSession();
    const made = await tx
      .insert(deletedSessions)
      .values({ id, ownerId: me.userId, version })
      .onConflictDoNothing({ target: deletedSessions.id })
      .returning();
    return made.length > 0;
  });
}

export async function listSessionChanges(
  { db, userId }: Actor,
  { since, cursor }: ValidInputOf<"listSessionChanges">["query"],
): Promise<Page<SessionChange>> {
  const after = sql`${readCursor(z.int(), cursor) ?? since}::bigint`;
  const changedIn = (table: typeof sessions | typeof deletedSessions) =>
    db
      .select({ id: table.id, version: table.version })
      .from(table)
      .where(and(eq(table.ownerId, userId), gt(table.version, after)))
      .orderBy(table.version)
      .limit(ROWS_TO_FETCH);
  // One statement, so that both tables are read at the same instant.
  const changed = unionAll(changedIn(sessions), changedIn(deletedSessions)).as("changed");
  const rows = await db
    .select({ id: changed.id, version: changed.version, session: ownFields })
    .from(changed)
    .leftJoin(sessions, and(eq(sessions.id, changed.id), eq(sessions.ownerId, userId)))
    .orderBy(changed.version)
    .limit(ROWS_TO_FETCH);
  return toPage(
    rows,
    (row) => row.version,
    (row) => ({ ...row, session: row.session && toOwnSession(row.session) }),
  );
}
