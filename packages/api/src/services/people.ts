import { foldForSearch, LIMITS, uuid, type Page, type Relation } from "@ski/shared";
import { and, desc, eq, like, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { follows, users } from "../db/schema";
import { noBlockBetween, noSuchPerson } from "./access";
import { personFields } from "./accounts";
import type { Actor } from "./context";
import { cursorTime, readCursor, ROWS_TO_FETCH, sortedBelow, timeAndId, toPage } from "./paging";

const mine = alias(follows, "mine");
const theirs = alias(follows, "theirs");

/** Skiers, each with my follow of them and theirs of me. */
const selectRelations = ({ db, userId }: Actor) =>
  db
    .select({
      relation: {
        ...personFields,
        followedByMe: sql<boolean>`${mine.followerId} is not null`,
        followsMe: sql<boolean>`${theirs.followerId} is not null`,
        confirmedByMe: sql<boolean>`${theirs.confirmed} is true`,
        confirmedMe: sql<boolean>`${mine.confirmed} is true`,
      },
      myFollowAt: mine.createdAt,
      theirFollowAt: theirs.createdAt,
    })
    .from(users)
    .leftJoin(mine, and(eq(mine.followerId, userId), eq(mine.followeeId, users.id)))
    .leftJoin(theirs, and(eq(theirs.followerId, users.id), eq(theirs.followeeId, userId)));

const relationOf = (row: { relation: Relation }) => row.relation;

export async function getPerson(me: Actor, id: string): Promise<Relation> {
  const [row] = await selectRelations(me).where(
    and(eq(users.id, id), noBlockBetween(me.userId, users.id)),
  );
  if (!row) throw noSuchPerson();
  return row.relation;
}

const escapeLike = (text: string) => text.replace(/[\\%_]/g, "\\$&");

/** One page of the best matches: the exact username, then names with a word that starts so. */
export async function searchPeople(me: Actor, typed: string): Promise<Page<Relation>> {
  const query = typed.replace(/^@/, "");
  const folded = escapeLike(foldForSearch(query));
  if (!folded) return { items: [], nextCursor: null };
  const isMatch = and(
    ...folded.split(" ").map((word) => like(users.searchText, `%${word}%`)),
    ne(users.id, me.userId),
    noBlockBetween(me.userId, users.id),
  );
  const ranks = [
    eq(users.username, query.toLowerCase()),
    sql`(${like(users.searchText, `${folded}%`)} or ${like(users.searchText, `% ${folded}%`)})`,
  ];
  // A page of each rank is enough to choose from, however many skiers share the name.
  const candidates = [...ranks, undefined].map(
    (rank) => sql`(select id from ${users} where ${and(isMatch, rank)} limit ${LIMITS.pageSize})`,
  );
  const rows = await selectRelations(me)
    .where(sql`${users.id} = any(array(${sql.join(candidates, sql` union all `)}))`)
    .orderBy(...ranks.map(desc), sql`${users.searchText} collate "C"`)
    .limit(LIMITS.pageSize);
  return { items: rows.map(relationOf), nextCursor: null };
}

export async function listFollowing(me: Actor, cursor?: string): Promise<Page<Relation>> {
  const order = [mine.createdAt, mine.followeeId];
  const rows = await selectRelations(me)
    .where(and(eq(mine.followerId, me.userId), sortedBelow(order, readCursor(timeAndId, cursor))))
    .orderBy(...order.map(desc))
    .limit(ROWS_TO_FETCH);
  return toPage(rows, (row) => [row.myFollowAt, row.relation.id], relationOf);
}

const followerKey = z.tuple([z.boolean(), cursorTime, uuid]);

export async function listFollowers(me: Actor, cursor?: string): Promise<Page<Relation>> {
  const order = [sql`(not ${theirs.confirmed})`, theirs.createdAt, theirs.followerId];
  const rows = await selectRelations(me)
    .where(
      and(eq(theirs.followeeId, me.userId), sortedBelow(order, readCursor(followerKey, cursor))),
    )
    .orderBy(...order.map(desc))
    .limit(ROWS_TO_FETCH);
  return toPage(
    rows,
    ({ relation, theirFollowAt }) => [!relation.confirmedByMe, theirFollowAt, relation.id],
    relationOf,
  );
}
