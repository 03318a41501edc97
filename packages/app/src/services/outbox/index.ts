import { newId } from "@/device/crypto";
import { keyValue } from "@/device/keyValue";
import { isOnline } from "@/stores/connection";
import { credentials } from "../api";
import { reviewer, sessionStore } from "../sessions/storage";
import { createSessionSender } from "../sessions/uploadSession";
import { createOutbox } from "./createOutbox";
import { createSenders } from "./senders";

export const outbox = createOutbox({
  keyValue,
  credentials,
  senders: createSenders(createSessionSender(sessionStore, reviewer)),
  isOnline,
  now: () => Date.now(),
  newId,
});

outbox.onDelivered("displayName", (_write, user) => credentials.updateUser(user));
// The account lists its open requests, and takes over from the outbox in showing this one.
outbox.onDelivered("roleRequest", () => credentials.refresh());
