import { usePathname } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Button, Sheet, Text } from "@/components/ui";
import { recorder } from "@/services/recording";
import { discardRecording, resumeRecording, stopRecording } from "@/services/recording/actions";
import { useRecording } from "@/stores/recording";
import * as strings from "@/strings";
import { formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";
import { useReadout } from "./LiveFigures";

/** The three ways on for a recording that was reopened paused. */
export function InterruptedActions({ onChoose }: { onChoose?: () => void }) {
  const { tw } = useLook();
  const texts = strings.recording;
  const choose = (action: () => unknown) => () => {
    onChoose?.();
    action();
  };
  return (
    <>
      <Button size="glove" icon="play" label={texts.resume} onPress={choose(resumeRecording)} />
      <View style={tw`flex-row flex-wrap gap-x-12 gap-y-2 pt-2`}>
        <Button
          variant="secondary"
          label={strings.common.save}
          onPress={choose(stopRecording)}
          style={tw`min-h-16 min-w-28 grow`}
        />
        <Button
          variant="secondary"
          label={strings.sessions.discard}
          onPress={choose(discardRecording)}
          style={tw`min-h-16 min-w-28 grow`}
        />
      </View>
    </>
  );
}

function InterruptedSheet({ onClose }: { onClose: () => void }) {
  const texts = strings.recording;
  const [started] = useState(() => formatDayAndTime(recorder.summary().startedAt));
  const body = texts.interruptedBody(started, useReadout("distance"), useReadout("time"));
  return (
    <Sheet
      title={texts.interruptedTitle}
      onClose={onClose}
      footer={<InterruptedActions onChoose={onClose} />}
    >
      <Text color="muted">{body}</Text>
    </Sheet>
  );
}

/** Asks once, at launch. The Record tab offers the same choices until one is made. */
export function RecoveryPrompt() {
  const isInterrupted = useRecording()?.isInterrupted;
  const pathname = usePathname();
  const [isOpen, setOpen] = useState(true);
  if (isOpen && pathname === "/record") setOpen(false);
  return isInterrupted && isOpen ? <InterruptedSheet onClose={() => setOpen(false)} /> : null;
}
