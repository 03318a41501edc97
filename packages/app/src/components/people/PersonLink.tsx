import type { Person } from "@ski/shared";
import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { useLook } from "@/theme";
import { Avatar } from "./Avatar";

/** With less room than this for the name, what sits beside it moves to the next line. */
const LEAST_WIDTH = 150;

export const openPerson = ({ id }: Person): void =>
  router.push({ pathname: "/person/[id]", params: { id } });

interface Props {
  person: Person;
  /** The line under the name; the username if absent, since names need not be unique. */
  detail?: string;
  size?: "small" | "regular";
}

/** A skier's face and name, which open their page. It fills the row that it is put in. */
export function PersonLink({ person, detail = `@${person.username}`, size }: Props) {
  const { tw } = useLook();
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="link"
      onPress={() => openPerson(person)}
      style={[tw`min-h-12 shrink grow flex-row items-center gap-3`, { flexBasis }]}
    >
      <Avatar person={person} size={size} />
      <View style={tw`flex-1`}>
        <Text variant="strong" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
