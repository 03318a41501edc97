import { LIMITS, type SessionBody } from "@ski/shared";
import { trackToText } from "@ski/shared/track";
import type { Senders } from "../outbox/senders";
import type { Reviewer } from "./createReviewer";
import type { SessionStore } from "./createSessionStore";
import type { LocalSession } from "./types";

/** The one place where a session leaves the phone. A private one says nothing of where it was. */
export function createSessionSender(store: SessionStore, reviewer: Reviewer): Senders["session"] {
  async function bodyOf(session: LocalSession): Promise<SessionBody> {
    const { id, sport, title, startedAt, movingSec, distanceM, elapsedSec } = session;
    const { visibility, editedAt, sharesNow } = session;
    const totals = { startedAt, movingSec, distanceM, elapsedSec };
    const facts = { id, sport, title, ...totals, visibility, editedAt, sharesNow };
    const original =
      visibility === "followers" && session.mapShared && (await store.readOriginal(id));
    if (!original) return facts;

    const { summary, shared } = await reviewer.review(original, session);
    return {
      ...facts,
      ascentM: session.ascentM,
      splits: summary.splits,
      trails: shared.trails.slice(0, LIMITS.sessionTrails),
      track: shared.track.length > 0 ? trackToText(shared.track) : null,
    };
  }

  return async ({ sessionId }, call) => {
    const sent = store.get(sessionId);
    return sent ? { sent, reply: await call("saveSession", { body: await bodyOf(sent) }) } : null;
  };
}
