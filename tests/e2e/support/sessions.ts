import type { Page } from "@playwright/test";
import { expect } from "./fixtures";
import { button, byTestId, openTab } from "./locators";

export const sessionRows = (page: Page) => byTestId(page, "session-row");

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

/** The logs that the recorder has on disk, joined. */
export const storedLogs = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await answer(indexedDB.open("files"));
    const chunks = await answer(database.transaction("chunks").objectStore("chunks").getAll());
    return chunks
      .flatMap(({ path, content }) => (path.startsWith("recording/") ? content : []))
      .join("");
  });
