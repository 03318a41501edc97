import { isFinalRefusal, Unreachable } from "@ski/shared";
import type { FileStore, KeyValueStore } from "@/device/types";
import type { Outbox } from "../outbox/createOutbox";
import type { Library } from "../sessions/createLibrary";
import type { SessionStore } from "../sessions/createSessionStore";
import { isSignedOutError, type Credentials } from "./createCredentials";

const ATTEMPTS = 3;

/** The server was asked to delete the account, and no answer came. The phone is untouched. */
export class DeletionUnconfirmed extends Error {}

interface Dependencies {
  credentials: Credentials;
  outbox: Outbox;
  library: Library;
  store: SessionStore;
  keyValue: KeyValueStore;
  files: FileStore;
  isOnline: () => boolean;
  /** Ends whatever else writes to the phone, or holds copies outside its two stores. */
  closeTheRest: () => Promise<void>;
  /** Also clears the token, as it does whenever it finds no account. */
  loadFromPhone: () => Promise<void>;
}

/** Delete all. The server goes first: a wiped phone would have no token left to ask it with. */
export function createDeletion(deps: Dependencies) {
  const { credentials, outbox, library, store, keyValue, files, isOnline } = deps;

  async function deleteOnServer() {
    const { user, expired, deletionAsked } = credentials.state.getState();
    if (!user || (deletionAsked && expired)) return;
    if (!isOnline()) throw new Unreachable("The phone is offline");
    const call = credentials.callAs(user.id);

    // A deleted account and a revoked token get the same answer. Only a token that is known to
    // have worked before the deletion was asked for tells them apart.
    if (!deletionAsked) await call("getAccount", {});
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      await credentials.noteDeletionAsked();
      try {
        return await call("deleteAccount", {});
      } catch (error) {
        if (isSignedOutError(error)) return;
        if (isFinalRefusal(error)) throw error;
      }
    }
    throw new DeletionUnconfirmed();
  }

  async function wipePhone() {
    try {
      await deps.closeTheRest();
      // With calls cut off these end at once, after storing any reply that they already had.
      await Promise.all([outbox.flush(), library.pull().catch(() => {})]);
      await store.emptyWith(async () => {
        // Files first: after a kill, tracks would bring their sessions back, whereas the account's
        // row still says that a deletion is unfinished.
        await files.clear();
        await keyValue.clear();
      });
    } finally {
      await deps.loadFromPhone();
    }
  }

  return async function deleteAll(): Promise<void> {
    await deleteOnServer();
    await credentials.withoutCalls(wipePhone);
  };
}
