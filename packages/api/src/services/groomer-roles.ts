import { Refusal, type RoleRequestBody } from "@ski/shared";
import { and, eq, not, sql, type SQLWrapper } from "drizzle-orm";
import { facilities, groomerRoles, roleRequests, users } from "../db/schema";
import type { Actor, Context } from "./context";

export const isRole = (userId: string | null, facilityId: string | SQLWrapper) =>
  sql`(${groomerRoles.userId} = ${userId} and ${groomerRoles.facilityId} = ${facilityId})`;

const isRequest = (userId: string, facilityId: string) =>
  and(eq(roleRequests.userId, userId), eq(roleRequests.facilityId, facilityId));

export const holdsRole = async ({ db, userId }: Actor, facilityId: string): Promise<boolean> =>
  (await db.$count(groomerRoles, isRole(userId, facilityId))) > 0;

async function requireFacility({ db }: Context, id: string): Promise<void> {
  if (await db.$count(facilities, and(eq(facilities.id, id), not(facilities.retired)))) return;
  throw new Refusal("not_found", `There is no facility with the id ${id}.`);
}

/** Asking again, or for a role that is held already, changes nothing. */
export async function requestRole(me: Actor, { id, facilityId, note }: RoleRequestBody) {
  await requireFacility(me, facilityId);
  if (await holdsRole(me, facilityId)) return;
  await me.db
    .insert(roleRequests)
    .values({ id, userId: me.userId, facilityId, note: note || null, createdAt: me.now })
    .onConflictDoNothing();
}

/** Needs no request, and closes one if it is open. */
export async function grantRole(groomer: Actor, facilityId: string): Promise<void> {
  const { db, userId } = groomer;
  await requireFacility(groomer, facilityId);
  await db.transaction(async (tx) => {
    await tx.insert(groomerRoles).values({ userId, facilityId }).onConflictDoNothing();
    await tx.delete(roleRequests).where(isRequest(userId, facilityId));
  });
}

/** Ends a role or turns down a request. What the groomer has logged stays. */
export async function revokeRole({ db, userId }: Actor, facilityId: string): Promise<void> {
  const ended = await db.delete(groomerRoles).where(isRole(userId, facilityId)).returning();
  const declined = await db.delete(roleRequests).where(isRequest(userId, facilityId)).returning();
  if (ended.length + declined.length === 0) {
    throw new Refusal("not_found", `That account has no role or request at ${facilityId}.`);
  }
}

const whoAndWhere = {
  username: users.username,
  facilityId: facilities.id,
  facilityName: facilities.name,
  town: facilities.town,
};

/** Oldest first. */
export const listRoleRequests = ({ db }: Context) =>
  db
    .select({ ...whoAndWhere, note: roleRequests.note, createdAt: roleRequests.createdAt })
    .from(roleRequests)
    .innerJoin(users, eq(users.id, roleRequests.userId))
    .innerJoin(facilities, eq(facilities.id, roleRequests.facilityId))
    .orderBy(roleRequests.createdAt, roleRequests.id);

export const listGroomers = ({ db }: Context) =>
  db
    .select(whoAndWhere)
    .from(groomerRoles)
    .innerJoin(users, eq(users.id, groomerRoles.userId))
    .innerJoin(facilities, eq(facilities.id, groomerRoles.facilityId))
    .orderBy(users.username, facilities.id);
