import { LIMITS } from "../limits";
import type { Bounds, LineGeometry, Position } from "../schemas/common";
import type { SkiedTrail } from "../schemas/sessions";
import { Corridor } from "./corridor";
import { boundsOf, linesOf, METRES_PER_DEGREE } from "./geo";
import type { Track } from "./types";

const NEAR_M = 25;
const SKIED_M = 200;
const SKIED_SHARE = 0.3;
const HEADLINE_SHARE = 0.8;
/** A trail is tested in pieces no longer than this, each at its middle. */
const PIECE_M = 10;

export interface MatchableTrail {
  id: string;
  name: string;
  geometry: LineGeometry | null;
  /** The box around `geometry`. With it, a far-away trail is passed over without a look. */
  bounds?: Bounds | null;
}

/**
 * The trails that a track ran on, headlines first. Metres are counted along the trail, so laps
 * count once.
 */
export function matchTrails(track: Track, trails: readonly MatchableTrail[]): SkiedTrail[] {
  const corridor = new Corridor(track, NEAR_M);
  const reaches = (line: Position[]) => corridor.mayTouch(boundsOf(line));
  const skied = [];
  for (const { id, name, geometry, bounds } of trails) {
    if (!geometry || (bounds && !corridor.mayTouch(bounds))) continue;
    const lines = linesOf(geometry);
    if (!bounds && !lines.some(reaches)) continue;
    const { coveredM, share } = coverageOf(lines, corridor);
    if (coveredM < SKIED_M && share < SKIED_SHARE) continue;
    // Metres alone would favour a long loop that shares a corridor, and share alone a stub.
    skied.push({ id, name, share, merit: coveredM * share, headline: share >= HEADLINE_SHARE });
  }
  return skied
    .sort((a, b) => Number(b.headline) - Number(a.headline) || b.merit - a.merit)
    .slice(0, LIMITS.sessionTrails)
    .map(({ id, name, share, headline }, rank) => ({
      id,
      name,
      share: Math.round(share * 1000) / 1000,
      headline: headline || rank === 0,
    }));
}

function coverageOf(lines: Position[][], corridor: Corridor): { coveredM: number; share: number } {
  let coveredM = 0;
  let lengthM = 0;
  for (const line of lines) {
    let from: Position | undefined;
    for (const to of line) {
      if (from) {
        const east = to[0] - from[0];
        const north = to[1] - from[1];
        const metres = Math.hypot(east * corridor.scale, north * METRES_PER_DEGREE);
        const pieces = Math.ceil(metres / PIECE_M);
        for (let middle = 0.5; middle < pieces; middle++) {
          const part = middle / pieces;
          if (corridor.holds(from[0] + east * part, from[1] + north * part)) {
            coveredM += metres / pieces;
          }
        }
        lengthM += metres;
      }
      from = to;
    }
  }
  return { coveredM, share: lengthM > 0 ? Math.min(1, coveredM / lengthM) : 0 };
}
