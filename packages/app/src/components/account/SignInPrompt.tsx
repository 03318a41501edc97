import { router } from "expo-router";
import { Button, EmptyState, type IconName } from "@/components/ui";
import { requireSignIn, type SignInReason } from "@/services/account/requireSignIn";
import * as strings from "@/strings";

interface Props {
  reason: SignInReason;
  icon?: IconName;
}

/** Stands in for a screen that needs an account. The user comes back to that screen. */
export function SignInPrompt({ reason, icon = "people-outline" }: Props) {
  const { account } = strings;
  return (
    <EmptyState icon={icon} title={account.reasons[reason]} body={account.whyAccount}>
      <Button label={account.signIn} onPress={() => void requireSignIn(reason)} />
      <Button
        variant="secondary"
        label={account.createAccount}
        onPress={() => router.navigate("/sign-up")}
      />
    </EmptyState>
  );
}
