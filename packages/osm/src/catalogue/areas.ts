import type { Position } from "@ski/shared";
import Flatbush from "flatbush";

export interface Area {
  name: string;
  /** Lines that together close around the area and its holes, in any order. */
  outline: Position[][];
}

/** Returns a function naming the area of each border that is met going due west from a position. */
export function indexBorders(areas: Area[]): (position: Position) => string[] {
  const edges = areas.flatMap(({ name, outline }) =>
    outline.flatMap((line) => line.slice(1).map((to, at) => ({ name, from: line[at] ?? to, to }))),
  );
  if (edges.length === 0) return () => [];
  const index = new Flatbush(edges.length);
  const { min, max } = Math;
  for (const { from, to } of edges) {
    index.add(min(from[0], to[0]), min(from[1], to[1]), max(from[0], to[0]), max(from[1], to[1]));
  }
  index.finish();

  return ([lon, lat]) =>
    index
      .search(-180, lat, lon, lat)
      .flatMap((hit) => edges[hit] ?? [])
      .filter(
        ({ from, to }) =>
          from[1] > lat !== to[1] > lat &&
          from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]) < lon,
      )
      .map(({ name }) => name);
}

/** Returns a function naming the area at a position: the one whose border is met an odd number of times. */
export function indexAreas(areas: Area[]): (position: Position) => string | undefined {
  const bordersWestOf = indexBorders(areas);
  return (position) => {
    const inside = new Set<string>();
    for (const name of bordersWestOf(position)) if (!inside.delete(name)) inside.add(name);
    return [...inside].sort()[0];
  };
}
