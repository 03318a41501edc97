import type { GroomingBody, Technique } from "@ski/shared";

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
