import { lineLengthM, linesOf } from "@ski/shared/track";
import { readFileSync } from "node:fs";
import { distanceToLines, placesAlong } from "../../packages/shared/test/brute-force";
import { hasReferenceData, referencePath } from "../reference-data";
import { expect, test } from "./support/fixtures";
import { installGps } from "./support/gps";
import {
  goToFacility,
  loadCatalogue,
  pressMarkAt,
  TEST_COUNTY,
  trailsCopied,
} from "./support/trails";
import { buttonWith, shown } from "./support/locators";

test.skip(!hasReferenceData, "needs Gävle's trails");

/** Each loop's name starts with its facility's. */
function readGavle() {
  const { features } = JSON.parse(readFileSync(referencePath("trails/gavle.geojson"), "utf8"));
  const facilities = new Map();
  const trails = features.map(({ properties: { name, town }, geometry }, index) => {
    const location = { type: "Point", coordinates: geometry.coordinates[0] };
    const place = `${name.split(" ")[0]} friluftsområde`;
    const first = { id: `gavle-f${index}`, name: place, town, center: location };
    if (!facilities.has(place))
      facilities.set(place, { ...first, county: TEST_COUNTY, parking: [] });
    return {
      ...{ id: `gavle-${index}`, osmId: "", name, facilityId: facilities.get(place).id },
      ...{ kind: "ski", difficulty: "unknown", geometry, location, litTrackOnly: false },
      ...{ elevationProfile: [], crossings: [], widthM: null },
      lengthM: Math.round(lineLengthM(geometry.coordinates)),
    };
  });
  return { format: 1, source: "osm", facilities: [...facilities.values()], trails, towns: [] };
}

const loop = (length) =>
  readGavle().trails.find(({ name }) => name === `Hemlingby motionsspår ${length}`);

test.beforeAll(() => loadCatalogue(readGavle()));

test("tapping a line opens its detail", async ({ page }) => {
  const long = loop("10 km");
  const others = readGavle()
    .trails.filter(({ id }) => id !== long.id)
    .flatMap(({ geometry }) => linesOf(geometry));
  const [loneliest] = placesAlong(linesOf(long.geometry), 100)
    .filter((_, index) => index % 10 === 0)
    .map((place) => ({ ...place, apartM: distanceToLines(place, others) }))
    .sort((a, b) => b.apartM - a.apartM);

  await page.goto("/");
  await goToFacility(page, "Hemlingby friluftsområde");
  await pressMarkAt(page, [loneliest.lon, loneliest.lat]);
  await expect(page.getByRole("heading", { name: long.name })).toBeVisible();
  await expect(shown(page, "Hemlingby friluftsområde, Gävle")).toBeVisible();
});

test("a lap of Hemlingby's 5 km loop headlines that loop, and not the 10 km one", async ({
  page,
}) => {
  const { id, geometry } = loop("5 km");
  const lap = placesAlong(linesOf(geometry), 4).map(({ lat, lon }, i) => ({
    lat,
    lon,
    t: i * 1000,
  }));
  const gps = await installGps(page, { behindMs: 3600_000 });
  await page.goto("/");
  await trailsCopied(page);
  await page.goto(`/trail/${id}`);
  await buttonWith(page, "Start session here").click();
  await gps.play(lap);
  await buttonWith(page, "Stop").click();

  await expect(buttonWith(page, /Hemlingby motionsspår 5 km.*Gävle.*100/)).toBeVisible();
  await expect(buttonWith(page, "Hemlingby motionsspår 10 km")).toHaveCount(0);
  await buttonWith(page, "Also touched").click();
  await expect(buttonWith(page, "Hemlingby motionsspår 10 km")).toBeVisible();
});
