import { Button, EmptyState, PagedList } from "@/components/ui";
import { useBlocked } from "@/queries/people";
import { unblock } from "@/services/people/actions";
import * as strings from "@/strings";
import { PersonRow } from "./PersonRow";
import { SignedInList } from "./SignedInOnly";

function Blocked() {
  const { query, people } = useBlocked();
  const { noBlocked, noBlockedBody, unblockName } = strings.people;
  return (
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
  );
}

export function BlockedScreen() {
  return (
    <SignedInList title={strings.people.blocked} reason="people">
      {() => <Blocked />}
    </SignedInList>
  );
}
