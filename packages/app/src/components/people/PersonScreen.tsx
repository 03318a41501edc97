import type { Account } from "@ski/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FeedCard } from "@/components/feed/FeedCard";
import { Button, EmptyState, PagedList, QueryStatus, Screen, Section } from "@/components/ui";
import { useSessionsOf } from "@/queries/feed";
import { isGone } from "@/queries/gone";
import { usePerson } from "@/queries/people";
import * as strings from "@/strings";
import { PersonHeader } from "./PersonHeader";
import { SignedInWithId, ToFeedButton } from "./SignedInOnly";

function SharedSessions({ id, header }: { id: string; header: ReactNode }) {
  const { query, cards } = useSessionsOf(id);
  return (
    <PagedList
      query={query}
      items={cards}
      renderItem={(card) => <FeedCard session={card} />}
      header={
        <>
          {header}
          <Section title={strings.people.sharedSessions} />
        </>
      }
      empty={<EmptyState icon="snow-outline" title={strings.people.noSessions} />}
    />
  );
}

function PersonPage({ id, me }: { id: string; me: Account }) {
  const { people } = strings;
  const { query, person, isBlocked } = usePerson(id);

  if (isBlocked || isGone(query.error)) {
    return (
      <Screen title={people.skier}>
        <EmptyState icon="person-outline" title={people.unavailable} body={people.unavailableBody}>
          <ToFeedButton />
          <Button variant="ghost" label={people.blocked} onPress={() => router.push("/blocked")} />
        </EmptyState>
      </Screen>
    );
  }
  if (!person) {
    return (
      <Screen title={people.skier}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const isMe = id === me.id;
  const header = <PersonHeader person={person} isMe={isMe} />;
  // The server has to know of the follow, or it would answer that there is no such list.
  if (isMe || (person.followedByMe && query.data?.followedByMe)) {
    return (
      <Screen title={people.skier} scroll={false}>
        <SharedSessions id={id} header={header} />
      </Screen>
    );
  }
  return (
    <Screen title={people.skier}>
      {header}
      <EmptyState
        icon={person.followedByMe ? "time-outline" : "lock-closed-outline"}
        title={person.followedByMe ? people.followWaiting : people.followToSee(person.displayName)}
      />
    </Screen>
  );
}

export function PersonScreen() {
  return (
    <SignedInWithId title={strings.people.skier} reason="people">
      {(id, me) => <PersonPage id={id} me={me} />}
    </SignedInWithId>
  );
}
