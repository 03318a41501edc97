import { View } from "react-native";
import { Pill } from "@/components/ui";
import type { Recording } from "@/services/recording/createRecorder";
import { useRecorder } from "@/stores/recording";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { GPS_TONES } from "./gpsTones";

/** Larger text would spill over the figures when the map is at its smallest. */
const LARGEST_TEXT = 1.3;

/** Laid over the top of the live map. */
export function StatusPills({ recording }: { recording: Recording }) {
  const { tw } = useLook();
  const gps = useRecorder((state) => state.gps);
  const { status, sport, isInterrupted } = recording;
  const isPaused = status === "paused";
  return (
    <View
      pointerEvents="none"
      aria-live="polite"
      style={tw`absolute inset-x-3 top-3 flex-row flex-wrap justify-between gap-2`}
    >
      <Pill
        largestText={LARGEST_TEXT}
        tone={isPaused ? "warning" : "good"}
        icon={isPaused ? "pause" : "radio-button-on"}
        label={`${strings.recording.status[status]} · ${strings.common.sports[sport]}`}
      />
      {!isInterrupted && (
        <Pill
          largestText={LARGEST_TEXT}
          tone={GPS_TONES[gps]}
          icon={gps === "good" ? "navigate" : "navigate-outline"}
          label={strings.recording.gps[gps]}
        />
      )}
    </View>
  );
}
