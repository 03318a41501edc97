import type { Account, SessionDetail } from "@ski/shared";
import type { ReactNode } from "react";
import { PersonRow } from "@/components/people/PersonRow";
import { SignedInWithId } from "@/components/people/SignedInOnly";
import { EmptyState, PagedList, QueryStatus, Screen } from "@/components/ui";
import { useKudosGivers, useSharedSession } from "@/queries/sharedSession";
import * as strings from "@/strings";
import { SessionOverview } from "./SessionOverview";
import { SessionThread } from "./SessionThread";
import { SessionUnavailable } from "./SessionUnavailable";

interface Viewing {
  session: SessionDetail;
  me: Account;
}

interface Props {
  title: string;
  children: (viewing: Viewing) => ReactNode;
}

function Loaded({ id, me, title, children }: Props & { id: string; me: Account }) {
  const { query, isUnavailable } = useSharedSession(id);
  if (query.data && !isUnavailable) return children({ session: query.data, me });
  return (
    <Screen title={title}>
      {isUnavailable ? <SessionUnavailable id={id} /> : <QueryStatus query={query} />}
    </Screen>
  );
}

/** A screen about the session in its link, once that is loaded and this skier may see it. */
function OfLinkedSession(props: Props) {
  return (
    <SignedInWithId title={props.title} reason="session">
      {(id, me) => <Loaded id={id} me={me} {...props} />}
    </SignedInWithId>
  );
}

export function SessionScreen() {
  const title = strings.feed.session;
  return (
    <OfLinkedSession title={title}>
      {(viewing) =>
        viewing.session.visibility === "followers" ? (
          <SessionThread {...viewing} />
        ) : (
          <Screen title={title}>
            <SessionOverview {...viewing} />
          </Screen>
        )
      }
    </OfLinkedSession>
  );
}

function KudosList({ session, me }: Viewing) {
  const { query, givers } = useKudosGivers(session, me);
  return (
    <Screen title={strings.feed.kudos} scroll={false}>
      <PagedList
        query={query}
        items={givers}
        renderItem={(person) => <PersonRow person={person} />}
        empty={<EmptyState icon="thumbs-up-outline" title={strings.feed.noKudos} />}
      />
    </Screen>
  );
}

export function KudosScreen() {
  return (
    <OfLinkedSession title={strings.feed.kudos}>
      {(viewing) => <KudosList {...viewing} />}
    </OfLinkedSession>
  );
}
