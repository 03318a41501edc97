// What the server says of one copy of a session or a skier holds for every cached copy.
import { ERROR_STATUS, type SessionCard, type SessionDetail } from "@ski/shared";
import { matchQuery, type Query, type QueryKey } from "@tanstack/react-query";
import { amendItems } from "@/queries/amend";
import { queryClient } from "@/queries/client";
import { CARD_KEYS } from "@/queries/feed";
import { isGone } from "@/queries/gone";
import { PEOPLE_KEYS } from "@/queries/people";
import { SESSION_KEYS, sessionQuery } from "@/queries/sharedSession";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { reasonFor } from "@/strings/errors";
import type { Outbox, OutboxItem } from "../outbox/createOutbox";
import { forgetPerson, forgetSession, forgetSessionsOf } from "./forget";

const isUnder = (queryKey: QueryKey, query: Query) => matchQuery({ queryKey }, query);

function forgetSubjectOf(query: Query) {
  const id = String(query.queryKey.at(-1));
  if (isUnder(SESSION_KEYS.all, query)) forgetSession(id);
  if (isUnder(PEOPLE_KEYS.one, query)) forgetPerson(id);
  if (isUnder(CARD_KEYS.ofPerson, query)) forgetSessionsOf(id);
}

/** A card names fewer trails than its session, so it keeps its own unless they are withheld. */
function updateCards({ track, splits, trails, trailIds, ...session }: SessionDetail) {
  const place = session.placeWithheld && { trails, trailIds };
  amendItems<SessionCard>(CARD_KEYS.all, (card) =>
    card.id === session.id ? { ...card, ...session, ...place } : card,
  );
}

function explainRefusal({ write, refusal }: OutboxItem) {
  const isOnSession = "ownerId" in write;
  if (!refusal || !(isOnSession || "person" in write || write.kind === "flag")) return;
  showProblem(`${strings.outbox.notSent}. ${reasonFor(refusal)}`);
  if (ERROR_STATUS[refusal] !== 404) return;
  // Asking again tells what it is that has gone.
  if (isOnSession) void queryClient.prefetchQuery(sessionQuery(write.sessionId));
  else void queryClient.invalidateQueries({ queryKey: PEOPLE_KEYS.all });
}

export function heedAnswers(outbox: Outbox): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    if (action.type === "error" && isGone(action.error)) forgetSubjectOf(query);
    const isFetched = action.type === "success" && !action.manual;
    if (isFetched && isUnder(SESSION_KEYS.detail, query)) updateCards(query.state.data);
  });

  outbox.state.subscribe(({ items }, before) => {
    const wasWaiting = ({ id }: OutboxItem) =>
      before.items.some((item) => item.id === id && !item.refusal);
    items.filter((item) => item.refusal && wasWaiting(item)).forEach(explainRefusal);
  });
}
