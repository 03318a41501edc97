import { commentText, countChars, LIMITS, type SessionCard } from "@ski/shared";
import { Platform, View } from "react-native";
import { Icon, TextField, Touchable } from "@/components/ui";
import { sendCommentDraft } from "@/services/feed/actions";
import { setCommentDraft, useCommentDraft } from "@/stores/commentDrafts";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** Room to paste too much and then shorten it, without a runaway paste filling the storage. */
const DRAFT_UNITS = 5 * LIMITS.commentChars;

interface Props {
  session: SessionCard;
  myId: string;
  onSend: () => void;
}

export function CommentComposer({ session, myId, onSend }: Props) {
  const { tw } = useLook();
  const { feed } = strings;
  const place = { userId: myId, sessionId: session.id };
  const draft = useCommentDraft(place);
  const length = countChars(draft);
  const isValid = commentText.safeParse(draft).success;
  const problem = length > LIMITS.commentChars ? feed.tooLong(length) : feed.unsendable;

  function send() {
    onSend();
    void sendCommentDraft(session, place);
  }

  return (
    <View style={tw`flex-row items-start gap-2`}>
      <View style={tw`flex-1`}>
        <TextField
          label={feed.writeComment}
          placeholder={feed.writeComment}
          hideLabel
          multiline
          // A phone's field grows with its text; a browser's does not.
          numberOfLines={Platform.select({ web: draft ? 3 : 1 })}
          maxLength={DRAFT_UNITS}
          value={draft}
          onChangeText={(text) => setCommentDraft(place, text)}
          hint={length > 0 ? feed.length(length) : undefined}
          error={length > 0 && !isValid ? problem : undefined}
          style={tw`max-h-32`}
        />
      </View>
      <Touchable
        aria-label={feed.send}
        disabled={!isValid}
        onPress={send}
        style={tw`h-12 w-12 items-center justify-center rounded-full bg-brand`}
      >
        <Icon name="arrow-up" size={24} color="onBrand" />
      </Touchable>
    </View>
  );
}
