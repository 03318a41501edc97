import { commentText, type SessionCard } from "@ski/shared";
import { newId } from "@/device/crypto";
import { shareLinkTo } from "@/device/links";
import { commentDraft, setCommentDraft, type DraftPlace } from "@/stores/commentDrafts";
import { askToConfirm } from "@/stores/confirmation";
import { showError, showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { outbox } from "../outbox";

type SessionRef = Pick<SessionCard, "id" | "ownerId">;

const on = ({ id, ownerId }: SessionRef) => ({ sessionId: id, ownerId });

export const setKudos = (session: SessionRef, given: boolean): Promise<void> =>
  outbox.add({ kind: "kudos", ...on(session), given }).catch(showError);

/** The draft empties at once, so that a double tap sends once, and returns if it cannot be kept. */
export async function sendCommentDraft(session: SessionRef, place: DraftPlace): Promise<void> {
  const draft = commentDraft(place);
  const { data: text } = commentText.safeParse(draft);
  if (text === undefined) return;
  const storing = outbox.add({ kind: "comment", ...on(session), commentId: newId(), text });
  setCommentDraft(place, "");
  await storing.catch((error) => {
    setCommentDraft(place, draft + commentDraft(place));
    showError(error);
  });
}

export async function askToDeleteComment(session: SessionRef, commentId: string): Promise<void> {
  const question = { ...strings.feed.deleteQuestion, confirm: strings.common.delete };
  if (!(await askToConfirm({ ...question, destructive: true }))) return;
  await outbox.add({ kind: "deleteComment", ...on(session), commentId }).catch(showError);
}

export const markActivitySeen = (upTo: string): Promise<void> =>
  outbox.add({ kind: "activitySeen", upTo }).catch(showError);

export async function shareSessionLink(id: string): Promise<void> {
  const outcome = await shareLinkTo(`session/${id}`).catch(showError);
  if (outcome === "copied") showToast(strings.feed.linkCopied);
}
