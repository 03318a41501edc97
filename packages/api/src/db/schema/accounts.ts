import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "../columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    username: text().notNull().unique(),
    displayName: text().notNull(),
    /** Display name and username, folded for searching. */
    searchText: text().notNull(),
    passwordHash: text().notNull(),
    recoveryHash: text().notNull(),
    /** How many times their sessions have changed; each change takes the next number. */
    sessionVersion: integer().notNull().default(0),
    activitySeenAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [index("users_search").using("gin", table.searchText.op("gin_trgm_ops"))],
);

/** Every reference to a user cascades, so that deleting the user leaves nothing behind. */
export const userReference = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    userId: userReference().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index("tokens_by_user").on(table.userId)],
);
