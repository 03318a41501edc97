import type { Page } from "@playwright/test";
import { follow, shareSession } from "../../social-data";
import { test as base } from "./fixtures";
import { button } from "./locators";

export * from "../../social-data";

export const test = base.extend({
  /** Anna follows Björn, who has confirmed her and shared a session. */
  friends: async ({ newSkier }, use) => {
    const [anna, bjorn] = await Promise.all([newSkier("Anna Test"), newSkier("Björn Test")]);
    await follow(anna, bjorn);
    await use({ anna, bjorn, session: await shareSession(bjorn, "Evening laps") });
  },
});

export const composer = (page: Page) => page.getByRole("textbox", { name: "Write a comment" });

export async function writeComment(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, "Send comment").click();
}

/** The page still loads, as an installed app does, but the server is out of reach. */
export async function cutOffServer(page: Page) {
  await page.route("**/api/**", (route) => route.abort());
  return () => page.unroute("**/api/**");
}

/** The offline copy of the server's data, as it is on disk. */
export const offlineCopy = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    // Opening it before the app has would make it without its tables.
    if (!(await indexedDB.databases()).some(({ name }) => name === "files")) return "";
    const db = await result(indexedDB.open("files"));
    const byPath = db.transaction("chunks").objectStore("chunks").index("path");
    const chunks = await result(byPath.getAll("cache/queries.json"));
    db.close();
    return chunks.map(({ content }) => content).join("");
  });
