// Every route on a small phone: light and dark, English and Swedish, and with text at 200%.
import AxeBuilder from "@axe-core/playwright";
import { summarise, trackToText } from "@ski/shared/track";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { expect, openAs, test } from "./support/fixtures";
import { straightRun } from "./support/gps";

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

/** What a phone's largest text setting does. Icons and the tab bar keep their size there too. */
function doubleText() {
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")]
    .filter((node) => !node.closest("[role=tablist]"))
    .map((node) => ({
      node,
      ...(({ fontSize, lineHeight, fontFamily }) => ({ fontSize, lineHeight, fontFamily }))(
        getComputedStyle(node),
      ),
    }))
    .filter(({ fontFamily }) => !fontFamily.includes("ionicons"));
  for (const { node, fontSize, lineHeight } of texts) {
    node.style.fontSize = `${2 * parseFloat(fontSize)}px`;
    if (lineHeight !== "normal") node.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
  }
}

function layoutFaults() {
  const inFront = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node) => node.ariaLabel ?? node.textContent;
  const box = (node) => node.getBoundingClientRect();
  return [
    ...inFront("[dir=auto], input")
      .filter((node) => box(node).right > innerWidth + 1 || box(node).left < -1)
      .map((node) => `off the screen: ${nameOf(node)}`),
    ...inFront(
      "button, input, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]",
    )
      .filter((node) => Math.min(box(node).width, box(node).height) < 44)
      .map((node) => `too small to tap: ${nameOf(node)}`),
  ];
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
  }, testInfo) => {
    test.slow();
    const { skier, ids } = await skierWithFriend(newSkier);
    ids.trail = (await api("health", {})).samples.trailId;
    const page = await newPhone({ ...phone, viewport: { width: 360, height: 640 } });
    if (!asGuest) await openAs(page, skier);

    for (const route of ROUTES) {
      await page.goto(route.replace("[id]", ids[route.split("/")[1]]), {
        waitUntil: "networkidle",
      });
      await expect(page.getByTestId("connection-state").last()).toBeAttached();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      if (largeText) await page.evaluate(doubleText);
      await page.screenshot({ path: testInfo.outputPath(`${route.split("/")[1] || "map"}.png`) });
      expect.soft(await page.evaluate(layoutFaults), route).toEqual([]);
      if (largeText) continue;
      const { violations } = await new AxeBuilder({ page }).exclude("iframe").analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
          route,
        )
        .toEqual([]);
    }
  });
}
