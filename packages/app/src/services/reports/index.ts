import { hashText, newId } from "@/device/crypto";
import { keyValue } from "@/device/keyValue";
import { credentials } from "../api";
import { installSecret } from "../installSecret";
import { outbox } from "../outbox";
import { createOwnReports } from "./createOwnReports";

export const ownReports = createOwnReports({
  keyValue,
  outbox,
  userId: credentials.userId,
  // Different for each trail, so that the server cannot follow a guest from one to the next.
  guestKeyFor: async (trailId) => hashText(`report:${await installSecret()}:${trailId}`),
  now: () => Date.now(),
  newId,
});
