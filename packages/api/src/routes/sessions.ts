import { addComment, deleteComment, listComments } from "../services/comments";
import { getFeed, listPersonSessions } from "../services/feed";
import { giveKudos, listKudos, removeKudos } from "../services/kudos";
import { getSession } from "../services/session-cards";
import { deleteSession, listSessionChanges, saveSession } from "../services/session-sync";
import type { Bind } from "./bind";

export function sessionRoutes(bind: Bind): void {
  bind("saveSession", (me, { body }) => saveSession(me, body));
  bind("getSession", (me, { params }) => getSession(me, params.id));
  bind("deleteSession", (me, { params }) => deleteSession(me, params.id));
  bind("listSessionChanges", (me, { query }) => listSessionChanges(me, query));
  bind("getFeed", (me, { query }) => getFeed(me, query.cursor));
  bind("listPersonSessions", (me, { params, query }) =>
    listPersonSessions(me, params.id, query.cursor),
  );
  bind("giveKudos", (me, { params }) => giveKudos(me, params.id));
  bind("removeKudos", (me, { params }) => removeKudos(me, params.id));
  bind("listKudos", (me, { params, query }) => listKudos(me, params.id, query.cursor));
  bind("addComment", (me, { params, body }) => addComment(me, params.id, body));
  bind("listComments", (me, { params, query }) => listComments(me, params.id, query.cursor));
  bind("deleteComment", (me, { params }) => deleteComment(me, params.id, params.commentId));
}
