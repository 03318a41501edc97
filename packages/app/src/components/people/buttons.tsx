import type { Person, Relation } from "@ski/shared";
import { router } from "expo-router";
import { Button } from "@/components/ui";
import { confirmFollower, follow, unfollow } from "@/services/people/actions";
import * as strings from "@/strings";

export function FollowButton({ person }: { person: Relation }) {
  const { people } = strings;
  return person.followedByMe ? (
    <Button
      variant="secondary"
      label={people.following}
      spokenLabel={people.unfollowName(person.displayName)}
      onPress={() => unfollow(person)}
    />
  ) : (
    <Button
      label={person.followsMe ? people.followBack : people.follow}
      spokenLabel={people.followName(person.displayName)}
      onPress={() => follow(person)}
    />
  );
}

export function ConfirmFollowerButton({ person }: { person: Person }) {
  return (
    <Button
      label={strings.people.confirm}
      spokenLabel={strings.people.confirmName(person.displayName)}
      onPress={() => confirmFollower(person)}
    />
  );
}

export function FindSkiersButton() {
  return (
    <Button
      icon="search-outline"
      label={strings.people.find}
      onPress={() => router.navigate("/people")}
    />
  );
}
