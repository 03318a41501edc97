import { changeBetween, filterStep, NOTHING_YET, type FilterState, type Link } from "./filter";
import { usableFix } from "./fixes";
import { Meter, STILL_M_PER_SEC } from "./meter";
import { effortOf, summaryOf, type Effort, type TrackSummary } from "./summary";
import { Timeline } from "./timeline";
import type { Fix, LogEntry } from "./types";

const PACE_WINDOW_SEC = 30;
/** A pace needs this much movement behind it. */
const PACE_MIN_SEC = 5;

export interface LiveTotals extends Effort {
  /** Whole seconds since Start, without pauses. */
  elapsedSec: number;
  /** Over about the last 30 s. Null while stopped, paused or without GPS. */
  currentPaceSecPerKm: number | null;
  /** The moving time of the latest whole kilometre. */
  lastKmSec: number | null;
  /** After a pause or a stop, until a resume. */
  paused: boolean;
  /** The end of the track, and the last new fix of any quality. Both by the phone's clock. */
  lastAccepted: Fix | null;
  lastHeard: Fix | null;
}

/** Stands for the track as some reader last saw it. */
export type TraceMark = Link | null;

export interface TraceChange {
  /** How many of the reader's points, counted across segments, still stand. */
  kept: number;
  /** How many of them were withdrawn; nearly always 0. */
  withdrawn: number;
  added: { fix: Fix; opensSegment: boolean }[];
  /** To pass next time. */
  mark: TraceMark;
}

/** Turns a fix log into a track and its totals, at a constant cost for each entry. */
export class TrackAccumulator {
  private readonly timeline = new Timeline();
  /** The filter's state after each entry of the timeline. */
  private readonly states: FilterState[] = [];
  private readonly meter = new Meter();
  private end: Link | null = null;
  private lastHeard: Fix | null = null;

  /** Takes entries in the order of delivery. */
  add(entry: LogEntry): void {
    const { timeline } = this;
    if ("event" in entry) timeline.addEvent(entry);
    else {
      const fix = usableFix(entry);
      if (!fix) timeline.tick(entry.t);
      if (!fix || timeline.addFix(fix)) this.lastHeard = entry;
    }
    // After a late entry the work waits for a reader, so that a late batch is worked in once.
    if (timeline.unchanged === this.states.length) this.catchUp();
  }

  /** With `now`, the elapsed time runs on between fixes and a stale pace is withheld. */
  totals(now?: number): LiveTotals {
    this.catchUp();
    const { timeline, lastHeard } = this;
    const { last } = this.meter;
    const mark = last?.mark;
    const effort = effortOf(last);
    const lastAccepted = last ? { ...last.fix, t: last.fix.t - timeline.offsetMs } : null;
    const silentMs = (now ?? lastHeard?.t ?? 0) - (lastAccepted?.t ?? 0);
    const hasPace =
      effort.avgPaceSecPerKm !== null && !timeline.paused && silentMs <= PACE_WINDOW_SEC * 1000;
    const ranSec = timeline.runningMs(now) / 1000 - (last?.skippedSec ?? 0);
    return {
      ...effort,
      elapsedSec: Math.max(0, Math.floor(ranSec)),
      currentPaceSecPerKm: hasPace ? this.currentPace() : null,
      lastKmSec: mark ? Math.round(mark.movingSec - (mark.previous?.movingSec ?? 0)) : null,
      paused: timeline.paused,
      lastAccepted,
      lastHeard,
    };
  }

  /** What has changed since `mark`; from null, the whole track. */
  traceSince(mark: TraceMark): TraceChange {
    this.catchUp();
    const { kept, added } = changeBetween(mark, this.end);
    return {
      kept,
      withdrawn: mark ? mark.index + 1 - kept : 0,
      added: added.map(({ fix, opener }) => ({ fix, opensSegment: !opener })),
      mark: this.end,
    };
  }

  /** More entries may follow, also after a stop. */
  summary(): TrackSummary {
    this.catchUp();
    const summary = summaryOf(this.meter);
    return {
      ...summary,
      startedAt: this.timeline.startedAt ?? summary.startedAt,
      // Without a line to measure, time is all that was recorded.
      elapsedSec: summary.preview ? summary.elapsedSec : this.totals().elapsedSec,
    };
  }

  private catchUp(): void {
    const { timeline, states, meter } = this;
    if (states.length > timeline.unchanged) states.length = timeline.unchanged;
    let state = states[states.length - 1] ?? NOTHING_YET;
    for (let entry; (entry = timeline.entries[states.length]);) {
      states.push((state = filterStep(state, entry)));
    }
    timeline.unchanged = states.length;

    const { end } = state;
    if (end === this.end) return;
    if (end && end.previous === this.end) meter.add(end.fix, !end.opener);
    else {
      const { kept, added } = changeBetween(this.end, end);
      meter.readings.length = kept;
      for (const { fix, opener } of added) meter.add(fix, !opener);
    }
    this.end = end;
  }

  private currentPace(): number | null {
    const { meter } = this;
    const { last } = meter;
    if (!last) return null;
    const movingSince = Math.max(last.opener, last.stop?.to ?? 0);
    const from = meter.at(meter.indexAt(last.elapsedSec - PACE_WINDOW_SEC, movingSince));
    const seconds = last.movingSec - from.movingSec;
    const metres = last.distanceM - from.distanceM;
    const isMoving = seconds >= PACE_MIN_SEC && metres >= seconds * STILL_M_PER_SEC;
    // Just after a stop, only a real stride tells moving from noise.
    const isSure = seconds >= PACE_WINDOW_SEC / 2 || metres >= seconds * 4 * STILL_M_PER_SEC;
    return isMoving && isSure ? (seconds * 1000) / metres : null;
  }
}

export function summarise(entries: Iterable<LogEntry>): TrackSummary {
  const accumulator = new TrackAccumulator();
  for (const entry of entries) accumulator.add(entry);
  return accumulator.summary();
}
