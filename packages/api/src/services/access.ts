// Who may see what. Each rule is one SQL condition, used by every query that it applies to.
import { Refusal } from "@ski/shared";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { follows, sessions } from "../db/schema";
import type { Actor } from "./context";

type UserId = string | SQLWrapper;

/** The same answer whether it is hidden or missing. */
export const noSuchSession = () => new Refusal("not_found", "This session is not available.");
export const noSuchPerson = () => new Refusal("not_found", "This skier is not available.");

/** Spelled out, not a parameter, so that a prepared query can use the index of shared sessions. */
export const isShared = sql`${sessions.visibility} = 'followers'`;

export const isFollow = (follower: UserId, followee: UserId) =>
  sql`(${follows.followerId} = ${follower} and ${follows.followeeId} = ${followee})`;

/** For a query that left-joins `follows` on `isFollow(viewer, sessions.ownerId)`. */
export const maySeeSession = (viewer: UserId): SQL =>
  sql`(${sessions.ownerId} = ${viewer} or (${isShared} and ${follows.followerId} is not null))`;

/** Neither has blocked the other. */
export const noBlockBetween = (viewer: UserId, person: UserId): SQL =>
  sql`${person}::uuid not in (
    select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer})`;

/**
 * Someone whom a session's owner has blocked is hidden from all its readers. Otherwise their words
 * would stay up where the owner can neither see nor delete them.
 */
export const isHeard = (viewer: UserId, writer: SQLWrapper, sessionOwner: UserId): SQL =>
  sql`(${noBlockBetween(viewer, writer)}
    and ${writer} <> all(array(select blocked_id from blocks where blocker_id = ${sessionOwner})))`;

/** Refuses unless the skier owns the session or follows its owner while it is shared. */
export async function requireSession({ db, userId }: Actor, id: string) {
  const [session] = await db
    .select({ ownerId: sessions.ownerId, shared: sql<boolean>`${isShared}` })
    .from(sessions)
    .leftJoin(follows, isFollow(userId, sessions.ownerId))
    .where(and(eq(sessions.id, id), maySeeSession(userId)));
  if (!session) throw noSuchSession();
  return session;
}
