// Decides which fixes make the track. Every state is immutable, so that a late entry can be
// worked in by going back to the state before it.
import { LIMITS } from "../limits";
import { metresBetween } from "./geo";
import type { Fix, LogEntry } from "./types";

const MAX_M_PER_MS = 60 / 3600;
/** Faster receivers add noise and size, and nothing that a skier would see. */
const MIN_INTERVAL_MS = 700;
/** This many rejected fixes that agree with each other overrule the track's end. */
const RIVALS_TO_OVERRULE = 5;
/** Noise puts a fix at most this far beyond the speed limit. Farther is a jump. */
const NOISE_M = 15;
/** A segment that is overruled before it has lasted this long was a false start. */
const FALSE_START_MS = 30_000;
/** A jump that is undone within this time was a fault of the receiver. */
const EXCURSION_MS = 120_000;
/** After this many jumps in a row, as in a car, the track's end is no longer an anchor. */
const JUMPS_TO_LET_GO = 30;

/** An accepted fix, and through `previous` the whole track up to it. */
export interface Link {
  readonly fix: Fix;
  readonly index: number;
  readonly previous: Link | null;
  /** The first link of its segment; null on that link itself. */
  readonly opener: Link | null;
}

export interface FilterState {
  readonly end: Link | null;
  /** "broken": recording, and the next fix opens a segment. */
  readonly mode: "joined" | "broken" | "paused";
  /** The latest rejected fixes, for as long as they agree with each other. */
  readonly rivals: readonly Fix[];
  readonly jumps: number;
  /** The end that rivals last overruled, in case they turn out to be the wrong ones. */
  readonly overruled: Link | null;
}

const NO_RIVALS: readonly Fix[] = [];
export const NOTHING_YET = stateAt(null, "broken", null);

export function filterStep(state: FilterState, entry: LogEntry): FilterState {
  if ("event" in entry) {
    if (entry.event === "start") return NOTHING_YET;
    return stateAt(state.end, entry.event === "resume" ? "broken" : "paused", null);
  }
  const { end, rivals } = state;
  if (state.mode === "paused" || (end && end.index + RIVALS_TO_OVERRULE >= LIMITS.trackPoints)) {
    return state;
  }
  if (!end || state.mode === "broken") return stateAt(link(end, entry, true), "joined", null);

  const rival = rivals[rivals.length - 1];
  if (entry.t - (rival ?? end.fix).t < MIN_INTERVAL_MS) return state;
  const excess = excessM(end.fix, entry);
  const agrees = rival !== undefined && excessM(rival, entry) <= 0;
  // Given time, any jump comes within reach. What follows on from a jump stays with it.
  const followsJump =
    agrees &&
    excessM(end.fix, rivals[0] ?? rival) > NOISE_M &&
    metresBetween(rival, entry) < metresBetween(end.fix, entry);
  if (excess <= 0 && !followsJump) {
    return stateAt(link(end, entry, state.jumps >= JUMPS_TO_LET_GO), "joined", state.overruled);
  }

  const next = agrees ? [...rivals, entry] : [entry];
  if (next.length >= RIVALS_TO_OVERRULE) return overrule(end, next, state.overruled);
  return { ...state, rivals: next, jumps: state.jumps + (excess > NOISE_M ? 1 : 0) };
}

function overrule(end: Link, rivals: Fix[], overruled: Link | null): FilterState {
  const first = rivals[0] ?? end.fix;
  const extend = (from: Link | null, opens: boolean) =>
    rivals.reduce((last, fix, i) => link(last, fix, opens && i === 0), from);
  const reaches = (from: Link) => excessM(from.fix, first) <= 0;

  if (excessM(end.fix, first) <= NOISE_M) return stateAt(extend(end, false), "joined", overruled);
  if (overruled && first.t - overruled.fix.t < EXCURSION_MS && reaches(overruled)) {
    return stateAt(extend(overruled, false), "joined", null);
  }
  // The end may itself be wrong: a few wild fixes that a gap had put within reach.
  let earlier = end;
  for (let back = 1; back < RIVALS_TO_OVERRULE && earlier.opener && earlier.previous; back++) {
    earlier = earlier.previous;
    if (reaches(earlier)) return stateAt(extend(earlier, false), "joined", end);
  }
  const opener = end.opener ?? end;
  const kept = end.fix.t - opener.fix.t < FALSE_START_MS ? opener.previous : end;
  return stateAt(extend(kept, true), "joined", end);
}

/** How much farther apart two fixes are than the speed limit allows. */
const excessM = (from: Fix, to: Fix): number =>
  metresBetween(from, to) - (to.t - from.t) * MAX_M_PER_MS;

function link(previous: Link | null, fix: Fix, opens: boolean): Link {
  const opener = opens || !previous ? null : (previous.opener ?? previous);
  return { fix, index: previous ? previous.index + 1 : 0, previous, opener };
}

function stateAt(end: Link | null, mode: FilterState["mode"], overruled: Link | null): FilterState {
  return { end, mode, rivals: NO_RIVALS, jumps: 0, overruled };
}

/** How to get from one track to another: keep its first `kept` links, and add the rest. */
export function changeBetween(from: Link | null, to: Link | null): { kept: number; added: Link[] } {
  const added: Link[] = [];
  let old = from;
  let next = to;
  while (next && next !== old) {
    if (old && old.index > next.index) old = old.previous;
    else {
      added.push(next);
      next = next.previous;
    }
  }
  return { kept: next ? next.index + 1 : 0, added: added.reverse() };
}
