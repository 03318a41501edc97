import type { Bounds, Catalogue, MappedTrail, Mode, Parking, Point, Technique } from "@ski/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { lineColumn, moment, pointColumn } from "../columns";

const source = () => text().$type<Catalogue["source"]>().notNull();

/** How the next load recognises a row, and sees whether it changed. */
const provenance = () => ({
  source: source(),
  /** Its id in the catalogue that last wrote it. `id` itself never changes. */
  sourceId: text().notNull(),
  digest: text().notNull(),
  retired: boolean().notNull().default(false),
});

/** The latest load from each source. `revision` is new every time, and tells servers to reread. */
export const catalogueLoads = pgTable("catalogue_loads", {
  source: source().primaryKey(),
  digest: text().notNull(),
  revision: uuid().notNull(),
});

/** Derived from the trails at the end of each load. */
export const counties = pgTable("counties", {
  name: text().primaryKey(),
  bounds: jsonb().$type<Bounds>().notNull(),
  version: text().notNull(),
});

export const towns = pgTable("towns", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  source: source(),
  name: text().notNull(),
  county: text().notNull(),
  center: pointColumn().notNull(),
  covered: boolean().notNull(),
});

export const facilities = pgTable(
  "facilities",
  {
    id: text().primaryKey(),
    ...provenance(),
    name: text().notNull(),
    town: text().notNull(),
    municipality: text(),
    county: text().notNull(),
    center: pointColumn().notNull(),
    parking: jsonb().$type<Parking[]>().notNull(),
  },
  (table) => [index("facilities_by_county").on(table.county)],
);

export const facilityReference = () => text().references(() => facilities.id);

export const trails = pgTable(
  "trails",
  {
    id: text().primaryKey(),
    ...provenance(),
    osmId: text().notNull(),
    wayIds: jsonb().$type<number[]>().notNull(),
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
    /** Kept on the trail, so that it outlives the account of the groomer who logged it. */
    lastGroomedAt: moment(),
    lastTechnique: text().$type<Technique>(),
  },
  (table) => [
    index("trails_by_facility").on(table.facilityId),
    index("groomed_trails")
      .on(table.facilityId)
      .where(sql`last_groomed_at is not null`),
  ],
);

export const trailReference = () => text().references(() => trails.id);
