import { foldForSearch, Refusal, type Account } from "@ski/shared";
import { eq, sql } from "drizzle-orm";
import { groomerRoles, roleRequests, users } from "../db/schema";
import type { Actor, Context } from "./context";

export const personFields = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
};

export const searchTextOf = (displayName: string, username: string): string =>
  foldForSearch(`${displayName} ${username}`);

/** For an account that is deleted while one of its requests is under way. */
export const accountGone = () => new Refusal("not_signed_in", "This account no longer exists.");

export async function getAccount({ db, userId }: Actor): Promise<Account> {
  const facilitiesIn = (table: typeof groomerRoles | typeof roleRequests) =>
    sql<string[]>`array(select facility_id from ${table} where user_id = ${userId} order by 1)`;
  const [user] = await db
    .select({
      ...personFields,
      facilityIds: facilitiesIn(groomerRoles),
      requestedFacilityIds: facilitiesIn(roleRequests),
      createdAt: users.createdAt,
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw accountGone();
  const role = user.facilityIds.length > 0 ? "groomer" : "skier";
  return { ...user, role, createdAt: user.createdAt.toISOString() };
}

export async function editProfile(me: Actor, displayName: string): Promise<Account> {
  const account = await getAccount(me);
  await me.db
    .update(users)
    .set({ displayName, searchText: searchTextOf(displayName, account.username) })
    .where(eq(users.id, me.userId));
  return { ...account, displayName };
}

/** One statement, and so one transaction: every table that refers to a user cascades. */
export async function deleteAccount({ db, userId }: Actor): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

/** For operator commands, which name people by username. */
export async function userIdOf({ db }: Context, username: string): Promise<string> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.username, username.toLowerCase()));
  if (!user) throw new Refusal("not_found", `There is no account called ${username}.`);
  return user.id;
}
