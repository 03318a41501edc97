import type { Person, Relation } from "@ski/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { useUnsentAbout } from "@/queries/people";
import { useLook } from "@/theme";
import { FollowButton } from "./buttons";
import { PersonLink } from "./PersonLink";

interface Props {
  person: Person;
  detail?: string;
  /** Buttons, which move under the name when the text is large. */
  children?: ReactNode;
}

export function PersonRow({ person, detail, children }: Props) {
  const { tw } = useLook();
  const unsent = useUnsentAbout(person.id);
  return (
    <View testID="person-row" style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-end gap-2`}>
        <PersonLink person={person} detail={detail} />
        <View style={tw`flex-row items-center`}>{children}</View>
      </View>
      {unsent && <SendState item={unsent} />}
    </View>
  );
}

export function FollowRow({ person }: { person: Relation }) {
  return (
    <PersonRow person={person}>
      <FollowButton person={person} />
    </PersonRow>
  );
}
