import { z } from "zod";
import { bounds, catalogueId, instant, lineGeometry, point } from "./common";

export const MODES = ["ski", "rollerski"] as const;
/** Both the kind of a trail and the mode of the app. */
export const mode = z.enum(MODES);
export type Mode = z.infer<typeof mode>;

export const TECHNIQUES = ["classic", "skate", "both"] as const;
export const technique = z.enum(TECHNIQUES);
export type Technique = z.infer<typeof technique>;

export const parking = z.object({ id: catalogueId, name: z.string().nullable(), location: point });
export type Parking = z.infer<typeof parking>;

export const facility = z.object({
  id: catalogueId,
  name: z.string(),
  town: z.string(),
  municipality: z.string().optional(),
  county: z.string(),
  center: point,
  parking: z.array(parking),
});
export type Facility = z.infer<typeof facility>;

/** The distance between the heights of an elevation profile. */
export const PROFILE_STEP_M = 50;

/** A trail as the map data gives it. */
export const mappedTrail = z.object({
  id: catalogueId,
  osmId: z.string(),
  name: z.string(),
  facilityId: catalogueId,
  kind: mode,
  lengthM: z.number().nullable(),
  difficulty: z.enum(["easy", "medium", "hard", "unknown"]),
  /** Null where the line is not known: the trail is then a pin at `location`. */
  geometry: lineGeometry.nullable(),
  location: point,
  /** Metres above sea level every 50 m; empty where unknown. */
  elevationProfile: z.array(z.number()),
  crossings: z.array(point),
  widthM: z.number().nullable(),
  /** A lit exercise track that the map does not say is skied. */
  litTrackOnly: z.boolean(),
});
export type MappedTrail = z.infer<typeof mappedTrail>;

export const groomingState = z.object({
  lastGroomedAt: instant.nullable(),
  lastTechnique: technique.nullable(),
});
export type GroomingState = z.infer<typeof groomingState>;

export const trail = mappedTrail.extend(groomingState.shape).extend({
  facilityName: z.string(),
  town: z.string(),
  county: z.string(),
  /** Gone from the map data. It still opens by id, and is listed nowhere. */
  retired: z.boolean(),
});
export type Trail = z.infer<typeof trail>;

export const county = z.object({
  name: z.string(),
  bounds,
  /** Changes when its trails or facilities do; grooming does not change it. */
  version: z.string(),
});
export type County = z.infer<typeof county>;

export const town = z.object({
  name: z.string(),
  county: z.string(),
  center: point,
  covered: z.boolean(),
});
export type Town = z.infer<typeof town>;

const catalogueTrail = mappedTrail.extend({
  /** The OpenStreetMap ways it runs on, by which the next import recognises it. */
  wayIds: z.array(z.int()).optional(),
});
export type CatalogueTrail = z.infer<typeof catalogueTrail>;

/** What the importer produces and the server loads. */
export const catalogue = z.object({
  format: z.literal(1),
  source: z.enum(["starter", "osm", "sample"]),
  facilities: z.array(facility),
  trails: z.array(catalogueTrail),
  towns: z.array(town),
});
export type Catalogue = z.infer<typeof catalogue>;
