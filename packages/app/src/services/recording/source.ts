import { tracker } from "@/device/locationTracker";
import type { Tracker } from "@/device/types";
import type { Recording } from "./createRecorder";

export type SourceFor = (openRecording: () => Recording | null) => {
  location: Tracker;
  now: () => number;
};

/** Where fixes and the time come from. The web twin can swap in a simulated ski. */
export const sourceFor: SourceFor = () => ({ location: tracker, now: () => Date.now() });
