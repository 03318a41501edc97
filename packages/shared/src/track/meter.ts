// Measures accepted fixes. A reading depends only on the fixes up to its own, so a track that is
// cut short, or saved and read again, needs no other state. docs/measuring.md gives the reasons.
import { METRES_PER_DEGREE, metresBetween, metresPerDegreeEast } from "./geo";
import type { Fix } from "./types";

export const STILL_M_PER_SEC = 1 / 3.6;
const STOP_SEC = 10;
/** Noise hides a stop from a short window, so longer ones are tried too. */
const STOP_WINDOWS_SEC = [80, 40, 20, STOP_SEC];
/** A step this fast, beyond its noise, is part of no stop. */
const STRIDE_M_PER_SEC = 1;
/** Heavy noise can hide a stop for this much longer, midway. */
const NOISY_LAPSE_SEC = 40;
const LONG_STEP_SEC = 30;
const JITTER_MEMORY_FIXES = 30;
/** A chord of five times its noise reads 2% long at worst. */
const CHORD_TO_NOISE = 5;
/** Longer chords would cut corners. */
const CHORD_M = 12;
const CHORD_SEC = 30;
/** Coming back by this many times the noise is a real turn. */
const TURN_TO_NOISE = 4;
const { min, max, sqrt } = Math;

/** A stretch of standing, by the indexes of its first and last reading. */
export interface Stop {
  readonly from: number;
  readonly to: number;
  readonly previous: Stop | null;
}

export interface KilometreMark {
  readonly km: number;
  readonly movingSec: number;
  readonly previous: KilometreMark | null;
}

/** The totals as they stood at one fix. A stop that is found later takes some of them back. */
export interface Reading {
  fix: Fix;
  opensSegment: boolean;
  /** The index of the first reading of its segment. */
  opener: number;
  distanceM: number;
  movingSec: number;
  /** Time within segments, less `skippedSec`. */
  elapsedSec: number;
  /** What the phone's clock has jumped forwards. */
  skippedSec: number;
  stop: Stop | null;
  mark: KilometreMark | null;
  /** The step to this fix. */
  stepM: number;
  stepSec: number;
  east: number;
  north: number;
  /** How far the previous fix lay off a steady course between its neighbours, doubled. */
  swerveEast: number;
  swerveNorth: number;
  /** The recent noise of a step, as a variance in m². */
  jitter: number;
  /** Where the chord to the next fix begins. */
  anchor: number;
  /** The reading farthest from the anchor so far. */
  apex: number;
  /** The earliest reading at which a stop that includes this one could begin. */
  calmSince: number;
}

export class Meter {
  readonly readings: Reading[] = [];
  private scaleLat = Infinity;
  private scale = 0;

  get last(): Reading | undefined {
    return this.readings[this.readings.length - 1];
  }

  add(fix: Fix, opensSegment: boolean): void {
    const index = this.readings.length;
    const last = this.readings[index - 1];
    const reading: Reading = {
      fix,
      opensSegment,
      opener: opensSegment || !last ? index : last.opener,
      distanceM: last ? last.distanceM : 0,
      movingSec: last ? last.movingSec : 0,
      elapsedSec: last ? last.elapsedSec : 0,
      skippedSec: last ? last.skippedSec : 0,
      stop: last ? last.stop : null,
      mark: last ? last.mark : null,
      stepM: 0,
      stepSec: 0,
      east: 0,
      north: 0,
      swerveEast: 0,
      swerveNorth: 0,
      jitter: last ? last.jitter : 0,
      anchor: index,
      apex: index,
      calmSince: index,
    };
    this.readings.push(reading);
    if (opensSegment || !last) return;

    this.takeStep(last, reading, index);
    const noiseM = sqrt(reading.jitter);
    if (reading.stepSec > LONG_STEP_SEC) {
      // A window that held this step would hide the strides beside it, so it is judged alone.
      const isRest = reading.stepM < reading.stepSec * STILL_M_PER_SEC;
      if (isRest) return this.stand(reading, index - 1, index);
    } else if (reading.stepM < reading.stepSec * STRIDE_M_PER_SEC + 4 * noiseM) {
      reading.calmSince = last.calmSince;
      const from = this.stillSince(reading, index, noiseM);
      if (from < index) return this.stand(reading, from, index);
    }
    this.advance(last, reading, index, noiseM);
  }

