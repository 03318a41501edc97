import { Button, EmptyState, Screen } from "@/components/ui";
import { resumeRecording, showSummary } from "@/services/recording/actions";
import * as strings from "@/strings";
import { StorageNotice } from "./notices";

export function StoppedRecorder() {
  const texts = strings.recording;
  return (
    <Screen>
      <StorageNotice />
      <EmptyState icon="flag-outline" title={texts.stoppedTitle} body={texts.stoppedBody}>
        <Button size="glove" label={texts.openSummary} onPress={showSummary} />
        <Button size="glove" variant="ghost" label={texts.resume} onPress={resumeRecording} />
      </EmptyState>
    </Screen>
  );
}
