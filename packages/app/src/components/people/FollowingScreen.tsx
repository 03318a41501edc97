import { EmptyState, PagedList } from "@/components/ui";
import { useFollowing } from "@/queries/people";
import * as strings from "@/strings";
import { FindSkiersButton } from "./buttons";
import { FollowRow } from "./PersonRow";
import { SignedInList } from "./SignedInOnly";

function Following() {
  const { query, people } = useFollowing();
  return (
    <PagedList
      query={query}
      items={people}
      renderItem={(person) => <FollowRow person={person} />}
      empty={
        <EmptyState icon="people-outline" title={strings.people.followingNoOne}>
          <FindSkiersButton />
        </EmptyState>
      }
    />
  );
}

export function FollowingScreen() {
  return (
    <SignedInList title={strings.people.following} reason="people">
      {() => <Following />}
    </SignedInList>
  );
}
