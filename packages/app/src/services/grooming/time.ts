export const QUARTER_MS = 15 * 60_000;
export const HOUR_MS = 4 * QUARTER_MS;

/** Null means now, which is read again when the log is saved. */
export type GroomingTime = number | null;

/** Lands on a quarter of an hour, the nearest within the step, and never passes now. */
export function stepTime(time: GroomingTime, stepMs: number, now: number): GroomingTime {
  const stepped = Math.ceil(((time ?? now) + stepMs) / QUARTER_MS) * QUARTER_MS;
  return stepped < now ? stepped : null;
}
