import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { moment } from "../columns";
import { userReference } from "./accounts";

export const follows = pgTable(
  "follows",
  {
    followerId: userReference().notNull(),
    followeeId: userReference().notNull(),
    /** The followee lets this follower see maps and trails. */
    confirmed: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index("follows_by_follower").on(table.followerId, table.createdAt, table.followeeId),
    index("follows_unconfirmed_first").on(
      table.followeeId,
      sql`(not confirmed)`,
      table.createdAt,
      table.followerId,
    ),
    index("follows_by_followee").on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: userReference().notNull(),
    blockedId: userReference().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_by_blocked").on(table.blockedId),
  ],
);
