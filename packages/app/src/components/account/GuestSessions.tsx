import { useStore } from "zustand";
import { Button, Notice } from "@/components/ui";
import { library } from "@/services/sessions";
import { askToConfirm } from "@/stores/confirmation";
import { showError } from "@/stores/toast";
import * as strings from "@/strings";
import { useLook } from "@/theme";

const countOnlyHere = () =>
  library.visible().filter(({ syncState }) => syncState === "local").length;

/** Asks whether to add this phone's guest sessions to the account. Only a yes uploads them. */
export async function offerGuestSessions(): Promise<void> {
  const { account } = strings;
  const count = countOnlyHere();
  if (count === 0) return;
  const isWanted = await askToConfirm({
    title: account.adoptTitle(count),
    body: account.adoptBody,
    confirm: account.adopt,
    decline: account.notNow,
  });
  if (isWanted) await library.adoptGuestSessions().catch(showError);
}

export function GuestSessionsOffer() {
  const { tw } = useLook();
  const { account } = strings;
  const count = useStore(library.state, countOnlyHere);
  if (count === 0) return null;
  return (
    <Notice icon="phone-portrait-outline" text={account.adoptOffer(count)}>
      <Button
        variant="secondary"
        label={account.adopt}
        onPress={offerGuestSessions}
        style={tw`bg-surface`}
      />
    </Notice>
  );
}
