import { isShareable } from "@ski/shared";
import { router, useIsFocused } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";
import { Button, EmptyState, ListRow, QueryStatus, Screen, Section, Text } from "@/components/ui";
import { useReview } from "@/queries/review";
import { recorder } from "@/services/recording";
import { discardRecording, resumeRecording, showRecordTab } from "@/services/recording/actions";
import type { Recording } from "@/services/recording/createRecorder";
import { defaultTitle } from "@/services/sessions/titles";
import { useUser } from "@/stores/account";
import { useRecorder, useRecording } from "@/stores/recording";
import { useSummaryDraft } from "@/stores/summaryDraft";
import * as strings from "@/strings";
import { formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";
import { PrivacyNote } from "./PrivacyNote";
import { GapNotice, SplitsAndElevation, TraceOrWhyNot } from "./ReviewParts";
import { SaveButtons } from "./SaveButtons";
import { SessionFigures } from "./SessionFigures";
import { SharePreview } from "./SharePreview";
import { SkiedTrails } from "./SkiedTrails";
import { TitleAndSport, titleToSave } from "./TitleAndSport";
import { TrimRows } from "./TrimRows";

function Summary({ recording }: { recording: Recording }) {
  const { tw } = useLook();
  const { sessions } = strings;
  const isSignedIn = useUser() !== null;
  // The last fixes can arrive just after Stop.
  const lastFixAt = useRecorder(({ totals }) => totals.lastAccepted?.t);
  const { key, recorded } = useMemo(
    () => ({ key: `${recording.id}:${lastFixAt}`, recorded: recorder.summary() }),
    [recording.id, lastFixAt],
  );
  const [draft, change] = useSummaryDraft(recording.id, recording.sport, recorded);
  const query = useReview(key, recorded, draft);
  const review = query.data;

  const fallback = recording.isSimulated
    ? sessions.simulatedTitle
    : defaultTitle(recorded.startedAt, draft.sport);
  const typedTitle = draft.title ?? fallback;
  const title = titleToSave(typedTitle, fallback);
  const summary = review?.summary ?? recorded;
  const canShare = review !== undefined && isShareable(summary);

  return (
    <Screen
      title={sessions.summary}
      footer={
        <SaveButtons
          id={recording.id}
          choices={title ? { ...draft, title } : null}
          canShare={canShare}
        />
      }
    >
      <View style={tw`-mb-2 flex-row flex-wrap items-center justify-between gap-2`}>
        <Text color="muted">{formatDayAndTime(summary.startedAt)}</Text>
        <Button variant="secondary" icon="play" label={sessions.resume} onPress={resumeRecording} />
      </View>
      <TraceOrWhyNot summary={summary} />
      <SessionFigures session={summary} />
      <GapNotice summary={summary} />
      {review ? <SkiedTrails trails={review.trails} /> : <QueryStatus query={query} />}
      <TitleAndSport title={typedTitle} fallback={fallback} sport={draft.sport} onChange={change} />
      {canShare && (
        <SharePreview
          review={review}
          isShared={false}
          showEnds={draft.showEnds}
          onShowEnds={(showEnds) => change({ showEnds })}
        />
      )}
      <PrivacyNote session={summary} syncs={isSignedIn} />
      <SplitsAndElevation summary={summary} />
      <Section title={sessions.manage}>
        <View>
          <TrimRows
            track={recorded.track}
            trim={draft.trim}
            onChange={(trim) => change({ trim })}
          />
          <ListRow
            icon="trash-outline"
            color="dangerInk"
            title={sessions.discard}
            onPress={discardRecording}
          />
        </View>
      </Section>
    </Screen>
  );
}

export function SummaryScreen() {
  const { sessions } = strings;
  const recording = useRecording();
  const isFocused = useIsFocused();
  if (recording?.status === "stopped") return <Summary recording={recording} />;
  return (
    <Screen title={sessions.summary}>
      {isFocused && (
        <EmptyState
          icon={recording ? "radio-button-on" : "checkmark-circle-outline"}
          title={recording ? sessions.notStopped : sessions.nothingToSave}
        >
          {recording ? (
            <Button label={strings.recording.openRecording} onPress={showRecordTab} />
          ) : (
            <Button label={sessions.toSessions} onPress={() => router.dismissTo("/sessions")} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
