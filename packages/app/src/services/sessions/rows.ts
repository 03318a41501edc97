// How a session's row is filled in: from its track, and from the server.
import { LIMITS, type SessionChange, type SkiedTrail } from "@ski/shared";
import { endsOf, type Track } from "@ski/shared/track";
import type { Review } from "./createReviewer";
import type { LocalSession, Original } from "./types";

export type ServerSession = Omit<NonNullable<SessionChange["session"]>, "splits">;

const leadingNames = (trails: SkiedTrail[]) =>
  trails
    .filter(({ headline }) => headline)
    .slice(0, LIMITS.cardTrails)
    .map(({ name }) => name);

export const spanOf = (track: Track): string =>
  endsOf(track)
    .map(({ t }) => t)
    .join("-");

export const trailFields = ({ track }: Original, { trails, bounds, nearbyKey }: Review) => ({
  trailNames: leadingNames(trails),
  original: { span: spanOf(track), bounds, nearbyKey },
});

export function measuredFields(original: Original, review: Review) {
  const { startedAt, distanceM, movingSec, elapsedSec, ascentM, preview } = review.summary;
  return {
    startedAt: new Date(startedAt).toISOString(),
    distanceM,
    movingSec,
    elapsedSec,
    ascentM,
    preview,
    ...trailFields(original, review),
  };
}

/** The server's version laid over the phone's. What was measured here stays as it was measured. */
export function withServerState(
  local: LocalSession | undefined,
  remote: ServerSession,
): LocalSession {
  const { id, ownerId, title, sport, visibility, editedAt, preview } = remote;
  const decided = {
    ownerId,
    title,
    sport,
    visibility,
    editedAt,
    sharesNow: false,
    syncState: "synced" as const,
  };
  if (local?.original) {
    const editedElsewhere = Date.parse(editedAt) > Date.parse(local.editedAt);
    return {
      ...local,
      ...decided,
      mapShared: editedElsewhere ? preview !== null : local.mapShared,
    };
  }
  const { startedAt, distanceM, movingSec, elapsedSec, ascentM, trails } = remote;
  return {
    format: 1,
    id,
    ...decided,
    startedAt,
    distanceM,
    movingSec,
    elapsedSec,
    ascentM,
    preview,
    trailNames: leadingNames(trails),
    trim: null,
    showEnds: false,
    original: null,
    mapShared: false,
  };
}
