import type { ControlEvent, LogEntry } from "@ski/shared/track";
import { SILENCE_MS } from "./gpsWatch";

const CARRY_ON_WITHIN_MS = 10 * 60_000;

export type RecordingStatus = "recording" | "paused" | "stopped";

interface Recovery {
  status: RecordingStatus;
  /** To add to the log, so that it tells what happened while the app was gone. */
  events: ControlEvent[];
}

/** How a log that an earlier run left open goes on. */
export function recoveryOf(entries: LogEntry[], now: number): Recovery {
  const lastEvent = entries.findLast((entry) => "event" in entry);
  if (lastEvent?.event === "stop") return { status: "stopped", events: [] };
  if (lastEvent?.event === "pause") return { status: "paused", events: [] };

  // The last line may be a late or cached fix, so it need not be the newest.
  const aliveAt =
    entries.reduce((newest, { t }) => (t > newest && t <= now ? t : newest), 0) || now;
  const pause: ControlEvent = { t: aliveAt, event: "pause" };
  const resume: ControlEvent = { t: now, event: "resume" };
  if (now - aliveAt > CARRY_ON_WITHIN_MS) return { status: "paused", events: [pause] };
  // After so short a time the phone may yet deliver the fixes in between; a pause would void them.
  return { status: "recording", events: now - aliveAt > SILENCE_MS ? [pause, resume] : [resume] };
}
