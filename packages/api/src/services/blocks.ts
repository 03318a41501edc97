import { Refusal, type Page, type Person } from "@ski/shared";
import { and, desc, eq, or } from "drizzle-orm";
import { blocks, follows, users } from "../db/schema";
import { isFollow } from "./access";
import { personFields } from "./accounts";
import type { Actor } from "./context";
import { betweenPair } from "./follows";
import { readCursor, ROWS_TO_FETCH, sortedBelow, timeAndId, toPage } from "./paging";

export async function block(me: Actor, blockedId: string): Promise<void> {
  const { userId, now } = me;
  if (blockedId === userId) throw new Refusal("not_allowed", "You cannot block yourself.");
  await betweenPair(me, blockedId, async (tx) => {
    await tx
      .insert(blocks)
      .values({ blockerId: userId, blockedId, createdAt: now })
      .onConflictDoNothing();
    await tx.delete(follows).where(or(isFollow(userId, blockedId), isFollow(blockedId, userId)));
  });
}

export async function unblock({ db, userId }: Actor, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, userId), eq(blocks.blockedId, blockedId)));
}

export async function listBlocks({ db, userId }: Actor, cursor?: string): Promise<Page<Person>> {
  const order = [blocks.createdAt, blocks.blockedId];
  const rows = await db
    .select({ person: personFields, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, userId), sortedBelow(order, readCursor(timeAndId, cursor))))
    .orderBy(...order.map(desc))
    .limit(ROWS_TO_FETCH);
  return toPage(
    rows,
    (row) => [row.blockedAt, row.person.id],
    (row) => row.person,
  );
}
