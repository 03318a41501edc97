import { router } from "expo-router";

/** With `at: "comments"` it opens at the thread. */
export const openSession = (id: string, at?: "comments"): void =>
  router.push({ pathname: "/session/[id]", params: { id, ...(at && { at }) } });

export const openKudos = (id: string): void =>
  router.push({ pathname: "/kudos/[id]", params: { id } });
