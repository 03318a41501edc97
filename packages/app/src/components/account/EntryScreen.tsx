import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { goBack } from "@/components/shell/navigation";
import { Button, EmptyState, Screen } from "@/components/ui";
import { resumeAfterSignIn } from "@/services/account/requireSignIn";
import { credentials } from "@/services/api";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { offerGuestSessions } from "./GuestSessions";
import { RecoverForm } from "./RecoverForm";
import { RecoveryCode } from "./RecoveryCode";
import { SignInForm } from "./SignInForm";
import { SignUpForm } from "./SignUpForm";
import type { Step, StepProps } from "./steps";

const FORMS = { signIn: SignInForm, signUp: SignUpForm, recover: RecoverForm };

/** Every way in is a step of this one screen, so that one step back is where the user came from. */
export function EntryScreen({ firstStep }: { firstStep: Step }) {
  const { account, common } = strings;
  const navigation = useNavigation();
  const [{ user: before, expired }] = useState(credentials.state.getState);
  const [{ step, username }, setStep] = useState({
    step: firstStep,
    username: before?.username ?? "",
  });
  const [newCode, setNewCode] = useState<{ code: string; onSaved: () => void }>();
  useEffect(() => resumeAfterSignIn, []);

  const onEntered: StepProps["onEntered"] = async ({ user, recoveryCode: code }) => {
    if (code) await new Promise<void>((onSaved) => setNewCode({ code, onSaved }));
    // On a slow signal the user may have left already. Account still makes the offer.
    if (navigation.isFocused() && user.id !== before?.id) await offerGuestSessions();
    if (navigation.isFocused()) goBack();
    showToast(account.signedInAs(user.displayName));
  };

  if (before && !expired) {
    return (
      <Screen title={account.signIn}>
        <EmptyState icon="person-circle-outline" title={account.signedInAs(before.displayName)}>
          <Button label={common.close} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (newCode) return <RecoveryCode {...newCode} replacesOld={step === "recover"} />;
  const Form = FORMS[step];
  return (
    <Form
      username={username}
      goTo={(step, username) => setStep({ step, username })}
      onEntered={onEntered}
    />
  );
}
