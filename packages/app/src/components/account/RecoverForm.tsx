import { zodResolver } from "@hookform/resolvers/zod";
import { recoverBody } from "@ski/shared";
import { usePreventRemove } from "expo-router/react-navigation";
import { useForm } from "react-hook-form";
import { Button, FormField } from "@/components/ui";
import { access } from "@/services/account";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { PasswordField, THEN_NEXT, UsernameField, VERBATIM } from "./fields";
import { FormCard } from "./FormCard";
import type { StepProps } from "./steps";
import { useSubmit } from "./useSubmit";

export function RecoverForm({ username, goTo, onEntered }: StepProps) {
  const { account } = strings;
  const form = useForm({
    resolver: zodResolver(recoverBody),
    defaultValues: { username, recoveryCode: "", newPassword: "" },
  });
  const sending = useSubmit(form, (body) => access.recover(body).then(onEntered), {
    wrong_credentials: { field: "recoveryCode", message: account.wrongRecoveryCode },
  });
  // The reply holds a recovery code, which can be shown only here.
  usePreventRemove(sending.busy, () => showProblem(account.waitForCode));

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
      <FormField
        control={form.control}
        name="recoveryCode"
        label={account.recoveryCode}
        rule={account.recoveryCodeMissing}
        onSubmitEditing={() => form.setFocus("newPassword")}
        {...VERBATIM}
        {...THEN_NEXT}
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
