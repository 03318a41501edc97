import { View } from "react-native";
import { LinkRow, RowGroup } from "@/components/account/Rows";
import { Pill } from "@/components/ui";
import { useNewFollowers } from "@/queries/people";
import * as strings from "@/strings";

/** The ways to a skier's own lists of people. */
export function PeopleLinks({ withSearch }: { withSearch?: boolean }) {
  const { people } = strings;
  const waiting = useNewFollowers().length;
  return (
    <RowGroup title={people.yourPeople}>
      {withSearch && <LinkRow href="/people" icon="search-outline" title={people.find} />}
      <LinkRow href="/following" icon="person-add-outline" title={people.following} />
      <LinkRow
        href="/followers"
        icon="people-outline"
        title={people.followers}
        trailing={
          <View>{waiting > 0 && <Pill tone="good" label={people.newFollowers(waiting)} />}</View>
        }
      />
      <LinkRow href="/blocked" icon="ban-outline" title={people.blocked} />
    </RowGroup>
  );
}
