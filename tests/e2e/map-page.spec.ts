// The map page and its web host alone, without the app around them.
import { GROUND_COLOURS, TRACE_COLOURS, TRAIL_LINES } from "../../packages/map/src/look";
import { expect, test } from "./support/fixtures";
import { colourOnMap, mapDrawn, pointOnMap, pressMapAt } from "./support/map";
import { openStage } from "./support/mapStage";

const { ground, water, abroad } = GROUND_COLOURS.light;
const { trace } = TRACE_COLOURS.light;

/** A place in Canada, far from the basemap, and points about `east` and `north` pixels from it. */
const at = (east, north = 0) => [-127.2 + east * 0.0000429, 54.75 + north * 0.0000248];
const view = { center: at(0), zoom: 15 };
const point = (coordinates) => ({ type: "Point", coordinates });
const line = (id, north, label = id) => ({
  id,
  label,
  geometry: { type: "LineString", coordinates: [at(-150, north), at(150, north)] },
  location: point(at(-150, north)),
  tone: "fresh",
});

const show = (page, props) => page.evaluate((props) => window.stage.show(props), props);
const events = (page) => page.evaluate(() => window.stage.events);
const extend = (page, points, startsSegment) =>
  page.evaluate(
    (args) => window.stage.handle.current.extendTrace(...args),
    [points, startsSegment],
  );

test.beforeEach(({ page, baseURL }) => openStage(page, `${baseURL}/stage`));

test("shows Sweden at first, with its lakes, and plain ground far from it", async ({ page }) => {
  await show(page, {});
  await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
  expect(await colourOnMap(page, [19.5, 62])).toBe(water);

  await show(page, { view: { center: [13.5, 59], zoom: 10 } });
  expect(await colourOnMap(page, [13.5, 59.05])).toBe(water);
  await show(page, { view: { ...view, zoom: 6 } });
  expect(await colourOnMap(page, [-124, 57.5])).toBe(abroad);
  await show(page, { view });
  expect(await colourOnMap(page, at(0))).toBe(ground);
  await show(page, { scheme: "dark" });
  expect(await colourOnMap(page, at(0))).toBe(GROUND_COLOURS.dark.ground);
});

test("draws trails while the basemap cannot be read, and the basemap once it can", async ({
  page,
}) => {
  const lake = [13.5, 59.05];
  await page.evaluate(() =>
    window.stage.show({ readTiles: () => Promise.reject(new Error("Offline")) }),
  );
  const pin = { ...line("pin", 0), geometry: null, location: point([13.5, 59]) };
  await show(page, { view: { center: [13.5, 59], zoom: 10 }, trails: [pin] });
  expect(await colourOnMap(page, [13.5, 59])).toBe(TRAIL_LINES.fresh.colour);
  expect(await colourOnMap(page, lake)).toBe(ground);

  await page.evaluate(() => window.stage.show({ readTiles: window.stage.readTiles }));
  await expect.poll(() => colourOnMap(page, lake), { timeout: 40_000 }).toBe(water);
});

test("a press gives the trails near it, nearest first, or the parking on it", async ({ page }) => {
  const parking = [{ id: "car park", location: point(at(100, 5)) }];
  await show(page, { view, parking, trails: [line("far", 0), line("near", 12), line("off", 80)] });
  await pressMapAt(page, at(0, 24));
  await expect.poll(() => events(page)).toEqual([{ trails: ["near", "far"] }]);
  await pressMapAt(page, at(100, 0));
  await expect.poll(async () => (await events(page))[1]).toEqual({ parking: "car park" });

  await show(page, { trails: [line("off", 80)] });
  expect(await colourOnMap(page, at(-80, 12))).toBe(ground);
  expect(await colourOnMap(page, at(-80, 80))).toBe(TRAIL_LINES.fresh.colour);
  await show(page, { trails: [] });
  expect(await colourOnMap(page, at(-80, 80))).toBe(ground);
});

