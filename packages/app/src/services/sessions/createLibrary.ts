import { isShareable, Refusal, type Visibility } from "@ski/shared";
import type { KeyValueStore } from "@/device/types";
import type { Credentials } from "../account/createCredentials";
import type { Outbox } from "../outbox/createOutbox";
import { coalesced } from "../turns";
import type { Review, Reviewer } from "./createReviewer";
import type { SessionStore } from "./createSessionStore";
import { createSessionSync } from "./createSessionSync";
import { exportSession } from "./exportSession";
import { measuredFields, trailFields } from "./rows";
import type { Choices, LocalSession, Original } from "./types";

interface Dependencies {
  store: SessionStore;
  reviewer: Reviewer;
  outbox: Outbox;
  credentials: Credentials;
  keyValue: KeyValueStore;
  now: () => number;
}

type Edit = Partial<Choices & { visibility: Visibility }>;

const NEVER_EDITED = new Date(0).toISOString();

/** A guest's sessions belong to the phone; an account's are shown to that account alone. */
export const isVisibleTo = (userId: string | null, { ownerId }: LocalSession): boolean =>
  ownerId === null || ownerId === userId;

function checkSharing(session: LocalSession): LocalSession {
  if (session.visibility === "private") return session;
  if (session.ownerId === null) throw new Refusal("not_signed_in", "A guest cannot share");
  if (!isShareable(session)) throw new Refusal("too_short_to_share", "Too short to share");
  return session;
}

/** The skier's saved sessions: everything that screens can do with them. */
export function createLibrary(deps: Dependencies) {
  const { store, reviewer, credentials } = deps;
  const sync = createSessionSync({ ...deps, rematch });
  const visible = () => store.all().filter((session) => isVisibleTo(credentials.userId(), session));

  /** Later than the last edit even if the clock has been set back. */
  function edited(session: LocalSession): LocalSession {
    const editedAt = new Date(Math.max(deps.now(), Date.parse(session.editedAt) + 1)).toISOString();
    return checkSharing({ ...session, editedAt, syncState: session.ownerId ? "pending" : "local" });
  }

  async function change(
    id: string,
    next: (session: LocalSession) => Promise<LocalSession | undefined>,
  ) {
    const session = await store.update(id, (current) => current && next(current));
    if (session?.syncState === "pending") await sync.queueUpload(session);
  }

  function newRow(
    id: string,
    ownerId: string | null,
    choices: Choices,
    original: Original,
    review: Review,
  ): LocalSession {
    const { title, sport, trim, showEnds } = choices;
    return {
      format: 1,
      id,
      ownerId,
      title,
      sport,
      trim,
      showEnds,
      ...measuredFields(original, review),
      visibility: "private",
      mapShared: false,
      sharesNow: false,
      editedAt: NEVER_EDITED,
      syncState: "local",
    };
  }

  /** A file that is cut off is left alone: its recording's log is still there to save it from. */
  async function rebuildFromTrack(id: string) {
    const file = await store.readTrackFile(id).catch(() => null);
    if (!file) return;
    const choices = { ...file, trim: null, showEnds: false };
    const review = await reviewer.review(file.original, choices);
    await store.update(id, () => newRow(id, file.ownerId, choices, file.original, review));
  }

  function rematch(id: string): Promise<void> {
    return change(id, async (session) => {
      const original = await store.readOriginal(id);
      if (!original) return undefined;
      const isOnServer = session.visibility === "followers" && session.mapShared;
      return {
        ...session,
        ...trailFields(original, await reviewer.review(original, session)),
        ...(isOnServer && { syncState: "pending" }),
      };
    });
  }

  async function rematchOutdated() {
    for (const { id, original, sport } of store.all()) {
      if (original && original.nearbyKey !== (await reviewer.nearbyKey(original.bounds, sport))) {
        await rematch(id);
      }
    }
  }

  return {
    state: store.state,
    has: (id: string): boolean => Boolean(store.get(id)?.original),
    visible,
    readOriginal: store.readOriginal,
    pull: sync.pull,

    /** The outbox must be loaded first. */
    async load() {
      await store.load();
      // With storage full these repairs wait for another launch, rather than stop this one.
      const repair = async () => {
        await sync.resume();
        for (const id of await store.strayTrackIds()) await rebuildFromTrack(id);
      };
      await repair().catch(() => {});
    },

    /** Saves under whoever is signed in. Saving the same id again changes nothing. */
    async save(id: string, original: Original, choices: Choices & Edit) {
      const review = await reviewer.review(original, { ...choices, showEnds: true });
      const { visibility = "private" } = choices;
      const row = newRow(id, credentials.userId(), choices, original, review);
      await store.create(
        edited({ ...row, visibility, mapShared: true, sharesNow: true }),
        original,
      );
      const saved = store.get(id);
      if (saved?.syncState === "pending") await sync.queueUpload(saved);
    },

    /** Totals, trails and any shared copy follow. Sharing a guest's session adds it to the account. */
    edit: (id: string, edit: Edit) =>
      change(id, async (session) => {
        let next = { ...session, ...edit };
        if (edit.visibility === "followers") {
          next = {
            ...next,
            ownerId: next.ownerId ?? credentials.userId(),
            mapShared: next.original !== null,
            sharesNow: true,
          };
        }
        const original = ("trim" in edit || "sport" in edit) && (await store.readOriginal(id));
        if (!original) return edited(next);
        const fields = "trim" in edit ? measuredFields : trailFields;
        return edited({ ...next, ...fields(original, await reviewer.review(original, next)) });
      }),

    async remove(id: string) {
      const session = store.get(id);
      if (session?.ownerId) await sync.queueDeletion(session);
      await store.remove(id);
    },

    /** Adds the sessions that are only on this phone to the signed-in account, as they are. */
    async adoptGuestSessions() {
      const ownerId = credentials.userId();
      for (const { id, syncState } of visible()) {
        if (syncState === "local")
          await change(id, async (session) => edited({ ...session, ownerId }));
      }
    },

    /** After the phone's trails have changed: matches again the sessions that lie among them. */
    rematchAll: coalesced(rematchOutdated),

    exportOne: (session: LocalSession) => exportSession(session, store, reviewer),
  };
}

export type Library = ReturnType<typeof createLibrary>;
