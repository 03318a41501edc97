import { ScrollView, View } from "react-native";
import { Button, Notice, Screen } from "@/components/ui";
import { pauseRecording, resumeRecording, stopRecording } from "@/services/recording/actions";
import type { Recording } from "@/services/recording/createRecorder";
import * as strings from "@/strings";
import { useTheme } from "@/theme";
import { InterruptedActions } from "./Interrupted";
import { LiveFigures } from "./LiveFigures";
import { LiveMap } from "./LiveMap";
import { GpsNotice, StorageNotice } from "./notices";
import { SimulationNotice } from "./Simulation";
import { StatusPills } from "./StatusPills";

/** Far apart, so that a glove meant for one cannot land on the other. */
function Controls({ isPaused }: { isPaused: boolean }) {
  const { tw } = useTheme();
  const texts = strings.recording;
  return (
    <View style={tw`flex-row flex-wrap justify-between gap-x-12 gap-y-6`}>
      <Button
        size="glove"
        variant={isPaused ? "primary" : "secondary"}
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? texts.resume : texts.pause}
        onPress={isPaused ? resumeRecording : pauseRecording}
        style={tw`min-w-40 grow`}
      />
      <Button
        size="glove"
        variant="danger"
        icon="stop"
        label={texts.stop}
        onPress={stopRecording}
        style={tw`px-2 min-w-30 grow`}
      />
    </View>
  );
}

export function LiveRecorder({ recording }: { recording: Recording }) {
  const { tw } = useTheme();
  const { isInterrupted, status } = recording;
  return (
    <Screen
      scroll={false}
      footer={isInterrupted ? <InterruptedActions /> : <Controls isPaused={status === "paused"} />}
    >
      <View style={tw`min-h-24 flex-1 border-b border-line`}>
        <LiveMap />
        <StatusPills recording={recording} />
      </View>
      <ScrollView
        style={tw`shrink grow-0`}
        contentContainerStyle={tw`w-full max-w-2xl gap-3 self-center px-4 py-3`}
      >
        <StorageNotice />
        {isInterrupted ? <Notice text={strings.recording.interruptedTitle} /> : <GpsNotice />}
        <SimulationNotice />
        <LiveFigures />
      </ScrollView>
    </Screen>
  );
}
