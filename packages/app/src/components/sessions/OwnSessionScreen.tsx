import { isShareable } from "@ski/shared";
import { router } from "expo-router";
import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { Button, EmptyState, Notice, QueryStatus, Screen, Text } from "@/components/ui";
import { useOriginal, useReview } from "@/queries/review";
import { library } from "@/services/sessions";
import type { Review } from "@/services/sessions/createReviewer";
import type { LocalSession } from "@/services/sessions/types";
import { useOwnSession } from "@/stores/sessions";
import { showError } from "@/stores/toast";
import * as strings from "@/strings";
import { formatDateAndTime } from "@/strings/format";
import { useLook } from "@/theme";
import { ManageSession } from "./ManageSession";
import { PrivacyNote } from "./PrivacyNote";
import { GapNotice, SplitsAndElevation, TraceOrWhyNot } from "./ReviewParts";
import { SessionFigures } from "./SessionFigures";
import { SessionState, useUpload } from "./SessionState";
import { SharePreview } from "./SharePreview";
import { SkiedTrails } from "./SkiedTrails";
import { TraceThumbnail } from "./TraceThumbnail";
import { ReactionsButton, ShareSavedButton } from "./VisibilityButtons";

function Heading({ session }: { session: LocalSession }) {
  const { tw } = useLook();
  const { title, sport, startedAt, trim } = session;
  const facts = [
    strings.common.sports[sport],
    formatDateAndTime(startedAt),
    trim && strings.sessions.trimmed,
  ];
  return (
    <View style={tw`gap-2`}>
      <View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="meta" color="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <SessionState session={session} />
    </View>
  );
}

function WhatFollowersGet({ session, review }: { session: LocalSession; review: Review }) {
  const { id, visibility, showEnds, mapShared } = session;
  const isShared = visibility === "followers";
  const { sharing } = strings;
  return (
    <>
      <SharePreview
        review={review}
        isShared={isShared && mapShared}
        showEnds={showEnds}
        onShowEnds={(next) => library.edit(id, { showEnds: next }).catch(showError)}
      />
      {isShared && !mapShared && (
        <Notice text={sharing.noMap}>
          <Button
            label={sharing.addMap}
            onPress={() => library.edit(id, { visibility }).catch(showError)}
          />
        </Notice>
      )}
    </>
  );
}

function OwnSession({ session }: { session: LocalSession }) {
  const { id, preview } = session;
  const original = useOriginal(id);
  const reviewing = useReview(id, original.data, session);
  const review = reviewing.data;
  const upload = useUpload(id);
  const isElsewhere = original.data === null;
  const isShared = session.visibility === "followers";
  const canShare = isShareable(session) && (isElsewhere || review !== undefined);

  return (
    <Screen
      title={strings.sessions.session}
      footer={
        isShared ? (
          <ReactionsButton id={id} disabled={session.syncState !== "synced"} />
        ) : (
          canShare && <ShareSavedButton id={id} />
        )
      }
    >
      <Heading session={session} />
      {upload?.refusal && <SendState item={upload} />}
      {review && <TraceOrWhyNot summary={review.summary} />}
      {!review && preview && <TraceThumbnail preview={preview} width="fill" height={224} />}
      {isElsewhere && !preview && <Notice text={strings.sessions.trackElsewhere} />}
      <SessionFigures session={session} />
      {!review && !isElsewhere && <QueryStatus query={original.data ? reviewing : original} />}
      {review && (
        <>
          <GapNotice summary={review.summary} />
          <SkiedTrails trails={review.trails} />
          <SplitsAndElevation summary={review.summary} />
          {canShare && <WhatFollowersGet session={session} review={review} />}
        </>
      )}
      {!isShared && !isElsewhere && (
        <PrivacyNote session={session} syncs={session.ownerId !== null} />
      )}
      <ManageSession
        session={session}
        tracks={
          original.data && review
            ? { whole: original.data.track, kept: review.summary.track }
            : undefined
        }
      />
    </Screen>
  );
}

export function OwnSessionScreen({ id }: { id: string }) {
  const { sessions } = strings;
  const session = useOwnSession(id);
  if (session) return <OwnSession key={id} session={session} />;
  return (
    <Screen title={sessions.session}>
      <EmptyState icon="snow-outline" title={sessions.notHere}>
        <Button label={sessions.toSessions} onPress={() => router.dismissTo("/sessions")} />
      </EmptyState>
    </Screen>
  );
}
