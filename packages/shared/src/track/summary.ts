import { paceOf } from "../rules/sessions";
import type { Split } from "../schemas/sessions";
import { elevationOf, type ProfilePoint } from "./elevation";
import { isGap } from "./fixes";
import { Meter, type Reading } from "./meter";
import { previewOf } from "./preview";
import type { Fix, Track } from "./types";

export interface Effort {
  distanceM: number;
  /** Whole seconds. */
  movingSec: number;
  avgPaceSecPerKm: number | null;
}

export interface TrackSummary extends Effort {
  track: Track;
  /** Epoch milliseconds: the tap on Start if it is known, else the first fix, else 0. */
  startedAt: number;
  /** Whole seconds from the first fix to the last, with standing and without pauses. */
  elapsedSec: number;
  splits: Split[];
  ascentM: number | null;
  profile: ProfilePoint[] | null;
  /** Stretches without GPS, counted as straight lines. */
  gaps: { count: number; seconds: number };
  preview: string | null;
}

const toTenths = (value: number): number => Math.round(value * 10) / 10;

export function effortOf(reading: Reading | undefined): Effort {
  const distanceM = toTenths(reading?.distanceM ?? 0);
  const movingSec = Math.round(reading?.movingSec ?? 0);
  return { distanceM, movingSec, avgPaceSecPerKm: paceOf({ distanceM, movingSec }) };
}

export function summaryOf({ readings, last }: Meter): TrackSummary {
  const track: Track = [];
  const gaps = { count: 0, seconds: 0 };
  let segment: Fix[] = [];
  for (const { fix, opensSegment, stepSec, stepM } of readings) {
    if (opensSegment) track.push((segment = []));
    segment.push(fix);
    if (!isGap(stepSec * 1000, stepM)) continue;
    gaps.count++;
    gaps.seconds += Math.round(stepSec);
  }
  return {
    track,
    startedAt: readings[0]?.fix.t ?? 0,
    ...effortOf(last),
    elapsedSec: Math.round(last?.elapsedSec ?? 0),
    splits: last ? splitsOf(last) : [],
    ...elevationOf(withoutStops(readings)),
    gaps,
    preview: previewOf(track),
  };
}

/** Measures a track that was saved, trimmed or read by `readGpx`. It drops no fix. */
export function summariseTrack(track: Track): TrackSummary {
  const meter = new Meter();
  for (const segment of track) segment.forEach((fix, i) => meter.add(fix, i === 0));
  return summaryOf(meter);
}

/** The fixes from `fromMs` to `toMs`, both included, as epoch milliseconds. */
export const trimTrack = (track: Track, fromMs: number, toMs: number): Track =>
  track
    .map((segment) => segment.filter(({ t }) => t >= fromMs && t <= toMs))
    .filter((segment) => segment.length > 0);

function splitsOf(last: Reading): Split[] {
  const splits: Split[] = [];
  const restM = toTenths(last.distanceM - (last.mark?.km ?? 0) * 1000);
  if (restM >= 1) {
    const movingSec = toTenths(last.movingSec - (last.mark?.movingSec ?? 0));
    splits.push({ distanceM: restM, movingSec });
  }
  for (let mark = last.mark; mark; mark = mark.previous) {
    const movingSec = toTenths(mark.movingSec - (mark.previous?.movingSec ?? 0));
    splits.push({ distanceM: 1000, movingSec });
  }
  return splits.reverse();
}

function withoutStops(readings: Reading[]): Reading[] {
  const runs: Reading[][] = [];
  let end = readings.length;
  for (let stop = readings[end - 1]?.stop; stop; stop = stop.previous) {
    runs.push(readings.slice(stop.to + 1, end));
    end = stop.from + 1;
  }
  runs.push(readings.slice(0, end));
  return runs.reverse().flat();
}
