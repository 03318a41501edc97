// The entry file imports this before any route: a task that is not defined when a fix arrives
// gets unregistered, and a launch in the background loads no routes.
import { newId } from "@/device/crypto";
import { files } from "@/device/files";
import { library } from "../sessions";
import { createRecorder, type Recorder } from "./createRecorder";
import { sourceFor } from "./source";

export const recorder: Recorder = createRecorder({
  files,
  ...sourceFor(() => recorder.opened()),
  newId,
  isSaved: library.has,
});
