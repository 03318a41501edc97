import { MAX_ACCURACY_M, type Fix } from "@ski/shared/track";
import { shallow } from "zustand/vanilla/shallow";
import type { LocationAccess, Tracker } from "../../device/types";
import { createTurns } from "../turns";

/** Longer than the phone holds fixes back while the screen is off. */
export const SILENCE_MS = 20_000;

export type GpsState =
  | "good"
  /** Just started, and no fix yet. */
  | "waiting"
  /** Started a while ago, and still no fix. */
  | "silent"
  /** Fixes come, but too inaccurate to count. */
  | "weak"
  | "lost"
  | "switchedOff"
  | "approximate"
  | "notAllowed";

/** Keeps the phone's GPS on exactly while it is wanted, and tells how it is doing. */
export function createGpsWatch(tracker: Tracker, now: () => number, isWanted: () => boolean) {
  let access: LocationAccess = { permission: "granted", isPrecise: true, isSwitchedOn: true };
  let isRunning = false;
  let wantedSince: number | null = null;
  let heard: { at: number; isAccurate: boolean } | null = null;
  const inTurn = createTurns();

  async function switchOn(): Promise<void> {
    const before = access;
    access = await tracker.access();
    // A phone ends the stream when access goes, and does not restart it when access returns.
    if (!shallow(access, before)) isRunning = false;
    if (isRunning || access.permission !== "granted") return;
    await tracker.start();
    isRunning = true;
  }

  async function switchOff(): Promise<void> {
    isRunning = false;
    await tracker.stop();
  }

  return {
    /** Never rejects: a failure shows as silence, and the next call tries again. */
    align(): Promise<void> {
      if (isWanted()) wantedSince ??= now();
      else wantedSince = heard = null;
      return inTurn(() => (isWanted() ? switchOn() : switchOff())).catch(() => {});
    },

    hear({ t, acc = MAX_ACCURACY_M }: Fix): void {
      const isFromCache = !heard && t < (wantedSince ?? Infinity);
      if (!isFromCache) heard = { at: now(), isAccurate: acc > 0 && acc <= MAX_ACCURACY_M };
    },

    state(): GpsState {
      if (!access.isSwitchedOn) return "switchedOff";
      if (access.permission !== "granted") return "notAllowed";
      if (!access.isPrecise) return "approximate";
      const isSilent = now() - (heard?.at ?? wantedSince ?? Infinity) > SILENCE_MS;
      if (!heard) return isSilent ? "silent" : "waiting";
      return isSilent ? "lost" : heard.isAccurate ? "good" : "weak";
    },
  };
}
