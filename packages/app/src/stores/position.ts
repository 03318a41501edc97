import type { Place } from "@ski/shared/track";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { create } from "zustand";
import {
  checkLocationAccess,
  currentPosition,
  requestLocationAccess,
  watchPosition,
} from "@/device/location";

/** Kept in memory only, and never sent. */
const useWhereabouts = create<{ position: Place | null; isAllowed: boolean }>(() => ({
  position: null,
  isAllowed: false,
}));

const setPosition = (position: Place) => useWhereabouts.setState({ position });

function noteAccess({ permission }: { permission: string }): boolean {
  const isAllowed = permission === "granted";
  useWhereabouts.setState(isAllowed ? { isAllowed } : { isAllowed, position: null });
  return isAllowed;
}

/** Follows the user while the screen is in front, if that is allowed already. Never prompts. */
export function usePosition(): Place | null {
  const isAllowed = useWhereabouts((state) => state.isAllowed);
  useFocusEffect(
    useCallback(() => {
      // A failed check leaves the map without its dot, and nothing else.
      checkLocationAccess().then(noteAccess, () => {});
      return isAllowed ? watchPosition(setPosition) : undefined;
    }, [isAllowed]),
  );
  return useWhereabouts((state) => state.position);
}

/** For when the user asks where they are. May show the system's prompt. */
export async function locate(): Promise<Place | "denied" | "not_found"> {
  if (!noteAccess(await requestLocationAccess())) return "denied";
  const position = await currentPosition();
  if (!position) return "not_found";
  setPosition(position);
  return position;
}
