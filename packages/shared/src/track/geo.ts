import type { Bounds, LineGeometry, Position } from "../schemas/common";
import type { Place, Track } from "./types";

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
const { sin, cos, asin, sqrt } = Math;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The length of one degree of longitude at a latitude. */
export const metresPerDegreeEast = (lat: number): number => METRES_PER_DEGREE * cos(lat * RADIANS);

/** The haversine distance. */
export function metresBetween(a: Place, b: Place): number {
  const north = sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = north * north + cos(a.lat * RADIANS) * cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * asin(h < 1 ? sqrt(h) : 1);
}

export const placeOf = ([lon, lat]: Position): Place => ({ lat, lon });
export const positionOf = ({ lat, lon }: Place): Position => [lon, lat];

export const linesOf = (geometry: LineGeometry): Position[][] =>
  geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;

export const trackLines = (track: Place[][]): Position[][] =>
  track.map((segment) => segment.map(positionOf));

export function lineLengthM(positions: readonly Position[]): number {
  let metres = 0;
  let previous: Place | undefined;
  for (const position of positions) {
    const place = placeOf(position);
    if (previous) metres += metresBetween(previous, place);
    previous = place;
  }
  return metres;
}

/** Without positions the box is inside out, and overlaps nothing. */
export function boundsOf(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    const lon = position[0];
    const lat = position[1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** The box that reaches `metres` from a position in each of the four directions. */
export function boundsAround([lon, lat]: Position, metres: number): Bounds {
  const [east, north] = [metres / metresPerDegreeEast(lat), metres / METRES_PER_DEGREE];
  return [lon - east, lat - north, lon + east, lat + north];
}

export const boundsOverlap = (a: Bounds, b: Bounds): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** The squared distance from (x, y) to the line piece that runs from the origin to (dx, dy). */
export function squaredDistanceToPiece(x: number, y: number, dx: number, dy: number): number {
  const along = (x * dx + y * dy) / (dx * dx + dy * dy);
  const part = along > 1 ? 1 : along > 0 ? along : 0;
  const east = x - part * dx;
  const north = y - part * dy;
  return east * east + north * north;
}

/** A track as one list, as an export gives it. */
export const trackPoints = (track: Track) =>
  track.flatMap((fixes, segment) => fixes.map((fix) => ({ segment, ...fix })));
