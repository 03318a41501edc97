import { skiAndSave, titlesOnServer } from "./support/account";
import { reportCards, reportInTwoTaps, starterFacility } from "./support/conditions";
import { expect, openAs, test } from "./support/fixtures";
import { installGps } from "./support/gps";
import { sessionRows } from "./support/sessions";
import { goToFacility, trailsCopied } from "./support/trails";
import { button, openTab } from "./support/locators";

const SYNCED_WITHIN_MS = 30_000;

test("acceptance check 5: a session and a report wait offline, and sync on reconnecting", async ({
  page,
  context,
  api,
  newSkier,
}) => {
  const { name } = await starterFacility(api, "Stigtomta elljusspår");
  const skier = await newSkier();
  const gps = await installGps(page, { behindMs: 3600_000 });
  await openAs(page, skier);
  await trailsCopied(page);
  await context.setOffline(true);

  await skiAndSave(page, gps, "No signal");
  await openTab(page, "My sessions");
  await expect(sessionRows(page)).toContainText(["Waiting to send"]);

  await openTab(page, "Map");
  const facility = await goToFacility(page, name);
  await facility.getByRole("button", { name: /\d km/ }).first().click();
  await reportInTwoTaps(page, "Good");
  await expect(reportCards(page)).toContainText(["Waiting to send"]);
  expect(await titlesOnServer(skier)).toEqual([]);

  await context.setOffline(false);
  const deadline = Date.now() + SYNCED_WITHIN_MS;
  const timeLeft = () => ({ timeout: Math.max(1, deadline - Date.now()) });
  await expect(reportCards(page)).toContainText(["Synced"], timeLeft());
  await button(page, "Back").click();
  await openTab(page, "My sessions");
  await expect(sessionRows(page)).toContainText(["Synced"], timeLeft());

  expect(await skier.call("exportAccount", {})).toMatchObject({
    sessions: [{ title: "No signal" }],
    reports: [{ rating: "good" }],
  });
});
