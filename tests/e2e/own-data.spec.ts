import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import {
  AN_HOUR_BEHIND,
  signIn,
  signOut,
  skiAndSave,
  startSkiing,
  titlesOnServer,
  uploadSession,
} from "./support/account";
import { expect, openAs, test } from "./support/fixtures";
import { installGps } from "./support/gps";
import { button, dialog, field, openTab, shown } from "./support/locators";

/** A browser's share sheet is its download. */
async function downloaded(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent("download"), trigger.click()]);
  const data = JSON.parse(readFileSync(await download.path(), "utf8"));
  return { name: download.suggestedFilename(), data };
}

const exportButton = (page) => button(page, /Export data/);

async function confirmDeletion(page) {
  await page.getByRole("link", { name: /Delete all data/ }).click();
  await expect(button(page, "Delete all data")).toBeDisabled();
  await field(page, "Type DELETE to confirm").fill("delete ");
}

/** All that the browser holds, but for the trail catalogue, which is fetched again at once. */
const storedOnPhone = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open("files"));
    const chunks = await done(db.transaction("chunks").objectStore("chunks").getAll());
    const files = chunks.map(({ path, content }) => [path, String(content)]);
    const entries = [...Object.entries(localStorage), ...files];
    return Object.fromEntries(entries.filter(([key]) => !/^(catalogue$|trails\/)/.test(key)));
  });

const refusalOf = (call) => call.then(() => "accepted").catch(({ code }) => code);

test("acceptance check 10: Export offers a JSON file with all the user's sessions", async ({
  page,
  newSkier,
}) => {
  const [skier, friend] = [await newSkier(), await newSkier()];
  await uploadSession(skier, "From my other phone");
  await skier.call("follow", { body: { followeeId: friend.id } });
  const params = { id: (await uploadSession(friend, "Not mine")).id };
  await skier.call("addComment", { params, body: { id: randomUUID(), text: "Snyggt åkt! ⛷" } });

  const gps = await installGps(page, AN_HOUR_BEHIND);
  await openAs(page, skier);
  await skiAndSave(page, gps, "Private here");
  await page.goto("/account");
  const { name, data } = await downloaded(page, exportButton(page));

  expect(name).toMatch(/^ski-trail-\d{4}-\d\d-\d\d\.json$/);
  expect(data).toMatchObject({
    format: 1,
    partial: false,
    profile: { id: skier.id, username: skier.username },
    follows: [{ id: friend.id }],
    comments: [{ text: "Snyggt åkt! ⛷" }],
    sessions: [{ title: "Private here", visibility: "private" }, { title: "From my other phone" }],
  });
  expect(data.sessions[0].track).toHaveLength(251);
  expect(JSON.stringify(data)).not.toContain(skier.token);
});

test("an export made offline says that it is partial, and holds what is unsent", async ({
  page,
  context,
  newSkier,
}) => {
  const gps = await installGps(page, AN_HOUR_BEHIND);
  await openAs(page, await newSkier(), "/account");
  await expect(exportButton(page)).toBeVisible();
  await context.setOffline(true);
  await button(page, "Change display name").click();
  await field(page, "Display name").fill("Not sent yet");
  await button(page, "Save").click();
  await startSkiing(page, gps);
  await openTab(page, "Account");

  await exportButton(page).click();
  await expect(dialog(page)).toContainText("This export is partial");
  const { name, data } = await downloaded(page, button(page, "Export what is here"));
  expect(name).toMatch(/-partial\.json$/);
  expect(data).toMatchObject({
    partial: true,
    unsent: [{ write: { kind: "displayName", displayName: "Not sent yet" } }],
    openRecording: { state: "recording" },
  });
  expect(data.openRecording.track).toHaveLength(251);
});

