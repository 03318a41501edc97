import { LIMITS } from "../limits";
import type { Sport } from "../schemas/sessions";
import type { Mode } from "../schemas/trails";

interface Effort {
  distanceM: number;
  movingSec: number;
}

/** Below this, GPS noise would dominate a pace. */
const PACE_MIN_DISTANCE_M = 50;

export const isShareable = ({ distanceM, movingSec }: Effort): boolean =>
  distanceM >= LIMITS.shareMinDistanceM && movingSec >= LIMITS.shareMinMovingSec;

/** Seconds per kilometre, or null when the distance is too short to tell. */
export const paceOf = ({ distanceM, movingSec }: Effort): number | null =>
  distanceM < PACE_MIN_DISTANCE_M ? null : movingSec / (distanceM / 1000);

export const modeOfSport = (sport: Sport): Mode => (sport === "rollerski" ? "rollerski" : "ski");
