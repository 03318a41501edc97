import { useMemo } from "react";
import { useStore } from "zustand";
import { library } from "@/services/sessions";
import { isVisibleTo } from "@/services/sessions/createLibrary";
import type { LocalSession } from "@/services/sessions/types";
import { useUser } from "./account";

export function useOwnSessions(): LocalSession[] {
  const userId = useUser()?.id ?? null;
  const byId = useStore(library.state, (state) => state.byId);
  return useMemo(
    () => [...byId.values()].filter((session) => isVisibleTo(userId, session)),
    [byId, userId],
  );
}

export function useOwnSession(id: string): LocalSession | undefined {
  const userId = useUser()?.id ?? null;
  const session = useStore(library.state, (state) => state.byId.get(id));
  return session && isVisibleTo(userId, session) ? session : undefined;
}
