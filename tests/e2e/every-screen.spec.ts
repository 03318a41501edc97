// Every route, sheet and recorder state on a small phone: light and dark, and with text at 200%.
import { summarise, trackToText } from "@ski/shared/track";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { expect, openAs, test } from "./support/fixtures";
import { admin } from "./support/conditions";
import { installGps, straightRun } from "./support/gps";
import { inspect, SMALL_PHONE } from "./support/inspect";
import { answer, button, buttonWith, chip, field, openTab, shown } from "./support/locators";

const ROUTES = readdirSync("packages/app/app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|(index)?\.tsx$/g, "")}`);

const LONG_NAME = "Ann-Charlotte Österström-Gyllenhammar af Åkerhielm";
const LONG_TITLE =
  "Långpass i Grängesbergs friluftsområde med Skidgymnasieföreningen, inför Tjejvasan";

async function skierWithFriend(newSkier) {
  const [skier, friend] = [await newSkier(LONG_NAME), await newSkier(LONG_NAME)];
  const { track, distanceM, movingSec, splits } = summarise(straightRun(3200));
  const ids = [];
  for (const [owner, other] of [
    [skier, friend],
    [friend, skier],
  ]) {
    const id = randomUUID();
    const facts = {
      id,
      sport: "skate",
      title: LONG_TITLE,
      startedAt: new Date().toISOString(),
      distanceM,
      movingSec,
    };
    await owner.call("saveSession", {
      body: { ...facts, visibility: "followers", splits, track: trackToText(track) },
    });
    await other.call("follow", { body: { followeeId: owner.id } });
    await other.call("giveKudos", { params: { id } });
    await other.call("addComment", {
      params: { id },
      body: { id: randomUUID(), text: LONG_TITLE },
    });
    ids.push(id);
  }
  await friend.call("confirmFollower", { params: { userId: skier.id } });
  return {
    skier,
    ids: { "my-session": ids[0], session: ids[1], kudos: ids[1], person: friend.id },
  };
}

for (const { name, asGuest, largeText, ...phone } of [
  { name: "in English, light", locale: "en-GB", colorScheme: "light" },
  { name: "in Swedish, dark", locale: "sv-SE", colorScheme: "dark" },
  { name: "in Swedish, with text at 200%", locale: "sv-SE", colorScheme: "light", largeText: true },
  { name: "to a guest, dark", locale: "en-GB", colorScheme: "dark", asGuest: true },
]) {
  test(`every screen fits a small phone and is accessible ${name}`, async ({
    newPhone,
    newSkier,
    api,
  }) => {
    test.slow();
    const { skier, ids } = await skierWithFriend(newSkier);
    ids.trail = (await api("health", {})).samples.trailId;
    const page = await newPhone({ ...phone, viewport: SMALL_PHONE });
    if (!asGuest) await openAs(page, skier);

    for (const route of ROUTES) {
      await page.goto(route.replace("[id]", ids[route.split("/")[1]]), {
        waitUntil: "networkidle",
      });
      await expect(page.getByTestId("connection-state").last()).toBeAttached();
      await inspect(page, route.split("/")[1] || "map", { largeText });
    }
  });
}

// In Swedish, whose words are the longer.
for (const { name, largeText, colorScheme } of [
  { name: "in the dark", colorScheme: "dark" },
  { name: "with text at 200%", colorScheme: "light", largeText: true },
]) {
  const phone = { locale: "sv-SE", colorScheme, viewport: SMALL_PHONE };

  test(`the recorder and the summary fit a small phone ${name}`, async ({ newPhone, newSkier }) => {
    const { skier } = await skierWithFriend(newSkier);
    const page = await newPhone(phone);
    const check = (state) => inspect(page, state, { largeText });
    const gps = await installGps(page, { behindMs: 3600_000 });
    await openAs(page, skier, "/record");
    await button(page, "Starta inspelning").click();
    await gps.play(straightRun(2300));
    await check("recording");
    await gps.wait(60_000);
    await expect(shown(page, "GPS borta")).toBeVisible();
    await check("gps-lost");

    await button(page, "Pausa").click();
    await openTab(page, "Karta");
    await check("live-bar");
    await page.reload();
    await expect(shown(page, "Du har ett oavslutat pass")).toBeVisible();
    await check("recovery");
    await button(page, "Spara").click();
    await expect(button(page, "Dela med följare")).toBeEnabled();
    await check("summary");

    for (const [state, opener] of [
      ["audience", "När du delar får"],
      ["trim", "Beskär start eller slut"],
    ]) {
      await buttonWith(page, opener).click();
      await check(state);
      await button(page, "Stäng").click();
    }
    await button(page, "Släng").click();
    await check("discard");
    await answer(page, "Avbryt");
    await button(page, "Tillbaka").click();
    await openTab(page, "Spela in");
    await check("stopped");
  });

  test(`the sheets and the grooming log fit a small phone ${name}`, async ({
    newPhone,
    newSkier,
  }) => {
    const { skier, ids } = await skierWithFriend(newSkier);
    admin("grant-groomer", skier.username, "sample-stadium");
    const page = await newPhone(phone);
    const check = (state) => inspect(page, state, { largeText });
    await openAs(page, skier, "/grooming");
    await expect(chip(page, "Skejt")).toBeVisible();
    await check("grooming");

    for (const [state, path, opener] of [
      ["name", "/account", "Byt visningsnamn"],
      ["edit", `/my-session/${ids["my-session"]}`, "Ändra rubrik och stil"],
      ["flag", `/session/${ids.session}`, "Anmäl pass"],
    ]) {
      await page.goto(path);
      await button(page, opener).click();
      await check(state);
    }

    await page.goto("/trail/sample-short");
    await chip(page, "Bra").click();
    await buttonWith(page, "Snödjup, glid och kommentar").click();
    await field(page, "Kommentar").fill(LONG_TITLE);
    await check("report");
    await button(page, "Stäng").click();
    await check("unsaved-report");
  });
}
