import { useIsFocused } from "expo-router";
import { Activity, useDeferredValue } from "react";
import { View } from "react-native";
import { useRecording } from "@/stores/recording";
import { IdleRecorder } from "./IdleRecorder";
import { LiveRecorder } from "./LiveRecorder";
import { StoppedRecorder } from "./StoppedRecorder";

export function RecordTab() {
  const latest = useRecording();
  const deferred = useDeferredValue(latest);
  // Behind another tab, this one can wait until the one in front has been drawn.
  const recording = useIsFocused() ? latest : deferred;
  if (recording?.status === "stopped") return <StoppedRecorder />;
  return (
    <>
      {!recording && <IdleRecorder />}
      {/* Built ahead and out of sight, so that the tap on Start has only to show it. */}
      <View style={{ flex: 1, display: recording ? "flex" : "none" }}>
        <Activity mode={recording ? "visible" : "hidden"}>
          <LiveRecorder />
        </Activity>
      </View>
    </>
  );
}
