import { expect, openAs } from "./support/fixtures";
import {
  comment,
  follow,
  offlineCopy,
  onServer,
  shareSession,
  test,
  writeComment,
} from "./support/social";
import { answer, button, byTestId, openTab, shown } from "./support/locators";

const relationTo = (viewer, { id }) => viewer.call("getPerson", { params: { id } });

test("search ignores case and diacritics, and shows usernames", async ({ page, newSkier }) => {
  const me = await newSkier();
  const surname = `Ö${me.id.slice(0, 8)}`;
  const namesakes = await Promise.all([newSkier(`Åsa ${surname}`), newSkier(`Åsa ${surname}`)]);
  await openAs(page, me, "/people");
  await page.getByRole("searchbox").fill(`ASA o${surname.slice(1)}`);
  for (const { username } of namesakes) await expect(shown(page, `@${username}`)).toBeVisible();
  await page.getByRole("searchbox").fill(`${surname}%`);
  await expect(shown(page, "No skiers match")).toBeVisible();
});

test("following from a skier's page shows their sessions", async ({
  page,
  newSkier,
  friends: { bjorn },
}) => {
  await openAs(page, await newSkier(), `/person/${bjorn.id}`);
  await expect(shown(page, "Follow Björn Test to see their sessions")).toBeVisible();
  await button(page, "Follow Björn Test").click();
  await expect(byTestId(page, "feed-card")).toContainText("No map until you are confirmed");
});

test("unfollowing hides their sessions at once, even offline, and then erases them", async ({
  page,
  context,
  friends: { anna, bjorn },
}) => {
  await openAs(page, anna, "/feed");
  await shown(page, "Evening laps").click();
  await expect.poll(() => offlineCopy(page)).toContain('"splits":[{');
  await page.getByRole("link", { name: "Björn Test" }).click();
  await expect(byTestId(page, "feed-card")).toHaveCount(1);
  await context.setOffline(true);
  await button(page, "Following Björn Test. Unfollow").click();
  await answer(page, "Unfollow");
  await expect(byTestId(page, "feed-card")).toHaveCount(0);
  await button(page, "Back").click();
  await button(page, "Go to the feed").click();
  await expect(shown(page, "Evening laps")).toHaveCount(0);

  await context.setOffline(false);
  await expect(shown(page, "Follow skiers to see their sessions")).toBeVisible();
  await expect.poll(() => offlineCopy(page)).not.toContain("Evening laps");
  expect((await relationTo(bjorn, anna)).followsMe).toBe(false);
});

test("a dot tells of activity, where one tap confirms a new follower", async ({
  page,
  newSkier,
  friends: { bjorn, session },
}) => {
  const cecilia = await newSkier("Cecilia Test");
  await follow(cecilia, bjorn, { confirmed: false });
  await cecilia.call("giveKudos", { params: { id: session.id } });
  await comment(cecilia, session, "Where was this?");
  await openAs(page, bjorn);
  await openTab(page, "Feed, new activity");
  await page.getByRole("link", { name: "Activity, new activity" }).click();
  await expect(byTestId(page, "activity")).toContainText([
    "Cecilia Test commented on Evening laps",
    "Cecilia Test gave kudos to Evening laps",
    "Cecilia Test started following you",
    "Anna Test started following you",
  ]);
  await expect(button(page, "Confirm Anna Test")).toHaveCount(0);
  await button(page, "Confirm Cecilia Test").click();
  await expect(button(page, "Confirm Cecilia Test")).toHaveCount(0);
  await expect.poll(async () => (await onServer(cecilia, session)).placeWithheld).toBe(false);

  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Feed", exact: true })).toBeVisible();
  const { items } = await bjorn.call("listActivity", { query: {} });
  expect(items.filter(({ unread }) => unread)).toEqual([]);
});

test("followers are confirmed and removed from their list", async ({
  page,
  newSkier,
  friends: { anna, bjorn, session },
}) => {
  const cecilia = await newSkier("Cecilia Test");
  await follow(cecilia, bjorn, { confirmed: false });
  await openAs(page, bjorn, "/people");
  await page.getByRole("link", { name: "Followers 1 new" }).click();
  await button(page, "Confirm Cecilia Test").click();
  await button(page, "Remove Anna Test").click();
  await answer(page, "Remove");
  await expect(byTestId(page, "person-row")).toContainText([/Cecilia Test.*Sees your maps/]);
  await expect(byTestId(page, "connection-state")).toHaveText("Online");
  expect((await onServer(cecilia, session)).track).not.toBeNull();
  await expect(onServer(anna, session)).rejects.toMatchObject({ code: "not_found" });
});

test("blocking hides a skier's comments, sessions and page, until they are unblocked", async ({
  page,
  newSkier,
  friends: { anna, bjorn, session },
}) => {
  const troll = await newSkier("Troll Test");
  await Promise.all([follow(troll, bjorn), follow(anna, troll)]);
  await Promise.all([comment(troll, session, "Boo"), shareSession(troll, "Troll's outing")]);
  await openAs(page, anna, "/feed");
  await shown(page, "Evening laps").click();
  await expect.poll(() => offlineCopy(page)).toContain("Boo");
  await page.getByRole("link", { name: "Troll Test" }).click();
  await button(page, "More options").click();
  await page.getByRole("button", { name: "Block" }).click();
  await answer(page, "Block");
  await expect(shown(page, "This skier is not available")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "0 comments")).toBeVisible();
  await expect(shown(page, "Boo")).toHaveCount(0);
  await expect.poll(() => offlineCopy(page)).not.toMatch(/"Boo"|Troll's outing/);

  await page.goto("/blocked");
  await button(page, "Unblock Troll Test").click();
  await expect(shown(page, "You have blocked no one")).toBeVisible();
  await expect(byTestId(page, "connection-state")).toHaveText("Online");
  expect((await relationTo(anna, troll)).followedByMe).toBe(false);
});

test("a session, a comment and a skier can be reported", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  const spam = await comment(bjorn, session, "Buy my skis");
  async function report(subject: string, subjectId: string) {
    await expect(button(page, "Send report")).toBeDisabled();
    await page.getByRole("radio", { name: "Spam" }).click();
    await page.getByLabel("Details (optional)").fill("Again");
    const [response] = await Promise.all([
      page.waitForResponse("**/api/flags"),
      button(page, "Send report").click(),
    ]);
    expect(response.status()).toBe(204);
    const sent = response.request().postDataJSON();
    expect(sent).toMatchObject({ subject, subjectId, reason: "spam", note: "Again" });
  }
  await openAs(page, anna, `/session/${session.id}`);
  await button(page, "Report session").click();
  await report("session", session.id);
  await button(page, "Report comment by Björn Test").click();
  await report("comment", spam.id);
  await page.goto(`/person/${bjorn.id}`);
  await button(page, "More options").click();
  await page.getByRole("button", { name: "Report skier" }).click();
  await report("person", bjorn.id);
});

test("markup in names, titles and comments stays text", async ({ page, newSkier }) => {
  const markup = (word: string) => `<img src=x onerror=alert(1)><b>${word}</b>`;
  const [me, other] = await Promise.all([newSkier(), newSkier(markup("name"))]);
  await follow(me, other);
  await comment(other, await shareSession(other, markup("title")), markup("theirs"));
  await openAs(page, me, "/feed");
  await shown(page, markup("title")).click();
  await writeComment(page, markup("mine"));
  for (const word of ["name", "title", "theirs", "mine"]) {
    await expect(shown(page, markup(word)).first()).toBeVisible();
  }
  await expect(page.locator("b, img[src=x]")).toHaveCount(0);
});
