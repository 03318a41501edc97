import type { Account, Relation } from "@ski/shared";
import { EmptyState, IconButton, Notice, PagedList } from "@/components/ui";
import { useFollowers } from "@/queries/people";
import { askToRemoveFollower } from "@/services/people/actions";
import * as strings from "@/strings";
import { ConfirmFollowerButton } from "./buttons";
import { PersonRow } from "./PersonRow";
import { SignedInList } from "./SignedInOnly";

function FollowerRow({ person }: { person: Relation }) {
  const { people } = strings;
  const detail = person.confirmedByMe ? `@${person.username} · ${people.seesYourMaps}` : undefined;
  return (
    <PersonRow person={person} detail={detail}>
      {!person.confirmedByMe && <ConfirmFollowerButton person={person} />}
      <IconButton
        icon="person-remove-outline"
        color="muted"
        label={people.removeName(person.displayName)}
        onPress={() => askToRemoveFollower(person)}
      />
    </PersonRow>
  );
}

function Followers({ me }: { me: Account }) {
  const { query, people } = useFollowers();
  const { followersIntro, noFollowers, yourUsername } = strings.people;
  return (
    <PagedList
      query={query}
      items={people}
      renderItem={(person) => <FollowerRow person={person} />}
      header={<Notice icon="lock-closed-outline" text={followersIntro} />}
      empty={
        <EmptyState icon="people-outline" title={noFollowers} body={yourUsername(me.username)} />
      }
    />
  );
}

export function FollowersScreen() {
  return (
    <SignedInList title={strings.people.followers} reason="people">
      {(me) => <Followers me={me} />}
    </SignedInList>
  );
}
