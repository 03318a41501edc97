import { Refusal, type ErrorCode } from "@ski/shared";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { explainAccountError } from "./explain";

export type Blame<Values> = Partial<Record<ErrorCode, { field: Path<Values>; message?: string }>>;

/** Sends a form. A refusal shows beside the field that `blame` names, or else as `failure`. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  blame: Blame<Values> = {},
) {
  const { errors, isSubmitting } = form.formState;

  function show(error: unknown) {
    const blamed = error instanceof Refusal ? blame[error.code] : undefined;
    const message = blamed?.message ?? explainAccountError(error);
    form.setError(blamed?.field ?? "root", { type: "refused", message });
  }

  function submit() {
    // The keyboard's return key is not disabled along with the button.
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(show))();
  }

  return { submit, busy: isSubmitting, failure: errors.root?.message };
}
