// The app's real services, wired as the app wires them, on a disk and a network that tests control.
import { createApiCaller } from "@ski/shared";
import { createCredentials } from "@/services/account/createCredentials";
import { createOutbox } from "@/services/outbox/createOutbox";
import { createSenders } from "@/services/outbox/senders";
import { createLibrary } from "@/services/sessions/createLibrary";
import { createReviewer } from "@/services/sessions/createReviewer";
import { createSessionStore } from "@/services/sessions/createSessionStore";
import { createSessionSender } from "@/services/sessions/uploadSession";

const noSignal = async () => Promise.reject(new Error("No signal"));

/** One launch of the app. Await `load()`, racing it against `life.killed` if it may be killed. */
export function launchPhone(
  disk,
  { transport = noSignal, now = () => Date.now(), trails = () => [], isOnline = () => true } = {},
) {
  const life = disk.launch();
  const { keyValue, files, tokenStore } = life;
  const callApi = createApiCaller("http://api.test", (url, init) =>
    life.isDead ? new Promise(() => {}) : transport(url, init),
  );
  const credentials = createCredentials({ keyValue, tokenStore, callApi });
  const store = createSessionStore({ keyValue, files });
  const reviewer = createReviewer({
    trailsWithin: async (_bounds, kind) => trails(kind),
    installSecret: async () => "a test phone's secret",
  });
  const outbox = createOutbox({
    keyValue,
    credentials,
    senders: createSenders(createSessionSender(store, reviewer)),
    isOnline,
    now,
    newId: () => crypto.randomUUID(),
  });
  const library = createLibrary({ store, reviewer, outbox, credentials, keyValue, now });

  async function load() {
    await Promise.all([credentials.load(), outbox.load()]);
    await library.load();
  }
  return { life, callApi, credentials, outbox, store, reviewer, library, load };
}
