import type { Position } from "../schemas/common";
import { METRES_PER_DEGREE, metresPerDegreeEast, squaredDistanceToPiece } from "./geo";

/**
 * For each position, the largest tolerance in metres at which Douglas-Peucker keeps it.
 * The ends get Infinity, and positions that matter no more than `floorM` get 0.
 */
export function significanceOf(line: readonly Position[], floorM: number): Float64Array {
  const last = line.length - 1;
  const scale = metresPerDegreeEast(line[0]?.[1] ?? 0);
  const xs = line.map((position) => position[0] * scale);
  const ys = line.map((position) => position[1] * METRES_PER_DEGREE);
  const significance = new Float64Array(line.length);
  significance[0] = significance[last] = Infinity;

  const spans: [number, number][] = [[0, last]];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [from, to] = span;
    const x = xs[from] ?? 0;
    const y = ys[from] ?? 0;
    const dx = (xs[to] ?? 0) - x;
    const dy = (ys[to] ?? 0) - y;
    let farthest = -1;
    let most = floorM * floorM;
    for (let i = from + 1; i < to; i++) {
      const squared = squaredDistanceToPiece((xs[i] ?? 0) - x, (ys[i] ?? 0) - y, dx, dy);
      if (squared > most) {
        most = squared;
        farthest = i;
      }
    }
    if (farthest < 0) continue;
    const ceiling = Math.min(significance[from] ?? 0, significance[to] ?? 0);
    significance[farthest] = Math.min(Math.sqrt(most), ceiling);
    spans.push([from, farthest], [farthest, to]);
  }
  return significance;
}

/** A subset of the line, with its ends, that strays at most `toleranceM` from it. */
export function simplifyLine(line: readonly Position[], toleranceM: number): Position[] {
  const significance = significanceOf(line, toleranceM);
  return line.filter((_, i) => significance[i] !== 0);
}
