import { paceOf, type ExportedSession } from "@ski/shared";
import { trackPoints } from "@ski/shared/track";
import type { Reviewer } from "./createReviewer";
import type { SessionStore } from "./createSessionStore";
import type { LocalSession, Trim } from "./types";

/** The track is whole even when trimmed: `trim` says which part the totals count. */
export async function exportSession(
  session: LocalSession,
  store: SessionStore,
  reviewer: Reviewer,
): Promise<ExportedSession & { trim: Trim | null }> {
  const {
    format,
    preview,
    trailNames,
    original,
    mapShared,
    sharesNow,
    showEnds,
    syncState,
    ...facts
  } = session;
  const recorded = await store.readOriginal(session.id);
  const review = recorded && (await reviewer.review(recorded, { ...session, showEnds: true }));
  const trails = review?.trails ?? [];
  return {
    ...facts,
    ownerId: session.ownerId ?? "local",
    avgPaceSecPerKm: paceOf(session),
    splits: review?.summary.splits ?? [],
    trails,
    trailIds: trails.map(({ id }) => id),
    track: trackPoints(recorded?.track ?? []),
  };
}
