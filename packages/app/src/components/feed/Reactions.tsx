import type { SessionCard } from "@ski/shared";
import { View } from "react-native";
import { SendState, WaitingPill } from "@/components/outbox/SendState";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { useKudos, useUnsentCommentsOn } from "@/queries/feed";
import { setKudos } from "@/services/feed/actions";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { openKudos } from "./navigation";

interface CountButtonProps {
  icon: IconName;
  count: number;
  label: string;
  isLit?: boolean;
  repeatable?: boolean;
  testID: string;
  onPress: () => void;
}

function CountButton({ icon, count, label, isLit, ...rest }: CountButtonProps) {
  const { tw } = useLook();
  const color = isLit ? "onBrand" : "ink";
  return (
    <Touchable
      aria-label={label}
      style={tw.style(
        "min-h-12 min-w-18 flex-row items-center justify-center gap-2 rounded-full px-4",
        isLit ? "bg-brand" : "bg-sunken",
      )}
      {...rest}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="strong" color={color} style={{ fontVariant: ["tabular-nums"] }}>
        {count}
      </Text>
    </Touchable>
  );
}

interface Props {
  session: SessionCard;
  onComments: () => void;
  /** On a card, which does not show the comments themselves, their state is told here. */
  tellsOfComments?: boolean;
}

/** The kudos and comment buttons. A tap on kudos renders this and nothing around it. */
export function Reactions({ session, onComments, tellsOfComments }: Props) {
  const { tw } = useLook();
  const { feed } = strings;
  const isMine = useUser()?.id === session.ownerId;
  const { gaveKudos, kudosCount, unsent } = useKudos(session);
  const unsentComments = useUnsentCommentsOn(session.id);
  const pending = [...(unsent ? [unsent] : []), ...(tellsOfComments ? unsentComments : [])];
  const refused = pending.find(({ refusal }) => refusal);
  const kudosLabel = isMine ? feed.kudosCount : gaveKudos ? feed.takeKudosBack : feed.giveKudos;

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <CountButton
          testID="kudos"
          icon={gaveKudos ? "thumbs-up" : "thumbs-up-outline"}
          count={kudosCount}
          label={kudosLabel(kudosCount)}
          isLit={gaveKudos}
          repeatable={!isMine}
          onPress={() => (isMine ? openKudos(session.id) : setKudos(session, !gaveKudos))}
        />
        <CountButton
          testID="comment-count"
          icon="chatbubble-outline"
          count={session.commentCount}
          label={feed.commentCount(session.commentCount)}
          onPress={() => onComments()}
        />
        {pending.some(({ refusal }) => !refusal) && (
          // Its text wraps in what room there is, so that a tap does not change the row's height.
          <View style={tw`shrink grow basis-28 flex-row justify-end`}>
            <WaitingPill />
          </View>
        )}
      </View>
      {refused && <SendState item={refused} />}
    </View>
  );
}
