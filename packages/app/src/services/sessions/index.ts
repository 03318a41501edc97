import { keyValue } from "@/device/keyValue";
import { credentials } from "../api";
import { outbox } from "../outbox";
import { catalogue } from "../trails";
import { createLibrary } from "./createLibrary";
import { reviewer, sessionStore } from "./storage";

export const library = createLibrary({
  store: sessionStore,
  reviewer,
  outbox,
  credentials,
  keyValue,
  now: () => Date.now(),
});

// A failure leaves the old trail names in place until the next county arrives.
catalogue.onChange(() => void library.rematchAll().catch(() => {}));
