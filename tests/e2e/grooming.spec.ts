import { admin, starterFacility } from "./support/conditions";
import { expect, openAs, test } from "./support/fixtures";
import { button, chip, field, openTab, shown } from "./support/locators";

const logLink = (page) => page.getByRole("link", { name: /Grooming log/ });

test("acceptance check 8: a groomer's log shows on every trail of the facility", async ({
  page,
  newPhone,
  api,
  newSkier,
}) => {
  const { id, name, trails } = await starterFacility(api, "Mullsjö skidspår");
  const groomer = await newSkier();
  await openAs(page, groomer, "/account");

  await test.step("the role is asked for, and the operator grants it", async () => {
    await page.getByRole("link", { name: /Request the groomer role/ }).click();
    await field(page, "Town or facility").fill("mullsjo");
    await page.getByRole("button", { name }).first().click();
    await field(page, "Note to the operator (optional)").fill("I drive the club's sled");
    await button(page, "Send request").click();
    await expect(shown(page, "Waiting for the operator's decision")).toBeVisible();
    expect(admin("list-role-requests")).toContain(`${groomer.username} ${id}`);
    admin("grant-groomer", groomer.username, id);
    await openTab(page, "Feed");
    await openTab(page, "Account");
  });

  await expect(logLink(page)).toContainText(name);
  await logLink(page).click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(trails.length);
  await chip(page, "Skate").click();
  await button(page, "Save").click();
  await expect(page.getByRole("status")).toContainText("Grooming logged");
  await expect(logLink(page)).toBeVisible();
  await expect(shown(page, "Waiting to send")).toBeHidden();

  const skier = await newPhone();
  for (const trail of trails) {
    await skier.goto(`/trail/${trail.id}`);
    await expect(shown(skier, "Groomed just now – skate")).toBeVisible();
  }
});

test("acceptance check 9: a deep link to the grooming log is refused without the role", async ({
  page,
  newSkier,
}) => {
  async function expectRefusal() {
    await expect(shown(page, "Access refused")).toBeVisible();
    await expect(button(page, "Save")).toBeHidden();
  }
  await page.goto("/grooming");
  await expectRefusal();

  const skier = await newSkier();
  await openAs(page, skier, "/grooming?facility=sample-stadium");
  await expectRefusal();

  await test.step("and so is a groomer of another facility, or one whose role has ended", async () => {
    admin("grant-groomer", skier.username, "sample-stadium");
    await page.goto("/grooming");
    await expect(button(page, "Save")).toBeVisible();
    await page.goto("/grooming?facility=elsewhere");
    await expectRefusal();
    admin("revoke-groomer", skier.username, "sample-stadium");
    await page.goto("/grooming");
    await expectRefusal();
  });
});

test("some trails are logged for an earlier time, offline, at the second of two facilities", async ({
  page,
  context,
  api,
  newSkier,
}) => {
  const { id, name, trails } = await starterFacility(api, "Uddevalla skidspår (5 km N)");
  const groomer = await newSkier();
  for (const facility of ["sample-stadium", id]) admin("grant-groomer", groomer.username, facility);
  await openAs(page, groomer, "/account");
  await logLink(page).filter({ hasText: "Sample ski stadium" }).click();
  await chip(page, name).click();
  await expect(page.getByRole("checkbox")).toHaveCount(trails.length);
  await context.setOffline(true);

  await button(page, "Select none").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText([
    "Choose a technique.",
    "Choose at least one trail.",
  ]);
  await page.getByRole("checkbox", { name: trails[0].name }).click();
  await chip(page, "Both").click();
  for (let taps = 0; taps < 3; taps++) await button(page, "1 h earlier").click();
  await button(page, "Save").click();
  await expect(shown(page, "Waiting to send")).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, "Waiting to send")).toBeHidden();
  const [logged, ...others] = await Promise.all(
    trails.map(({ id }) => api("getTrail", { params: { id } })),
  );
  expect(logged.lastTechnique).toBe("both");
  expect(Math.round((Date.now() - Date.parse(logged.lastGroomedAt)) / 3600_000)).toBe(3);
  expect(others.map(({ lastGroomedAt }) => lastGroomedAt)).toEqual(others.map(() => null));
});
