import { metresBetween, trackFromText } from "@ski/shared/track";
import { execFileSync } from "node:child_process";
import { hasReferenceData, referencePath } from "../reference-data";
import { expect, openAs, test } from "./support/fixtures";
import { FALUN, fixesOfGpx, installGps, straightRun } from "./support/gps";
import { recordSession, sessionRows } from "./support/sessions";
import { button, byTestId, shown } from "./support/locators";

const HOURS = 3600_000;

async function onlySession(skier) {
  const changes = async () => (await skier.call("listSessionChanges", { query: {} })).items;
  await expect.poll(changes).toHaveLength(1);
  return (await changes())[0].session;
}

test("a real ski session is recorded, shared, and gets kudos and a comment", async ({
  page,
  newPhone,
  newSkier,
}) => {
  test.skip(!hasReferenceData, "needs the reference recordings");
  const file = referencePath("tracks/ski-bv-classic.gpx");
  const replay = JSON.parse(execFileSync("bun", ["scripts/replay.ts", file], { encoding: "utf8" }));
  const distance = `${(replay.distanceM / 1000).toFixed(2)} km`;
  const [skier, friend] = [await newSkier(), await newSkier()];
  await friend.call("follow", { body: { followeeId: skier.id } });

  const gps = await installGps(page, { behindMs: 2 * HOURS });
  await openAs(page, skier);
  await recordSession(page, gps, fixesOfGpx(file));
  await expect(byTestId(page, "distance")).toHaveText(distance);
  await page.getByLabel("Title").fill("Round the Bulkley Valley");
  await expect(shown(page, `Sharing lets ${friend.displayName} see your maps`)).toBeVisible();
  await button(page, "Share to followers").click();
  await expect(sessionRows(page)).toContainText([distance]);
  await expect(sessionRows(page)).toContainText(["Synced"]);
  const session = await onlySession(skier);
  expect(session.distanceM).toBeCloseTo(replay.distanceM, -1);

  const theirs = await newPhone();
  await openAs(theirs, friend, "/feed");
  await expect(byTestId(theirs, "distance")).toHaveText(distance);
  await expect(byTestId(theirs, "trace")).toBeVisible();
  await button(theirs, "Give kudos, 0 so far").click();
  await shown(theirs, "Round the Bulkley Valley").click();
  await theirs.getByLabel("Write a comment").fill("Fint före!");
  await button(theirs, "Send comment").click();
  await expect
    .poll(() => skier.call("getSession", { params: { id: session.id } }))
    .toMatchObject({ kudosCount: 1, commentCount: 1 });

  await sessionRows(page).click();
  await button(page, "Kudos and comments").click();
  await expect(shown(page, "Fint före!")).toBeVisible();
  await expect(shown(page, `Kudos: ${friend.displayName}`)).toBeVisible();
});

test("a private recording sends no coordinate, trail or place", async ({ page, api, newSkier }) => {
  const trail = await api("getTrail", {
    params: { id: (await api("health", {})).samples.trailId },
  });
  const [lon, lat] = trail.location.coordinates;
  const skier = await newSkier();
  const gps = await installGps(page, { behindMs: HOURS });
  const requests = [];
  page.on("request", (request) =>
    requests.push({ url: decodeURIComponent(request.url()), body: request.postData() ?? "" }),
  );

  await openAs(page, skier);
  let t = 0;
  const lap = trail.geometry.coordinates.map(([lon, lat], i, all) => {
    const [before] = all.slice(Math.max(0, i - 1));
    return {
      lat,
      lon,
      t: (t +=
        1 + Math.round(250 * metresBetween({ lon: before[0], lat: before[1] }, { lat, lon }))),
    };
  });
  await recordSession(page, gps, lap);
  await expect(shown(page, trail.name).first()).toBeVisible();
  await button(page, "Save private").click();
  await expect(sessionRows(page)).toContainText(["Synced"]);
  await sessionRows(page).click();
  await expect(shown(page, "Its track and trails stay on this phone")).toBeVisible();

  const bodies = requests
    .filter(({ body }) => body)
    .map(({ body }) => Object.keys(JSON.parse(body)).sort().join(" "));
  expect(bodies).toEqual([
    "distanceM editedAt elapsedSec id movingSec sharesNow sport startedAt title visibility",
  ]);

  // Every phone fetches every county, wherever it is, so those requests say nothing of this one.
  const isCounty = ({ url }) => url.includes("/api/trails?county=");
  const counties = (await api("listCounties", {})).items.map(({ name }) => name);
  const asked = () =>
    requests.filter(isCounty).map(({ url }) => new URL(url).searchParams.get("county"));
  await expect.poll(asked).toEqual(expect.arrayContaining(counties));
  const sent = JSON.stringify(
    requests.filter((request) => request.url.includes("/api/") && !isCounty(request)),
  );
  const cut = (degrees) => String(degrees).slice(0, 6);
  for (const secret of [
    cut(lat),
    cut(lon),
    trail.id,
    trail.name,
    trail.facilityName,
    trail.town,
    trail.county,
  ]) {
    expect(sent).not.toContain(secret);
  }
});

test("a guest saves, signs up, and shares with the ends hidden until they say otherwise", async ({
  page,
  api,
}) => {
  const gps = await installGps(page, { behindMs: HOURS });
  await page.goto("/");
  await recordSession(page, gps, straightRun(2000));
  await button(page, "Save private").click();
  await expect(sessionRows(page)).toContainText(["On this phone"]);

  await sessionRows(page).click();
  await button(page, "Share to followers").click();
  await button(page, "New here? Create an account").click();
  const body = { username: `test-${Date.now().toString(36)}`, password: "a long test password" };
  await page.getByLabel("Display name").fill("Test skier");
  await page.getByLabel("Username").fill(body.username);
  await page.getByLabel("Password", { exact: true }).fill(body.password);
  await button(page, "Create account").click();
  await button(page, /I have saved it/).click();
  await page.getByRole("alertdialog").getByRole("button").last().click();
  await button(page, "Share to followers").click();

  const { token } = await api("signIn", { body });
  const skier = { call: (name, input) => api(name, input, { token }) };
  const { id } = await onlySession(skier);
  const hiddenM = async () => {
    const { track } = await skier.call("getSession", { params: { id } });
    return track && metresBetween(FALUN, trackFromText(track)[0][0]);
  };
  expect(await hiddenM()).toBeGreaterThan(200);

  await page.getByRole("switch", { name: /Show start and finish/ }).click();
  await expect.poll(hiddenM).toBeLessThan(1);
  await button(page, "Make private").click();
  await expect.poll(hiddenM).toBeNull();
});

test("a new follower who is left out gets totals but no map", async ({ page, newSkier }) => {
  const [skier, friend, stranger] = [await newSkier(), await newSkier(), await newSkier()];
  for (const { call } of [friend, stranger])
    await call("follow", { body: { followeeId: skier.id } });
  const gps = await installGps(page, { behindMs: HOURS });
  await openAs(page, skier);
  await recordSession(page, gps, straightRun(2000));

  await shown(page, /Sharing lets/).click();
  await page.getByRole("checkbox", { name: stranger.displayName }).click();
  await button(page, "Done").click();
  await expect(shown(page, "1 new follower gets no map")).toBeVisible();
  await button(page, "Share to followers").click();

  const cardOf = async ({ call }) => (await call("getFeed", { query: {} })).items[0];
  await expect.poll(() => cardOf(friend)).toMatchObject({ preview: expect.any(String) });
  expect(await cardOf(stranger)).toMatchObject({ preview: null, placeWithheld: true });
});
