import { LIMITS } from "../limits";

/**
 * A report tapped at `tappedAt` is refused if the same skier has another on that trail strictly
 * between these times. It looks both ways, since reports made offline can arrive in any order.
 */
export const reportWindow = (tappedAt: number) => ({
  after: new Date(tappedAt - LIMITS.reportIntervalMs),
  before: new Date(tappedAt + LIMITS.reportIntervalMs),
});

/** Trail detail lists the reports made since this time. */
export const reportsListedSince = (now: number): Date => new Date(now - LIMITS.reportAgeMs);

/** A phone's clock may run a little fast, but grooming is never logged in advance. */
export const isGroomedAhead = (groomedAt: number, now: number): boolean =>
  groomedAt > now + LIMITS.groomingAheadMs;

/** Whole centimetres from what was typed: null if nothing was, and NaN if it is unclear. */
export function readSnowDepth(typed: string): number | null {
  const text = typed.trim();
  return text === "" ? null : Number(/^(\d+)\s*(cm)?$/i.exec(text)?.[1]);
}
