import type { Reading } from "./meter";

export interface ProfilePoint {
  distanceM: number;
  altM: number;
}

const PROFILE_POINTS = 100;
/** Altitude is averaged over stretches this long, and then with each stretch's neighbours. */
const STRETCH_M = 25;
/** A rise counts once it passes a threshold that grows with the noise, within these bounds. */
const RISE_M = { min: 3, max: 15, perNoise: 25 };
const NOISE_SAMPLES = 500;
/** In a longer rest the weather or the receiver can move the altitude for good. */
const LONG_REST_SEC = 120;

interface Elevation {
  ascentM: number | null;
  profile: ProfilePoint[] | null;
}

/** `moving` is the readings that lie in no stop. Both results are null without altitudes. */
export function elevationOf(moving: Reading[]): Elevation {
  const runs = stretchesOf(moving).map(smoothed);
  const points = runs.flat();
  if (points.length < 2) {
    return { ascentM: moving.some(({ fix }) => fix.alt !== undefined) ? 0 : null, profile: null };
  }
  const riseM = Math.min(RISE_M.max, Math.max(RISE_M.min, RISE_M.perNoise * noiseOf(moving)));
  const ascentM = runs.reduce((sum, run) => sum + ascentOf(run, riseM), 0);
  const count = Math.min(PROFILE_POINTS, points.length);
  const profile = Array.from({ length: count }).flatMap((_, i) => {
    const point = points[Math.round((i * (points.length - 1)) / (count - 1))];
    if (!point) return [];
    return { distanceM: Math.round(point.distanceM), altM: Math.round(point.altM * 10) / 10 };
  });
  return { ascentM: Math.round(ascentM), profile };
}

/** Mean altitudes, in runs between which no climb is counted. */
function stretchesOf(moving: Reading[]): ProfilePoint[][] {
  const runs: ProfilePoint[][] = [];
  let run: ProfilePoint[] = [];
  let stretch: ProfilePoint | null = null;
  let count = 0;
  let restedSec = 0;
  for (const { fix, opensSegment, distanceM, elapsedSec, movingSec } of moving) {
    if (opensSegment || elapsedSec - movingSec - restedSec > LONG_REST_SEC) {
      runs.push((run = []));
      stretch = null;
    }
    restedSec = elapsedSec - movingSec;
    if (fix.alt === undefined) continue;
    if (!stretch || distanceM - stretch.distanceM >= STRETCH_M) {
      run.push((stretch = { distanceM, altM: 0 }));
      count = 0;
    }
    stretch.altM += (fix.alt - stretch.altM) / ++count;
  }
  return runs;
}

const smoothed = (run: ProfilePoint[]): ProfilePoint[] =>
  run.map(({ distanceM, altM }, i) => ({
    distanceM,
    altM: ((run[i - 1]?.altM ?? altM) + altM + (run[i + 1]?.altM ?? altM)) / 3,
  }));

/** The median amount by which an altitude lies off the slope between its neighbours, doubled. */
function noiseOf(moving: Reading[]): number {
  const kinks: number[] = [];
  const stride = Math.ceil(moving.length / NOISE_SAMPLES);
  for (let i = 2; i < moving.length; i += stride) {
    const [a, b, c] = moving.slice(i - 2, i + 1).map(({ fix }) => fix.alt);
    if (a !== undefined && b !== undefined && c !== undefined) kinks.push(Math.abs(a - 2 * b + c));
  }
  return Float64Array.from(kinks).sort()[kinks.length >> 1] ?? 0;
}

/** Adds up climbs from trough to top, where both are marked by at least `riseM`. */
function ascentOf(run: ProfilePoint[], riseM: number): number {
  let ascentM = 0;
  let climbing = false;
  let extreme = run[0]?.altM ?? 0;
  for (const { altM } of run) {
    const change = altM - extreme;
    if (climbing ? change > 0 : change >= riseM) {
      ascentM += change;
      climbing = true;
      extreme = altM;
    } else if (climbing ? change <= -riseM : change < 0) {
      climbing = false;
      extreme = altM;
    }
  }
  return ascentM;
}
