import type { Mode, Sport } from "@ski/shared";
import { createStoredState } from "./storedState";

interface Settings {
  mode: Mode;
  lastSkiSport: Exclude<Sport, "rollerski">;
  rollerskiFirstRunDone: boolean;
  recentSearches: string[];
}

export const useSettings = createStoredState<Settings>("settings", {
  mode: "ski",
  lastSkiSport: "classic",
  rollerskiFirstRunDone: false,
  recentSearches: [],
});

export function sportToRecord(): Sport {
  const { mode, lastSkiSport } = useSettings.getState();
  return mode === "rollerski" ? "rollerski" : lastSkiSport;
}

export function rememberSport(sport: Sport): void {
  if (sport !== "rollerski") useSettings.setState({ lastSkiSport: sport });
}
