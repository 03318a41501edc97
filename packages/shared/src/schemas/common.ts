import { z } from "zod";
import { countChars, isStorableText } from "../rules/text";

/** Lower-cased, because the database answers in lower case and ids are compared as text. */
export const uuid = z.uuid().toLowerCase();

/** Trails, facilities and parking have readable ids that survive a re-import. */
export const catalogueId = z.string().regex(/^[\w.:-]{1,100}$/);

export const instant = z.iso.datetime({ offset: true }).refine((text) => {
  const year = new Date(text).getUTCFullYear();
  return year >= 1970 && year <= 2200;
}, "must be between the years 1970 and 2200");

/** Text that a person typed: trimmed, storable, and at most `max` code points. */
export const typedText = (max: number, min = 1) =>
  z
    .string()
    .trim()
    // A code point takes at most two units, so this refuses a flood without counting it.
    .refine((text) => text.length <= 2 * max, {
      abort: true,
      error: `must be at most ${max} characters`,
    })
    .refine(isStorableText, "holds a character that cannot be stored")
    .refine((text) => countChars(text) >= min, "must not be empty")
    .refine((text) => countChars(text) <= max, `must be at most ${max} characters`);

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
/** Longitude, then latitude, as in GeoJSON. */
export type Position = z.infer<typeof position>;

export const point = z.object({ type: z.literal("Point"), coordinates: position });
export type Point = z.infer<typeof point>;

const line = z.array(position).min(2);
export const lineGeometry = z.discriminatedUnion("type", [
  z.object({ type: z.literal("LineString"), coordinates: line }),
  z.object({ type: z.literal("MultiLineString"), coordinates: z.array(line).min(1) }),
]);
export type LineGeometry = z.infer<typeof lineGeometry>;

export const bounds = z.tuple([z.number(), z.number(), z.number(), z.number()]);
/** West, south, east, north. */
export type Bounds = z.infer<typeof bounds>;
