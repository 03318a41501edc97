import type { Catalogue, MappedTrail, Mode, Point, Technique } from "@ski/shared";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { lineColumn, moment, pointColumn } from "../columns";

const source = () => text().$type<Catalogue["source"]>().notNull();

export const towns = pgTable("towns", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  source: source(),
  name: text().notNull(),
  county: text().notNull(),
  searchText: text().notNull(),
  center: pointColumn().notNull(),
  covered: boolean().notNull(),
});

export const facilities = pgTable(
  "facilities",
  {
    id: text().primaryKey(),
    source: source(),
    name: text().notNull(),
    town: text().notNull(),
    county: text().notNull(),
    searchText: text().notNull(),
    center: pointColumn().notNull(),
    retired: boolean().notNull().default(false),
  },
  (table) => [
    index("facilities_by_county").on(table.county),
    index("facilities_search").using("gin", table.searchText.op("gin_trgm_ops")),
  ],
);

export const facilityReference = () => text().references(() => facilities.id);

/** One car park can serve several facilities. */
export const parking = pgTable(
  "parking",
  {
    facilityId: facilityReference().notNull(),
    id: text().notNull(),
    name: text(),
    location: pointColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.id] })],
);

export const trails = pgTable(
  "trails",
  {
    id: text().primaryKey(),
    source: source(),
    osmId: text().notNull(),
    name: text().notNull(),
    facilityId: facilityReference().notNull(),
    kind: text().$type<Mode>().notNull(),
    lengthM: doublePrecision(),
    difficulty: text().$type<MappedTrail["difficulty"]>().notNull(),
    geometry: lineColumn(),
    location: pointColumn().notNull(),
    elevationProfile: jsonb().$type<number[]>().notNull(),
    crossings: jsonb().$type<Point[]>().notNull(),
    widthM: doublePrecision(),
    litTrackOnly: boolean().notNull(),
    retired: boolean().notNull().default(false),
    /** Kept on the trail, so that it outlives the account of the groomer who logged it. */
    lastGroomedAt: moment(),
    lastTechnique: text().$type<Technique>(),
  },
  (table) => [index("trails_by_facility").on(table.facilityId)],
);

export const trailReference = () => text().references(() => trails.id);
