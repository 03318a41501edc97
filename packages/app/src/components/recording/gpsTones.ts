import type { GpsState } from "@/services/recording/gpsWatch";
import type { Tone } from "@/theme";

export const GPS_TONES: Record<GpsState, Tone> = {
  good: "good",
  waiting: "neutral",
  weak: "warning",
  silent: "warning",
  lost: "warning",
  approximate: "warning",
  switchedOff: "danger",
  notAllowed: "danger",
};
