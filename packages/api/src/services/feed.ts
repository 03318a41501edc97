import type { Page, SessionCard } from "@ski/shared";
import { desc, sql, type SQL } from "drizzle-orm";
import { preparedQuery } from "../db/database";
import { follows, sessions } from "../db/schema";
import { isFollow, noSuchPerson } from "./access";
import type { Actor } from "./context";
import { readCursor, ROWS_TO_FETCH, timeAndId, toPage } from "./paging";
import { selectCards, toCard, viewer, type CardRow } from "./session-cards";

const BEFORE_EVERYTHING = ["infinity", "00000000-0000-0000-0000-000000000000"];
const PAGE = sql.raw(String(ROWS_TO_FETCH));
const NEWEST_FIRST = sql`order by started_at desc, id desc`;

/** One owner's shared sessions after the cursor. Reads nothing but the index. */
const sharedBy = (owner: SQL, limit: SQL) => sql`(
  select started_at, id from sessions
  where owner_id = ${owner} and visibility = 'followers'
    and (started_at, id) < (${sql.placeholder("time")}::timestamptz, ${sql.placeholder("id")}::uuid)
  ${NEWEST_FIRST} limit ${limit})`;

/**
 * A page can only hold sessions of the followees whose own newest sessions would fill one. So the
 * cost is one index probe per followee, however deep the page or dormant the accounts.
 */
const feedIds = sql`
  select id from (
    select followee_id from follows, lateral ${sharedBy(sql`followee_id`, sql`1`)} newest
    where follower_id = ${viewer} ${NEWEST_FIRST} limit ${PAGE}
  ) leaders, lateral ${sharedBy(sql`followee_id`, PAGE)} candidates
  ${NEWEST_FIRST} limit ${PAGE}`;

const personIds = sql`select id from ${sharedBy(sql`${sql.placeholder("owner")}`, PAGE)} newest`;

const cardList = (name: string, ids: SQL) =>
  preparedQuery((db) =>
    selectCards(db, sql`${sessions.id} = any(array(${ids}))`)
      .orderBy(desc(sessions.startedAt), desc(sessions.id))
      .prepare(name),
  );

export const feedQuery = cardList("feed", feedIds);
const personQuery = cardList("person_sessions", personIds);

export function pageStart(cursor: string | undefined) {
  const [time, id] = readCursor(timeAndId, cursor) ?? BEFORE_EVERYTHING;
  return { time, id };
}

const toCardPage = (rows: CardRow[]) => toPage(rows, (row) => [row.startedAt, row.id], toCard);

export async function getFeed({ db, userId }: Actor, cursor?: string): Promise<Page<SessionCard>> {
  return toCardPage(await feedQuery(db).execute({ viewer: userId, ...pageStart(cursor) }));
}

export async function listPersonSessions(
  { db, userId }: Actor,
  owner: string,
  cursor?: string,
): Promise<Page<SessionCard>> {
  const rows = await personQuery(db).execute({ viewer: userId, owner, ...pageStart(cursor) });
  const mayLook =
    rows.length > 0 || owner === userId || (await db.$count(follows, isFollow(userId, owner))) > 0;
  if (!mayLook) throw noSuchPerson();
  return toCardPage(rows);
}
