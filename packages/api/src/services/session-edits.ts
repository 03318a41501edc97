// What an upload does to a stored session. No database here, only the rules.
import { isShareable, LIMITS, Refusal, type SessionBody } from "@ski/shared";
import { BrokenTrack, previewOf, trackFromText } from "@ski/shared/track";
import type { sessions } from "../db/schema";
import { NO_PLACE } from "./session-cards";

type Stored = typeof sessions.$inferSelect;

/** The columns that an upload sets. An undefined one keeps its stored value. */
export type Edit = Omit<typeof sessions.$inferInsert, "ownerId" | "version">;

function checkedPreview(track: string): string | null {
  try {
    return previewOf(trackFromText(track));
  } catch (error) {
    throw error instanceof BrokenTrack ? new Refusal("invalid", `${error.message}.`) : error;
  }
}

function placeOf({ track, trails, splits, ascentM }: SessionBody) {
  const headlinesFirst = trails?.toSorted((a, b) => Number(b.headline) - Number(a.headline));
  return {
    track,
    preview: typeof track === "string" ? checkedPreview(track) : track,
    trails,
    leadingTrails: headlinesFirst?.slice(0, LIMITS.cardTrails),
    splits,
    ascentM,
  };
}

export function editFrom({ sharesNow, ...body }: SessionBody, now: Date): Edit {
  const claim = body.editedAt ? new Date(body.editedAt) : null;
  const facts = {
    ...body,
    startedAt: new Date(body.startedAt),
    // Otherwise a phone whose clock runs ahead would outvote every later edit.
    editedAt: claim && claim < now ? claim : now,
  };
  if (body.visibility === "private") return { ...facts, ...NO_PLACE, leadingTrails: [] };
  if (!isShareable(body)) {
    throw new Refusal(
      "too_short_to_share",
      `Sessions under ${LIMITS.shareMinDistanceM} m or ${LIMITS.shareMinMovingSec} s cannot be shared.`,
    );
  }
  return { ...facts, ...placeOf(body), sharedClaim: claim };
}

/**
 * An edit from a clock that runs ahead counts as made now, each time that it is sent. So it takes
 * the claimed times to tell that a share is the one already undone, or older still.
 */
function repeatsUndoneShare({ sharedClaim: claim, editedAt }: Edit, stored: Stored): boolean {
  if (stored.visibility !== "private" || !claim || !stored.sharedClaim) return false;
  const newerByMs = claim.getTime() - stored.sharedClaim.getTime();
  return newerByMs === 0 || (newerByMs < 0 && claim > editedAt);
}

/** False for a replay, and for an edit that a later one has overtaken. */
export function changes(edit: Edit, stored: Stored): boolean {
  if (edit.editedAt < stored.editedAt || repeatsUndoneShare(edit, stored)) return false;
  return Object.entries(edit).some(
    ([column, value]) =>
      value !== undefined && !Bun.deepEquals(value, stored[column as keyof Edit]),
  );
}
