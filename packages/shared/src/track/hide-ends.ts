import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { METRES_PER_DEGREE, metresPerDegreeEast } from "./geo";
import type { Fix, Place, Track } from "./types";

const RADIUS_M = 300;
/** Never so small that the centre points at the door. */
const OFFSET_M = { min: 30, max: 90 };
/** Offsets are unrelated at places this far apart: a few kilometres. */
const FIELD_CELL_DEGREES = 0.05;
/** Lines keep this far from a centre. Less the offset, that leaves 200 m and room for rounding. */
const CLEARANCE_M = 295;
const { PI, acos, atan2, sqrt } = Math;
const TURN = 2 * PI;

/**
 * The track without what lies near its start, its finish and any of `alsoHide`. Segments are also
 * split so that no line between any two points of one, as a preview might draw, comes that near.
 */
export function hideEnds(track: Track, installSecret: string, alsoHide: Place[] = []): Track {
  const circles = [...new Set([...endsOf(track), ...alsoHide])].map(
    (place) => new Circle(place, offsetAt(place, installSecret)),
  );
  const shown: Track = [];
  let fix: Fix;
  const holds = (circle: Circle) => circle.holds(fix);
  const admits = (circle: Circle) => circle.admits(fix);
  for (const segment of track) {
    let piece: Fix[] = [];
    for (fix of segment) {
      if (circles.some(holds)) {
        if (piece.length > 0) piece = [];
        continue;
      }
      const last = piece[piece.length - 1];
      if (!last || !circles.every(admits)) {
        // The new piece shares a point with the old, unless that very step crosses a circle.
        for (const circle of circles) circle.beginAt(last ?? fix);
        piece = last && circles.every(admits) ? [last] : [];
        if (piece.length === 0) for (const circle of circles) circle.beginAt(fix);
        shown.push(piece);
      }
      piece.push(fix);
    }
  }
  return shown.filter((piece) => piece.length > 1);
}

/** The first and the last fix, or nothing for an empty track. */
export function endsOf(track: Track): Fix[] {
  const segments = track.filter((segment) => segment.length > 0);
  return [...(segments[0]?.slice(0, 1) ?? []), ...(segments[segments.length - 1]?.slice(-1) ?? [])];
}

interface Offset {
  east: number;
  north: number;
}

/** A number from 0 to 1 that only the secret foretells, and that changes slowly across the map. */
function secretField({ lat, lon }: Place, secret: string): number {
  const [x, y] = [lon / FIELD_CELL_DEGREES, lat / FIELD_CELL_DEGREES];
  let value = 0;
  for (const column of [Math.floor(x), Math.floor(x) + 1]) {
    for (const row of [Math.floor(y), Math.floor(y) + 1]) {
      const digest = new DataView(sha256(utf8ToBytes(`${column}:${row}:${secret}`)).buffer);
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      value += (weight * digest.getUint32(0)) / 2 ** 32;
    }
  }
  return value;
}

/**
 * The same every time at one place, so that many sessions average to the wrong spot. Different at
 * another, so that a start which a follower knows, such as a car park, tells nothing of the door.
 */
function offsetAt(place: Place, installSecret: string): Offset {
  const angle = secretField(place, `angle:${installSecret}`) * 2 * TURN;
  const reach = secretField(place, `reach:${installSecret}`);
  const metres = OFFSET_M.min + reach * (OFFSET_M.max - OFFSET_M.min);
  return { east: metres * Math.cos(angle), north: metres * Math.sin(angle) };
}

/**
 * A hidden circle, and the directions in which a straight fence could stand between it and all
 * the points admitted since `beginAt`. While one is left, no line between them crosses the circle.
 */
class Circle {
  private readonly scale: number;
  private from = 0;
  private to = 0;

  constructor(
    private readonly place: Place,
    private readonly offset: Offset,
  ) {
    this.scale = metresPerDegreeEast(place.lat);
  }

  holds(fix: Fix): boolean {
    const north = this.northOf(fix);
    return north < RADIUS_M && north > -RADIUS_M && Math.hypot(this.eastOf(fix), north) < RADIUS_M;
  }

  beginAt(fix: Fix): void {
    const bearing = atan2(this.northOf(fix), this.eastOf(fix));
    this.from = bearing - PI;
    this.to = bearing + PI;
    this.admits(fix);
  }

  admits(fix: Fix): boolean {
    const east = this.eastOf(fix);
    const north = this.northOf(fix);
    const spread = acos(CLEARANCE_M / sqrt(east * east + north * north));
    let bearing = atan2(north, east);
    const middle = (this.from + this.to) / 2;
    while (bearing < middle - PI) bearing += TURN;
    while (bearing > middle + PI) bearing -= TURN;
    if (bearing - spread > this.from) this.from = bearing - spread;
    if (bearing + spread < this.to) this.to = bearing + spread;
    return this.from <= this.to;
  }

  private eastOf({ lon }: Place): number {
    const degrees = lon - this.place.lon;
    const shortWay = degrees > 180 ? degrees - 360 : degrees < -180 ? degrees + 360 : degrees;
    return shortWay * this.scale - this.offset.east;
  }

  private northOf({ lat }: Place): number {
    return (lat - this.place.lat) * METRES_PER_DEGREE - this.offset.north;
  }
}
