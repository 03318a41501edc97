import { zodResolver } from "@hookform/resolvers/zod";
import { signInBody } from "@ski/shared";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui";
import { access } from "@/services/account";
import * as strings from "@/strings";
import { PasswordField, UsernameField } from "./fields";
import { FormCard } from "./FormCard";
import { SampleAccounts } from "./SampleAccounts";
import type { StepProps } from "./steps";
import { useSubmit } from "./useSubmit";

export function SignInForm({ username, goTo, onEntered }: StepProps) {
  const { account } = strings;
  const { reason } = useLocalSearchParams();
  const why = Object.entries(account.reasons).find(([key]) => key === reason)?.[1];
  const form = useForm({
    resolver: zodResolver(signInBody),
    defaultValues: { username, password: "" },
  });
  const sending = useSubmit(form, (body) => access.signIn(body).then(onEntered), {
    wrong_credentials: { field: "password" },
  });

  return (
    <FormCard
      title={account.signIn}
      heading={why ?? account.welcomeBack}
      action={account.signIn}
      {...sending}
      below={
        <>
          <Button
            variant="ghost"
            label={account.toRecover}
            onPress={() => goTo("recover", form.getValues("username"))}
          />
          <Button
            variant="secondary"
            label={account.toSignUp}
            onPress={() => goTo("signUp", form.getValues("username"))}
          />
          <SampleAccounts
            onChoose={(sample) => {
              form.reset(sample);
              sending.submit();
            }}
          />
        </>
      }
    >
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={sending.submit} />
    </FormCard>
  );
}
