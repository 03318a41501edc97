import type { Mode } from "@ski/shared";
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { useSettings } from "@/stores/settings";
import { api } from "../api";
import { createCatalogue } from "./createCatalogue";

export type { BoundedTrail, ListedTrail } from "./countyFile";
export { trailPlace, trailTitle } from "./titles";

/** Both, since any session can be relabelled, and must then find its trails without a signal. */
const wantedKinds = (): Mode[] =>
  useSettings.getState().mode === "rollerski" ? ["rollerski", "ski"] : ["ski", "rollerski"];

export const catalogue = createCatalogue({
  api,
  files,
  keyValue,
  wantedKinds,
  now: () => Date.now(),
});
