import type { CallApi, ReplyOf } from "@ski/shared";
import type { LocalSession } from "../sessions/types";
import type { Write, WriteKind } from "./writes";

interface Replies {
  /** Null when the session has left the phone, so that there is nothing to send. */
  session: { sent: LocalSession; reply: ReplyOf<"saveSession"> } | null;
  comment: ReplyOf<"addComment">;
  displayName: ReplyOf<"editProfile">;
  report: ReplyOf<"addReport">;
  grooming: ReplyOf<"logGrooming">;
}

export type ReplyTo<Kind extends WriteKind> = Kind extends keyof Replies ? Replies[Kind] : void;

export type Senders = {
  [Kind in WriteKind]: (write: Write<Kind>, call: CallApi) => Promise<ReplyTo<Kind>>;
};

export const createSenders = (session: Senders["session"]): Senders => ({
  session,
  deleteSession: ({ sessionId: id }, call) => call("deleteSession", { params: { id } }),
  kudos: ({ sessionId: id, given }, call) =>
    call(given ? "giveKudos" : "removeKudos", { params: { id } }),
  comment: ({ sessionId: id, commentId, text }, call) =>
    call("addComment", { params: { id }, body: { id: commentId, text } }),
  deleteComment: ({ sessionId: id, commentId }, call) =>
    call("deleteComment", { params: { id, commentId } }),
  follow: ({ person, following }, call) =>
    call(following ? "follow" : "unfollow", { body: { followeeId: person.id } }),
  confirmFollower: ({ person }, call) => call("confirmFollower", { params: { userId: person.id } }),
  removeFollower: ({ person }, call) => call("removeFollower", { params: { userId: person.id } }),
  block: ({ person, blocked }, call) =>
    call(blocked ? "block" : "unblock", { params: { userId: person.id } }),
  flag: ({ body }, call) => call("flag", { body }),
  displayName: ({ displayName }, call) => call("editProfile", { body: { displayName } }),
  activitySeen: ({ upTo }, call) => call("markActivitySeen", { body: { upTo } }),
  report: ({ body }, call) => call("addReport", { body }),
  grooming: ({ body }, call) => call("logGrooming", { body }),
  roleRequest: ({ body }, call) => call("requestRole", { body }),
});
