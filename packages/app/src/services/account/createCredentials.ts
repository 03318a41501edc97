import { Refusal, Unreachable, type Account, type CallApi, type SignedIn } from "@ski/shared";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore, SecretStore } from "@/device/types";
import { createTurns } from "../turns";

const KEY = "account";

interface AccountState {
  user: Account | null;
  /** The server refused the token. The user's data stays in place until they sign in again. */
  expired: boolean;
  /** The server was asked to delete the account, and the phone has not been wiped since. */
  deletionAsked: boolean;
}

const GUEST: AccountState = { user: null, expired: false, deletionAsked: false };

interface Dependencies {
  keyValue: KeyValueStore;
  tokenStore: SecretStore;
  callApi: CallApi;
}

export const isSignedOutError = (error: unknown): boolean =>
  error instanceof Refusal && error.code === "not_signed_in";

/** Who is signed in, and the only way to call the API in their name. */
export function createCredentials({ keyValue, tokenStore, callApi }: Dependencies) {
  const state = createStore<AccountState>(() => GUEST);
  const userId = (): string | null => state.getState().user?.id ?? null;
  /** Stored with its user's id, so that it can never be sent for someone else. */
  let held: { userId: string; token: string } | null = null;
  /** How to fail each call that is under way. */
  const underWay = new Set<() => void>();
  let isCutOff = false;

  /** Changes take turns, so that a late reply cannot undo a sign-in or a sign-out. */
  const inTurn = createTurns();

  async function store(change: Partial<AccountState>) {
    const next = { ...state.getState(), ...change };
    await keyValue.set(KEY, JSON.stringify({ format: 1, ...next }));
    state.setState(next);
  }

  async function tokenOf(id: string | null): Promise<string | null> {
    try {
      held ??= JSON.parse((await tokenStore.read()) ?? "null");
    } catch (cause) {
      throw new Unreachable("The token cannot be read while the phone is locked", { cause });
    }
    return held?.userId === id ? held.token : null;
  }

  function unlessCutOff<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const fail = () => reject(new Unreachable("The phone is being wiped"));
      if (isCutOff) return fail();
      underWay.add(fail);
      void call()
        .then(resolve, reject)
        .finally(() => underWay.delete(fail));
    });
  }

  /** Screens and caches belong to someone else once the account has changed. */
  function requireUser(id: string) {
    if (id !== userId()) throw new Unreachable("The account has changed");
  }

  const noteRefused = (id: string, token: string | null) =>
    inTurn(async () => {
      requireUser(id);
      // A late answer about a token that has been replaced says nothing of the new one.
      if (token !== (await tokenOf(id))) throw new Unreachable("The token has changed");
      if (!isCutOff) await store({ expired: true });
    });

  /** Calls as that user, or as a guest for null. */
  const callAs =
    (id: string | null): CallApi =>
    async (name, input, options) => {
      if (id === null) return unlessCutOff(() => callApi(name, input, options));
      const token = await inTurn(() => tokenOf(id));
      try {
        requireUser(id);
        if (!token) throw new Refusal("not_signed_in", "No token for this account");
        const reply = await unlessCutOff(() => callApi(name, input, { ...options, token }));
        requireUser(id);
        return reply;
      } catch (error) {
        if (isSignedOutError(error)) await noteRefused(id, token);
        throw error;
      }
    };

  return {
    state,
    callAs,
    userId,

    load: () =>
      inTurn(async () => {
        const stored = await keyValue.get(KEY);
        const { format, ...account } = JSON.parse(stored ?? "{}");
        held = null;
        state.setState({ ...GUEST, ...account });
        // The iOS keychain outlives an uninstall. A locked one is cleared at a later launch.
        if (!userId()) await tokenStore.clear().catch(() => {});
      }),

    enter: ({ token, user }: SignedIn) =>
      inTurn(async () => {
        const next = { userId: user.id, token };
        await tokenStore.write(JSON.stringify(next));
        held = next;
        await store({ ...GUEST, user });
      }),

    updateUser: (user: Account) =>
      inTurn(async () => {
        if (user.id === userId()) await store({ user });
      }),

    /** Reads the account again, since a role can be granted at any time. Never rejects. */
    async refresh() {
      const before = state.getState();
      if (!before.user || before.expired) return;
      const keep = (user: Account) =>
        inTurn(async () => {
          const isNews = JSON.stringify(user) !== JSON.stringify(before.user);
          // A change made meanwhile is newer than this reply.
          if (state.getState() !== before || !(isNews || before.deletionAsked)) return;
          await store({ user, deletionAsked: false });
        });
      await callAs(before.user.id)("getAccount", {})
        .then(keep)
        .catch(() => {});
    },

    noteDeletionAsked: () => inTurn(() => store({ deletionAsked: true })),

    /** Forgets the token at once. The server is told if it can be reached. */
    leave: () =>
      inTurn(async () => {
        const token = await tokenOf(userId()).catch(() => null);
        await store(GUEST);
        held = null;
        if (token) void callApi("signOut", {}, { token }).catch(() => {});
        await tokenStore.clear().catch(() => {});
      }),

    /** Fails every call, under way or new, until `work` is done, so that no reply is stored. */
    async withoutCalls(work: () => Promise<void>) {
      isCutOff = true;
      for (const fail of underWay) fail();
      try {
        await inTurn(async () => {});
        await work();
      } finally {
        isCutOff = false;
      }
    },
  };
}

export type Credentials = ReturnType<typeof createCredentials>;
