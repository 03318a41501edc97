import type { Fix } from "./types";

/** A stored track keeps millionths of a degree (11 cm at most) and tenths of a metre. */
export const STEPS_PER_DEGREE = 1e6;
export const STEPS_PER_METRE = 10;

const LAST_INSTANT_MS = Date.UTC(2201, 0);
const MAX_METRES = 100_000;

export const isInstant = (t: number): boolean => t >= 0 && t < LAST_INSTANT_MS;

export const isOnEarth = (lat: number, lon: number): boolean =>
  lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

const isAltitude = (alt: number): boolean => alt >= -MAX_METRES && alt <= MAX_METRES;

export const isStorable = ({ t, lat, lon, acc, alt }: Fix): boolean =>
  isInstant(t) &&
  isOnEarth(lat, lon) &&
  (acc === undefined || (acc >= 0 && acc <= MAX_METRES)) &&
  (alt === undefined || isAltitude(alt));

export const MAX_ACCURACY_M = 30;

/**
 * The fix exactly as it will be stored, so that a saved track measures the same as the live one.
 * Null when it is of no use: inaccurate, impossible, or the 0,0 of a receiver with no position.
 */
export function usableFix({ t, lat, lon, acc, alt }: Fix): Fix | null {
  if (!isInstant(t) || !isOnEarth(lat, lon) || (lat === 0 && lon === 0)) return null;
  if (acc != null && !(acc > 0 && acc <= MAX_ACCURACY_M)) return null;
  const fix: Fix = {
    t: Math.round(t),
    lat: toSteps(lat, STEPS_PER_DEGREE),
    lon: toSteps(lon, STEPS_PER_DEGREE),
  };
  if (acc != null) fix.acc = toSteps(acc, STEPS_PER_METRE);
  if (alt != null && isAltitude(alt)) fix.alt = toSteps(alt, STEPS_PER_METRE);
  return fix;
}

/** Adding 0 turns -0, which is not stored, into 0. */
const toSteps = (value: number, steps: number): number => Math.round(value * steps) / steps + 0;

const GAP_MS = 30_000;
const GAP_M = 50;

/** Whether a step is so long that the way taken is unknown: it counts, as a straight line. */
export const isGap = (ms: number, metres: number): boolean => ms > GAP_MS && metres > GAP_M;
