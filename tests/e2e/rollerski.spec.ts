import { expect, test } from "./support/fixtures";
import { searchField } from "./support/trails";
import { buttonWith, shown } from "./support/locators";

const toRollerski = (page) => page.getByRole("radio", { name: "Rollerski" }).click();
const firstRun = (page) => page.getByRole("region", { name: "Nearest asphalt route" });

test.describe("in Sundsvall", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 62.39, longitude: 17.31 } });

  test("acceptance check 7: the nearest route is suggested, and rated in two taps", async ({
    page,
    api,
  }) => {
    await page.goto("/");
    await toRollerski(page);
    await expect(firstRun(page)).toContainText("Kallaspåret - rullskidbana, Sundsvall");
    await expect(firstRun(page)).toContainText("3.4 km away");

    await firstRun(page).getByText("Potholes").click();
    await buttonWith(page, "Save").click();

    await expect(page.getByRole("heading", { name: "Kallaspåret - rullskidbana" })).toBeVisible();
    const id = page.url().split("/").at(-1);
    await expect
      .poll(async () => (await api("listReports", { params: { id }, query: {} })).items)
      .toMatchObject([{ mode: "rollerski", surface: "potholes", authorId: null }]);
    // Once as a chip, and once as the report.
    await expect(shown(page, "Potholes")).toHaveCount(2);

    await page.goto("/");
    await expect(page.getByRole("radio", { name: "Rollerski" })).toBeChecked();
    await expect(shown(page, "Road crossing")).toBeVisible();
    await expect(firstRun(page)).toHaveCount(0);
  });

  test("Skip ends the first run for good", async ({ page }) => {
    await page.goto("/");
    await toRollerski(page);
    await buttonWith(page, "Skip").click();
    await page.getByRole("radio", { name: "Ski", exact: true }).click();
    await expect(shown(page, "24–72 h")).toBeVisible();
    await toRollerski(page);
    await expect(shown(page, "Road crossing")).toBeVisible();
    await expect(firstRun(page)).toHaveCount(0);
  });
});

test("with location denied, the first run offers search, which puts routes first", async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto("/");
  await toRollerski(page);
  await firstRun(page).getByRole("button", { name: "Search" }).click();
  await searchField(page).fill("Östersund");
  await expect(shown(page, "No rollerski routes here").first()).toBeVisible();
  await buttonWith(page, /Jämtlands län/)
    .first()
    .click();
  await buttonWith(page, "Rullskidspår 500 m").click();

  await expect(shown(page, "The gradient is unknown")).toBeVisible();
  await expect(shown(page, "Road crossings").locator("..")).toContainText("Unknown");
  await expect(shown(page, /^Width$/).locator("..")).toContainText("Unknown");
});

test("a mapped route shows its profile, steepest descent, crossings and width", async ({
  page,
  api,
}) => {
  const route = await api("getTrail", { params: { id: "sample-rollerski" } });
  const heights = route.elevationProfile;
  const steepest = Math.max(...heights.slice(1).map((height, i) => Math.abs(height - heights[i])));
  await page.goto("/trail/sample-rollerski");
  await expect(page.getByRole("img", { name: /^Gradient profile/ })).toBeVisible();
  const figure = (label) => shown(page, new RegExp(`^${label}$`)).locator("..");
  await expect(figure("Steepest descent")).toContainText(`${Math.round(steepest * 2)} %`);
  await expect(figure("Road crossings")).toContainText(String(route.crossings.length));
  await expect(figure("Width")).toContainText("3.0 m");
  await expect(shown(page, /\bsafe/i)).toHaveCount(0);
});
