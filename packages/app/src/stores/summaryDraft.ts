import type { Sport } from "@ski/shared";
import type { Choices, Original } from "@/services/sessions/types";
import { spanOf } from "@/services/sessions/rows";
import { createStoredState } from "./storedState";

/** An absent title follows the sport. */
type Draft = Omit<Choices, "title"> & { title?: string };

const useStoredDraft = createStoredState("summary-draft", {
  id: "",
  span: "",
  changes: {} as Partial<Draft>,
});

/** What has been changed on the summary. It outlives the screen and the app. */
export function useSummaryDraft(id: string, sport: Sport, { track }: Original) {
  const stored = useStoredDraft();
  const span = spanOf(track);
  const kept = stored.id === id ? stored.changes : {};
  // After skiing on, an old trim would cut off the rest, and the finish is somewhere else.
  const changes = stored.span === span ? kept : { ...kept, trim: null, showEnds: false };
  const draft: Draft = { sport, trim: null, showEnds: false, ...changes };
  const change = (next: Partial<Draft>) =>
    useStoredDraft.setState({ id, span, changes: { ...changes, ...next } });
  return [draft, change] as const;
}
