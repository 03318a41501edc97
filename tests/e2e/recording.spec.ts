import { expect, test } from "./support/fixtures";
import { FALUN, installGps, straightRun } from "./support/gps";
import { button, openTab, shown } from "./support/locators";
import { storedLogs } from "./support/sessions";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const liveBar = (page) => page.getByRole("button", { name: /Open the (recording|summary)$/ });
const figure = (page, name) => page.getByTestId(`live-${name}`);

async function startRecording(page) {
  const gps = await installGps(page, { behindMs: 3 * HOUR_MS });
  await page.goto("/record");
  await button(page, "Start recording").click();
  return gps;
}

const storedFixes = async (page) => (await storedLogs(page)).split('"lat"').length - 1;

test("acceptance check 4: one tap starts timing, and 300 m shows with a pace", async ({ page }) => {
  const gps = await startRecording(page);
  await expect(figure(page, "time")).toHaveText(/^0:0[1-9]$/);
  await expect(page.getByRole("alertdialog").or(page.getByRole("dialog"))).toHaveCount(0);

  await gps.play(straightRun(300, { metresPerSec: 1.5 }));
  await expect(figure(page, "distance")).toHaveText("0.30");
  await expect(figure(page, "pace")).toHaveText(/^11:0[67]$/);
  await button(page, "Stop").click();

  await expect(page).toHaveURL("/summary");
  await expect(page.getByTestId("distance")).toHaveText("0.30 km");
  await expect(page.getByTestId("pace")).toHaveText("11:07 /km");
  await expect.poll(gps.isOn).toBe(false);
});

test("acceptance check 12: with location denied, an explanation and no session", async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await page.goto("/record");
  await button(page, "Start recording").click();

  const explanation = page.getByRole("alertdialog", { name: "Recording needs your location" });
  await button(explanation, "Open settings").click();
  await expect(shown(page, /Allow location in your browser/)).toBeVisible();
  await expect(button(page, "Start recording")).toBeVisible();
  expect(await storedLogs(page)).toBe("");
});

test("the browser's own positions are recorded, and a withdrawn permission is said", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: FALUN.lat, longitude: FALUN.lon, accuracy: 80 });
  await page.goto("/record");
  await button(page, "Start recording").dblclick();
  await expect.poll(() => storedFixes(page)).toBeGreaterThan(0);
  await context.setGeolocation({ latitude: FALUN.lat, longitude: FALUN.lon, accuracy: 5 });
  await expect(shown(page, "GPS good")).toBeVisible();
  expect((await storedLogs(page)).match(/"format"/g)).toHaveLength(1);

  await context.clearPermissions();
  await expect(shown(page, "Location not allowed")).toBeVisible();
  await context.grantPermissions(["geolocation"]);
  await expect(shown(page, "Location not allowed")).toBeHidden();
});

test("a pause counts nothing, and other tabs and no network change nothing", async ({
  page,
  context,
}) => {
  const run = straightRun(2000);
  const gps = await startRecording(page);
  await gps.play(run.slice(0, 276));
  await expect(figure(page, "lastKm")).toHaveText("4:10");

  await button(page, "Pause").click();
  const time = await figure(page, "time").textContent();
  await gps.play(run.slice(276, 400));
  await expect(figure(page, "time")).toHaveText(time);
  await expect(figure(page, "pace")).toHaveText("–");
  await button(page, "Resume").click();

  await context.setOffline(true);
  await openTab(page, "Account");
  await gps.play(run.slice(400));
  await expect(liveBar(page)).toContainText(/Recording.*1\.50 km/);
  await page.getByRole("button", { name: /^Offline/ }).click();
  await expect(page).toHaveURL("/unsent");
  await liveBar(page).click();
  await expect(figure(page, "distance")).toBeVisible();
  await expect(figure(page, "distance")).toHaveText("1.50");
  await expect(liveBar(page)).toHaveCount(0);
});

test("GPS that is silent, weak or lost is said, here and on other tabs", async ({ page }) => {
  const gps = await startRecording(page);
  await expect(shown(page, "Waiting for GPS")).toBeVisible();
  await gps.wait(25_000);
  await expect(shown(page, /The phone has sent no position/)).toBeVisible();

  await gps.play(straightRun(40, { acc: 60 }));
  await expect(shown(page, "Weak GPS")).toBeVisible();
  await expect(figure(page, "distance")).toHaveText("0.00");

  await gps.play(straightRun(200));
  await expect(shown(page, "GPS good")).toBeVisible();
  await gps.wait(25_000);
  await expect(shown(page, "GPS lost")).toBeVisible();
  await openTab(page, "Account");
  await expect(liveBar(page)).toContainText("GPS lost");
});

