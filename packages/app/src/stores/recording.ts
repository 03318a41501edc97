import { useStore } from "zustand";
import { recorder } from "@/services/recording";
import type { RecorderState } from "@/services/recording/createRecorder";

/** One part of the recorder's state. Pick a plain value, or every fix renders again. */
export const useRecorder = <Part>(pick: (state: RecorderState) => Part): Part =>
  useStore(recorder.state, pick);

/** The open recording, or null. Fixes do not render it again. */
export const useRecording = () => useRecorder((state) => state.recording);
