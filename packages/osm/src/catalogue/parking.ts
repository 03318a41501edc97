import type { Parking } from "@ski/shared";
import type { Draft, Spot } from "./draft";
import { indexByPosition, nearestFirst, pointAt } from "./geometry";

const FROM_TRAILHEAD_M = 400;
const FROM_LINE_M = 150;
const PER_TRAIL = 3;

/** Returns a function that finds the car parks of a facility's trails, the main trail's first. */
export function createParkingFinder(carParks: Spot[]): (drafts: Draft[]) => Parking[] {
  const near = indexByPosition(carParks);

  function parkingFor({ lines }: Draft): Spot[] {
    const ends = lines.flatMap((line) => [...line.slice(0, 1), ...line.slice(-1)]);
    const atEnds = ends.flatMap((end) => near(end, FROM_TRAILHEAD_M));
    // A loop's ends are only where its mapper began to draw, so look along it too.
    const found = atEnds.length > 0 ? atEnds : lines.flat().flatMap((at) => near(at, FROM_LINE_M));
    return nearestFirst(found).slice(0, PER_TRAIL);
  }

  return (drafts) =>
    [...new Set(drafts.flatMap(parkingFor))].map(({ id, name, position }) => ({
      id,
      name,
      location: pointAt(position),
    }));
}
