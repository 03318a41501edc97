import { zodResolver } from "@hookform/resolvers/zod";
import { newCodeBody } from "@ski/shared";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { goBack } from "@/components/shell/navigation";
import { api } from "@/services/api";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";
import { PasswordField } from "./fields";
import { FormCard } from "./FormCard";
import { RecoveryCode } from "./RecoveryCode";
import { SignInNotice } from "./SignInNotice";
import { useCodeRequest } from "./useCodeRequest";

function NewCodeForm({ onIssued }: { onIssued: (code: string) => void }) {
  const { account } = strings;
  const form = useForm({
    resolver: zodResolver(newCodeBody),
    defaultValues: { currentPassword: "" },
  });
  const sending = useCodeRequest(
    form,
    async (body) => onIssued((await api("replaceRecoveryCode", { body })).recoveryCode),
    () => ({ wrong_password: { field: "currentPassword" } }),
  );
  return (
    <FormCard
      title={account.recoveryCode}
      heading={account.newCode}
      body={account.newCodeBody}
      action={account.newCode}
      {...sending}
    >
      <SignInNotice />
      <PasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={sending.submit}
      />
    </FormCard>
  );
}

/** For a recovery code that is lost, or that never arrived. */
export function NewCodeScreen() {
  const user = useUser();
  const [code, setCode] = useState<string>();
  if (!user) return <Redirect href="/sign-in" />;
  return code ? (
    <RecoveryCode code={code} replacesOld onSaved={goBack} />
  ) : (
    <NewCodeForm onIssued={setCode} />
  );
}
