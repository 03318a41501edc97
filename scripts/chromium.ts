import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** The system's Chromium, or CHROMIUM_PATH. Undefined leaves the choice to Playwright. */
export function chromiumPath(): string | undefined {
  const folders = (process.env.PATH ?? "").split(delimiter);
  return (
    process.env.CHROMIUM_PATH ?? folders.map((folder) => join(folder, "chromium")).find(existsSync)
  );
}
