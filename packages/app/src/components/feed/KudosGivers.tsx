import type { Account, SessionCard } from "@ski/shared";
import { View } from "react-native";
import { Avatar } from "@/components/people/Avatar";
import { Icon, Text, Touchable } from "@/components/ui";
import { useKudosGivers } from "@/queries/sharedSession";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { openKudos } from "./navigation";

const NAMED = 3;

/** The latest few who gave kudos. It opens the whole list. */
export function KudosGivers({ session, me }: { session: SessionCard; me: Account }) {
  const { tw } = useLook();
  const { feed } = strings;
  const { givers, kudosCount } = useKudosGivers(session, me);
  const named = givers.slice(0, NAMED);
  if (named.length === 0) return null;
  const names = named.map(({ id, displayName }) => (id === me.id ? feed.you : displayName));
  return (
    <Touchable
      role="link"
      onPress={() => openKudos(session.id)}
      style={tw`min-h-12 flex-row items-center gap-2`}
    >
      <View style={tw`flex-row pr-1.5`}>
        {named.map((person) => (
          <View key={person.id} style={tw`-mr-1.5 rounded-full border-2 border-page`}>
            <Avatar person={person} size="small" />
          </View>
        ))}
      </View>
      <Text variant="meta" color="muted" numberOfLines={3} style={tw`flex-1`}>
        {feed.kudosFrom(names.join(", "), kudosCount - named.length)}
      </Text>
      <Icon name="chevron-forward" color="muted" />
    </Touchable>
  );
}
