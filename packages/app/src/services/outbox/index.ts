import { newId } from "@/device/crypto";
import { keyValue } from "@/device/keyValue";
import { useConnection } from "@/stores/connection";
import { credentials } from "../api";
import { createOutbox } from "./createOutbox";
import { createSenders } from "./senders";

export const outbox = createOutbox({
  keyValue,
  credentials,
  senders: createSenders(async () => null),
  isOnline: () => useConnection.getState().isOnline,
  now: () => Date.now(),
  newId,
});

outbox.onDelivered("displayName", (_write, user) => credentials.updateUser(user));
