import { View } from "react-native";
import { WaitingPill } from "@/components/outbox/SendState";
import { Pill } from "@/components/ui";
import type { LocalSession } from "@/services/sessions/types";
import { useUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { useLook } from "@/theme";

export const useUpload = (id: string) =>
  useUnsent("session", ({ sessionId }) => sessionId === id)[0];

function SyncPill({ session: { id, syncState } }: { session: LocalSession }) {
  const { sessions, outbox } = strings;
  if (useUpload(id)?.refusal)
    return <Pill tone="danger" icon="alert-circle-outline" label={outbox.notSent} />;
  if (syncState === "pending") return <WaitingPill />;
  if (syncState === "synced") return <Pill icon="cloud-done-outline" label={sessions.synced} />;
  return <Pill icon="phone-portrait-outline" label={sessions.onThisPhone} />;
}

/** Who can see a session, and whether the server has it. */
export function SessionState({ session }: { session: LocalSession }) {
  const { tw } = useLook();
  const { sharing } = strings;
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {session.visibility === "followers" ? (
        <Pill tone="good" icon="people-outline" label={sharing.followers} />
      ) : (
        session.ownerId && <Pill icon="lock-closed-outline" label={sharing.private} />
      )}
      <SyncPill session={session} />
    </View>
  );
}
