import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { keyValue } from "@/device/keyValue";

const storage = {
  getItem: keyValue.get,
  // On a full disk a setting or draft stays in memory. Saving or sending says what is wrong.
  setItem: (key: string, value: string) => keyValue.set(key, value).catch(() => {}),
  removeItem: keyValue.remove,
};
const loaders: (() => unknown)[] = [];

/** A small zustand store that outlives the app, under one versioned key. */
export function createStoredState<State extends object>(name: string, defaults: State) {
  const store = create<State>()(
    persist(() => defaults, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      // Laid over the defaults, not the current state, so that loading after a wipe resets it.
      merge: (stored) => ({ ...defaults, ...(stored as Partial<State>) }),
    }),
  );
  loaders.push(store.persist.rehydrate);
  return store;
}

export async function loadStoredStates(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}
