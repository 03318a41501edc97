import type { TrailTone } from "@ski/map";
import type { GroomingBody, Mode, Technique } from "@ski/shared";

export interface Grooming {
  lastGroomedAt: string;
  lastTechnique: Technique | null;
}

export type GroomingByTrail = Record<string, Grooming | undefined>;

/** The latest time wins, whatever the order in which the logs were made. */
export function withLogs(known: GroomingByTrail, logs: GroomingBody[]): GroomingByTrail {
  if (logs.length === 0) return known;
  const merged = { ...known };
  for (const { trailIds, groomedAt, technique } of logs) {
    for (const id of trailIds) {
      const before = merged[id];
      if (before && Date.parse(before.lastGroomedAt) > Date.parse(groomedAt)) continue;
      merged[id] = { lastGroomedAt: groomedAt, lastTechnique: technique };
    }
  }
  return merged;
}

const DAY_MS = 24 * 3600_000;

/** How a trail is drawn: by the age of its grooming, unless it is asphalt. */
export function toneOf(kind: Mode, grooming: Grooming | undefined, now: number): TrailTone {
  if (kind === "rollerski") return "rollerski";
  const age = grooming ? now - Date.parse(grooming.lastGroomedAt) : Infinity;
  if (age < DAY_MS) return "fresh";
  return age <= 3 * DAY_MS ? "recent" : "stale";
}
