import { Refusal, type FlagBody } from "@ski/shared";
import { eq } from "drizzle-orm";
import { comments, flags } from "../db/schema";
import { noSuchSession, requireSession } from "./access";
import type { Actor, Visitor } from "./context";

const FLAGS_PER_SENDER = { limit: 200, windowMs: 3600_000 };

/** A missing person or report is caught by its foreign key. A blocked person can be flagged. */
async function requireSubject(me: Actor, { subject, subjectId }: FlagBody): Promise<void> {
  if (subject === "session") await requireSession(me, subjectId);
  if (subject === "comment") {
    const [comment] = await me.db.select().from(comments).where(eq(comments.id, subjectId));
    if (!comment) throw noSuchSession();
    await requireSession(me, comment.sessionId);
  }
}

export async function flag(visitor: Visitor, body: FlagBody): Promise<void> {
  const { db, now, userId, address, throttle } = visitor;
  const { id, subject, subjectId, reason, note } = body;
  if (!userId && subject !== "report") throw new Refusal("not_signed_in", "Sign in to do this.");
  if (await db.$count(flags, eq(flags.id, id))) return;

  if (userId) await requireSubject({ db, now, userId }, body);
  throttle.spend(FLAGS_PER_SENDER, userId ?? address);
  await db
    .insert(flags)
    .values({ id, reporterId: userId, [`${subject}Id`]: subjectId, reason, note, createdAt: now })
    .onConflictDoNothing();
}
