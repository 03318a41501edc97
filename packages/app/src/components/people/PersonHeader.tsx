import type { Relation } from "@ski/shared";
import { useState } from "react";
import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { Card, IconButton, ListRow, Notice, Pill, Text } from "@/components/ui";
import { useUnsentAbout } from "@/queries/people";
import { askToBlock, askToRemoveFollower } from "@/services/people/actions";
import { isNewFollower } from "@/services/people/relations";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { Avatar } from "./Avatar";
import { ConfirmFollowerButton, FollowButton } from "./buttons";
import { FlagSheet } from "./FlagSheet";

/** Unfolds in the page rather than in a sheet, since iOS cannot open one sheet from another. */
function MoreOptions({ person }: { person: Relation }) {
  const { tw } = useLook();
  const { people, flags } = strings;
  const [isFlagging, setFlagging] = useState(false);
  return (
    <Card style={tw`gap-0 py-1`}>
      {person.followsMe && (
        <ListRow
          icon="person-remove-outline"
          title={people.removeFollower}
          onPress={() => askToRemoveFollower(person)}
        />
      )}
      <ListRow icon="flag-outline" title={flags.titles.person} onPress={() => setFlagging(true)} />
      <ListRow
        icon="ban-outline"
        color="dangerInk"
        title={people.block}
        onPress={() => askToBlock(person)}
      />
      {isFlagging && (
        <FlagSheet subject="person" subjectId={person.id} onClose={() => setFlagging(false)} />
      )}
    </Card>
  );
}

function RelationControls({ person }: { person: Relation }) {
  const { tw } = useLook();
  const [isUnfolded, setUnfolded] = useState(false);
  const unsent = useUnsentAbout(person.id);
  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <FollowButton person={person} />
        </View>
        <IconButton
          icon={isUnfolded ? "chevron-up" : "ellipsis-horizontal"}
          label={strings.people.more}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      </View>
      {unsent && <SendState item={unsent} />}
      {isUnfolded && <MoreOptions person={person} />}
      {isNewFollower(person) && (
        <Notice icon="lock-closed-outline" text={strings.people.confirmHint(person.displayName)}>
          <ConfirmFollowerButton person={person} />
        </Notice>
      )}
    </>
  );
}

export function PersonHeader({ person, isMe }: { person: Relation; isMe: boolean }) {
  const { tw } = useLook();
  const { people } = strings;
  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-4`}>
        <Avatar person={person} size="large" />
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="title">
            {person.displayName}
          </Text>
          <Text color="muted">@{person.username}</Text>
          <View style={tw`flex-row flex-wrap gap-1`}>
            {person.followsMe && <Pill label={people.followsYou} />}
            {person.confirmedByMe && <Pill tone="good" label={people.seesYourMaps} />}
          </View>
        </View>
      </View>
      {!isMe && <RelationControls person={person} />}
    </View>
  );
}
