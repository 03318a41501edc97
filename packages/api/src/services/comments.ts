import { Refusal, type Page, type SessionComment } from "@ski/shared";
import { and, eq, gt, or, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../db/database";
import { comments, deletedComments, users } from "../db/schema";
import { isHeard, requireSession } from "./access";
import { personFields } from "./accounts";
import type { Actor } from "./context";
import { readCursor, ROWS_TO_FETCH, toPage, withIsoTime } from "./paging";

const commentFields = {
  id: comments.id,
  sessionId: comments.sessionId,
  authorId: comments.authorId,
  text: comments.text,
  createdAt: comments.createdAt,
};

export const selectComments = (db: Database, condition: SQL | undefined) =>
  db
    .select({ ...commentFields, author: personFields, position: comments.position })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(condition)
    .orderBy(comments.position);

type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

export const toComment = ({ position, ...row }: CommentRow): SessionComment => withIsoTime(row);

const isComment = (
  table: typeof comments | typeof deletedComments,
  sessionId: string,
  id: string,
) => and(eq(table.sessionId, sessionId), eq(table.id, id));

export async function addComment(
  me: Actor,
  sessionId: string,
  { id, text }: Pick<SessionComment, "id" | "text">,
): Promise<SessionComment> {
  const { db, now, userId } = me;
  const isMine = and(isComment(comments, sessionId, id), eq(comments.authorId, userId));
  const [replayed] = await selectComments(db, isMine);
  if (replayed) return toComment(replayed);

  const { ownerId, shared } = await requireSession(me, sessionId);
  if (!shared) throw new Refusal("not_allowed", "Share the session before commenting on it.");
  return db.transaction(async (tx) => {
    await tx
      .insert(comments)
      .values({ id, sessionId, authorId: userId, recipientId: ownerId, text, createdAt: now })
      .onConflictDoNothing();
    // Checked after the insert, which has waited for any deletion that was under way.
    const deleted = await tx.$count(deletedComments, isComment(deletedComments, sessionId, id));
    const [saved] = deleted ? [] : await selectComments(tx, isMine);
    if (!saved) throw new Refusal("not_found", "This comment is not available.");
    return toComment(saved);
  });
}

export async function listComments(
  me: Actor,
  sessionId: string,
  cursor?: string,
): Promise<Page<SessionComment>> {
  const after = readCursor(z.int(), cursor) ?? 0;
  const { ownerId, shared } = await requireSession(me, sessionId);
  const onPage = and(
    eq(comments.sessionId, sessionId),
    isHeard(me.userId, comments.authorId, ownerId),
    gt(comments.position, after),
  );
  const rows = shared ? await selectComments(me.db, onPage).limit(ROWS_TO_FETCH) : [];
  return toPage(rows, (row) => row.position, toComment);
}

/** Deletes the comment that meets `condition`, and says whether there was one. */
export function eraseComment(db: Database, condition: SQL | undefined): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [erased] = await tx.delete(comments).where(condition).returning(commentFields);
    if (erased) await tx.insert(deletedComments).values(erased);
    return erased !== undefined;
  });
}

/** An author can delete their comment even on a session that they can no longer see. */
export async function deleteComment(me: Actor, sessionId: string, id: string): Promise<void> {
  const { db, userId } = me;
  const isThis = isComment(comments, sessionId, id);
  const mayDelete = or(eq(comments.authorId, userId), eq(comments.recipientId, userId));
  if (await eraseComment(db, and(isThis, mayDelete))) return;

  const wasMine = and(
    isComment(deletedComments, sessionId, id),
    eq(deletedComments.authorId, userId),
  );
  if (await db.$count(deletedComments, wasMine)) return;
  await requireSession(me, sessionId);
  if (await db.$count(comments, isThis)) {
    throw new Refusal(
      "not_allowed",
      "Only its author or the session's owner can delete a comment.",
    );
  }
  // The comment may still be on its way, in a request that the phone has given up on.
  await db
    .insert(deletedComments)
    .values({ sessionId, id, authorId: userId })
    .onConflictDoNothing();
}
