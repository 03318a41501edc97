import { zodResolver } from "@hookform/resolvers/zod";
import { signUpBody } from "@ski/shared";
import { useForm } from "react-hook-form";
import { Button, FormField } from "@/components/ui";
import { access } from "@/services/account";
import * as strings from "@/strings";
import { PasswordField, THEN_NEXT, UsernameField } from "./fields";
import { FormCard } from "./FormCard";
import type { StepProps } from "./steps";
import { useCodeRequest } from "./useCodeRequest";

export function SignUpForm({ username, goTo, onEntered }: StepProps) {
  const { account } = strings;
  const form = useForm({
    resolver: zodResolver(signUpBody),
    defaultValues: { displayName: "", username, password: "" },
  });
  const sending = useCodeRequest(
    form,
    (body) => access.signUp(body).then(onEntered),
    (wasUnanswered) => ({
      username_taken: {
        field: "username",
        message: wasUnanswered ? account.maybeSignedUp : undefined,
      },
    }),
  );

  return (
    <FormCard
      title={account.createAccount}
      heading={account.signUpHeading}
      body={account.whyAccount}
      action={account.createAccount}
      {...sending}
      below={
        <Button
          variant="ghost"
          label={account.toSignIn}
          onPress={() => goTo("signIn", form.getValues("username"))}
        />
      }
    >
      <FormField
        control={form.control}
        name="displayName"
        label={account.displayName}
        hint={account.displayNameHint}
        rule={account.displayNameRule}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus("username")}
        {...THEN_NEXT}
      />
      <UsernameField
        isNew
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        onSubmitEditing={sending.submit}
      />
    </FormCard>
  );
}
