import { useIsFocused } from "expo-router";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { showRecordTab, showSummary } from "@/services/recording/actions";
import type { RecorderState } from "@/services/recording/createRecorder";
import type { RecordingStatus } from "@/services/recording/recovery";
import { useRecorder, useRecording } from "@/stores/recording";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { useReadout } from "./LiveFigures";

/** The tabs have their bars one level down; the other two show the recording themselves. */
const WITHOUT_BAR = ["(tabs)", "record", "summary"];

const ICONS: Record<RecordingStatus, IconName> = {
  recording: "radio-button-on",
  paused: "pause",
  stopped: "flag",
};

function problemOf({ recording, gps, isStorageFailing }: RecorderState): string | null {
  if (isStorageFailing) return strings.recording.storage;
  const isFine = recording?.status !== "recording" || gps === "good" || gps === "waiting";
  return isFine ? null : strings.recording.gps[gps];
}

function LiveBar({ status }: { status: RecordingStatus }) {
  const { tw } = useLook();
  const texts = strings.recording;
  const problem = useRecorder(problemOf);
  const label = problem ?? texts.status[status];
  const totals = `${useReadout("time")} · ${useReadout("distance")} km`;
  const isStopped = status === "stopped";
  const isWell = status === "recording" && !problem;
  const color = isWell ? "onBrand" : "warningInk";
  return (
    <Touchable
      testID="live-bar"
      aria-label={`${label}, ${totals}. ${isStopped ? texts.openSummary : texts.openRecording}`}
      onPress={isStopped ? showSummary : showRecordTab}
      style={tw`min-h-12 flex-row items-center gap-2 px-4 py-1 bg-${isWell ? "brand" : "warningTint"}`}
    >
      <Icon name={problem ? "warning" : ICONS[status]} size={20} color={color} />
      <View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text
          variant="strong"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {totals}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

/** A screen behind another keeps its layout, without drawing a bar that ticks every second. */
const ROOM_FOR_BAR = { height: 48 };

function UnderLiveBar({ children }: { children: ReactNode }) {
  const status = useRecording()?.status;
  const isFocused = useIsFocused();
  // Laying out a screen that nobody sees must not hold up the timer.
  const needsRoom = useDeferredValue(status !== undefined);
  return (
    <View style={{ flex: 1 }}>
      {isFocused && status && <LiveBar status={status} />}
      {!isFocused && needsRoom && <View style={ROOM_FOR_BAR} />}
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export function withLiveBar({ route, children }: { route: { name: string }; children: ReactNode }) {
  return WITHOUT_BAR.includes(route.name) ? (
    <>{children}</>
  ) : (
    <UnderLiveBar>{children}</UnderLiveBar>
  );
}
