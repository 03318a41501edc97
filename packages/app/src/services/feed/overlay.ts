import type { Person, SessionCard, SessionComment } from "@ski/shared";
import type { OutboxItem } from "../outbox/createOutbox";

type KudosState = Pick<SessionCard, "gaveKudos" | "kudosCount">;

/** Counts a tap only if the server's figure does not hold it yet. */
export function withKudos<Session extends KudosState>(session: Session, given: boolean): Session {
  if (session.gaveKudos === given) return session;
  return { ...session, gaveKudos: given, kudosCount: session.kudosCount + (given ? 1 : -1) };
}

export interface ThreadEntry extends Pick<SessionComment, "id" | "author" | "text" | "createdAt"> {
  /** The comment, or its deletion, while it is waiting or refused. */
  unsent?: OutboxItem;
}

interface ThreadSources {
  me: Person;
  /** The pages that are loaded, oldest first. */
  loaded: SessionComment[];
  /** My comments that have landed beyond those pages. */
  landed: SessionComment[];
  writing: OutboxItem<"comment">[];
  deleting: OutboxItem<"deleteComment">[];
  isBlocked: (personId: string) => boolean;
}

/** A thread with each comment once: what is loaded, and then my own that lie beyond it. */
export function threadOf({ me, loaded, landed, writing, deleting, isBlocked }: ThreadSources) {
  const entriesOf = (comments: SessionComment[]): ThreadEntry[] =>
    comments.flatMap((comment) => {
      const unsent = deleting.find(({ write }) => write.commentId === comment.id);
      const isHidden = (unsent && !unsent.refusal) || isBlocked(comment.authorId);
      return isHidden ? [] : [unsent ? { ...comment, unsent } : comment];
    });

  const loadedIds = new Set(loaded.map(({ id }) => id));
  const beyond = landed.filter(({ id }) => !loadedIds.has(id));
  const waiting = writing
    .filter(({ write: { commentId } }) => !loadedIds.has(commentId))
    .filter(({ write: { commentId } }) => !beyond.some(({ id }) => id === commentId))
    .map((unsent): ThreadEntry => {
      const { commentId: id, text } = unsent.write;
      return { id, text, author: me, createdAt: unsent.createdAt, unsent };
    });
  return { loaded: entriesOf(loaded), mine: [...entriesOf(beyond), ...waiting] };
}
