import { readGpx, summariseTrack, writeGpx } from "@ski/shared/track";
import { readFileSync } from "node:fs";
import { expect, openAs, test } from "./support/fixtures";
import { installGps, straightRun } from "./support/gps";
import { importFile, recordSession, sessionRows, storedLogs } from "./support/sessions";
import { button, byTestId, openTab, shown } from "./support/locators";

const HOUR = 3600_000;

/** 3 km up an even slope of 60 m, just now. */
function watchFile() {
  const fixes = straightRun(3000).map((fix, i) => ({
    ...fix,
    t: Date.now() - HOUR + fix.t,
    alt: 100 + i * 0.08,
  }));
  return writeGpx({ title: "Falun Cross Country Skiing", sport: "skate", track: [fixes] });
}

test("Stop can be taken back, and leaving the summary loses nothing", async ({ page }) => {
  const gps = await installGps(page, { behindMs: HOUR });
  await page.goto("/");
  const run = straightRun(1600);
  await recordSession(page, gps, run.slice(0, 201));
  await expect(byTestId(page, "distance")).toHaveText("0.80 km");
  await page.getByLabel("Title").fill("Intervals");
  await page.getByRole("radio", { name: "Skate" }).click();

  await button(page, "Resume").click();
  await gps.play(run.slice(200));
  await button(page, "Stop").click();
  await expect.poll(() => storedLogs(page)).toMatch(/"stop".*"stop"/s);
  await page.reload();
  await expect(byTestId(page, "distance")).toHaveText("1.60 km");
  await expect(page.getByLabel("Title")).toHaveValue("Intervals");
  await button(page, "Save private").click();
  await expect(sessionRows(page)).toContainText([/Intervals.*1\.60 km.*Skate/]);

  await openTab(page, "Record");
  await expect(shown(page, "Records as skate")).toBeVisible();
});

test("a short session can be saved or discarded, but not shared", async ({ page }) => {
  const gps = await installGps(page, { behindMs: HOUR });
  await page.goto("/");
  await recordSession(page, gps, straightRun(80));
  await expect(button(page, "Share to followers")).toBeDisabled();
  await expect(shown(page, "Sessions under 100 m or 60 s cannot be shared")).toBeVisible();

  await button(page, "Discard").click();
  await button(page, "Cancel").click();
  await button(page, "Discard").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard" }).click();
  await expect(button(page, "Start recording")).toBeVisible();
  expect(await gps.isOn()).toBe(false);
  await openTab(page, "My sessions");
  await expect(shown(page, "No sessions yet")).toBeVisible();
});

test("a GPX file imports once, and exports as it came", async ({ page }) => {
  const file = watchFile();
  await page.goto("/sessions");
  await importFile(page, file);
  await expect(byTestId(page, "distance")).toHaveText("3.00 km");
  await expect(byTestId(page, "ascent")).toHaveText(/^(5[5-9]|60) m$/);
  await expect(page.getByRole("img", { name: "Kilometre 2, 4:10 per kilometre" })).toBeVisible();

  const downloading = page.waitForEvent("download");
  await button(page, /Export as GPX/).click();
  const exported = readFileSync(await (await downloading).path(), "utf8");
  expect(summariseTrack(readGpx(exported).track).distanceM).toBeCloseTo(3000, -1);

  for (const again of [file, exported]) {
    await button(page, "Back").click();
    await importFile(page, again);
    await expect(shown(page, "You already have this session")).toBeVisible();
  }
  await button(page, "Back").click();
  await expect(sessionRows(page)).toHaveCount(1);
  await expect(sessionRows(page)).not.toContainText("Falun");
  await expect(page.getByTestId("season")).toContainText("Skate3.0 km");
});

test("a file that cannot be a session says why", async ({ page }) => {
  await page.goto("/sessions");
  for (const [text, reason] of [
    [watchFile().slice(0, 5000), "cut off"],
    [watchFile().replace(/<time>.*?<\/time>/g, ""), "has no times"],
    ["time,lat,lon\n1,60,15", "is not GPX"],
  ]) {
    await importFile(page, text);
    await expect(page.getByRole("alert").filter({ visible: true })).toContainText(reason);
  }
});

test("a trim changes the shared copy, and can be undone", async ({ page, newSkier }) => {
  const skier = await newSkier();
  const onServer = async () =>
    (await skier.call("listSessionChanges", { query: {} })).items[0]?.session;
  await openAs(page, skier, "/sessions");
  await importFile(page, watchFile());
  await button(page, "Share to followers").click();

  await button(page, "Trim start or end").click();
  const end = page.getByRole("slider", { name: "End" });
  const sheetDistance = byTestId(page, "distance").last();
  await end.click();
  await expect(sheetDistance).toHaveText(/^1\.(49|50|51) km/);
  await end.dragTo(button(page, "Move end later"));
  await expect(sheetDistance).toHaveText("3.00 km");
  // 16 m a tap here.
  for (let tap = 0; tap < 10; tap++) await button(page, "Move end earlier").click();
  await button(page, "Apply trim").click();
  await expect(byTestId(page, "distance")).toHaveText("2.84 km");
  await expect.poll(async () => (await onServer())?.splits.at(-1)?.distanceM).toBeCloseTo(840, -1);

  await button(page, "Undo trim").click();
  await expect(byTestId(page, "distance")).toHaveText("3.00 km");
  await expect.poll(async () => (await onServer()).distanceM).toBeCloseTo(3000, -1);
});

test("edits and deletions carry over to a second phone", async ({ page, newPhone, newSkier }) => {
  const skier = await newSkier();
  await openAs(page, skier, "/sessions");
  await importFile(page, watchFile());
  await expect(shown(page, "Synced")).toBeVisible();

  const second = await newPhone();
  await openAs(second, skier, "/sessions");
  await sessionRows(second).click();
  await expect(shown(second, "The track stays on the phone that recorded it")).toBeVisible();
  await button(second, "Edit title and sport").click();
  await second.getByRole("textbox", { name: "Title" }).fill("Renamed <b>here</b>");
  await button(second, "Save").click();
  await expect
    .poll(async () => JSON.stringify(await skier.call("listSessionChanges", { query: {} })))
    .toContain("Renamed");

  await button(page, "Back").click();
  await expect(sessionRows(page)).toContainText(["Renamed <b>here</b>"]);
  await sessionRows(page).click();
  await button(page, "Delete session").click();
  await button(page, "Delete").click();
  await expect(shown(page, "No sessions yet")).toBeVisible();
  await expect(page.getByTestId("connection-state").filter({ visible: true }).last()).toHaveText(
    "Online",
  );

  await button(second, "Back").click();
  await expect(shown(second, "No sessions yet")).toBeVisible();
});
