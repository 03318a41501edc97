import { isShareable } from "@ski/shared";
import { Notice } from "@/components/ui";
import * as strings from "@/strings";
import { reasonFor } from "@/strings/errors";

interface Props {
  session: { distanceM: number; movingSec: number };
  /** Whether an account holds, or will hold, the session's totals. */
  syncs: boolean;
}

/** What "private" means for this session, and whether it can be anything else. */
export function PrivacyNote({ session, syncs }: Props) {
  const { sharing } = strings;
  const tooShort = isShareable(session) ? "" : `${reasonFor("too_short_to_share")} `;
  return (
    <Notice
      icon="lock-closed-outline"
      text={tooShort + (syncs ? sharing.privateAccount : sharing.privateGuest)}
    />
  );
}
