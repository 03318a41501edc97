import type { Mode } from "@ski/shared";
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { useSettings } from "@/stores/settings";
import { api } from "../api";
import { createCatalogue } from "./createCatalogue";

export type { BoundedTrail, ListedTrail } from "./countyFile";
export { trailPlace, trailTitle } from "./titles";

function wantedKinds(): Mode[] {
  const { mode, rollerskiFirstRunDone } = useSettings.getState();
  if (mode === "rollerski") return ["rollerski", "ski"];
  return rollerskiFirstRunDone ? ["ski", "rollerski"] : ["ski"];
}

export const catalogue = createCatalogue({
  api,
  files,
  keyValue,
  wantedKinds,
  now: () => Date.now(),
});
