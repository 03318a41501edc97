// The entry file imports this before any route: a task that is not defined when a fix arrives
// gets unregistered, and a launch in the background loads no routes.
import { newId } from "@/device/crypto";
import { files } from "@/device/files";
import { tracker } from "@/device/locationTracker";
import { createRecorder } from "./createRecorder";

export const recorder = createRecorder({
  files,
  location: tracker,
  now: () => Date.now(),
  newId,
  isSaved: () => false,
});
