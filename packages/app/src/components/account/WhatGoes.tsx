import { useStore } from "zustand";
import { Card, Notice, Text } from "@/components/ui";
import { outbox } from "@/services/outbox";
import { isShownTo } from "@/services/outbox/createOutbox";
import { library } from "@/services/sessions";
import { isVisibleTo } from "@/services/sessions/createLibrary";
import { useUser } from "@/stores/account";
import { useRecording } from "@/stores/recording";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** What Delete all takes, including what the user cannot see. */
export function WhatGoes() {
  const { tw } = useLook();
  const { privacy } = strings;
  const user = useUser();
  const userId = user?.id ?? null;
  const isRecording = useRecording() !== null;
  const otherSessions = useStore(
    library.state,
    ({ byId }) => [...byId.values()].filter((session) => !isVisibleTo(userId, session)).length,
  );
  const otherUnsent = useStore(
    outbox.state,
    ({ items }) => items.filter((item) => !isShownTo(userId, item)).length,
  );
  const warnings = [
    isRecording && privacy.recordingGoesToo,
    otherSessions > 0 && privacy.otherSessionsGoToo(otherSessions),
    otherUnsent > 0 && privacy.otherUnsentGoToo(otherUnsent),
  ].filter(Boolean);

  return (
    <>
      <Card style={tw`gap-1 p-4`}>
        <Text role="heading" variant="title">
          {privacy.deleteHeading}
        </Text>
        {user && <Place name={privacy.fromServer} what={privacy.fromServerBody(user.username)} />}
        <Place name={privacy.fromPhone} what={privacy.fromPhoneBody} />
        <Text variant="meta" color="muted" style={tw`mt-2`}>
          {privacy.guestReportsStay}
        </Text>
      </Card>
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join("\n\n")} />}
    </>
  );
}

function Place({ name, what }: { name: string; what: string }) {
  const { tw } = useLook();
  return (
    <>
      <Text variant="label" color="muted" style={tw`mt-2`}>
        {name}
      </Text>
      <Text>{what}</Text>
    </>
  );
}
