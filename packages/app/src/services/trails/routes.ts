// What rollerski mode works out on the phone.
import { PROFILE_STEP_M, type Bounds, type Position, type Trail } from "@ski/shared";
import {
  linesOf,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  squaredDistanceToPiece,
  type Place,
} from "@ski/shared/track";
import type { BoundedTrail } from "./countyFile";
import type { createCatalogue } from "./createCatalogue";

/** In per cent. A route is skied both ways, so its steepest climb is a descent too. */
export function steepestDescent(profile: number[]): number {
  const drops = profile.slice(1).map((height, index) => Math.abs(height - profile[index]!));
  return (100 * drops.reduce((a, b) => Math.max(a, b), 0)) / PROFILE_STEP_M;
}

/** Metres east and north of a place: within 1% across the whole of Sweden. */
const offsetFrom = (place: Place, [lon, lat]: Position): Position => [
  (lon - place.lon) * metresPerDegreeEast((lat + place.lat) / 2),
  (lat - place.lat) * METRES_PER_DEGREE,
];

function metresToTrail(place: Place, { geometry, location }: Trail): number {
  let nearest = Infinity;
  for (const line of geometry ? linesOf(geometry) : [[location.coordinates]]) {
    const points = line.map((position) => offsetFrom(place, position));
    points.forEach(([x, y], index) => {
      const [toX, toY] = points[index + 1] ?? [x, y];
      nearest = Math.min(nearest, squaredDistanceToPiece(-x, -y, toX - x, toY - y));
    });
  }
  return Math.sqrt(nearest);
}

function metresToBox(place: Place, [west, south, east, north]: Bounds): number {
  const lon = Math.min(Math.max(place.lon, west), east);
  const lat = Math.min(Math.max(place.lat, south), north);
  return Math.hypot(...offsetFrom(place, [lon, lat]));
}

export interface NearestRoute {
  route: BoundedTrail;
  distanceM: number;
}

/** Measured to the line, not to its start. Only routes whose box could win are opened. */
export async function nearestRoute(
  catalogue: ReturnType<typeof createCatalogue>,
  place: Place,
): Promise<NearestRoute | null> {
  const candidates = (await catalogue.listing("rollerski")).trails
    .map(({ id, bounds }) => ({ id, atLeastM: metresToBox(place, bounds) }))
    .sort((a, b) => a.atLeastM - b.atLeastM);
  let best: NearestRoute | null = null;
  for (const { id, atLeastM } of candidates) {
    if (best && atLeastM >= best.distanceM) break;
    const route = await catalogue.trail(id);
    if (!route) continue;
    const distanceM = metresToTrail(place, route);
    if (!best || distanceM < best.distanceM) best = { route, distanceM };
  }
  return best;
}
