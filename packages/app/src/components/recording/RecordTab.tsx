import { useRecording } from "@/stores/recording";
import { IdleRecorder } from "./IdleRecorder";
import { LiveRecorder } from "./LiveRecorder";
import { StoppedRecorder } from "./StoppedRecorder";

export function RecordTab() {
  const recording = useRecording();
  if (!recording) return <IdleRecorder />;
  if (recording.status === "stopped") return <StoppedRecorder />;
  return <LiveRecorder key={recording.id} recording={recording} />;
}
