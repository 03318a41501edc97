import type { SecretStore } from "./types";

const KEY = "token";

export const tokenStore: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
