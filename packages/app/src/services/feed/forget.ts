// What a skier may no longer see leaves the phone: the screens, memory and the offline copy.
import {
  Refusal,
  type Activity,
  type Kudos,
  type Person,
  type SessionCard,
  type SessionComment,
  type SessionDetail,
} from "@ski/shared";
import type { QueryFilters } from "@tanstack/react-query";
import { ACTIVITY_KEYS } from "@/queries/activity";
import { amend, amendItems } from "@/queries/amend";
import { queryClient } from "@/queries/client";
import { CARD_KEYS } from "@/queries/feed";
import { PEOPLE_KEYS } from "@/queries/people";
import { aboutSession, cachedCards, SESSION_KEYS } from "@/queries/sharedSession";

/** Leaves queries as if the server had just answered 404 to them. */
function markGone(filters: QueryFilters) {
  const error = new Refusal("not_found", "No longer available to this skier");
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    void query.cancel({ silent: true });
    query.setState({ data: undefined, error, status: "error", fetchStatus: "idle" });
  }
}

export function forgetSession(id: string): void {
  amendItems<SessionCard>(CARD_KEYS.all, (card) => (card.id === id ? null : card));
  markGone(aboutSession(id));
}

export function forgetSessionsOf(ownerId: string): void {
  const opened = queryClient
    .getQueriesData<SessionDetail>({ queryKey: SESSION_KEYS.detail })
    .flatMap(([, session]) => session ?? []);
  const theirs = new Set(
    [...opened, ...cachedCards()].filter((it) => it.ownerId === ownerId).map(({ id }) => id),
  );
  amendItems<SessionCard>(CARD_KEYS.all, (card) => (card.ownerId === ownerId ? null : card));
  markGone({ queryKey: [...CARD_KEYS.ofPerson, ownerId] });
  markGone({
    queryKey: SESSION_KEYS.all,
    predicate: ({ queryKey }) => theirs.has(String(queryKey.at(-1))),
  });
}

export function forgetPerson(id: string): void {
  const unlessBy =
    <Item>(personIn: (item: Item) => Person) =>
    (item: Item) =>
      personIn(item).id === id ? null : item;
  forgetSessionsOf(id);
  markGone({ queryKey: [...PEOPLE_KEYS.one, id] });
  amendItems(
    PEOPLE_KEYS.lists,
    unlessBy<Person>((person) => person),
  );
  amendItems(
    SESSION_KEYS.comments,
    unlessBy<SessionComment>(({ author }) => author),
  );
  amendItems(
    SESSION_KEYS.kudos,
    unlessBy<Kudos>(({ user }) => user),
  );
  amendItems(
    ACTIVITY_KEYS.list,
    unlessBy<Activity>(({ actor }) => actor),
  );
  amend<Activity[]>(ACTIVITY_KEYS.unread, (all) => all.filter(({ actor }) => actor.id !== id));
  amend<Person[]>(PEOPLE_KEYS.newFollowers, (all) => all.filter((person) => person.id !== id));
}
