import { Refusal, Unreachable, type Account, type CallApi, type SignedIn } from "@ski/shared";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore, SecretStore } from "@/device/types";

const KEY = "account";

interface AccountState {
  user: Account | null;
  /** The server refused the token. The user's data stays in place until they sign in again. */
  expired: boolean;
}

const GUEST: AccountState = { user: null, expired: false };

interface Dependencies {
  keyValue: KeyValueStore;
  tokenStore: SecretStore;
  callApi: CallApi;
}

/** Who is signed in, and the only way to call the API in their name. */
export function createCredentials({ keyValue, tokenStore, callApi }: Dependencies) {
  const state = createStore<AccountState>(() => GUEST);
  /** Stored with its user's id, so that it can never be sent for someone else. */
  let held: { userId: string; token: string } | null = null;

  async function store(next: AccountState) {
    await keyValue.set(KEY, JSON.stringify({ format: 1, ...next }));
    state.setState(next);
  }

  async function tokenOf(userId: string): Promise<string | null> {
    try {
      held ??= JSON.parse((await tokenStore.read()) ?? "null");
    } catch (cause) {
      throw new Unreachable("The token cannot be read while the phone is locked", { cause });
    }
    return held?.userId === userId ? held.token : null;
  }

  /** Calls as that user, or as a guest for null. */
  const callAs =
    (userId: string | null): CallApi =>
    async (name, input, options) => {
      if (userId === null) return callApi(name, input, options);
      const token = await tokenOf(userId);
      try {
        if (!token) throw new Refusal("not_signed_in", "No token for this account");
        return await callApi(name, input, { ...options, token });
      } catch (error) {
        if (!(error instanceof Refusal && error.code === "not_signed_in")) throw error;
        // A late answer about a token that has been replaced says nothing of the new one.
        if (token !== (await tokenOf(userId))) throw new Unreachable("The token has changed");
        const { user } = state.getState();
        if (user?.id === userId) await store({ user, expired: true });
        throw error;
      }
    };

  return {
    state,
    callAs,
    userId: (): string | null => state.getState().user?.id ?? null,

    async load() {
      const stored = await keyValue.get(KEY);
      const { user, expired }: AccountState = stored ? JSON.parse(stored) : GUEST;
      held = null;
      state.setState({ user, expired });
      // The iOS keychain outlives an uninstall. A locked one is cleared at a later launch.
      if (!user) await tokenStore.clear().catch(() => {});
    },

    async enter({ token, user }: SignedIn) {
      const next = { userId: user.id, token };
      await tokenStore.write(JSON.stringify(next));
      held = next;
      await store({ user, expired: false });
    },

    async updateUser(user: Account) {
      const current = state.getState();
      if (current.user?.id === user.id) await store({ ...current, user });
    },

    async leave() {
      await store(GUEST);
      await tokenStore.clear();
      held = null;
    },
  };
}

export type Credentials = ReturnType<typeof createCredentials>;
