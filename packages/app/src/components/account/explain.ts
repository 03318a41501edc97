import { RecordingOpen } from "@/services/account/createAccess";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";

export const explainAccountError = (error: unknown): string =>
  error instanceof RecordingOpen ? strings.account.recordingOpen : explainError(error);
