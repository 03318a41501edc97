import { zodResolver } from "@hookform/resolvers/zod";
import { FLAG_REASONS, flagBody, type FlagBody } from "@ski/shared";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Button, Chips, DraftSheet, FormField, Notice, Text } from "@/components/ui";
import { newId } from "@/device/crypto";
import { outbox } from "@/services/outbox";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";

const flagForm = flagBody.pick({ reason: true, note: true });

interface Props extends Pick<FlagBody, "subject" | "subjectId"> {
  onClose: () => void;
}

/** Reports a session, comment, skier or condition report to the operator. */
export function FlagSheet({ subject, subjectId, onClose }: Props) {
  const { flags } = strings;
  const [id] = useState(newId);
  const [warning, setWarning] = useState<string>();
  const { control, handleSubmit, getValues } = useForm({ resolver: zodResolver(flagForm) });
  const { field: reason } = useController({ control, name: "reason" });

  const send = handleSubmit(async (values) => {
    try {
      await outbox.add({ kind: "flag", body: { id, subject, subjectId, ...values } });
    } catch (error) {
      return setWarning(explainError(error));
    }
    onClose();
    showToast(flags.thanks);
  });

  return (
    <DraftSheet
      title={flags.titles[subject]}
      hasTypedText={() => Boolean(getValues("note")?.trim())}
      onClose={onClose}
      footer={
        <>
          {warning && <Notice tone="warning" text={warning} />}
          <Button label={flags.send} disabled={!reason.value} onPress={send} />
        </>
      }
    >
      <Text variant="meta" color="muted">
        {flags.intro}
      </Text>
      <Chips
        label={flags.reason}
        options={FLAG_REASONS}
        labels={flags.reasons}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormField control={control} name="note" label={flags.note} rule={flags.noteRule} multiline />
    </DraftSheet>
  );
}
