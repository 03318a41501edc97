import type { Account, SessionDetail } from "@ski/shared";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { FlagSheet } from "@/components/people/FlagSheet";
import { SessionFigures } from "@/components/sessions/SessionFigures";
import { SkiedTrails } from "@/components/sessions/SkiedTrails";
import { SplitBars } from "@/components/sessions/SplitBars";
import { Button, Text } from "@/components/ui";
import { shareSessionLink } from "@/services/feed/actions";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { KudosGivers } from "./KudosGivers";
import { Reactions } from "./Reactions";
import { SessionByline } from "./SessionByline";
import { SessionPlace } from "./SessionPlace";

interface Props {
  session: SessionDetail;
  me: Account;
  /** Absent for a private session, which has no kudos or comments to show. */
  onComments?: () => void;
}

/** Everything above the comment thread. */
export function SessionOverview({ session, me, onComments }: Props) {
  const { tw } = useLook();
  const { feed, flags } = strings;
  const [isFlagging, setFlagging] = useState(false);
  const { id } = session;
  const isMine = session.ownerId === me.id;
  const isShared = session.visibility === "followers";
  return (
    <View style={tw`gap-4 pb-2`}>
      <View style={tw`gap-2`}>
        <SessionByline session={session} />
        <Text role="heading" variant="title">
          {session.title}
        </Text>
      </View>
      <SessionPlace session={session} />
      <SessionFigures session={session} />
      {onComments && (
        <View style={tw`gap-2`}>
          <Reactions session={session} onComments={onComments} />
          <KudosGivers session={session} me={me} />
        </View>
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {isShared && (
          <Button
            variant="ghost"
            icon="share-outline"
            label={feed.shareLink}
            onPress={() => shareSessionLink(id)}
            style={tw`grow px-2`}
          />
        )}
        {isMine && (
          <Button
            variant="secondary"
            style={tw`grow`}
            icon="create-outline"
            label={isShared ? feed.manage : feed.edit}
            onPress={() => router.navigate({ pathname: "/my-session/[id]", params: { id } })}
          />
        )}
        {!isMine && (
          <Button
            variant="ghost"
            icon="flag-outline"
            label={flags.titles.session}
            onPress={() => setFlagging(true)}
            style={tw`grow px-2`}
          />
        )}
      </View>
      <SkiedTrails trails={session.trails} />
      <SplitBars splits={session.splits} />
      {isFlagging && (
        <FlagSheet subject="session" subjectId={id} onClose={() => setFlagging(false)} />
      )}
    </View>
  );
}
