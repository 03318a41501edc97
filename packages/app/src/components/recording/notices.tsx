import { Button, Notice } from "@/components/ui";
import { restoreLocation, showLocationSettings } from "@/services/recording/actions";
import { useRecorder } from "@/stores/recording";
import * as strings from "@/strings";
import { GPS_TONES } from "./gpsTones";

export function GpsNotice() {
  const gps = useRecorder((state) => state.gps);
  const texts = strings.recording;
  if (gps === "good" || gps === "waiting") return null;
  return (
    <Notice tone={GPS_TONES[gps]} text={texts.gpsAdvice[gps]}>
      {gps === "notAllowed" && <Button label={texts.allowLocation} onPress={restoreLocation} />}
      {gps === "approximate" && (
        <Button label={texts.openSettings} onPress={showLocationSettings} />
      )}
    </Notice>
  );
}

export function StorageNotice() {
  const isFailing = useRecorder((state) => state.isStorageFailing);
  return isFailing ? <Notice tone="danger" text={strings.recording.storageAdvice} /> : null;
}
