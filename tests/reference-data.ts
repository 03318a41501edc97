// Real recordings and map extracts live in ../shared/data, outside the repository.
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../../shared/data/", import.meta.url));

/** Tests on the data skip when it is absent, except in CI, where that would hide a fault. */
export const hasReferenceData = existsSync(ROOT);
if (!hasReferenceData && process.env.CI) throw new Error(`CI needs the test data in ${ROOT}`);

export const referencePath = (name: string): string => ROOT + name;
