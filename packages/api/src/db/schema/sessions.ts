import type { SkiedTrail, Split, Sport, Visibility } from "@ski/shared";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { moment } from "../columns";
import { userReference } from "./accounts";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    ownerId: userReference().notNull(),
    version: integer().notNull(),
    sport: text().$type<Sport>().notNull(),
    title: text().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    startedAt: moment().notNull(),
    editedAt: moment().notNull(),
    /** The time that the last edit to share it claimed, by which its replay is recognised. */
    sharedClaim: moment(),
    movingSec: integer().notNull(),
    elapsedSec: integer(),
    distanceM: doublePrecision().notNull(),
    ascentM: doublePrecision(),
    splits: jsonb().$type<Split[]>().notNull().default([]),
    trails: jsonb().$type<SkiedTrail[]>().notNull().default([]),
    /** The few of `trails` that a card shows, so that lists never read the rest. */
    leadingTrails: jsonb().$type<SkiedTrail[]>().notNull().default([]),
    preview: text(),
    track: text(),
  },
  (table) => [
    uniqueIndex("sessions_by_version").on(table.ownerId, table.version),
    index("sessions_shared")
      .on(table.ownerId, table.startedAt, table.id)
      .where(sql`visibility = 'followers'`),
    check(
      "private_sessions_hold_no_place",
      sql`visibility = 'followers' or (track is null and preview is null and ascent_m is null and splits = '[]' and trails = '[]' and leading_trails = '[]')`,
    ),
  ],
);

export const sessionReference = () => uuid().references(() => sessions.id, { onDelete: "cascade" });

/** Tells the owner's other phones of a deletion, and keeps a late upload from undoing it. */
export const deletedSessions = pgTable(
  "deleted_sessions",
  {
    id: uuid().primaryKey(),
    ownerId: userReference().notNull(),
    version: integer().notNull(),
  },
  (table) => [uniqueIndex("deleted_sessions_by_version").on(table.ownerId, table.version)],
);

export const kudos = pgTable(
  "kudos",
  {
    sessionId: sessionReference().notNull(),
    userId: userReference().notNull(),
    /** The session's owner, repeated here so that their activity list is one index scan. */
    recipientId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index("kudos_by_time").on(table.sessionId, table.createdAt, table.userId),
    index("kudos_by_user").on(table.userId),
    index("kudos_by_recipient").on(table.recipientId, table.createdAt),
  ],
);

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    /** Order of arrival, which times cannot give within one millisecond. */
    position: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    sessionId: sessionReference().notNull(),
    authorId: userReference().notNull(),
    recipientId: uuid().notNull(),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index("comments_by_session").on(table.sessionId, table.position),
    index("comments_by_author").on(table.authorId),
    index("comments_by_recipient").on(table.recipientId, table.createdAt),
  ],
);

/** Keeps a replayed comment from coming back after its deletion. */
export const deletedComments = pgTable(
  "deleted_comments",
  {
    sessionId: sessionReference().notNull(),
    id: uuid().notNull(),
    authorId: userReference().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);
