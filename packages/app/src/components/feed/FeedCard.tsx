import type { SessionCard } from "@ski/shared";
import { memo } from "react";
import { View } from "react-native";
import { SessionFigures } from "@/components/sessions/SessionFigures";
import { TraceThumbnail } from "@/components/sessions/TraceThumbnail";
import { Card, Icon, Text, Touchable, type IconName } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { openSession } from "./navigation";
import { Reactions } from "./Reactions";
import { SessionByline } from "./SessionByline";

const TRACE_HEIGHT = 140;

function PlaceLine({ icon, text }: { icon: IconName; text: string }) {
  const { tw } = useLook();
  return (
    <View style={tw`flex-row gap-1.5`}>
      <Icon name={icon} size={18} color="muted" />
      <Text variant="meta" color="muted" numberOfLines={2} style={tw`flex-1`}>
        {text}
      </Text>
    </View>
  );
}

export const FeedCard = memo(function FeedCard({ session }: { session: SessionCard }) {
  const { tw } = useLook();
  const { id, title, preview, placeWithheld } = session;
  const trails = session.trails.filter(({ headline }) => headline).map(({ name }) => name);
  return (
    <Card testID="feed-card">
      <SessionByline session={session} />
      <Touchable role="link" onPress={() => openSession(id)} style={tw`gap-3`}>
        <View style={tw`gap-1`}>
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          {trails.length > 0 && <PlaceLine icon="trail-sign-outline" text={trails.join(" · ")} />}
          {placeWithheld && (
            <PlaceLine icon="lock-closed-outline" text={strings.feed.withheldShort} />
          )}
        </View>
        <SessionFigures session={session} compact />
        {preview && <TraceThumbnail preview={preview} width="fill" height={TRACE_HEIGHT} />}
      </Touchable>
      <Reactions session={session} tellsOfComments onComments={() => openSession(id, "comments")} />
    </Card>
  );
});
