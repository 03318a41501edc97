import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useFollowing } from "@/queries/people";
import * as strings from "@/strings";
import { FindSkiersButton } from "./buttons";
import { FollowRow } from "./PersonRow";
import { SignedInOnly } from "./SignedInOnly";

function Following() {
  const { query, people } = useFollowing();
  return (
    <Screen title={strings.people.following} scroll={false}>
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
    </Screen>
  );
}

export function FollowingScreen() {
  return (
    <SignedInOnly title={strings.people.following} reason="people">
      {() => <Following />}
    </SignedInOnly>
  );
}
