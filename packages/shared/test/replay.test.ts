import { afterAll, expect, test } from "bun:test";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { formatLogEntry, positionOf, writeGpx } from "../src/track";
import { outing, placeAt } from "./outings";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const { fixes } = outing([{ sec: 450, kmh: 12 }]);
const feature = (name, type, coordinates) => ({
  type: "Feature",
  properties: { name },
  geometry: { type, coordinates },
});
const north = (metres) => [...positionOf(placeAt(0, metres)), 200];
const gpx = writeGpx({ title: "Ski", sport: "classic", track: [fixes] });
const FILES = {
  "ski.jsonl": fixes.map(formatLogEntry).join(""),
  "ski.gpx": `\uFEFF${gpx}`,
  "cut.gpx": gpx.slice(0, 900),
  "notes.txt": "not a recording",
  "empty.geojson": "{}",
  "lines.geojson": JSON.stringify({
    type: "FeatureCollection",
    features: [
      feature("Hut", "Point", north(5)),
      { type: "Feature", properties: null, geometry: null },
      feature(null, "MultiLineString", [[north(0), north(3050)]]),
      feature("Sample loop", "LineString", [north(0), north(1000)]),
    ],
  }),
};
for (const [name, text] of Object.entries(FILES)) writeFileSync(join(folder, name), text);

function replay(...args) {
  const script = join(import.meta.dir, "../../../scripts/replay.ts");
  const run = Bun.spawnSync([process.execPath, script, ...args], { env: { INIT_CWD: folder } });
  return { code: run.exitCode, out: run.stdout.toString(), error: run.stderr.toString() };
}

test.each(["ski.jsonl", "ski.gpx"])("%s prints its totals and trails", (name) => {
  expect(JSON.parse(replay(name, "--trails", "lines.geojson").out)).toEqual({
    distanceM: 1500,
    movingSec: 450,
    avgPaceSecPerKm: 300,
    segments: 1,
    shareable: true,
    splits: [
      { distanceM: 1000, movingSec: 300 },
      { distanceM: 500, movingSec: 150 },
    ],
    trails: [
      { name: "Sample loop", share: 1, headline: true },
      { name: "Unnamed trail", share: expect.closeTo(0.5, 1), headline: false },
    ],
  });
});

test.each([
  [[], /^Usage/],
  [["ski.gpx", "--trail", "x"], /--trail/],
  [["missing.gpx"], /^missing.gpx: .*no such file/i],
  [["cut.gpx"], /^cut.gpx: .*cut off/],
  [["notes.txt"], /neither GPX nor a fix log/],
  [["ski.gpx", "--trails", "notes.txt"], /^notes.txt: .*JSON/],
  [["ski.gpx", "--trails", "empty.geojson"], /no GeoJSON lines/],
])("%j fails with its reason", (args, reason) => {
  expect(replay(...args)).toEqual({ code: 1, out: "", error: expect.stringMatching(reason) });
});
