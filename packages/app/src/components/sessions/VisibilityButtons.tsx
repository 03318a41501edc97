import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { Button } from "@/components/ui";
import { requireSignIn } from "@/services/account/requireSignIn";
import { confirmFollowers } from "@/services/people/actions";
import { library } from "@/services/sessions";
import { useUser } from "@/stores/account";
import { useAudience } from "@/stores/audience";
import { showError, showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { AudienceRow } from "./AudienceRow";

export function ShareSavedButton({ id }: { id: string }) {
  const { sharing } = strings;
  const user = useUser();
  const audience = useAudience();
  const share = useMutation({
    async mutationFn() {
      await library.edit(id, { visibility: "followers" });
      showToast(sharing.shared);
      await confirmFollowers(audience.letIn);
    },
    onError: showError,
  });
  return (
    <>
      <AudienceRow audience={audience} />
      <Button
        icon="people-outline"
        label={sharing.share}
        busy={share.isPending}
        onPress={() => (user ? share.mutate() : requireSignIn("share"))}
      />
    </>
  );
}

export function ReactionsButton({ id, disabled }: { id: string; disabled: boolean }) {
  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      label={strings.sharing.kudosAndComments}
      disabled={disabled}
      onPress={() => router.navigate({ pathname: "/session/[id]", params: { id } })}
    />
  );
}
