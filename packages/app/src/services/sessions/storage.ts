// Apart from index.ts, because the outbox needs these and the library needs the outbox.
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { installSecret } from "../installSecret";
import { catalogue, trailTitle } from "../trails";
import { createReviewer } from "./createReviewer";
import { createSessionStore } from "./createSessionStore";

export const sessionStore = createSessionStore({ keyValue, files });

export const reviewer = createReviewer({
  installSecret,
  trailsWithin: async (bounds, kind) =>
    (await catalogue.trailsWithin(bounds, kind)).map((trail) => ({
      ...trail,
      name: trailTitle(trail),
    })),
});
