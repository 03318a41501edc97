import { expect, test } from "./support/fixtures";
import { openTab, shown } from "./support/locators";

test("the header follows the connection", async ({ page, context }) => {
  await page.goto("/");
  await openTab(page, "Feed");
  await expect(shown(page, "Online").first()).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, "Offline").first()).toBeVisible();
});

test("a link to nowhere leads back to the map", async ({ page }) => {
  await page.goto("/no/such/screen");
  await page.getByRole("button", { name: "Go to the map" }).click();
  await expect(page.getByRole("tab", { name: "Map" })).toHaveAttribute("aria-selected", "true");
});
