import type { Camera } from "@ski/map";
import { foldForSearch, type Facility } from "@ski/shared";
import { create } from "zustand";
import { useSettings } from "./settings";
import { createStoredState } from "./storedState";

const RECENT_SEARCHES = 8;

/** Where the map last looked. Like the position, it never leaves the phone. */
export const useLastView = createStoredState<{ camera: Camera | null }>("map-view", {
  camera: null,
});

/** The facility that the map is centred on, with its trails in a card. */
export const useChosenFacility = create<{ facility: Facility | null }>(() => ({ facility: null }));

/** Copied, so that choosing the same facility again brings the map back to it. */
export const chooseFacility = (facility: Facility | null): void =>
  useChosenFacility.setState({ facility: facility && { ...facility } });

export function rememberSearch(text: string): void {
  const isOther = (earlier: string) => foldForSearch(earlier) !== foldForSearch(text);
  useSettings.setState(({ recentSearches }) => ({
    recentSearches: [text.trim(), ...recentSearches.filter(isOther)].slice(0, RECENT_SEARCHES),
  }));
}
