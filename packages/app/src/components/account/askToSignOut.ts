import { access } from "@/services/account";
import { outbox } from "@/services/outbox";
import { askToConfirm } from "@/stores/confirmation";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { explainAccountError } from "./explain";

export async function askToSignOut(): Promise<void> {
  const { account } = strings;
  try {
    access.refuseIfRecording();
    // A guest's writes go out whoever is signed in.
    const unsent = outbox.unsent().filter((item) => item.authorId !== null).length;
    const isSure = await askToConfirm({
      title: account.signOutTitle,
      body: account.signOutBody + (unsent > 0 ? `\n\n${account.signOutUnsent(unsent)}` : ""),
      confirm: account.signOut,
    });
    if (isSure) await access.signOut();
  } catch (error) {
    showProblem(explainAccountError(error));
  }
}