test("zoomed far out, a line is a pin that can be pressed", async ({ page }) => {
  await show(page, { view: { ...view, zoom: 8 }, trails: [line("loop", 0)] });
  expect(await colourOnMap(page, at(-150))).toBe(TRAIL_LINES.fresh.colour);
  await pressMapAt(page, at(-150));
  await expect.poll(() => events(page)).toEqual([{ trails: ["loop"] }]);
});

test("a label with markup in it stays text", async ({ page }) => {
  await show(page, { view, trails: [line("a", 0, `</script><img src=x><b>"'\u2028\\`)] });
  expect(await colourOnMap(page, at(-80))).toBe(TRAIL_LINES.fresh.colour);
  await expect(page.frameLocator("iframe").locator("img, b, a")).toHaveCount(0);
});

test("a finished trace is not joined across a break, and goes when it is replaced", async ({
  page,
}) => {
  const segments = [-150, 50].map((east) => [at(east), at(east + 100)]);
  await show(page, { view, trace: segments });
  expect(await colourOnMap(page, at(-100))).toBe(trace);
  expect(await colourOnMap(page, at(0))).toBe(ground);
  expect(await colourOnMap(page, at(100))).toBe(trace);

  await show(page, { trace: segments.slice(1) });
  expect(await colourOnMap(page, at(-100))).toBe(ground);
  await show(page, { trace: [] });
  expect(await colourOnMap(page, at(100))).toBe(ground);
  await show(page, { trace: [[at(9000), at(9100)]] });
  expect(await colourOnMap(page, at(100))).toBe(ground);
});

test("a live trace grows, keeps its breaks, and survives a restart of the page", async ({
  page,
}) => {
  await show(page, { view });
  for (const [east, startsSegment] of [
    [-150, true],
    [-50, false],
    [50, true],
    [150, false],
  ]) {
    await extend(page, [at(east)], startsSegment);
    await mapDrawn(page);
  }
  const colours = async () => [
    await colourOnMap(page, at(-100)),
    await colourOnMap(page, at(0)),
    await colourOnMap(page, at(100)),
  ];
  expect(await colours()).toEqual([trace, ground, trace]);

  await page.locator("iframe").evaluate(async (frame) => {
    frame.setAttribute("srcdoc", frame.srcdoc);
    await new Promise((resolve) => (frame.onload = resolve));
  });
  expect(await colours()).toEqual([trace, ground, trace]);

  await page.evaluate(() => window.stage.handle.current.resetTrace());
  expect(await colours()).toEqual([ground, ground, ground]);
});

test("follows the position, clear of the insets, until the user pans", async ({ page }) => {
  await show(page, { follow: true, position: at(0), insets: { bottom: 244 } });
  await show(page, { position: at(500) });
  const { x, y } = await pointOnMap(page, at(500));
  expect([Math.round(x), Math.round(y), (await mapDrawn(page)).zoom]).toEqual([195, 300, 15]);

  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 5 });
  await page.mouse.up();
  const { center } = await mapDrawn(page);
  await show(page, { position: at(900) });
  expect((await mapDrawn(page)).center).toEqual(center);
  expect(await events(page)).toEqual(["followEnded"]);
});

test("fits bounds again when its frame changes, and ignores touches when told to", async ({
  page,
}) => {
  const bounds = [...at(-600, -100), ...at(600, 100)];
  await show(page, { view: { bounds, padding: 20 }, interactive: false });
  await page.setViewportSize({ width: 300, height: 400 });
  await expect.poll(async () => Math.round((await pointOnMap(page, at(600))).x)).toBe(280);
  expect(await page.evaluate(() => document.elementFromPoint(150, 200).tagName)).not.toBe("IFRAME");
});

test("hears a message the way that each phone's WebView delivers it", async ({ page }) => {
  await show(page, { view });
  for (const [target, scheme] of [
    ["document", "dark"],
    ["window", "light"],
  ]) {
    const data = JSON.stringify({ type: "scene", changes: { scheme } });
    await page
      .frames()[1]
      .evaluate(
        ([target, data]) => window[target].dispatchEvent(new MessageEvent("message", { data })),
        [target, data],
      );
    expect(await colourOnMap(page, at(0))).toBe(GROUND_COLOURS[scheme].ground);
  }
});
