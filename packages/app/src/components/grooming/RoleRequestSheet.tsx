import { zodResolver } from "@hookform/resolvers/zod";
import { roleRequestBody, type Facility } from "@ski/shared";
import { useForm } from "react-hook-form";
import { goBack } from "@/components/shell/navigation";
import { Button, DraftSheet, FormField, Notice, Text } from "@/components/ui";
import { requestGroomerRole } from "@/services/grooming";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";
import { useLook } from "@/theme";

const requestForm = roleRequestBody.pick({ note: true });

interface Props {
  facility: Facility;
  onClose: () => void;
}

export function RoleRequestSheet({ facility, onClose }: Props) {
  const { tw } = useLook();
  const { grooming } = strings;
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(requestForm),
  });
  const failure = formState.errors.root?.message;

  const send = handleSubmit(async ({ note }) => {
    try {
      await requestGroomerRole(facility, note);
    } catch (error) {
      return setError("root", { message: explainError(error) });
    }
    onClose();
    showToast(grooming.requestSaved);
    goBack();
  });

  return (
    <DraftSheet
      title={facility.name}
      hasTypedText={() => Boolean(getValues("note")?.trim())}
      onClose={onClose}
      footer={
        <>
          {failure && <Notice tone="warning" text={failure} />}
          <Button label={grooming.send} busy={formState.isSubmitting} onPress={send} />
        </>
      }
    >
      <Text color="muted">{`${facility.town} · ${facility.county}`}</Text>
      <FormField
        control={control}
        name="note"
        label={grooming.note}
        hint={grooming.noteHint}
        rule={grooming.noteRule}
        multiline
        style={tw`min-h-20`}
      />
    </DraftSheet>
  );
}
