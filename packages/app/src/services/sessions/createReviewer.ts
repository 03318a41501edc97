import { modeOfSport, type Bounds, type Mode, type SkiedTrail, type Sport } from "@ski/shared";
import {
  boundsOf,
  endsOf,
  hideEnds,
  matchTrails,
  summariseTrack,
  trackLines,
  trimTrack,
  type MatchableTrail,
  type Track,
  type TrackSummary,
} from "@ski/shared/track";
import type { Choices, Original } from "./types";

/** A session as its owner sees it, and as followers would. */
export interface Review {
  summary: TrackSummary;
  trails: SkiedTrail[];
  shared: { track: Track; trails: SkiedTrail[] };
  bounds: Bounds | null;
  nearbyKey: string;
}

export type ReviewChoices = Omit<Choices, "title">;

interface Dependencies {
  /** From the phone's own copy of the catalogue, named as they should be shown. */
  trailsWithin: (bounds: Bounds, kind: Mode) => Promise<MatchableTrail[]>;
  installSecret: () => Promise<string>;
}

function measure(original: Original | TrackSummary, trim: Choices["trim"]): TrackSummary {
  if (!trim) {
    if ("splits" in original) return original;
    const { track, startedAt, elapsedSec } = original;
    return { ...summariseTrack(track), startedAt, elapsedSec };
  }
  const summary = summariseTrack(trimTrack(original.track, trim.fromMs, trim.toMs));
  const keepsStart = trim.fromMs <= (endsOf(original.track)[0]?.t ?? 0);
  return keepsStart ? { ...summary, startedAt: original.startedAt } : summary;
}

/** Enough to notice that trails have come, gone, been renamed or been redrawn. */
function keyOf(trails: MatchableTrail[]): string {
  let sum = 0;
  for (const { id, name, bounds } of trails) {
    let hash = 0;
    for (const letter of `${id}${name}${bounds}`) hash = (hash * 31 + letter.charCodeAt(0)) | 0;
    sum = (sum + hash) | 0;
  }
  return `${trails.length}:${sum}`;
}

export function createReviewer({ trailsWithin, installSecret }: Dependencies) {
  const nearby = async (bounds: Bounds | null, sport: Sport) =>
    bounds
      ? (await trailsWithin(bounds, modeOfSport(sport))).filter(({ geometry }) => geometry)
      : [];

  async function forFollowers(
    original: Original,
    track: Track,
    trails: SkiedTrail[],
    candidates: MatchableTrail[],
  ) {
    // The untrimmed ends stay hidden too: the door is where the recording began.
    const visible = hideEnds(track, await installSecret(), endsOf(original.track));
    // A trail skied only inside a hidden circle would name the place that the circle hides.
    const skied = candidates.filter(({ id }) => trails.some((trail) => trail.id === id));
    const outside = new Set(matchTrails(visible, skied).map(({ id }) => id));
    return { track: visible, trails: trails.filter(({ id }) => outside.has(id)) };
  }

  return {
    nearbyKey: async (bounds: Bounds | null, sport: Sport) => keyOf(await nearby(bounds, sport)),

    /** A recording that has just stopped is already measured, and is not measured again. */
    async review(original: Original | TrackSummary, choices: ReviewChoices): Promise<Review> {
      const summary = measure(original, choices.trim);
      const { track } = summary;
      const bounds = track.length > 0 ? boundsOf(trackLines(track).flat()) : null;
      const candidates = await nearby(bounds, choices.sport);
      const trails = matchTrails(track, candidates);
      const shared = choices.showEnds
        ? { track, trails }
        : await forFollowers(original, track, trails, candidates);
      return { summary, trails, shared, bounds, nearbyKey: keyOf(candidates) };
    },
  };
}

export type Reviewer = ReturnType<typeof createReviewer>;
