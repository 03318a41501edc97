import { credentials } from "../api";
import { createAccess } from "./createAccess";

export const access = createAccess({ credentials, isRecordingOpen: () => false });
