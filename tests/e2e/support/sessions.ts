import type { Page } from "@playwright/test";
import { expect, openTab } from "./fixtures";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true });

/** A figure of the screen in front, such as "distance" or "moving-time". */
export const figure = (page: Page, name: string) =>
  page.getByTestId(name).filter({ visible: true });

export const sessionRows = (page: Page) =>
  page.getByTestId("session-row").filter({ visible: true });

/** Records `fixes` from the Record tab, and leaves the summary open. */
export async function recordSession(page: Page, gps, fixes) {
  await openTab(page, "Record");
  await button(page, "Start recording").click();
  await gps.play(fixes);
  await button(page, "Stop").click();
  await expect(button(page, "Save private")).toBeVisible();
}

export async function importFile(page: Page, text: string, name = "activity.gpx") {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Import GPX").click();
  await (
    await choosing
  ).setFiles({ name, mimeType: "application/gpx+xml", buffer: Buffer.from(text) });
}
