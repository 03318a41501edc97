import { zodResolver } from "@hookform/resolvers/zod";
import { passwordBody, type Account } from "@ski/shared";
import { Redirect, useNavigation } from "expo-router";
import { useForm } from "react-hook-form";
import { goBack } from "@/components/shell/navigation";
import { credentials } from "@/services/api";
import { useUser } from "@/stores/account";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { PasswordField, VerbatimField } from "./fields";
import { FormCard } from "./FormCard";
import { SignInNotice } from "./SignInNotice";
import { useSubmit } from "./useSubmit";

function PasswordForm({ user }: { user: Account }) {
  const { account } = strings;
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(passwordBody),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const sending = useSubmit(
    form,
    async (body) => {
      // Not queued like other writes: a password is never stored on the phone.
      await credentials.callAs(user.id)("changePassword", { body });
      showToast(account.passwordChanged);
      if (navigation.isFocused()) goBack();
    },
    { wrong_password: { field: "currentPassword" } },
  );

  return (
    <FormCard
      title={account.password}
      heading={account.changePassword}
      body={account.changePasswordBody}
      action={account.changePassword}
      {...sending}
    >
      <SignInNotice />
      <VerbatimField
        control={form.control}
        name="currentPassword"
        label={account.currentPassword}
        rule={account.passwordMissing}
        autoComplete="current-password"
        secureTextEntry
        onSubmitEditing={() => form.setFocus("newPassword")}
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

export function PasswordScreen() {
  const user = useUser();
  return user ? <PasswordForm user={user} /> : <Redirect href="/sign-in" />;
}
