// Slow and plain geometry, sharing nothing with the code under test.
import type { Position } from "../src";
import type { Place } from "../src/track";

const METRES_PER_DEGREE = 111_195.08;

const stepsOf = (lines: Position[][]) =>
  lines.flatMap((line) => line.slice(1).map((to, i) => ({ from: line[i] ?? to, to })));

export function distanceToLines({ lat, lon }: Place, lines: Position[][]) {
  const scale = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  let least = Infinity;
  for (const line of lines) {
    let from = line[0];
    for (const to of line) {
      from ??= to;
      const x = (from[0] - lon) * scale;
      const y = (from[1] - lat) * METRES_PER_DEGREE;
      const dx = (to[0] - lon) * scale - x;
      const dy = (to[1] - lat) * METRES_PER_DEGREE - y;
      const part = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      least = Math.min(least, (x + part * dx) ** 2 + (y + part * dy) ** 2);
      from = to;
    }
  }
  return Math.sqrt(least);
}

/** Places at most `stepM` apart along lines, each with the metres that it stands for. */
export function placesAlong(lines: Position[][], stepM: number) {
  return stepsOf(lines).flatMap(({ from: [lon, lat], to }) => {
    const [east, north] = [to[0] - lon, to[1] - lat];
    const metres = Math.hypot(east * Math.cos((lat * Math.PI) / 180), north) * METRES_PER_DEGREE;
    const count = Math.ceil(metres / stepM);
    return Array.from({ length: count }, (_, n) => ({
      lon: lon + (east * (n + 0.5)) / count,
      lat: lat + (north * (n + 0.5)) / count,
      metres: metres / count,
    }));
  });
}
