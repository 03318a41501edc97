// What an upload does to a stored session. No database here, only the rules.
import { isShareable, LIMITS, Refusal, type SessionBody } from "@ski/shared";
import { BrokenTrack, previewOf, trackFromText } from "@ski/shared/track";
import type { sessions } from "../db/schema";
import { NO_PLACE } from "./session-cards";

type Stored = typeof sessions.$inferSelect;

/** The columns that an upload sets. An undefined one keeps its stored value. */
export type Edit = Omit<typeof sessions.$inferInsert, "ownerId" | "version">;

const UNSHARED = { ...NO_PLACE, leadingTrails: [], visibility: "private" as const };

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
  if (body.visibility === "private") return { ...facts, ...UNSHARED };
  if (!isShareable(body)) {
    throw new Refusal(
      "too_short_to_share",
      `Sessions under ${LIMITS.shareMinDistanceM} m or ${LIMITS.shareMinMovingSec} s cannot be shared.`,
    );
  }
  return { ...facts, ...placeOf(body), sharedClaim: sharesNow === false ? undefined : claim };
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

/** An unshare is overtaken only by a later tap on Share, never by a later rename. */
function lateUnshare(edit: Edit, stored: Stored): Edit | null {
  const { visibility, sharedClaim } = stored;
  if (edit.visibility !== "private" || visibility === "private") return null;
  if (!sharedClaim || edit.editedAt <= sharedClaim || edit.editedAt >= stored.editedAt) return null;
  return { ...stored, ...UNSHARED };
}

/** What an upload may change in a stored session, or null for nothing. */
export function allowedEdit(body: SessionBody, edit: Edit, stored: Stored): Edit | null {
  const staysPrivate = stored.visibility === "private" && body.sharesNow === false;
  const allowed = staysPrivate ? { ...edit, ...UNSHARED } : edit;
  return changes(allowed, stored) ? allowed : lateUnshare(edit, stored);
}

/** False for a replay, and for an edit that a later one has overtaken. */
function changes(edit: Edit, stored: Stored): boolean {
  if (edit.editedAt < stored.editedAt || repeatsUndoneShare(edit, stored)) return false;
  return Object.entries(edit).some(
    ([column, value]) =>
      value !== undefined && !Bun.deepEquals(value, stored[column as keyof Edit]),
  );
}
