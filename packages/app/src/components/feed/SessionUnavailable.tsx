import { SendState } from "@/components/outbox/SendState";
import { ToFeedButton } from "@/components/people/SignedInOnly";
import { Card, EmptyState, Text } from "@/components/ui";
import { useUnsentCommentsOn } from "@/queries/feed";
import { useUnsent } from "@/stores/unsent";
import * as strings from "@/strings";

/** What was written to a session that has gone is still shown, so that it can be copied. */
export function SessionUnavailable({ id }: { id: string }) {
  const { feed } = strings;
  const [upload] = useUnsent("session", ({ sessionId }) => sessionId === id);
  const comments = useUnsentCommentsOn(id);
  if (upload) {
    return (
      <EmptyState icon="cloud-upload-outline" title={feed.stillUploading}>
        <SendState item={upload} />
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState icon="eye-off-outline" title={feed.unavailable} body={feed.unavailableBody}>
        <ToFeedButton />
      </EmptyState>
      {comments.map((item) => (
        <Card key={item.id}>
          <Text selectable>{item.write.text}</Text>
          <SendState item={item} />
        </Card>
      ))}
    </>
  );
}
