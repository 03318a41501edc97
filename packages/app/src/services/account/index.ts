import { credentials } from "../api";
import { recorder } from "../recording";
import { createAccess } from "./createAccess";

export const access = createAccess({
  credentials,
  isRecordingOpen: () => recorder.state.getState().recording !== null,
});
