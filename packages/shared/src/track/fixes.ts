import type { Fix } from "./types";

/** A stored track keeps millionths of a degree (11 cm at most) and tenths of a metre. */
export const STEPS_PER_DEGREE = 1e6;
export const STEPS_PER_METRE = 10;

const LAST_INSTANT_MS = Date.UTC(2201, 0);
const MAX_METRES = 100_000;

export const isInstant = (t: number): boolean => t >= 0 && t < LAST_INSTANT_MS;

export const isOnEarth = (lat: number, lon: number): boolean =>
  lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

export const isAltitude = (alt: number): boolean => alt >= -MAX_METRES && alt <= MAX_METRES;

export const isStorable = ({ t, lat, lon, acc, alt }: Fix): boolean =>
  isInstant(t) &&
  isOnEarth(lat, lon) &&
  (acc === undefined || (acc >= 0 && acc <= MAX_METRES)) &&
  (alt === undefined || isAltitude(alt));
