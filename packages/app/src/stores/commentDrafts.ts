import { createStoredState } from "./storedState";

/** Keeps the store far below what one key may hold on Android. The oldest goes first. */
const KEPT_DRAFTS = 50;

export interface DraftPlace {
  userId: string;
  sessionId: string;
}

const useDrafts = createStoredState<{ drafts: (DraftPlace & { text: string })[] }>(
  "commentDrafts",
  { drafts: [] },
);

const isAt = (place: DraftPlace) => (draft: DraftPlace) =>
  draft.userId === place.userId && draft.sessionId === place.sessionId;

export const useCommentDraft = (place: DraftPlace): string =>
  useDrafts(({ drafts }) => drafts.find(isAt(place))?.text ?? "");

export const commentDraft = (place: DraftPlace): string =>
  useDrafts.getState().drafts.find(isAt(place))?.text ?? "";

export function setCommentDraft(place: DraftPlace, text: string): void {
  const others = useDrafts.getState().drafts.filter((draft) => !isAt(place)(draft));
  const drafts = text ? [...others, { ...place, text }] : others;
  useDrafts.setState({ drafts: drafts.slice(-KEPT_DRAFTS) });
}
