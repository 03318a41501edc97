// A county's trails of one kind, as two lines of JSON: a listing, and then the trails' shapes.
// The shapes are nearly all of the bytes, and search and the far-out map never parse them.
import type { Bounds, Facility, ReplyOf, Trail } from "@ski/shared";
import { boundsOf, linesOf } from "@ski/shared/track";

type Shape = Pick<Trail, "geometry" | "elevationProfile" | "crossings">;

export type ListedTrail = Omit<Trail, keyof Shape> & { bounds: Bounds; hasLine: boolean };
export type BoundedTrail = ListedTrail & Shape;

export interface Listing {
  format: 1;
  facilities: Facility[];
  trails: ListedTrail[];
}

const boundsOfTrail = ({ geometry, location }: Trail): Bounds =>
  boundsOf(geometry ? linesOf(geometry).flat() : [location.coordinates]);

export function writeCountyFile({ items, facilities }: ReplyOf<"listTrails">): string {
  const listing: Listing = { format: 1, facilities, trails: [] };
  const shapes: Shape[] = [];
  for (const trail of items) {
    const { geometry, elevationProfile, crossings, ...facts } = trail;
    listing.trails.push({ ...facts, bounds: boundsOfTrail(trail), hasLine: geometry !== null });
    shapes.push({ geometry, elevationProfile, crossings });
  }
  return `${JSON.stringify(listing)}\n${JSON.stringify(shapes)}\n`;
}

/** Throws on a file that is cut off, or of another format. */
export function readListing(text: string): Listing {
  const end = text.indexOf("\n");
  const listing: Listing = JSON.parse(text.slice(0, end));
  if (listing.format !== 1 || text.indexOf("\n", end + 1) !== text.length - 1) {
    throw new Error("Unreadable county file");
  }
  return listing;
}

export function readTrails(text: string): BoundedTrail[] {
  const shapes: Shape[] = JSON.parse(text.slice(text.indexOf("\n")));
  return readListing(text).trails.map((trail, index) => ({ ...trail, ...shapes[index]! }));
}
