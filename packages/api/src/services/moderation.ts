import { Refusal, type FlagBody } from "@ski/shared";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { comments, flags, reports, sessions, users } from "../db/schema";
import { eraseComment } from "./comments";
import type { Context } from "./context";
import { deleteSession } from "./session-sync";

const reporter = alias(users, "reporter");

/** Open flags, oldest first, each with the words complained of and who wrote them. */
export const listFlags = ({ db }: Context) =>
  db
    .select({
      id: flags.id,
      createdAt: flags.createdAt,
      reason: flags.reason,
      note: flags.note,
      reporter: reporter.username,
      subject: sql<FlagBody["subject"]>`case
        when ${flags.sessionId} is not null then 'session'
        when ${flags.commentId} is not null then 'comment'
        when ${flags.reportId} is not null then 'report'
        else 'person' end`,
      subjectId: sql<string>`coalesce(${sessions.id}, ${comments.id}, ${reports.id}, ${users.id})`,
      author: users.username,
      words: sql<string | null>`coalesce(${sessions.title}, ${comments.text}, ${reports.comment},
        case when ${flags.personId} is not null then ${users.displayName} end)`,
    })
    .from(flags)
    .leftJoin(reporter, eq(reporter.id, flags.reporterId))
    .leftJoin(sessions, eq(sessions.id, flags.sessionId))
    .leftJoin(comments, eq(comments.id, flags.commentId))
    .leftJoin(reports, eq(reports.id, flags.reportId))
    .leftJoin(
      users,
      sql`${users.id} = coalesce(${sessions.ownerId}, ${comments.authorId}, ${reports.authorId}, ${flags.personId})`,
    )
    .orderBy(flags.createdAt, flags.id);

const noSuch = (what: string) => new Refusal("not_found", `There is no ${what} with that id.`);

export async function dismissFlag({ db }: Context, id: string): Promise<void> {
  const [dismissed] = await db.delete(flags).where(eq(flags.id, id)).returning();
  if (!dismissed) throw noSuch("flag");
}

/** Deleted as if by its owner, so that their phone does not upload it again. */
export async function removeSession(context: Context, id: string): Promise<void> {
  const [owner] = await context.db
    .select({ userId: sessions.ownerId })
    .from(sessions)
    .where(eq(sessions.id, id));
  if (!owner) throw noSuch("session");
  await deleteSession({ ...context, ...owner }, id);
}

export async function removeComment({ db }: Context, id: string): Promise<void> {
  if (!(await eraseComment(db, eq(comments.id, id)))) throw noSuch("comment");
}

export async function removeReport({ db }: Context, id: string): Promise<void> {
  const [removed] = await db.delete(reports).where(eq(reports.id, id)).returning();
  if (!removed) throw noSuch("report");
}
