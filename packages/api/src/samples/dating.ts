// Keeps the sample sessions, reports and grooming as recent as they were on the first start.
import { and, eq, isNull, like, lte, or, sql, type AnyColumn } from "drizzle-orm";
import { comments, groomingEvents, kudos, reports, sessions, trails } from "../db/schema";
import type { Context } from "../services/context";
import { withNextVersion } from "../services/session-sync";

const ID_PREFIX = "5a3b1e00-0000-4000-8000-";

/** Tells what was seeded from what someone has since done with a sample account. */
export const sampleId = (): string => ID_PREFIX + crypto.randomUUID().slice(ID_PREFIX.length);

const isSeeded = (id: AnyColumn) => like(sql`${id}::text`, `${ID_PREFIX}%`);

export async function moveSamplesOn({ db, now }: Context, byMs: number): Promise<void> {
  const later = (time: AnyColumn) =>
    sql`least(${time} + make_interval(secs => ${byMs / 1000}), ${now.toISOString()}::timestamptz)`;

  const { id, ownerId } = sessions;
  for (const session of await db.select({ id, ownerId }).from(sessions).where(isSeeded(id))) {
    await withNextVersion({ db, now, userId: session.ownerId }, async (tx, version) => {
      const times = { startedAt: later(sessions.startedAt), editedAt: later(sessions.editedAt) };
      await tx
        .update(sessions)
        .set({ ...times, version })
        .where(eq(id, session.id));
      return true;
    });
  }
  for (const table of [kudos, comments]) {
    await db
      .update(table)
      .set({ createdAt: later(table.createdAt) })
      .where(isSeeded(table.sessionId));
  }
  await db
    .update(reports)
    .set({ createdAt: later(reports.createdAt) })
    .where(isSeeded(reports.id));

  const { groomedAt, technique, trailIds } = groomingEvents;
  await db
    .update(groomingEvents)
    .set({ groomedAt: later(groomedAt) })
    .where(isSeeded(groomingEvents.id));
  await db
    .update(trails)
    .set({ lastGroomedAt: groomedAt, lastTechnique: technique })
    .from(groomingEvents)
    .where(
      and(
        isSeeded(groomingEvents.id),
        sql`${trails.id} = any(${trailIds})`,
        or(isNull(trails.lastGroomedAt), lte(trails.lastGroomedAt, groomedAt)),
      ),
    );
}
