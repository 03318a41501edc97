import { zodResolver } from "@hookform/resolvers/zod";
import { profileBody } from "@ski/shared";
import { useForm } from "react-hook-form";
import { Button, FormField, Notice, Sheet } from "@/components/ui";
import { outbox } from "@/services/outbox";
import * as strings from "@/strings";
import { useSubmit } from "./useSubmit";

export function DisplayNameSheet({ current, onClose }: { current: string; onClose: () => void }) {
  const { account, common } = strings;
  const form = useForm({
    resolver: zodResolver(profileBody),
    defaultValues: { displayName: current },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ displayName }) => {
    if (displayName !== current) await outbox.add({ kind: "displayName", displayName });
    onClose();
  });
  return (
    <Sheet
      title={account.editName}
      onClose={onClose}
      footer={<Button label={common.save} busy={busy} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={account.displayName}
        rule={account.displayNameRule}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {failure ? <Notice tone="danger" text={failure} /> : null}
    </Sheet>
  );
}
