import { router } from "expo-router";
import { useStore } from "zustand";
import { Button, Notice } from "@/components/ui";
import { credentials } from "@/services/api";
import * as strings from "@/strings";

/** Shown when the server no longer takes this phone's token, or may have deleted the account. */
export function SignInNotice() {
  const { account, privacy } = strings;
  const { expired, deletionAsked } = useStore(credentials.state);
  if (deletionAsked) {
    return (
      <Notice tone="warning" text={expired ? privacy.accountDeleted : privacy.deleteUnconfirmed}>
        <Button label={privacy.finishDeleting} onPress={() => router.navigate("/delete-all")} />
      </Notice>
    );
  }
  if (!expired) return null;
  return (
    <Notice tone="warning" text={account.expired}>
      <Button label={account.signInAgain} onPress={() => router.navigate("/sign-in")} />
    </Notice>
  );
}
