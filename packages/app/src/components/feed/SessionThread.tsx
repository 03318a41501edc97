import type { Account, SessionDetail } from "@ski/shared";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { PagedList, Screen, Section, Text } from "@/components/ui";
import { reloadSession, useThread } from "@/queries/sharedSession";
import type { ThreadEntry } from "@/services/feed/overlay";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { CommentComposer } from "./CommentComposer";
import { CommentRow } from "./CommentRow";
import { SessionOverview } from "./SessionOverview";
import { useThreadScroll } from "./useThreadScroll";

/** A shared session with its comments under it, and the composer pinned above the keyboard. */
export function SessionThread({ session, me }: { session: SessionDetail; me: Account }) {
  const { feed } = strings;
  const now = useNow();
  const { query, loaded, mine } = useThread(session.id, me);
  const { toThread, toEnd, onOverviewLayout, listProps } = useThreadScroll(
    useLocalSearchParams().at === "comments",
  );
  const row = (comment: ThreadEntry) => (
    <CommentRow key={comment.id} comment={comment} session={session} myId={me.id} now={now} />
  );
  return (
    <Screen
      title={feed.session}
      scroll={false}
      footer={<CommentComposer session={session} myId={me.id} onSend={toEnd} />}
    >
      <PagedList
        {...listProps}
        query={query}
        items={loaded}
        renderItem={row}
        moreLabel={feed.moreComments}
        onRefresh={() => reloadSession(session.id)}
        header={
          <>
            <View onLayout={onOverviewLayout}>
              <SessionOverview session={session} me={me} onComments={toThread} />
            </View>
            <Section title={feed.comments} />
          </>
        }
        empty={mine.length === 0 && <Text color="muted">{feed.noComments}</Text>}
        footer={mine.map(row)}
      />
    </Screen>
  );
}