test("acceptance check 11: Delete all leaves an empty guest, and nothing on the server", async ({
  page,
  api,
  newSkier,
}) => {
  const [skier, friend] = [await newSkier(), await newSkier()];
  await skier.call("follow", { body: { followeeId: friend.id } });
  await friend.call("follow", { body: { followeeId: skier.id } });
  const mine = await uploadSession(skier, "Shared and doomed");
  const params = { id: (await uploadSession(friend, "In my feed")).id };
  await skier.call("giveKudos", { params });
  await skier.call("addComment", { params, body: { id: randomUUID(), text: "Doomed too" } });

  const gps = await installGps(page, AN_HOUR_BEHIND);
  await openAs(page, skier);
  await skiAndSave(page, gps, "Private and doomed");
  await expect.poll(() => titlesOnServer(skier)).toHaveLength(2);
  await page.goto("/feed");
  await expect(shown(page, "In my feed")).toBeVisible();
  await expect.poll(async () => JSON.stringify(await storedOnPhone(page))).toContain("In my feed");
  await startSkiing(page, gps);

  await openTab(page, "Account");
  await confirmDeletion(page);
  await expect(shown(page, /Your open recording is stopped/)).toBeVisible();
  await button(page, "Delete all data").click();
  await expect(shown(page, "You are skiing as a guest")).toBeVisible();
  expect(await gps.isOn()).toBe(false);
  await openTab(page, "My sessions");
  await expect(shown(page, "No sessions yet")).toBeVisible();
  await expect(shown(page, "All data deleted")).toBeHidden();

  const stored = await storedOnPhone(page);
  expect(Object.keys(stored).filter((key) => !key.startsWith("cache/"))).toEqual([]);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${skier.id}|${friend.id}|doomed`));
  await page.goto("/record");
  await expect(button(page, "Start recording")).toBeVisible();

  const { username, password } = skier;
  expect(await refusalOf(skier.call("exportAccount", {}))).toBe("not_signed_in");
  expect(await refusalOf(api("signIn", { body: { username, password } }))).toBe(
    "wrong_credentials",
  );
  expect(await friend.call("getSession", { params })).toMatchObject({
    kudosCount: 0,
    commentCount: 0,
  });
  expect(await friend.call("exportAccount", {})).toMatchObject({ follows: [], followers: [] });
  expect((await friend.call("searchPeople", { query: { q: username } })).items).toEqual([]);
  // The server refuses a name or an id of which it has any trace.
  await api("signUp", { body: { username, password, displayName: "Someone new" } });
  await uploadSession(friend, "The same id", mine.id);
});

test("Delete all refuses offline, and survives a lost reply", async ({
  page,
  context,
  newSkier,
}) => {
  const skier = await newSkier();
  await openAs(page, skier, "/account");
  await confirmDeletion(page);
  await context.setOffline(true);
  await expect(shown(page, /You are offline, so your account cannot be deleted/)).toBeVisible();
  await expect(button(page, "Delete all data")).toBeDisabled();
  await context.setOffline(false);

  let isSignalLost = false;
  await page.route("/api/me", async (route) => {
    if (!isSignalLost && route.request().method() !== "DELETE") return route.continue();
    if (!isSignalLost) await route.fetch();
    isSignalLost = true;
    await route.abort();
  });
  await button(page, "Delete all data").click();
  await expect(shown(page, /The server did not confirm the deletion/)).toBeVisible();

  await page.unroute("/api/me");
  await page.goto("/account");
  await expect(shown(page, /Your account has been deleted/)).toBeVisible();
  await button(page, "Finish deleting").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete all data").click();
  await expect(shown(page, "You are skiing as a guest")).toBeVisible();
});

test("a guest exports only their own, and is told whose sessions Delete all takes", async ({
  page,
  context,
  newSkier,
}) => {
  const skier = await newSkier();
  const gps = await installGps(page, AN_HOUR_BEHIND);
  await openAs(page, skier);
  await skiAndSave(page, gps, "The account's");
  await expect.poll(() => titlesOnServer(skier)).toHaveLength(1);
  await page.goto("/account");
  await signOut(page);
  await skiAndSave(page, gps, "The guest's");
  await page.goto("/account");
  await expect(exportButton(page)).toBeVisible();
  await context.setOffline(true);

  const { data } = await downloaded(page, exportButton(page));
  expect(data).toMatchObject({
    partial: false,
    profile: null,
    sessions: [{ title: "The guest's", ownerId: "local" }],
  });
  expect(JSON.stringify(data)).not.toContain(skier.id);

  await confirmDeletion(page);
  await expect(
    shown(page, /also holds 1 session of an account that is not signed in/),
  ).toBeVisible();
  await button(page, "Delete all data").click();
  await expect(shown(page, "You are skiing as a guest")).toBeVisible();

  await context.setOffline(false);
  await signIn(page, skier);
  await expect(shown(page, `@${skier.username}`)).toBeVisible();
  await openTab(page, "My sessions");
  await expect(shown(page, "The account's")).toBeVisible();
  await expect(shown(page, "The guest's")).toHaveCount(0);
});
