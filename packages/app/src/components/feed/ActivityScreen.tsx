import type { Activity } from "@ski/shared";
import { useEffect } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/people/Avatar";
import { ConfirmFollowerButton } from "@/components/people/buttons";
import { openPerson } from "@/components/people/PersonLink";
import { SignedInList } from "@/components/people/SignedInOnly";
import { EmptyState, Icon, Notice, PagedList, Text, Touchable } from "@/components/ui";
import { reloadActivity, useActivity } from "@/queries/activity";
import { useNewFollowers } from "@/queries/people";
import { markActivitySeen } from "@/services/feed/actions";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatAge } from "@/strings/format";
import { useLook } from "@/theme";
import { openSession } from "./navigation";

const ICONS = { kudos: "thumbs-up", comment: "chatbubble", follow: "person-add" } as const;

interface RowProps {
  event: Activity;
  mayConfirm: boolean;
  now: number;
}

function ActivityRow({ event, mayConfirm, now }: RowProps) {
  const { tw } = useLook();
  const { feed, people } = strings;
  const { kind, actor, session, text, createdAt } = event;
  const open = () =>
    session ? openSession(session.id, text ? "comments" : undefined) : openPerson(actor);
  return (
    <View testID="activity" style={tw`gap-2 border-b border-line pb-3`}>
      <Touchable role="link" onPress={open} style={tw`min-h-12 flex-row gap-3`}>
        <Avatar person={actor} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text>
            <Text variant="strong">{actor.displayName}</Text> {feed.did[kind](session?.title ?? "")}
          </Text>
          {text && (
            <Text color="muted" numberOfLines={3}>
              {text}
            </Text>
          )}
          <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
            <Icon name={ICONS[kind]} size={14} color="muted" />
            <Text variant="meta" color="muted">
              {formatAge(createdAt, now)}
            </Text>
            {event.unread && (
              <Text variant="small" color="brandInk">
                {feed.isNew}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {mayConfirm && (
        <View style={tw`pl-14`}>
          <Notice icon="lock-closed-outline" text={people.confirmUsername(actor.username)}>
            <ConfirmFollowerButton person={actor} />
          </Notice>
        </View>
      )}
    </View>
  );
}

function ActivityList() {
  const { feed } = strings;
  const now = useNow();
  const { query, events } = useActivity();
  const newFollowers = useNewFollowers();
  const newestUnread = events.find(({ unread }) => unread)?.createdAt;
  useEffect(() => {
    if (newestUnread) void markActivitySeen(newestUnread);
  }, [newestUnread]);

  const mayConfirm = ({ kind, actor }: Activity) =>
    kind === "follow" && newFollowers.some(({ id }) => id === actor.id);
  return (
    <PagedList
      query={query}
      items={events}
      renderItem={(event) => <ActivityRow event={event} mayConfirm={mayConfirm(event)} now={now} />}
      onRefresh={reloadActivity}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={feed.noActivity}
          body={feed.noActivityBody}
        />
      }
    />
  );
}

export function ActivityScreen() {
  return (
    <SignedInList title={strings.feed.activity} reason="activity">
      {() => <ActivityList />}
    </SignedInList>
  );
}
