import { newId } from "@/device/crypto";
import { keyValue } from "@/device/keyValue";
import { useConnection } from "@/stores/connection";
import { credentials } from "../api";
import { reviewer, sessionStore } from "../sessions/storage";
import { createSessionSender } from "../sessions/uploadSession";
import { createOutbox } from "./createOutbox";
import { createSenders } from "./senders";

export const outbox = createOutbox({
  keyValue,
  credentials,
  senders: createSenders(createSessionSender(sessionStore, reviewer)),
  isOnline: () => useConnection.getState().isOnline,
  now: () => Date.now(),
  newId,
});

outbox.onDelivered("displayName", (_write, user) => credentials.updateUser(user));
