// When a write lands, the cache takes over from the overlay before the write leaves the outbox.
import type {
  Activity,
  Person,
  Relation,
  SessionCard,
  SessionComment,
  SessionDetail,
} from "@ski/shared";
import type { QueryKey } from "@tanstack/react-query";
import { ACTIVITY_KEYS, isAfter } from "@/queries/activity";
import { addFirst, amend, amendItems, type Pages } from "@/queries/amend";
import { queryClient } from "@/queries/client";
import { CARD_KEYS } from "@/queries/feed";
import { itemsOf } from "@/queries/paging";
import { PEOPLE_KEYS } from "@/queries/people";
import { reloadSession, SESSION_KEYS, sessionQuery } from "@/queries/sharedSession";
import type { Outbox } from "../outbox/createOutbox";
import type { Write, WriteKind } from "../outbox/writes";
import type { ReplyTo } from "../outbox/senders";
import { asStranger, RELATION_KINDS, relationAfter, type RelationWrite } from "../people/relations";
import { forgetPerson, forgetSession, forgetSessionsOf } from "./forget";
import { withKudos } from "./overlay";

function reload(...keys: QueryKey[]) {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

function kudosLanded({ sessionId, given }: Write<"kudos">) {
  amend<SessionDetail>([...SESSION_KEYS.detail, sessionId], (it) => withKudos(it, given));
  amendItems<SessionCard>(CARD_KEYS.all, (it) => (it.id === sessionId ? withKudos(it, given) : it));
}

/** Only the server knows whether a count that it gave already held the comment. */
async function recount(sessionId: string) {
  const options = sessionQuery(sessionId);
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);
}

function commentLanded({ sessionId }: Write<"comment">, comment: SessionComment) {
  const isThis = ({ id }: SessionComment) => id === comment.id;
  queryClient.setQueryData<SessionComment[]>([...SESSION_KEYS.landed, sessionId], (all = []) =>
    all.some(isThis) ? all : [...all, comment],
  );
  amend<Pages<SessionComment>>([...SESSION_KEYS.comments, sessionId], (thread) => {
    const last = thread.pages.at(-1);
    if (!last || last.nextCursor !== null || itemsOf(thread).some(isThis)) return thread;
    const extended = { ...last, items: [...last.items, comment] };
    return { ...thread, pages: [...thread.pages.slice(0, -1), extended] };
  });
  void recount(sessionId);
}

function commentDeleted({ sessionId, commentId }: Write<"deleteComment">) {
  const isOther = ({ id }: SessionComment) => id !== commentId;
  amend<SessionComment[]>([...SESSION_KEYS.landed, sessionId], (all) => all.filter(isOther));
  amendItems<SessionComment>([...SESSION_KEYS.comments, sessionId], (comment) =>
    isOther(comment) ? comment : null,
  );
  reload(ACTIVITY_KEYS.list);
  void recount(sessionId);
}

const idOf = ({ id }: Person) => id;

function followLanded({ person, following }: Write<"follow">) {
  if (!following) return forgetSessionsOf(person.id);
  addFirst(PEOPLE_KEYS.following, { ...asStranger(person), followedByMe: true }, idOf);
  reload(CARD_KEYS.feed, PEOPLE_KEYS.following, SESSION_KEYS.all);
}

function blockLanded({ person, blocked }: Write<"block">) {
  // First, so that what is forgotten is not asked for again.
  reload(SESSION_KEYS.all, CARD_KEYS.all, ACTIVITY_KEYS.all);
  if (blocked) {
    forgetPerson(person.id);
    addFirst(PEOPLE_KEYS.blocked, person, idOf);
  } else {
    amendItems<Person>(PEOPLE_KEYS.blocked, (other) => (other.id === person.id ? null : other));
    reload(PEOPLE_KEYS.one, PEOPLE_KEYS.search);
  }
}

function relationChanged(write: RelationWrite) {
  const change = (relation: Relation) => relationAfter(relation, write);
  amend<Relation>([...PEOPLE_KEYS.one, write.person.id], change);
  amend<Relation[]>(PEOPLE_KEYS.newFollowers, (all) => all.map(change));
  amendItems(PEOPLE_KEYS.lists, change);
  if (write.kind === "follow") followLanded(write);
  if (write.kind === "block") blockLanded(write);
}

function activitySeen({ upTo }: Write<"activitySeen">) {
  amend<Activity[]>(ACTIVITY_KEYS.unread, (all) => all.filter((it) => isAfter(it.createdAt, upTo)));
}

/**
 * Screens hear of a cache change on the next tick. Were the write to leave the outbox before that,
 * they would show the old data without its overlay for a moment.
 */
const screensHaveHeard = () => new Promise((resolve) => setTimeout(resolve, 0));

export function cacheDeliveries(outbox: Outbox): void {
  function on<Kind extends WriteKind>(
    kind: Kind,
    update: (write: Write<Kind>, reply: ReplyTo<Kind>) => void,
  ) {
    outbox.onDelivered(kind, (write, reply) => {
      update(write, reply);
      return screensHaveHeard();
    });
  }
  on("kudos", kudosLanded);
  on("comment", commentLanded);
  on("deleteComment", commentDeleted);
  on("activitySeen", activitySeen);
  for (const kind of RELATION_KINDS) on<RelationWrite["kind"]>(kind, relationChanged);
  outbox.onDelivered("session", ({ sessionId }) => {
    void reloadSession(sessionId);
    reload(CARD_KEYS.ofPerson);
  });
  outbox.onDelivered("deleteSession", ({ sessionId }) => forgetSession(sessionId));
}
