import { Button, EmptyState, PagedList, Screen } from "@/components/ui";
import { useBlocked } from "@/queries/people";
import { unblock } from "@/services/people/actions";
import * as strings from "@/strings";
import { PersonRow } from "./PersonRow";
import { SignedInOnly } from "./SignedInOnly";

function Blocked() {
  const { query, people } = useBlocked();
  const { blocked, noBlocked, noBlockedBody, unblockName } = strings.people;
  return (
    <Screen title={blocked} scroll={false}>
      <PagedList
        query={query}
        items={people}
        renderItem={(person) => (
          <PersonRow person={person}>
            <Button
              variant="secondary"
              label={strings.people.unblock}
              spokenLabel={unblockName(person.displayName)}
              onPress={() => unblock(person)}
            />
          </PersonRow>
        )}
        empty={<EmptyState icon="ban-outline" title={noBlocked} body={noBlockedBody} />}
      />
    </Screen>
  );
}

export function BlockedScreen() {
  return (
    <SignedInOnly title={strings.people.blocked} reason="people">
      {() => <Blocked />}
    </SignedInOnly>
  );
}
