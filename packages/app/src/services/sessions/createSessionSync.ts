import { modeOfSport, type SessionChange } from "@ski/shared";
import type { KeyValueStore } from "@/device/types";
import type { Credentials } from "../account/createCredentials";
import type { Outbox, OutboxItem } from "../outbox/createOutbox";
import type { SessionStore } from "./createSessionStore";
import { withServerState, type ServerSession } from "./rows";
import type { LocalSession } from "./types";

interface Dependencies {
  store: SessionStore;
  outbox: Outbox;
  credentials: Credentials;
  keyValue: KeyValueStore;
  /** Matches a session's trails again. */
  rematch: (id: string) => Promise<void>;
}

const versionKey = (userId: string) => `sessions-seen-v1:${userId}`;

const sessionIdOf = ({ write }: OutboxItem) =>
  write.kind === "session" || write.kind === "deleteSession" ? write.sessionId : null;

/** Keeps the phone's sessions and the account's the same. The latest edit wins. */
export function createSessionSync({ store, outbox, credentials, keyValue, rematch }: Dependencies) {
  /** A page that was fetched just before a deletion must not bring the session back. */
  const deletedHere = new Set<string>();
  let pulling: Promise<void> = Promise.resolve();

  const queuedFor = (id: string) =>
    outbox.state.getState().items.find((item) => sessionIdOf(item) === id);

  async function queueUpload({ id, title, ownerId }: LocalSession) {
    await outbox.add({ kind: "session", sessionId: id, title }, ownerId);
  }

  /** Whether the server has totals from a phone that had not heard of a trim. */
  function isOutdated(local: LocalSession, remote: ServerSession): boolean {
    return local.movingSec !== remote.movingSec || Math.abs(local.distanceM - remote.distanceM) > 1;
  }

  async function accept(remote: ServerSession, isCurrent: (local?: LocalSession) => boolean) {
    let sportChanged = false;
    const next = await store.update(remote.id, (local) => {
      if (!isCurrent(local) || remote.ownerId !== credentials.userId()) return undefined;
      sportChanged = local !== undefined && modeOfSport(local.sport) !== modeOfSport(remote.sport);
      const merged = withServerState(local, remote);
      return isOutdated(merged, remote) ? { ...merged, syncState: "pending" } : merged;
    });
    if (next?.syncState === "pending") await queueUpload(next);
    if (sportChanged) await rematch(remote.id);
  }

  async function apply({ id, session: remote }: SessionChange) {
    if (remote) {
      return accept(remote, (local) => {
        if (!local) return !deletedHere.has(id);
        return (
          local.syncState !== "pending" && Date.parse(remote.editedAt) >= Date.parse(local.editedAt)
        );
      });
    }
    if (store.get(id)) await store.remove(id);
    const queued = queuedFor(id);
    if (queued) await outbox.remove(queued);
  }

  async function pullChanges() {
    const { user, expired } = credentials.state.getState();
    if (!user || expired) return;
    const call = credentials.callAs(user.id);
    let since = Number(await keyValue.get(versionKey(user.id)));
    for (let hasMore = true; hasMore;) {
      const { items, nextCursor } = await call("listSessionChanges", { query: { since } });
      for (const change of items) {
        if (credentials.userId() !== user.id) return;
        await apply(change);
        since = change.version;
      }
      if (items.length === 0 || credentials.userId() !== user.id) return;
      await keyValue.set(versionKey(user.id), String(since));
      hasMore = nextCursor !== null;
    }
  }

  outbox.onDelivered("session", async (_write, delivered) => {
    // An edit made during the upload has its own upload queued, and waits for that one's reply.
    if (delivered) await accept(delivered.reply, (local) => local === delivered.sent);
  });

  // When the skier gives up on a refused upload, it is not queued again at the next launch.
  outbox.state.subscribe((_now, before) => {
    for (const item of before.items) {
      const id = item.refusal && sessionIdOf(item);
      if (!id || queuedFor(id)) continue;
      store.update(id, (local) => local && { ...local, syncState: "local" }).catch(() => {});
    }
  });

  return {
    queueUpload,

    /** Queued before the session goes, so that a kill in between cannot leave it on the server. */
    async queueDeletion({ id, title, ownerId }: LocalSession) {
      await outbox.add({ kind: "deleteSession", sessionId: id, title }, ownerId);
      deletedHere.add(id);
    },

    /** Finishes what a kill left half done. The outbox and the store must be loaded. */
    async resume() {
      const queued = new Map(
        outbox.state.getState().items.map((item) => [sessionIdOf(item), item]),
      );
      for (const [id, { write }] of queued) {
        if (!id || write.kind !== "deleteSession") continue;
        deletedHere.add(id);
        await store.remove(id);
      }
      for (const session of store.all()) {
        if (session.syncState === "pending" && !queued.has(session.id)) await queueUpload(session);
      }
    },

    /** Fetches what other phones have changed. Rejects when the server cannot be reached. */
    pull: (): Promise<void> => (pulling = pulling.then(pullChanges, pullChanges)),
  };
}
