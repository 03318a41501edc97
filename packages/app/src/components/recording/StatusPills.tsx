import { View } from "react-native";
import { Pill } from "@/components/ui";
import { useRecorder } from "@/stores/recording";
import { sportToRecord } from "@/stores/settings";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { GPS_TONES } from "./gpsTones";

/** Larger text would spill over the figures when the map is at its smallest. */
const LARGEST_TEXT = 1.3;

interface Props {
  isPaused: boolean;
  isInterrupted: boolean;
}

/** Laid over the top of the live map. */
export function StatusPills({ isPaused, isInterrupted }: Props) {
  const { tw } = useLook();
  const gps = useRecorder((state) => state.gps);
  const sport = useRecorder(({ recording }) => recording?.sport ?? sportToRecord());
  const status = isPaused ? "paused" : "recording";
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
