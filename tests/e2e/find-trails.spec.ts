import { expect, test } from "./support/fixtures";
import { FALUN } from "./support/gps";
import { mapDrawn, pressMapAt } from "./support/map";
import {
  goToFacility,
  pressMarkAt,
  searchField,
  searchFor,
  TEST_COUNTY,
  trailsCopied,
} from "./support/trails";
import { buttonWith, shown } from "./support/locators";

const standingAt = ({ lat, lon }) => ({
  permissions: ["geolocation"],
  geolocation: { latitude: lat, longitude: lon },
});
const middleOf = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];

test("acceptance check 1: searching Falun lists its facilities with town and county", async ({
  page,
}) => {
  await page.goto("/");
  await searchFor(page, "Falun");
  await expect(buttonWith(page, /FalunBorlängespåret.*Falun · Dalarnas län/)).toBeVisible();
  expect(await buttonWith(page, /Falun · Dalarnas län/).count()).toBeGreaterThan(3);
});

test("search ignores case and accents, and tells no match from not covered", async ({ page }) => {
  await page.goto("/search");
  for (const [typed, answer] of [
    ["falun", "Falun · Dalarnas län"],
    ["OSTERSUND", "Östersund · Jämtlands län"],
    ["Malmö", "Not covered yet"],
    ["qqqq", "No trails match"],
  ]) {
    await searchField(page).fill(typed);
    await expect(shown(page, answer).first()).toBeVisible();
  }
});

test("a result centres the map, lists its pins, and is remembered with the view", async ({
  page,
  api,
}) => {
  const { items } = await api("searchFacilities", { query: { q: "FalunBorlängespåret" } });
  const [lon, lat] = items[0].center.coordinates;
  const isOnFacility = async () => {
    const { center, zoom } = await mapDrawn(page);
    return zoom > 11 && Math.hypot(center[0] - lon, center[1] - lat) < 0.02;
  };
  await page.goto("/");
  const card = await goToFacility(page, "FalunBorlängespåret");
  await expect.poll(isOnFacility).toBe(true);

  await card.getByRole("button", { name: /Järnhatt Kråkmyra.*1.6 km · Line not known/ }).click();
  await expect(page.getByRole("heading", { name: "Järnhatt Kråkmyra" })).toBeVisible();
  await expect(shown(page, "FalunBorlängespåret, Falun")).toBeVisible();
  await expect(shown(page, "This trail's line is not known")).toBeVisible();

  await page.goto("/");
  await expect.poll(isOnFacility).toBe(true);
  await buttonWith(page, "Search town or facility").click();
  await expect(page.getByRole("heading", { name: "Recent searches" })).toBeVisible();
  await buttonWith(page, "FalunBorlängespåret").click();
  await expect(searchField(page)).toHaveValue("FalunBorlängespåret");
});

test("far out, a tap on a facility's pin opens its card", async ({ page, api }) => {
  const { location } = await api("getTrail", { params: { id: "sample-short" } });
  await page.goto("/");
  await trailsCopied(page);
  // Each tap on a crowd of pins goes closer, until one is alone or lines are drawn.
  const wholeCountry = await mapDrawn(page);
  await pressMapAt(page, location.coordinates);
  await expect.poll(async () => (await mapDrawn(page)).zoom).toBeGreaterThan(wholeCountry.zoom + 1);

  const camera = { bounds: [14, 60, 15, 62], center: location.coordinates, zoom: 9.9 };
  await page.goto("/api/health");
  await page.evaluate(
    (camera) => localStorage.setItem("map-view", JSON.stringify({ state: { camera }, version: 1 })),
    camera,
  );
  await page.goto("/");
  await pressMarkAt(page, location.coordinates);
  await expect(page.getByRole("region", { name: "Sample ski stadium" })).toBeVisible();
});

test("a shared corridor offers a choice of trails, and parking offers directions", async ({
  page,
  api,
}) => {
  const { geometry } = await api("getTrail", { params: { id: "sample-short" } });
  const { items } = await api("searchFacilities", { query: { q: "Sample ski stadium" } });
  const parking = items[0].parking[0].location.coordinates;
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await page.goto("/");
  await goToFacility(page, "Sample ski stadium");

  await pressMarkAt(page, geometry.coordinates[Math.floor(geometry.coordinates.length / 5)]);
  const chooser = page.getByRole("dialog", { name: "Choose a trail" });
  await expect(chooser.getByRole("button", { name: /Sample ski stadium, Orsa/ })).toHaveCount(3);
  await chooser.getByText("Sample ridge loop").click();
  await expect(page).toHaveURL(/trail\/sample-ridge$/);
  await expect(shown(page, "Medium")).toBeVisible();

  await buttonWith(page, "Back").click();
  await pressMapAt(page, parking);
  await page.getByRole("dialog", { name: "Sample car park" }).getByText("Directions").click();
  expect(await page.evaluate(() => window.opened)).toContain(`${parking[1]},${parking[0]}`);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("offline, search and trails come from the phone and say how old they are", async ({
  page,
  context,
}) => {
  const grooming = page.waitForResponse("**/api/grooming");
  await page.goto("/");
  await grooming;
  await trailsCopied(page);
  await context.setOffline(true);

  await searchFor(page, "qqqq");
  await expect(shown(page, "No trails match")).toBeVisible();
  await searchField(page).fill("orsa");
  await expect(shown(page, "Saved on this phone, updated")).not.toHaveCount(0);
  await buttonWith(page, "Sample ski stadium").click();
  await buttonWith(page, "Sample long loop").click();
  await expect(page.getByRole("heading", { name: "Sample long loop" })).toBeVisible();
  await expect(shown(page, /^Groomed .* – |^No grooming known/).last()).toBeVisible();
  await expect(shown(page, "Saved on this phone, updated")).toBeVisible();
});

test("after a restart with no server, the trails are still there", async ({ page }) => {
  await page.goto("/");
  await trailsCopied(page);
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await goToFacility(page, "Sample ski stadium");
  await buttonWith(page, "Sample short loop").click();
  await expect(shown(page, "Easy")).toBeVisible();
});

test("the phone asks for the same things wherever the user stands", async ({ newPhone }) => {
  async function requestsFrom(place) {
    const page = await newPhone(standingAt(place));
    const asked = new Set<string>();
    page.on("request", (request) => {
      // Another test may add its county at any moment.
      const url = decodeURIComponent(request.url());
      if (!url.includes("/api/") || url.includes(TEST_COUNTY)) return;
      asked.add(`${request.method()} ${url} ${request.postData()}`);
    });
    await page.goto("/");
    await buttonWith(page, "Show my position").click();
    await expect
      .poll(async () => middleOf((await mapDrawn(page)).bounds)[0])
      .toBeCloseTo(place.lon, 2);
    await trailsCopied(page);
    await page.getByRole("radio", { name: "Rollerski" }).click();
    await expect(shown(page, /km away$/)).toBeVisible();
    await buttonWith(page, "Skip").click();
    await searchFor(page, "Östersund");
    await expect(buttonWith(page, /Jämtlands län.*\d km$/).first()).toBeVisible();
    await expect.poll(() => [...asked].some((each) => each.includes("/facilities"))).toBe(true);
    return [...asked];
  }
  const inFalun = await requestsFrom(FALUN);
  const inKiruna = await requestsFrom({ lat: 67.8558, lon: 20.2253 });
  const counties = (requests) => requests.filter((each) => each.includes("/trails?"));
  expect(counties(inFalun)).toHaveLength(2 * 17);
  expect(counties(inKiruna)).toEqual(counties(inFalun));
  expect(inKiruna.sort()).toEqual(inFalun.sort());
});
