import { modeOfSport } from "@ski/shared";
import { useIsFocused } from "expo-router";
import { memo, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, Notice, Screen } from "@/components/ui";
import { afterPaint } from "@/services/afterPaint";
import { pauseRecording, resumeRecording, stopRecording } from "@/services/recording/actions";
import { useRecorder } from "@/stores/recording";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { InterruptedActions } from "./Interrupted";
import { LiveFigures } from "./LiveFigures";
import { LiveMap } from "./LiveMap";
import { GpsNotice, StorageNotice } from "./notices";
import { SimulationNotice } from "./Simulation";
import { StatusPills } from "./StatusPills";

/** Far apart, so that a glove meant for one cannot land on the other. */
function Controls({ isPaused }: { isPaused: boolean }) {
  const { tw } = useLook();
  const texts = strings.recording;
  const button = tw`flex-1 flex-col gap-0 px-1`;
  return (
    <View style={tw`flex-row gap-12`}>
      <Button
        size="glove"
        variant={isPaused ? "primary" : "secondary"}
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? texts.resume : texts.pause}
        onPress={isPaused ? resumeRecording : pauseRecording}
        style={button}
      />
      <Button
        size="glove"
        variant="danger"
        icon="stop"
        label={texts.stop}
        onPress={stopRecording}
        style={button}
      />
    </View>
  );
}

/** Lets the timer reach the screen before the map starts to load. */
function MapAfterPaint() {
  const [hasPainted, setPainted] = useState(false);
  const isFocused = useIsFocused();
  const sport = useRecorder(({ recording }) => hasPainted && recording?.sport);
  useEffect(() => {
    if (isFocused) void afterPaint().then(() => setPainted(true));
  }, [isFocused]);
  return sport && <LiveMap mode={modeOfSport(sport)} />;
}

/** Before the start it renders as a recording that has just begun, so the start changes nothing. */
export const LiveRecorder = memo(function LiveRecorder() {
  const { tw } = useLook();
  const isPaused = useRecorder(({ recording }) => recording?.status === "paused");
  const isInterrupted = useRecorder(({ recording }) => recording?.isInterrupted === true);
  return (
    <Screen
      scroll={false}
      footer={isInterrupted ? <InterruptedActions /> : <Controls isPaused={isPaused} />}
    >
      <View style={tw`min-h-24 flex-1 border-b border-line`}>
        <MapAfterPaint />
        <StatusPills isPaused={isPaused} isInterrupted={isInterrupted} />
      </View>
      <ScrollView
        style={tw`shrink grow-0`}
        contentContainerStyle={tw`w-full max-w-2xl gap-3 self-center px-4 py-3`}
      >
        <StorageNotice />
        {isInterrupted && <Notice text={strings.recording.interruptedTitle} />}
        {!isPaused && <GpsNotice />}
        <SimulationNotice />
        <LiveFigures />
      </ScrollView>
    </Screen>
  );
});
