import { zodResolver } from "@hookform/resolvers/zod";
import { recoverBody } from "@ski/shared";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui";
import { access } from "@/services/account";
import * as strings from "@/strings";
import { PasswordField, UsernameField, VerbatimField } from "./fields";
import { FormCard } from "./FormCard";
import type { StepProps } from "./steps";
import { useCodeRequest } from "./useCodeRequest";

export function RecoverForm({ username, goTo, onEntered }: StepProps) {
  const { account } = strings;
  const form = useForm({
    resolver: zodResolver(recoverBody),
    defaultValues: { username, recoveryCode: "", newPassword: "" },
  });
  const sending = useCodeRequest(
    form,
    (body) => access.recover(body).then(onEntered),
    (wasUnanswered) => ({
      wrong_credentials: {
        field: "recoveryCode",
        message: wasUnanswered ? account.maybeRecovered : account.wrongRecoveryCode,
      },
    }),
  );

  return (
    <FormCard
      title={account.recoverTitle}
      heading={account.recoverHeading}
      body={account.recoverBody}
      action={account.recover}
      {...sending}
      below={
        <Button
          variant="ghost"
          label={account.backToSignIn}
          onPress={() => goTo("signIn", form.getValues("username"))}
        />
      }
    >
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus("recoveryCode")}
      />
      <VerbatimField
        control={form.control}
        name="recoveryCode"
        label={account.recoveryCode}
        rule={account.recoveryCodeMissing}
        onSubmitEditing={() => form.setFocus("newPassword")}
        autoCapitalize="characters"
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={account.newPassword}
        onSubmitEditing={sending.submit}
      />
    </FormCard>
  );
}
