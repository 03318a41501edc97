import { expect, openAs } from "./support/fixtures";
import { cutOffServer, follow, offlineCopy, onServer, shareSession, test } from "./support/social";
import { button, byTestId, openTab, shown } from "./support/locators";

test("acceptance check 6: a followed skier's session is in the feed, and kudos toggles", async ({
  page,
  newSkier,
}) => {
  const [a, b] = await Promise.all([newSkier(), newSkier()]);
  await openAs(page, a, "/feed");
  await expect(shown(page, "Follow skiers to see their sessions")).toBeVisible();
  await button(page, "Find skiers").click();
  await page.getByRole("searchbox").fill(b.username);
  await button(page, `Follow ${b.displayName}`).click();
  await button(page, "Back").click();
  await expect(shown(page, "Nothing shared yet")).toBeVisible();

  await openTab(page, "Account");
  const session = await shareSession(b, "Morning skate");
  await openTab(page, "Feed");
  const card = byTestId(page, "feed-card");
  await expect(card).toContainText("Morning skate");
  await expect(card).toContainText(b.displayName);

  for (const count of [1, 0]) {
    await card.getByTestId("kudos").click();
    await expect(card.getByTestId("kudos")).toContainText(String(count));
    await expect.poll(async () => (await onServer(b, session)).kudosCount).toBe(count);
  }
});

test("a card tells sport, totals and trail, and draws the trace without a map", async ({
  page,
  friends: { anna },
}) => {
  await openAs(page, anna, "/feed");
  const card = byTestId(page, "feed-card");
  for (const text of ["Björn Test", "Skate", "2.00 km", "10:00", "5:00 /km", "Test loop"]) {
    await expect(card).toContainText(text);
  }
  await expect(card.getByTestId("trace")).toBeVisible();
  await expect(card.locator("iframe")).toHaveCount(0);
});

test("kudos given offline shows at once, outlives a restart, and lands", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, "/feed");
  await expect.poll(() => offlineCopy(page)).toContain("Evening laps");
  const reconnect = await cutOffServer(page);
  await button(page, "Give kudos, 0 so far").click();
  await expect(shown(page, "Waiting to send")).toBeVisible();

  await page.reload();
  await expect(button(page, "Take kudos back, 1 so far")).toBeVisible();
  await expect(shown(page, "This is what was last loaded")).toBeVisible();
  expect((await onServer(bjorn, session)).kudosCount).toBe(0);

  await reconnect();
  await expect(shown(page, "Waiting to send")).toBeHidden({ timeout: 30_000 });
  await expect(button(page, "Take kudos back, 1 so far")).toBeVisible();
  expect((await onServer(bjorn, session)).kudosCount).toBe(1);
});

test("after a restart, a saved list catches up with the server", async ({
  page,
  friends: { anna, bjorn },
}) => {
  await openAs(page, anna, "/feed");
  await expect.poll(() => offlineCopy(page)).toContain("Evening laps");
  await shareSession(bjorn, "Morning laps");
  await page.reload();
  await expect(shown(page, "Morning laps")).toBeVisible();
});

test("after a restart with no signal, a session opens from its card", async ({
  page,
  friends: { anna },
}) => {
  await openAs(page, anna, "/feed");
  await expect.poll(() => offlineCopy(page)).toContain("Evening laps");
  await cutOffServer(page);
  await page.reload();
  await shown(page, "Evening laps").click();
  await expect(page.getByRole("heading", { name: "Evening laps" })).toBeVisible();
  await expect(byTestId(page, "distance")).toHaveText("2.00 km");
  await expect(byTestId(page, "map")).toBeVisible();
});

test("kudos on a session that was unshared is refused with the reason, and the card goes", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, "/feed");
  await expect.poll(() => offlineCopy(page)).toContain("Evening laps");
  await bjorn.call("saveSession", { body: { ...session, visibility: "private" } });
  await button(page, "Give kudos, 0 so far").click();
  await expect(page.getByRole("status")).toContainText("removed, or is not shared with you");
  await expect(byTestId(page, "feed-card")).toHaveCount(0);
  await expect.poll(() => offlineCopy(page)).not.toContain("Evening laps");
});

test("paging has no gap or repeat while new sessions arrive", async ({ page, newSkier }) => {
  const [reader, skier] = await Promise.all([newSkier(), newSkier()]);
  await follow(reader, skier, { confirmed: false });
  const titles = Array.from({ length: 45 }, (_, i) => `Lap ${i + 1}`);
  for (const [i, title] of titles.entries()) await shareSession(skier, title, 100 + i);
  let arrived = 0;
  await page.route("**/api/feed?cursor=*", async (route) => {
    await shareSession(skier, `Lap 0${++arrived}`, 10 - arrived);
    await route.continue();
  });
  await openAs(page, reader, "/feed");

  // The list keeps only the cards near the screen, so they are collected on the way down.
  const seen = new Set<string>();
  await expect(async () => {
    const laps = shown(page, /^Lap \d+$/);
    const onPage = await laps.allTextContents();
    expect(new Set(onPage).size).toBe(onPage.length);
    for (const title of onPage) seen.add(title);
    await laps.last().scrollIntoViewIfNeeded();
    expect(seen).toContain("Lap 45");
  }).toPass({ intervals: [100], timeout: 60_000 });
  expect([...seen]).toEqual(titles);
  expect(arrived).toBe(2);
});

test("a guest is asked to sign in", async ({ page }) => {
  await page.goto("/feed");
  await expect(shown(page, "Sign in to see your friends' sessions")).toBeVisible();
});
