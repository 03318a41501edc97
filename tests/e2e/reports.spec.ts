import AxeBuilder from "@axe-core/playwright";
import { readFileSync } from "node:fs";
import {
  admin,
  fileReport,
  reportCards,
  reportInTwoTaps,
  starterFacility,
} from "./support/conditions";
import { expect, openAs, test } from "./support/fixtures";
import { button, chip, field, shown } from "./support/locators";

const TOO_SOON = "You can report on a trail once every 10 minutes.";
const sheet = (page) => page.getByRole("dialog", { name: "How is the skiing?" });
const trailNumber = async (api, n) => (await starterFacility(api, "Ulricehamn skidspår")).trails[n];
const onServer = async (api, id) => (await api("listReports", { params: { id }, query: {} })).items;

test("acceptance check 2: a report 2 h old shows rating, depth, glide and age", async ({
  page,
  api,
  newSkier,
}) => {
  const { id } = await trailNumber(api, 0);
  const observed = { rating: "excellent", snowDepthCm: 42, glide: "fast", comment: "<i>Hårt</i>" };
  await fileReport((await newSkier("Greta")).call, id, { minutesAgo: 120, ...observed });
  await fileReport(api, id, { minutesAgo: 14 * 24 * 60 + 1 });
  await page.goto(`/trail/${id}`);

  await expect(reportCards(page)).toHaveCount(1);
  for (const text of ["Excellent", "42 cm snow", "Fast glide", "2 h ago · Greta", "<i>Hårt</i>"]) {
    await expect(reportCards(page)).toContainText(text);
  }
});

test("acceptance check 3: a guest's two taps list a report first, with no name", async ({
  page,
  api,
  newSkier,
}) => {
  const { id, facilityId } = await trailNumber(api, 1);
  const groomer = await newSkier("Club");
  admin("grant-groomer", groomer.username, facilityId);
  await fileReport(groomer.call, id);
  await page.goto(`/trail/${id}`);
  await expect(reportCards(page)).toContainText(["Official"]);

  await reportInTwoTaps(page, "Good");
  await expect(page.getByRole("status")).toContainText("Report saved");
  await expect(sheet(page)).toBeHidden();
  await expect(reportCards(page)).toHaveText([/^Good.*Synced(just now)$/, /Official.*Club/]);
  expect(await onServer(api, id)).toContainEqual(
    expect.objectContaining({ rating: "good", authorId: null, authorName: null }),
  );

  await test.step("a second one is stopped on the phone, also after a restart", async () => {
    await page.reload();
    await page.route("**/api/reports", () => expect.soft("sent").toBe("stopped"));
    await reportInTwoTaps(page, "Poor");
    await expect(sheet(page)).toContainText(TOO_SOON);
    await button(page, "Close").click();
    await expect(reportCards(page)).toHaveText([/^Good/, /^Fair/]);
  });

  await test.step("the guest's export has it", async () => {
    await page.goto("/account");
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: /Export data/ }).click();
    const { reports } = JSON.parse(readFileSync(await (await download).path(), "utf8"));
    expect(reports).toMatchObject([{ trailId: id, rating: "good" }]);
  });
});

test("details are checked beside their fields, and typed text is not lost", async ({
  page,
  api,
}) => {
  const { id } = await trailNumber(api, 2);
  await page.goto(`/trail/${id}`);
  await chip(page, "Poor").click();
  await expect(field(page, "Comment")).toBeHidden();
  const more = sheet(page).getByRole("button", { name: /^More/ });
  await more.click();
  await chip(page, "Sticky").click();
  await field(page, "Snow depth (cm)").fill("20-30");
  await field(page, "Comment").fill("x".repeat(501));
  await more.click();
  await button(page, "Save").click();
  await expect(sheet(page).getByRole("alert")).toHaveText([
    "Type whole centimetres, from 0 to 300.",
    "Use at most 500 characters.",
  ]);
  expect(
    (await new AxeBuilder({ page }).include("[role=dialog]").withTags("wcag2a").analyze())
      .violations,
  ).toEqual([]);

  await field(page, "Snow depth (cm)").fill(" 25 cm");
  await field(page, "Comment").fill("Blött i kurvorna ");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await button(page, "Save").dblclick();
  await expect(reportCards(page)).toContainText(["Synced"]);
  expect(await onServer(api, id)).toMatchObject([
    { rating: "poor", snowDepthCm: 25, glide: "sticky", comment: "Blött i kurvorna" },
  ]);
});

test("a report that the server refuses keeps its reason until it is removed", async ({
  page,
  api,
  newSkier,
}) => {
  const { id } = await trailNumber(api, 3);
  const skier = await newSkier();
  await fileReport(skier.call, id, { minutesAgo: 5 });
  await openAs(page, skier, `/trail/${id}`);
  await reportInTwoTaps(page, "Good");
  await expect(reportCards(page).first()).toContainText(`Not sent. ${TOO_SOON}`);
  await button(page, "Remove").click();
  await expect(reportCards(page)).toHaveText([/^Fair/]);
});

test("more reports load on request, stay without a signal, and can be flagged", async ({
  page,
  api,
  context,
}) => {
  const { id } = await trailNumber(api, 4);
  const filed = [];
  for (let n = 1; n <= 23; n++) filed.push(await fileReport(api, id, { minutesAgo: n * 30 }));
  await page.goto(`/trail/${id}`);
  await expect(reportCards(page)).toHaveCount(20);
  await button(page, "Show more").click();
  await expect(reportCards(page)).toHaveCount(23);

  await button(page, "Flag this report").first().click();
  await page.getByRole("dialog").getByRole("radio").first().click();
  await page.getByRole("dialog").getByRole("button", { name: /^Send/ }).click();
  await expect.poll(() => admin("list-flags")).toContain(`report ${filed[0].id}`);

  await context.setOffline(true);
  await expect(shown(page, "These reports were loaded just now")).toBeVisible();
  await expect(reportCards(page)).toHaveCount(23);
});
