import type { Bounds, Sport, Visibility } from "@ski/shared";
import type { Track } from "@ski/shared/track";

/** What was recorded or imported. It is written once and never changed, so a trim can be undone. */
export interface Original {
  track: Track;
  /** Epoch milliseconds. */
  startedAt: number;
  elapsedSec: number;
}

/** The part of the track that is kept, in epoch milliseconds. */
export interface Trim {
  fromMs: number;
  toMs: number;
}

/** What the skier decides about a session. */
export interface Choices {
  title: string;
  sport: Sport;
  trim: Trim | null;
  /** Followers also get the start and the finish. */
  showEnds: boolean;
}

/** One row of key-value storage: all that a list needs, and small enough for thousands. */
export interface LocalSession extends Choices {
  format: 1;
  id: string;
  /** Null for a guest's session. */
  ownerId: string | null;
  visibility: Visibility;
  startedAt: string;
  distanceM: number;
  movingSec: number;
  elapsedSec: number | null;
  ascentM: number | null;
  preview: string | null;
  /** The leading trails. The full list is matched again when the session is opened. */
  trailNames: string[];
  /** Null when the track is on another phone. */
  original: {
    /** Its first and last times, by which the same recording is recognised. */
    span: string;
    bounds: Bounds | null;
    /** Changes when the trails around it do. */
    nearbyKey: string;
  } | null;
  /** False while it is shared from a phone that lacks the track. */
  mapShared: boolean;
  /** Share was tapped on this phone, and the server has not heard of it yet. */
  sharesNow: boolean;
  editedAt: string;
  syncState: "local" | "pending" | "synced";
}
