import AxeBuilder from "@axe-core/playwright";
import { randomUUID } from "node:crypto";
import {
  AN_HOUR_BEHIND,
  fillSignIn,
  signIn,
  signOut,
  skiAndSave,
  startSkiing,
  titlesOnServer,
  uploadSession,
} from "./support/account";
import { expect, openAs, test } from "./support/fixtures";
import { installGps } from "./support/gps";
import { answer, button, dialog, field, openTab, shown } from "./support/locators";

async function rename(page, name) {
  await button(page, "Change display name").click();
  await field(page, "Display name").fill(name);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

test("a new skier signs up, forgets the password and recovers with the code", async ({
  page,
  newSkier,
}) => {
  const taken = await newSkier();
  const username = `åsa-${randomUUID().slice(0, 8)}`;
  await page.goto("/account");
  await button(page, "Create account").click();
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toHaveCount(3);

  await field(page, "Display name").fill("Åsa Öberg");
  await fillSignIn(page, { username: taken.username, password: "first password" });
  await expect(shown(page, "That username is taken.")).toBeVisible();
  await field(page, "Username").fill(` ${username.toUpperCase()} `);
  await button(page, "Create account").click();
  const code = await page.getByTestId("recovery-code").innerText();
  await expect(button(page, "Back")).toHaveCount(0);
  await button(page, "I have saved it").click();
  await expect(page.getByRole("heading", { name: "Åsa Öberg" })).toBeVisible();
  await expect(shown(page, `@${username}`)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);

  await signOut(page);
  await signIn(page, { username, password: "not the password" });
  await expect(shown(page, "That username and password do not match.")).toBeVisible();
  await button(page, "Forgot your password?").click();
  await expect(field(page, "Username")).toHaveValue(username);
  await field(page, "Recovery code").fill("AAAA-BBBB");
  await field(page, "New password").fill("second password");
  await button(page, "Set new password").click();
  await expect(shown(page, "That username and recovery code do not match.")).toBeVisible();
  await field(page, "Recovery code").fill(code.toLowerCase().replaceAll("-", " "));
  await button(page, "Set new password").click();
  await expect(shown(page, /Your old code no longer works/)).toBeVisible();
  await expect(page.getByTestId("recovery-code")).not.toHaveText(code);
  await button(page, "I have saved it").click();

  await expect(shown(page, `@${username}`)).toBeVisible();
  await page.reload();
  await expect(shown(page, `@${username}`)).toBeVisible();
});

test("a sign-up whose reply is lost leads to signing in, and to a new recovery code", async ({
  page,
  api,
}) => {
  const skier = { username: `test-${randomUUID().slice(0, 8)}`, password: "first password" };
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route("**/auth/sign-up", loseReply, { times: 1 });
  await page.goto("/account");
  await button(page, "Create account").click();
  await field(page, "Display name").fill("Åsa Öberg");
  await fillSignIn(page, skier);
  await expect(shown(page, /The server cannot be reached/)).toBeVisible();
  await button(page, "Create account").click();
  await expect(shown(page, /Sign in with the same password/)).toBeVisible();
  await button(page, "I already have an account").click();
  await fillSignIn(page, skier);

  await page.getByRole("link", { name: "Get a new recovery code" }).click();
  await field(page, "Password").fill(skier.password);
  await button(page, "Get a new recovery code").click();
  const recoveryCode = await page.getByTestId("recovery-code").innerText();
  await button(page, "I have saved it").click();
  await expect(shown(page, `@${skier.username}`)).toBeVisible();
  const body = { username: skier.username, recoveryCode, newPassword: "second password" };
  expect((await api("recover", { body })).user.displayName).toBe("Åsa Öberg");
});

test("a screen that needs an account says why, and is returned to", async ({ page, newSkier }) => {
  const [skier, friend] = [await newSkier(), await newSkier()];
  await skier.call("follow", { body: { followeeId: friend.id } });
  const { id } = await uploadSession(friend, "Behind a link");
  await page.goto(`/session/${id}`);
  await button(page, "Sign in").click();
  await expect(field(page, "Username")).toBeVisible();
  await expect(shown(page, "Sign in to see this session")).toBeVisible();
  await button(page, "Back").click();

  await signIn(page, skier);
  await expect(shown(page, "Behind a link").first()).toBeVisible();
  await expect(page).toHaveURL(`/session/${id}`);
});

test("a sample account is one tap away", async ({ page, api }) => {
  const [{ username }] = (await api("health", {})).samples.accounts;
  await page.goto("/account");
  await button(page, "Sign in").click();
  await button(page, `Sign in as ${username}`).click();
  await expect(shown(page, `@${username}`)).toBeVisible();
});

test("guest sessions are uploaded only on a yes", async ({ page, newSkier }) => {
  const skier = await newSkier();
  const gps = await installGps(page, AN_HOUR_BEHIND);
  await page.goto("/");
  await skiAndSave(page, gps, "As a guest");
  await page.goto("/account");
  await signIn(page, skier);
  await expect(dialog(page)).toContainText("Add 1 session to your account?");
  await button(page, "Not now").click();

  // Once a later write has landed, an upload would have too.
  await rename(page, "Not yet");
  await expect(shown(page, "Online")).toBeVisible();
  expect(await titlesOnServer(skier)).toEqual([]);

  await button(page, "Add to my account").click();
  await answer(page, "Add to my account");
  await expect.poll(() => titlesOnServer(skier)).toEqual(["As a guest"]);
  await expect(button(page, "Add to my account")).toHaveCount(0);
});

test("signing out offline keeps unsent changes for that account alone", async ({
  page,
  context,
  newSkier,
}) => {
  const [first, other] = [await newSkier(), await newSkier()];
  await openAs(page, first, "/account");
  await expect(shown(page, `@${first.username}`)).toBeVisible();
  await context.setOffline(true);
  await rename(page, "Renamed offline");
  await expect(shown(page, "Waiting to send")).toBeVisible();
  await button(page, /1 waiting/).click();
  await expect(page.getByTestId("unsent-item")).toContainText("New display nameRenamed offline");
  await button(page, "Back").click();

  await button(page, "Sign out").click();
  await expect(dialog(page)).toContainText("1 change has not been sent");
  await answer(page, "Sign out");
  await expect(button(page, "Offline")).toBeVisible();

  await context.setOffline(false);
  await signIn(page, other);
  await expect(page.getByRole("heading", { name: other.displayName })).toBeVisible();
  await button(page, "Online").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();
  await button(page, "Back").click();
  await signOut(page);
  expect((await first.call("getAccount", {})).displayName).toBe(first.displayName);

  await signIn(page, first);
  await expect(page.getByRole("heading", { name: "Renamed offline" })).toBeVisible();
  await expect(button(page, "Online")).toBeVisible();
  expect((await first.call("getAccount", {})).displayName).toBe("Renamed offline");
  expect((await other.call("getAccount", {})).displayName).toBe(other.displayName);
});

test("a new password signs the other phone out, which keeps its changes", async ({
  page,
  newPhone,
  newSkier,
}) => {
  const skier = await newSkier();
  const old = await newPhone();
  await openAs(old, skier, "/account");
  await expect(shown(old, `@${skier.username}`)).toBeVisible();
  await old.context().setOffline(true);
  await rename(old, "From the old phone");

  await page.goto("/account");
  await signIn(page, skier);
  await page.getByRole("link", { name: "Change password" }).click();
  await field(page, "Current password").fill("not the password");
  await field(page, "New password").fill("a brand new password");
  await button(page, "Change password").click();
  await expect(shown(page, "That is not your current password.")).toBeVisible();
  await field(page, "Current password").fill(skier.password);
  await button(page, "Change password").click();
  await expect(shown(page, "Password changed")).toBeVisible();

  await old.context().setOffline(false);
  await expect(button(old, "Signed out")).toBeVisible();
  await button(old, "Sign in again").click();
  await expect(field(old, "Username")).toHaveValue(skier.username);
  await fillSignIn(old, { ...skier, password: "a brand new password" });
  await expect(button(old, "Online")).toBeVisible();

  // Showing the tab reads the account again.
  await openTab(page, "Feed");
  await openTab(page, "Account");
  await expect(page.getByRole("heading", { name: "From the old phone" })).toBeVisible();
});

test("the account cannot change under an open recording", async ({ page, newSkier }) => {
  const [skier, other] = [await newSkier(), await newSkier()];
  const gps = await installGps(page, AN_HOUR_BEHIND);
  await openAs(page, skier);
  await startSkiing(page, gps);
  await openTab(page, "Account");
  await button(page, "Sign out").click();
  const refusal = /Save or discard your recording first/;
  await expect(page.getByRole("status").getByText(refusal)).toBeVisible();

  await skier.call("signOut", {});
  await openTab(page, "Record");
  await openTab(page, "Account");
  await button(page, "Sign in again").click();
  await fillSignIn(page, other);
  await expect(page.getByRole("alert").getByText(refusal)).toBeVisible();
  await fillSignIn(page, skier);
  await expect(button(page, "Online")).toBeVisible();
  await expect(shown(page, `@${skier.username}`)).toBeVisible();
  expect(await gps.isOn()).toBe(true);
});

test("a refused change shows its reason, and can be sent again or removed", async ({
  page,
  newSkier,
}) => {
  const skier = await newSkier();
  await openAs(page, skier, "/account");
  await page.route("/api/me", (route) =>
    route.request().method() === "PATCH"
      ? route.fulfill({ status: 422, json: { code: "invalid", message: "No" } })
      : route.continue(),
  );
  for (const way of ["Remove", "Send again"]) {
    await button(page, "Change display name").click();
    await field(page, "Display name").fill(`Then ${way}`);
    await button(page, "Save").click();
    await button(page, "1 not sent").click();
    await expect(page.getByTestId("unsent-item")).toContainText("The server did not accept this.");
    if (way === "Send again") await page.unroute("/api/me");
    await button(page, way).click();
    await expect(shown(page, "Everything is sent")).toBeVisible();
    await button(page, "Back").click();
  }
  await expect(page.getByRole("heading", { name: "Then Send again" })).toBeVisible();
});

test("the account screens pass an accessibility scan", async ({ page, newSkier }) => {
  const scan = async () => {
    await expect(button(page, "Online")).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze();
    expect(violations.map(({ id, nodes }) => `${page.url()} ${id} ${nodes[0].html}`)).toEqual([]);
  };
  for (const path of ["/account", "/sign-in", "/sign-up", "/recover"]) {
    await page.goto(path);
    await scan();
  }
  await openAs(page, await newSkier());
  for (const path of ["/account", "/password", "/delete-all", "/unsent"]) {
    await page.goto(path);
    await scan();
  }
});
