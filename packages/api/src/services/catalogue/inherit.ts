// Hands on what skiers and groomers have attached to a record that an import replaces.
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { groomerRoles, reports, roleRequests } from "../../db/schema";

/** For a pin that is merged into a trail with another id. */
export async function handOnTrail(tx: Database, pinId: string, heirId: string): Promise<void> {
  await tx.update(reports).set({ trailId: heirId }).where(eq(reports.trailId, pinId));
  await tx.execute(sql`
    update trails heir set last_groomed_at = pin.last_groomed_at, last_technique = pin.last_technique
    from trails pin
    where pin.id = ${pinId} and heir.id = ${heirId}
      and pin.last_groomed_at > coalesce(heir.last_groomed_at, '-infinity')`);
}

/** Groomers follow their trails to every facility that those went to; requests, to the first. */
export async function handOnFacility(tx: Database, id: string, heirIds: string[]): Promise<void> {
  const [firstHeir] = heirIds;
  if (!firstHeir || (heirIds.length === 1 && firstHeir === id)) return;
  const isRetired = !heirIds.includes(id);

  const roles = await tx.delete(groomerRoles).where(eq(groomerRoles.facilityId, id)).returning();
  const inherited = roles.flatMap(({ userId }) =>
    heirIds.map((facilityId) => ({ userId, facilityId })),
  );
  if (inherited.length > 0) await tx.insert(groomerRoles).values(inherited).onConflictDoNothing();
  if (!isRetired) return;

  const requests = await tx.delete(roleRequests).where(eq(roleRequests.facilityId, id)).returning();
  const moved = requests.map((request) => ({ ...request, facilityId: firstHeir }));
  if (moved.length > 0) await tx.insert(roleRequests).values(moved).onConflictDoNothing();
}
