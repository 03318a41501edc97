import type { Visibility } from "@ski/shared";
import { rememberSport } from "@/stores/settings";
import { library } from ".";
import { recorder } from "../recording";
import type { Choices } from "./types";

/**
 * The log is deleted only once the session is safely stored. False if the skier has resumed or
 * discarded it meanwhile.
 */
export async function saveRecording(id: string, choices: Choices & { visibility: Visibility }) {
  // Waits for the fixes that the phone still held at Stop.
  await recorder.stop();
  const open = recorder.opened();
  if (open?.id !== id || open.status !== "stopped") return false;
  await library.save(id, recorder.summary(), choices);
  rememberSport(choices.sport);
  await recorder.close();
  return true;
}
