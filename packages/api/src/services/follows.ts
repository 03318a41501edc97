import { LIMITS, Refusal } from "@ski/shared";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { follows, users } from "../db/schema";
import { isFollow, noBlockBetween, noSuchPerson } from "./access";
import type { Actor } from "./context";

/** Changes between two skiers take turns, so that no follow slips in beside a block. */
export function betweenPair(
  { db, userId }: Actor,
  otherId: string,
  change: (tx: Database) => Promise<void>,
): Promise<void> {
  const pair = [userId, otherId].sort().join();
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pair}, 0))`);
    await change(tx);
  });
}

export async function follow(me: Actor, followeeId: string): Promise<void> {
  const { userId, now } = me;
  if (followeeId === userId) throw new Refusal("not_allowed", "You cannot follow yourself.");
  await betweenPair(me, followeeId, async (tx) => {
    const canBeFollowed = and(eq(users.id, followeeId), noBlockBetween(userId, followeeId));
    if (!(await tx.$count(users, canBeFollowed))) throw noSuchPerson();
    const [added] = await tx
      .insert(follows)
      .values({ followerId: userId, followeeId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added && (await tx.$count(follows, eq(follows.followerId, userId))) > LIMITS.following) {
      throw new Refusal("invalid", `You can follow at most ${LIMITS.following} skiers.`);
    }
  });
}

export async function unfollow({ db, userId }: Actor, followeeId: string): Promise<void> {
  await db.delete(follows).where(isFollow(userId, followeeId));
}

export async function removeFollower({ db, userId }: Actor, followerId: string): Promise<void> {
  await db.delete(follows).where(isFollow(followerId, userId));
}

export async function confirmFollower({ db, userId }: Actor, followerId: string): Promise<void> {
  const [confirmed] = await db
    .update(follows)
    .set({ confirmed: true })
    .where(isFollow(followerId, userId))
    .returning();
  if (!confirmed) throw new Refusal("not_found", "This skier does not follow you.");
}
