import { router, useFocusEffect } from "expo-router";
import { View } from "react-native";
import { FindSkiersButton } from "@/components/people/buttons";
import { SignedInList } from "@/components/people/SignedInOnly";
import { EmptyState, Icon, PagedList, QueryStatus, Text, Touchable } from "@/components/ui";
import { useHasUnreadActivity } from "@/queries/activity";
import { refreshStaleFeed, reloadFeedFromTop, useFeed } from "@/queries/feed";
import { useFollowing } from "@/queries/people";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { FeedCard } from "./FeedCard";
import { UnreadDot } from "./UnreadDot";

function Shortcuts() {
  const { tw } = useLook();
  const { feed, people } = strings;
  const hasUnread = useHasUnreadActivity();
  const shortcut = tw`min-h-12 max-w-full flex-row items-center gap-2 rounded-full bg-sunken px-4`;
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Touchable
        role="link"
        aria-label={people.find}
        onPress={() => router.navigate("/people")}
        style={[shortcut, tw`grow`]}
      >
        <Icon name="search-outline" color="muted" />
        <Text color="muted">{people.find}</Text>
      </Touchable>
      <Touchable
        role="link"
        aria-label={hasUnread ? `${feed.activity}, ${feed.unreadActivity}` : feed.activity}
        onPress={() => router.navigate("/activity")}
        style={shortcut}
      >
        <UnreadDot isShown={hasUnread}>
          <Icon name="notifications-outline" />
        </UnreadDot>
        <Text variant="strong">{feed.activity}</Text>
      </Touchable>
    </View>
  );
}

function EmptyFeed() {
  const { feed } = strings;
  const { query, people } = useFollowing();
  if (!query.data) return <QueryStatus query={query} />;
  const followsNoOne = people.length === 0 && !query.hasNextPage;
  return (
    <EmptyState
      icon={followsNoOne ? "people-outline" : "snow-outline"}
      title={followsNoOne ? feed.followNoOne : feed.nothingShared}
      body={followsNoOne ? feed.followNoOneBody : feed.nothingSharedBody}
    >
      <FindSkiersButton />
    </EmptyState>
  );
}

function Feed() {
  const { query, cards } = useFeed();
  useFocusEffect(refreshStaleFeed);
  return (
    <PagedList
      query={query}
      items={cards}
      renderItem={(card) => <FeedCard session={card} />}
      header={<Shortcuts />}
      empty={<EmptyFeed />}
      onRefresh={reloadFeedFromTop}
    />
  );
}

export function FeedScreen() {
  return <SignedInList reason="feed">{() => <Feed />}</SignedInList>;
}
