import type { ConditionReport, Mode, Technique } from "@ski/shared";
import { sql, type SQLWrapper } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { moment } from "../columns";
import { userReference } from "./accounts";
import { facilityReference, trailReference } from "./catalogue";

/** The start of the clock hour. Sweden is a whole number of hours from UTC, so its hours agree. */
export const clockHour = (time: SQLWrapper) =>
  sql`date_bin('1 hour', ${time}, '1970-01-01T00:00:00Z'::timestamptz)`;

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    trailId: trailReference().notNull(),
    /** Null for a guest. */
    authorId: userReference(),
    isOfficial: boolean().notNull(),
    mode: text().$type<Mode>().notNull(),
    rating: text().$type<ConditionReport["rating"]>(),
    surface: text().$type<ConditionReport["surface"]>(),
    snowDepthCm: integer(),
    glide: text().$type<ConditionReport["glide"]>(),
    comment: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    // In the order of the list, so that a page costs the same however many reports there are.
    index("reports_by_trail").on(
      table.trailId,
      clockHour(table.createdAt),
      table.isOfficial,
      table.createdAt,
      table.id,
    ),
    index("reports_by_author").on(table.authorId, table.trailId, table.createdAt),
  ],
);

/** When a guest last reported on a trail. Kept briefly, and apart from the reports. */
export const guestKeys = pgTable(
  "guest_keys",
  { key: text().notNull(), reportedAt: moment().notNull(), expiresAt: moment().notNull() },
  (table) => [
    primaryKey({ columns: [table.key, table.reportedAt] }),
    index("guest_keys_by_expiry").on(table.expiresAt),
  ],
);

export const groomingEvents = pgTable(
  "grooming_events",
  {
    id: uuid().primaryKey(),
    facilityId: facilityReference().notNull(),
    trailIds: text().array().notNull(),
    technique: text().$type<Technique>().notNull(),
    groomedAt: moment().notNull(),
    reporterId: userReference().notNull(),
  },
  (table) => [index("grooming_events_by_reporter").on(table.reporterId)],
);

export const groomerRoles = pgTable(
  "groomer_roles",
  { userId: userReference().notNull(), facilityId: facilityReference().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.facilityId] })],
);

/** Open requests only: deciding one deletes it. */
export const roleRequests = pgTable(
  "role_requests",
  {
    id: uuid().primaryKey(),
    userId: userReference().notNull(),
    facilityId: facilityReference().notNull(),
    note: text(),
    createdAt: moment().notNull(),
  },
  (table) => [unique("one_request_per_facility").on(table.userId, table.facilityId)],
);
