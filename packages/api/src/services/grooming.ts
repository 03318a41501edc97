import { isGroomedAhead, Refusal, type GroomingBody, type GroomingEvent } from "@ski/shared";
import { and, eq, inArray, isNull, lte, or } from "drizzle-orm";
import { groomingEvents, trails } from "../db/schema";
import type { Actor, Context } from "./context";
import { holdsRole } from "./groomer-roles";

export const toGroomingEvent = (row: typeof groomingEvents.$inferSelect): GroomingEvent => ({
  ...row,
  groomedAt: row.groomedAt.toISOString(),
});

async function findReplayed({ db, userId }: Actor, id: string) {
  const [row] = await db.select().from(groomingEvents).where(eq(groomingEvents.id, id));
  if (row && row.reporterId !== userId) {
    throw new Refusal("not_allowed", "That id belongs to another grooming log.");
  }
  return row;
}

/** Locked in one order, so that two logs over the same trails cannot deadlock. */
async function lockTrails({ db }: Context, facilityId: string, ids: string[]): Promise<void> {
  const found = await db
    .select({ kind: trails.kind })
    .from(trails)
    .where(and(inArray(trails.id, ids), eq(trails.facilityId, facilityId)))
    .orderBy(trails.id)
    .for("no key update");
  if (found.length < ids.length) {
    throw new Refusal("not_groomer", "Every trail must belong to the facility.");
  }
  if (found.some(({ kind }) => kind !== "ski")) {
    throw new Refusal("invalid", "trailIds: only ski trails are groomed");
  }
}

export async function logGrooming(me: Actor, body: GroomingBody): Promise<GroomingEvent> {
  const replayed = await findReplayed(me, body.id);
  if (replayed) return toGroomingEvent(replayed);

  if (!(await holdsRole(me, body.facilityId))) {
    throw new Refusal("not_groomer", "Only a groomer of this facility can log grooming.");
  }
  const groomedAt = new Date(body.groomedAt);
  if (isGroomedAhead(groomedAt.getTime(), me.now.getTime())) {
    throw new Refusal("invalid", "groomedAt: must not be in the future");
  }

  const trailIds = [...new Set(body.trailIds)];
  const event = { ...body, trailIds, groomedAt, reporterId: me.userId };
  return me.db.transaction(async (db) => {
    await lockTrails({ ...me, db }, body.facilityId, trailIds);
    const [saved] = await db.insert(groomingEvents).values(event).onConflictDoNothing().returning();
    if (!saved) return toGroomingEvent((await findReplayed({ ...me, db }, body.id)) ?? event);

    // The latest time wins, so a log that waited for a signal never replaces a newer one.
    const isOlder = or(isNull(trails.lastGroomedAt), lte(trails.lastGroomedAt, groomedAt));
    await db
      .update(trails)
      .set({ lastGroomedAt: groomedAt, lastTechnique: body.technique })
      .where(and(inArray(trails.id, trailIds), isOlder));
    return toGroomingEvent(saved);
  });
}