test("a reload carries on by itself; after an hour the skier is asked", async ({ page }) => {
  const run = straightRun(1004);
  const gps = await startRecording(page);
  await gps.play(run.slice(0, 126));
  await expect.poll(() => storedFixes(page)).toBe(126);

  await page.reload();
  await expect(figure(page, "distance")).toHaveText("0.50");
  await gps.play(run.slice(126));
  await expect(figure(page, "distance")).toHaveText("1.00");
  await expect.poll(() => storedFixes(page)).toBe(run.length);

  await gps.wait(HOUR_MS);
  await page.goto("/account");
  await expect(shown(page, /1\.00 km in [45]:\d\d\. The app was closed/)).toBeVisible();
  expect(await gps.isOn()).toBe(false);
  await button(page, "Save").click();
  await expect(page).toHaveURL("/summary");
  await expect.poll(() => storedLogs(page)).toContain('"stop"');

  await page.goto("/account");
  await expect(liveBar(page)).toContainText("Not saved yet");
  await liveBar(page).click();
  await expect(page.getByTestId("distance")).toHaveText("1.00 km");
});

test("an interrupted session can be resumed, or discarded for good", async ({ page }) => {
  const gps = await startRecording(page);
  const pauseAndReload = async (pauses) => {
    await button(page, "Pause").click();
    await expect.poll(async () => (await storedLogs(page)).match(/pause/g)?.length).toBe(pauses);
    await page.reload();
    await expect(shown(page, "You have an unfinished session")).toBeVisible();
  };
  await gps.play(straightRun(200));
  await pauseAndReload(1);
  await button(page, "Resume").click();
  await gps.play(straightRun(100));
  await expect(figure(page, "distance")).toHaveText("0.30");

  await pauseAndReload(2);
  await button(page, "Discard").click();
  await button(page.getByRole("alertdialog"), "Discard").click();
  await expect(button(page, "Start recording")).toBeVisible();
  expect(await storedLogs(page)).toBe("");
  expect(await gps.isOn()).toBe(false);
});

test("the simulated ski goes round the sample loop with no permission and no future times", async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await page.goto("/record");
  await button(page, "Simulate a ski").click();
  await expect(shown(page, /^Simulated ski/)).toBeVisible();
  await expect(figure(page, "lastKm")).toHaveText(/^[345]:\d\d$/, { timeout: MINUTE_MS });
  await button(page, "Stop").click();

  await expect(page).toHaveURL("/summary");
  await expect(shown(page, /Sample .* loop/).first()).toBeVisible();
  const times = [...(await storedLogs(page)).matchAll(/"t":(\d+)/g)].map(([, t]) => Number(t));
  expect(times.length).toBeGreaterThan(200);
  expect(Math.max(...times)).toBeLessThanOrEqual(Date.now());
});

test("a server without samples offers no simulated ski", async ({ page }) => {
  await page.route("**/api/health", (route) => route.fulfill({ json: { status: "ok" } }));
  await Promise.all([page.waitForResponse("**/api/health"), page.goto("/record")]);
  await expect(button(page, "Start recording")).toBeVisible();
  await expect(button(page, "Simulate a ski")).toHaveCount(0);
});

test("a double tap is one tap, and does not reach what the first brought up", async ({ page }) => {
  const gps = await startRecording(page);
  await gps.play(straightRun(300));
  await button(page, "Pause").dblclick();
  await expect(button(page, "Resume")).toBeVisible();

  // The lower edge of Stop is where the summary has Share.
  const { width, height } = await button(page, "Stop").boundingBox();
  await button(page, "Stop").dblclick({ position: { x: width / 2, y: height - 2 } });
  await expect(button(page, "Share to followers")).toBeEnabled();
  await expect(page).toHaveURL("/summary");
});

test("a question goes with the screen that asked it", async ({ page }) => {
  await startRecording(page);
  await button(page, "Stop").click();
  await button(page, "Discard").click();
  await page.goBack();
  await expect(page.getByRole("alertdialog")).toHaveCount(0);
  await expect(shown(page, "Your session is not saved yet")).toBeVisible();
});

test("the summary's address leads back to a session that is still running", async ({ page }) => {
  await startRecording(page);
  await button(page, "Stop").click();
  await button(page, "Resume").click();
  await expect(button(page, "Pause")).toBeVisible();
  await page.goForward();
  await button(page, "Open the recording").click();
  await expect(button(page, "Pause")).toBeVisible();
});
