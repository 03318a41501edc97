import type { Point, Position } from "@ski/shared";
import {
  boundsAround,
  METRES_PER_DEGREE,
  metresBetween,
  metresPerDegreeEast,
  placeOf,
} from "@ski/shared/track";
import Flatbush from "flatbush";

export const apartM = (a: Position, b: Position): number => metresBetween(placeOf(a), placeOf(b));

/** Radians clockwise from north. */
export const bearing = (from: Position, to: Position): number =>
  Math.atan2(
    (to[0] - from[0]) * metresPerDegreeEast(from[1]),
    (to[1] - from[1]) * METRES_PER_DEGREE,
  );

/** Six decimals are a tenth of a metre. */
export const rounded = ([lon, lat]: Position): Position => [
  Math.round(lon * 1e6) / 1e6,
  Math.round(lat * 1e6) / 1e6,
];

export const pointAt = (position: Position): Point => ({
  type: "Point",
  coordinates: rounded(position),
});

export const meanPosition = (positions: Position[]): Position => [
  positions.reduce((sum, [lon]) => sum + lon, 0) / positions.length,
  positions.reduce((sum, [, lat]) => sum + lat, 0) / positions.length,
];

export interface Nearby<Item> {
  item: Item;
  metres: number;
}

export const nearestFirst = <Item>(found: Nearby<Item>[]): Item[] => [
  ...new Set(found.sort((a, b) => a.metres - b.metres).map(({ item }) => item)),
];

/** Returns a function that finds the items within a distance of a position, in no order. */
export function indexByPosition<Item extends { position: Position }>(
  items: Item[],
): (position: Position, radiusM: number) => Nearby<Item>[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { position } of items) index.add(...position);
  index.finish();

  return (position, radiusM) => {
    return index
      .search(...boundsAround(position, radiusM))
      .flatMap((hit) => items[hit] ?? [])
      .map((item) => ({ item, metres: apartM(position, item.position) }))
      .filter(({ metres }) => metres <= radiusM);
  };
}
