import type { Visibility } from "@ski/shared";
import { rememberSport } from "@/stores/settings";
import { library } from ".";
import { recorder } from "../recording";
import type { Choices } from "./types";

/** The log is deleted only once the session is safely stored. */
export async function saveRecording(id: string, choices: Choices & { visibility: Visibility }) {
  await library.save(id, recorder.summary(), choices);
  rememberSport(choices.sport);
  await recorder.close();
}
