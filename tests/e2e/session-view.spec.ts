import { fillSignIn } from "./support/account";
import { expect, openAs } from "./support/fixtures";
import { mapDrawn } from "./support/map";
import {
  comment,
  commentsOnServer,
  composer,
  follow,
  offlineCopy,
  test,
  writeComment,
} from "./support/social";
import { answer, button, byTestId, shown } from "./support/locators";

const pathOf = ({ id }) => `/session/${id}`;

test("a confirmed follower sees the map, trails and splits; another is told why not", async ({
  page,
  newPhone,
  newSkier,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, pathOf(session));
  const [west, south, east, north] = (await mapDrawn(page)).bounds;
  expect([west < 15.596, east > 15.604, south < 60.6, north > 60.617]).not.toContain(false);
  expect(north - south).toBeLessThan(0.05);
  await expect(shown(page, "Test loop")).toBeVisible();
  await expect(page.getByLabel("Kilometre 2, 5:00 per kilometre")).toBeVisible();

  const [newcomer, phone] = await Promise.all([newSkier(), newPhone()]);
  await follow(newcomer, bjorn, { confirmed: false });
  await openAs(phone, newcomer, pathOf(session));
  await expect(shown(phone, "once Björn Test has confirmed you")).toBeVisible();
  await expect(byTestId(phone, "distance")).toHaveText("2.00 km");
  await expect(byTestId(phone, "map")).toHaveCount(0);
  await expect(shown(phone, "Test loop")).toHaveCount(0);
});

test("a comment written offline shows at once, lands once, and is counted on the card", async ({
  page,
  context,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, "/feed");
  await button(page, "0 comments").click();
  await expect(shown(page, "No comments yet")).toBeVisible();
  await context.setOffline(true);
  await writeComment(page, "  Nice laps!  ");
  await expect(byTestId(page, "comment")).toContainText(["Nice laps!"]);
  await expect(byTestId(page, "comment")).toContainText("Waiting to send");
  await expect(byTestId(page, "comment")).toBeInViewport();
  await expect(composer(page)).toHaveValue("");

  await context.setOffline(false);
  await expect(shown(page, "Waiting to send")).toBeHidden();
  await expect(byTestId(page, "comment")).toHaveCount(1);
  expect(await commentsOnServer(bjorn, session)).toEqual(["Nice laps!"]);
  await button(page, "Back").click();
  await expect(button(page, "1 comment")).toBeVisible();
});

test("a refused comment keeps its text and says why, and the session leaves the phone", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, "/feed");
  await shown(page, "Evening laps").click();
  await expect.poll(() => offlineCopy(page)).toContain('"comments"');
  await bjorn.call("deleteSession", { params: { id: session.id } });
  await writeComment(page, "Too late");
  await expect(shown(page, "This session is not available")).toBeVisible();
  await expect(shown(page, "Too late")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Not sent. This has been removed");
  await expect.poll(() => offlineCopy(page)).not.toContain(session.id);

  await button(page, "Remove").click();
  await button(page, "Go to the feed").click();
  await expect(shown(page, "Nothing shared yet")).toBeVisible();
});

test("a new comment stays in sight under a thread that has more pages", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  for (let i = 1; i <= 22; i++) await comment(bjorn, session, `Number ${i}.`);
  await openAs(page, anna, pathOf(session));
  await writeComment(page, "The last word");
  await expect(button(page, "23 comments")).toBeVisible();
  await expect(shown(page, "Waiting to send")).toBeHidden();
  await expect(shown(page, "The last word")).toBeInViewport();

  await button(page, "Show more comments").click();
  await expect(shown(page, "Number 22.")).toBeVisible();
  await expect(shown(page, "The last word")).toHaveCount(1);
  await expect(byTestId(page, "comment").last()).toContainText("The last word");
});

test("the composer counts to 1,000, and keeps a draft for its account only", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  await openAs(page, anna, pathOf(session));
  await composer(page).fill("🎿".repeat(1001));
  await expect(shown(page, "1,001 / 1,000. Shorten it to send.")).toBeVisible();
  await expect(button(page, "Send comment")).toBeDisabled();
  await composer(page).fill("🎿".repeat(1000));
  await expect(button(page, "Send comment")).toBeEnabled();

  await composer(page).fill("Half a thou");
  await openAs(page, bjorn, pathOf(session));
  await expect(composer(page)).toHaveValue("");
  await openAs(page, anna, pathOf(session));
  await expect(composer(page)).toHaveValue("Half a thou");
});

test("the owner sees who gave kudos, cannot give any, and deletes a follower's comment", async ({
  page,
  friends: { anna, bjorn, session },
}) => {
  await anna.call("giveKudos", { params: { id: session.id } });
  await comment(anna, session, "Slow!");
  await openAs(page, bjorn, pathOf(session));
  await expect(shown(page, "Kudos: Anna Test")).toBeVisible();
  await expect(page.getByRole("button", { name: "Give kudos" })).toHaveCount(0);
  await button(page, "1 kudos").click();
  await expect(byTestId(page, "person-row")).toContainText([anna.username]);
  await button(page, "Back").click();

  await button(page, "Delete comment by Anna Test").click();
  await answer(page, "Delete");
  await expect(button(page, "0 comments")).toBeVisible();
  await expect(shown(page, "Slow!")).toHaveCount(0);
  expect(await commentsOnServer(anna, session)).toEqual([]);

  await button(page, "Edit or stop sharing").click();
  await expect(page).toHaveURL(`/my-session/${session.id}`);
});

test("a follower deletes their own comments only, also one that is still unsent", async ({
  page,
  context,
  friends: { anna, bjorn, session },
}) => {
  await comment(bjorn, session, "Cold today");
  await openAs(page, anna, pathOf(session));
  await expect(button(page, "Report comment by Björn Test")).toBeVisible();
  await expect(button(page, "Delete comment by Björn Test")).toHaveCount(0);
  await context.setOffline(true);
  await writeComment(page, "Never mind");
  await button(page, "Delete comment by Anna Test").click();
  await answer(page, "Delete");
  await expect(shown(page, "Never mind")).toHaveCount(0);
  await context.setOffline(false);
  await expect(byTestId(page, "connection-state")).toHaveText("Online");
  expect(await commentsOnServer(bjorn, session)).toEqual(["Cold today"]);
});

test("a shared link asks a guest to sign in, then opens the session", async ({
  page,
  context,
  newPhone,
  friends: { anna, bjorn, session },
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openAs(page, bjorn, pathOf(session));
  await button(page, "Share link").click();
  await expect(shown(page, "Link copied")).toBeVisible();

  const phone = await newPhone();
  await phone.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(shown(phone, "Sign in to see this session")).toBeVisible();
  await button(phone, "Sign in").click();
  await fillSignIn(phone, anna);
  await expect(phone.getByRole("heading", { name: "Evening laps" })).toBeVisible();
});

test("a link shows a stranger nothing, and a broken one says so", async ({
  page,
  newSkier,
  friends: { session },
}) => {
  await openAs(page, await newSkier(), pathOf(session));
  await expect(shown(page, "This session is not available")).toBeVisible();
  await page.goto(pathOf(session).slice(0, -5));
  await expect(shown(page, "This link is not complete")).toBeVisible();
});
