import { expect, test } from "bun:test";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";
import { openElevation, profileOf } from "../src/catalogue/elevation";
import { createSketch, scratchFolder } from "./support/sketch";

/** Read from the tile with `gdalwarp -r bilinear`, every 50 m along each way. */
const BY_GDAL = {
  "way/146291010": [0.85, 0.31, 1.44, 4.45],
  "way/146291025": [2.06],
  "way/146291028": [4.53, 6.9, 8.67, 9.23, 9.51, 8.36, 6.75, 6.47, 6.17],
  "way/198066134": [5.9, 5.87],
  "way/198066136": [5.97],
  "way/1076546854": [2.06],
};

test.skipIf(!hasReferenceData)("Bohusleden's profiles agree with GDAL", async () => {
  const heightAt = openElevation(referencePath("elevation"));
  const { features } = await Bun.file(referencePath("osm/bohusleden-asphalt-paths.geojson")).json();
  expect(features).toHaveLength(48);
  for (const { id, geometry } of features) {
    const profile = profileOf(geometry.coordinates, heightAt);
    const expected = BY_GDAL[id] ?? [];
    expect(profile).toHaveLength(expected.length);
    profile.forEach((height, step) => expect(Math.abs(height - expected[step])).toBeLessThan(0.06));
  }
});

const folder = scratchFolder();
function writeTile(heightOfRow) {
  const tile = Buffer.alloc(2 * 1201 ** 2);
  for (let cell = 0; cell < 1201 ** 2; cell++) {
    tile.writeInt16BE(heightOfRow(Math.floor(cell / 1201)), 2 * cell);
  }
  writeFileSync(join(folder, "n60e015.HGT"), tile);
}
async function northboundProfile() {
  const map = createSketch(folder);
  map.way("0,0 0,1020", { highway: "cycleway", surface: "asphalt" });
  const { catalogue } = await map.import({ region: "Test", elevationFolder: folder });
  return catalogue.trails[0].elevationProfile;
}

test("an imported route gets a height every 50 m", async () => {
  // One metre down for each row, which is 92.66 m, to the north.
  writeTile((row) => row);
  const profile = await northboundProfile();
  expect([profile.length, profile[0], profile[20]]).toEqual([21, 480, 469.2]);
});

test("a void in the tile makes the profile unknown, and a cut-off tile is refused", async () => {
  writeTile((row) => (row === 475 ? -32768 : 100));
  expect(await northboundProfile()).toEqual([]);
  writeFileSync(join(folder, "n60e015.HGT"), Buffer.alloc(1000));
  await expect(northboundProfile()).rejects.toThrow("not a whole tile");
});
