import type { SessionCard } from "@ski/shared";
import { useState } from "react";
import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { FlagSheet } from "@/components/people/FlagSheet";
import { PersonLink } from "@/components/people/PersonLink";
import { IconButton, Text } from "@/components/ui";
import { askToDeleteComment } from "@/services/feed/actions";
import type { ThreadEntry } from "@/services/feed/overlay";
import * as strings from "@/strings";
import { formatAge } from "@/strings/format";
import { useLook } from "@/theme";

interface Props {
  comment: ThreadEntry;
  session: SessionCard;
  myId: string;
  now: number;
}

export function CommentRow({ comment, session, myId, now }: Props) {
  const { tw } = useLook();
  const { feed } = strings;
  const [isFlagging, setFlagging] = useState(false);
  const { id, author, text, createdAt, unsent } = comment;
  const isMine = author.id === myId;
  const mayDelete = (isMine || session.ownerId === myId) && !unsent?.refusal;
  return (
    <View testID="comment">
      <View style={tw`flex-row items-center`}>
        <PersonLink person={author} detail={formatAge(createdAt, now)} size="small" />
        {!isMine && (
          <IconButton
            icon="flag-outline"
            color="muted"
            label={feed.flagComment(author.displayName)}
            onPress={() => setFlagging(true)}
          />
        )}
        {mayDelete && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={feed.deleteComment(author.displayName)}
            onPress={() => askToDeleteComment(session, id)}
          />
        )}
      </View>
      <View style={tw`gap-2 pl-12`}>
        <Text selectable>{text}</Text>
        {unsent && <SendState item={unsent} />}
      </View>
      {isFlagging && (
        <FlagSheet subject="comment" subjectId={id} onClose={() => setFlagging(false)} />
      )}
    </View>
  );
}
