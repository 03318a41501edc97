// An invented piece of forest, drawn in metres east and north of its stadium.
import type { Position } from "@ski/shared";
import { METRES_PER_DEGREE, metresPerDegreeEast } from "@ski/shared/track";

export type Spot = readonly [east: number, north: number];

const STADIUM = { lon: 14.6, lat: 61.25 };
const POINTS_PER_BEND = 12;

export const positionAt = ([east, north]: Spot): Position => [
  Number((STADIUM.lon + east / metresPerDegreeEast(STADIUM.lat)).toFixed(6)),
  Number((STADIUM.lat + north / METRES_PER_DEGREE).toFixed(6)),
];

export const heightAt = ([east, north]: Spot): number =>
  420 + 22 * Math.sin(east / 520) * Math.cos(north / 610) + 7 * Math.sin((east + north) / 230);

/** A Catmull-Rom spline through the spots. */
export function curveThrough(...spots: Spot[]): Spot[] {
  return spots.flatMap((from, i): Spot[] => {
    const to = spots[i + 1];
    if (!to) return [from];
    const [before, after] = [spots[i - 1] ?? from, spots[i + 2] ?? to];
    return Array.from({ length: POINTS_PER_BEND }, (_, step) => {
      const t = step / POINTS_PER_BEND;
      const along = (axis: 0 | 1) => {
        const [a, b, c, d] = [before[axis], from[axis], to[axis], after[axis]];
        return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
      };
      return [along(0), along(1)];
    });
  });
}

/** The spots reached by following a line, taking from each spot the step that `stepM` gives. */
export function walk(line: Spot[], stepM: (from: Spot, heading: Spot) => number): Spot[] {
  const reached: Spot[] = [];
  let aheadM = 0;
  line.forEach((from, i) => {
    const to = line[i + 1] ?? from;
    const lengthM = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const heading: Spot = [(to[0] - from[0]) / lengthM, (to[1] - from[1]) / lengthM];
    while (aheadM < lengthM) {
      const spot: Spot = [from[0] + heading[0] * aheadM, from[1] + heading[1] * aheadM];
      reached.push(spot);
      aheadM += stepM(spot, heading);
    }
    aheadM -= lengthM;
  });
  return reached;
}
