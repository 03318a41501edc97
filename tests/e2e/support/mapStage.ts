import type { Page } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import type {} from "./mapStageEntry";

const pathTo = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));
const APP_BASEMAP = pathTo("../../../packages/app/assets/basemap.pmtiles");

const HTML = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<body style="margin:0"><div id="root" style="display:flex;height:100vh"></div><script src="/stage.js"></script>`;

/** Opens the map alone, driven through `window.stage`. Playwright answers its three requests. */
export async function openStage(page: Page, url: string, basemap = APP_BASEMAP): Promise<void> {
  const script = execFileSync("bun", [pathTo("mapStageBundle.ts")], { maxBuffer: Infinity });
  await page.route(url, (route) => route.fulfill({ contentType: "text/html", body: HTML }));
  await page.route("**/stage.js", (route) => route.fulfill({ body: script }));
  await page.route("**/basemap.pmtiles", (route) => route.fulfill({ path: basemap }));
  await page.goto(url);
}
