import { Unreachable } from "@ski/shared";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { useSubmit, type Blame } from "./useSubmit";

/**
 * Sends a form whose reply holds a recovery code, and keeps its screen open until that comes.
 * `blame` is told if a reply has been lost, since the server may have acted on that attempt.
 */
export function useCodeRequest<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  blame: (wasUnanswered: boolean) => Blame<Values>,
) {
  const [wasUnanswered, setUnanswered] = useState(false);
  function noteFailure(error: unknown): never {
    if (error instanceof Unreachable) setUnanswered(true);
    throw error;
  }
  const sending = useSubmit(
    form,
    (values) => send(values).catch(noteFailure),
    blame(wasUnanswered),
  );
  usePreventRemove(sending.busy, () => showProblem(strings.account.waitForCode));
  return sending;
}