  /** The last reading from `earliest` on that is at or before a time, else `earliest`. */
  indexAt(elapsedSec: number, earliest: number): number {
    // Few fixes lie between that time and now, so the search gallops back from the end.
    let high = this.readings.length;
    let low = high - 1;
    for (let leap = 8; low > earliest && this.at(low).elapsedSec > elapsedSec; leap *= 2) {
      high = low;
      low = max(earliest, low - leap);
    }
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (this.at(middle).elapsedSec > elapsedSec) high = middle;
      else low = middle;
    }
    return low;
  }

  at(index: number): Reading {
    const reading = this.readings[index];
    if (!reading) throw new RangeError(`There is no reading ${index}`);
    return reading;
  }

  private takeStep(last: Reading, reading: Reading, index: number): void {
    const { fix } = reading;
    // Directions only tell noise from course, so the scale of the nearest degree will do.
    const degree = (fix.lat + 90.5) | 0;
    if (degree !== this.scaleLat) this.scale = metresPerDegreeEast((this.scaleLat = degree) - 90);
    const east = (reading.east = (fix.lon - last.fix.lon) * this.scale);
    const north = (reading.north = (fix.lat - last.fix.lat) * METRES_PER_DEGREE);
    reading.stepM = metresBetween(last.fix, fix);
    let seconds = fix.t > last.fix.t ? (fix.t - last.fix.t) / 1000 : 0;
    if (seconds > 2 * last.stepSec + 5 && keepsStride(last, reading)) {
      reading.skippedSec += seconds - last.stepSec;
      seconds = last.stepSec;
    }
    reading.stepSec = seconds;
    reading.elapsedSec += seconds;

    // A bend swerves the same way twice running. Noise swerves one way and then back.
    if (last.stepSec === 0 || seconds === 0) return;
    // Over a long step a skier has time to zigzag for real.
    if (last.stepSec > LONG_STEP_SEC || seconds > LONG_STEP_SEC) return;
    const share = (2 * seconds) / (seconds + last.stepSec);
    reading.swerveEast = east * (2 - share) - last.east * share;
    reading.swerveNorth = north * (2 - share) - last.north * share;
    const zigzag =
      -(reading.swerveEast * last.swerveEast + reading.swerveNorth * last.swerveNorth) / 2;
    // One wild swerve must not pass for the usual noise, once that is known.
    const ceiling = 8 * last.jitter + (index < JITTER_MEMORY_FIXES ? 5 : 0.5);
    const clipped = zigzag > ceiling ? ceiling : zigzag < -ceiling ? -ceiling : zigzag;
    reading.jitter = max(
      0,
      last.jitter + (clipped - last.jitter) / min(index, JITTER_MEMORY_FIXES),
    );
  }

  /** The start of the longest window up to this reading that is a standstill, else `index`. */
  private stillSince(reading: Reading, index: number, noiseM: number): number {
    const calmSec = reading.elapsedSec - this.at(reading.calmSince).elapsedSec;
    for (const windowSec of STOP_WINDOWS_SEC) {
      if (calmSec <= windowSec) continue;
      const from = this.indexAt(reading.elapsedSec - windowSec - 1e-4, reading.calmSince);
      const start = this.at(from);
      // Noise must not make a slow climb look like a stop, so it narrows the limit.
      let limitM = (reading.elapsedSec - start.elapsedSec) * STILL_M_PER_SEC - min(4 * noiseM, 4);
      // A long window is there for noise alone: it must not swallow the metres around a stop.
      if (windowSec > STOP_SEC) limitM = min(limitM, wanderM(noiseM));
      if (metresBetween(start.fix, reading.fix) >= limitM) continue;

      // Going out and coming back is not standing.
      const centre = {
        lat: (start.fix.lat + reading.fix.lat) / 2,
        lon: (start.fix.lon + reading.fix.lon) / 2,
      };
      const isNear = (part: number) =>
        metresBetween(centre, this.at(from + (((index - from) * part) | 0)).fix) < 0.6 * limitM;
      if (isNear(0.5) && isNear(0.25) && isNear(0.75)) return from;
    }
    return index;
  }

  /** Takes back everything since the stop began, joining it to any stop that it overlaps. */
  private stand(reading: Reading, since: number, index: number): void {
    let from = this.runsInto(reading.opener, since) ? reading.opener : since;
    let previous = reading.stop;
    for (; previous && this.runsInto(previous.to, from); previous = previous.previous) {
      from = min(from, previous.from);
    }
    const start = this.at(from);
    reading.stop = { from, to: index, previous };
    reading.distanceM = start.distanceM;
    reading.movingSec = start.movingSec;
    reading.mark = start.mark;
  }

  /** Whether one reading all but reaches another: noise can interrupt a stop for a moment. */
  private runsInto(until: number, index: number): boolean {
    if (until >= index) return true;
    const end = this.at(until);
    const next = this.at(index);
    const seconds = (next.fix.t - end.fix.t) / 1000;
    const noiseM = sqrt(next.jitter);
    const isCalm = next.calmSince <= until;
    const patienceSec = STOP_SEC + (isCalm ? NOISY_LAPSE_SEC * min(next.jitter, 1) : 0);
    // The lapse must itself pass for standing, once its noise is allowed for.
    const limitM = min(wanderM(noiseM), max(seconds, STOP_SEC) * STILL_M_PER_SEC + 3 * noiseM);
    return seconds <= patienceSec && metresBetween(end.fix, next.fix) < limitM;
  }

  /** Counts fix to fix where steps are long against their noise, and by longer chords where not. */
  private advance(last: Reading, reading: Reading, index: number, noiseM: number): void {
    let { anchor } = last;
    let base = last;
    let chordM = reading.stepM;
    let apex = index;
    if (anchor < index - 1) {
      base = this.at(anchor);
      chordM = metresBetween(base.fix, reading.fix);
      const farthest = this.at(last.apex);
      const backM = farthest.distanceM - base.distanceM - chordM;
      if (backM > TURN_TO_NOISE * noiseM) {
        // The skier has turned back, so the chord ends at the turn.
        anchor = last.apex;
        base = farthest;
        chordM = metresBetween(base.fix, reading.fix);
      } else if (backM > 0) apex = last.apex;
    }
    const chordSec = reading.elapsedSec - base.elapsedSec;
    reading.distanceM = base.distanceM + chordM;
    reading.movingSec = base.movingSec + chordSec;

    let mark = base.mark;
    for (let km = mark ? mark.km + 1 : 1; km * 1000 <= reading.distanceM; km++) {
      const movingSec = base.movingSec + (chordSec * (km * 1000 - base.distanceM)) / chordM;
      mark = { km, movingSec, previous: mark };
    }
    reading.mark = mark;

    const isLongEnough =
      chordM >= CHORD_TO_NOISE * noiseM * sqrt(index - anchor) ||
      chordM >= CHORD_M + 2 * noiseM ||
      chordSec >= CHORD_SEC;
    if (isLongEnough) return;
    reading.anchor = anchor;
    reading.apex = apex;
  }
}

/** How far apart two fixes of someone standing can lie. */
const wanderM = (noiseM: number): number =>
  STOP_SEC * STILL_M_PER_SEC + min(10 * noiseM, 4 + 2 * noiseM);

/** A skier who is exactly one more stride along has not been away: the clock has jumped. */
function keepsStride(last: Reading, reading: Reading): boolean {
  // Fixes with no accuracy come from a watch, which keeps GPS time and may log by distance.
  if (reading.fix.acc === undefined) return false;
  if (last.stepSec === 0 || last.stepM < last.stepSec * STRIDE_M_PER_SEC) return false;
  const offM = Math.hypot(reading.east - last.east, reading.north - last.north);
  return offM < 0.5 * last.stepM;
}
