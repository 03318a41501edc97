import { beforeEach, describe, expect, test } from "bun:test";
import { catalogue } from "@ski/shared";
import fc from "fast-check";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { BadInput, importExtract, readCoverage } from "../src";
import { createSketch, scratchFolder } from "./support/sketch";
import { writePbf } from "./support/write-pbf";

const NORDIC = { "piste:type": "nordic" };
const ROUTE = { ...NORDIC, type: "route", route: "piste" };
const CYCLEWAY = { highway: "cycleway", surface: "asphalt" };

const folder = scratchFolder();
let map;
beforeEach(() => void (map = createSketch(folder)));

const imported = async (options) => catalogue.parse((await map.import(options)).catalogue);
const lengths = async () => (await imported()).trails.map(({ name, lengthM }) => [name, lengthM]);

describe("ski trails", () => {
  test("a route follows its members, out and back, and leaves its shortcut out", async () => {
    const stem = map.way("0,0 300,0", NORDIC);
    const loop = map.way("300,0 300,400 600,0 300,0", { "piste:difficulty": "advanced" });
    const shortcut = map.way("300,400 0,0");
    const members = [
      stem,
      loop,
      { id: stem, role: "backward" },
      { id: shortcut, role: "shortcut" },
    ];
    map.relation(members, { ...ROUTE, ref: "Röda" });
    map.relation([loop], { ...ROUTE, "piste:type": "hike" });
    expect((await imported()).trails).toMatchObject([
      { id: "r1", lengthM: 1800, difficulty: "hard", geometry: { type: "LineString" } },
    ]);
  });

  test("a route whose members are out of order is still one line", async () => {
    const [a, b, c] = ["0,0 100,0", "200,0 100,0", "200,0 300,0"].map((spots) => map.way(spots));
    map.relation([a, c, b], ROUTE);
    const [{ geometry, lengthM }] = (await imported()).trails;
    expect([geometry.type, geometry.coordinates.length, lengthM]).toEqual(["LineString", 2, 300]);
  });

  test("loose ways join by name where they touch, and stubs join them or go", async () => {
    map.way("0,0 400,0", { ...NORDIC, name: "Bergsspåret" });
    map.way("900,0 400,0", { ...NORDIC, name: "Bergsspåret" });
    map.way("900,0 920,0", NORDIC);
    map.way("400,0 400,700", NORDIC);
    map.way("0,900 20,900", NORDIC);
    map.way("0,-100 300,-100", { highway: "path", name: "Elljusspår", lit: "yes" });
    map.way("0,-200 300,-200", { highway: "residential", name: "Elljusspårsvägen" });
    expect(await lengths()).toEqual([
      ["Bergsspåret", 920],
      ["Skidspår 700 m", 700],
      ["Elljusspår 300 m", 300],
    ]);
    expect((await imported()).trails.map((trail) => trail.litTrackOnly)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test("no line is drawn across nodes that the extract lacks", async () => {
    map.way("0,0 100,0 200,500 300,0 400,0", NORDIC);
    map.dropNode([200, 500]);
    const { trails } = await imported();
    expect(trails.map(({ lengthM }) => lengthM)).toEqual([100, 100]);
    expect(new Set(trails.map(({ id }) => id)).size).toBe(2);
  });

  test("a facility takes the name of its stadium, and the public car parks at its trailhead", async () => {
    map.way("0,0 1000,0", NORDIC);
    map.node([0, 300], { leisure: "sports_centre", sport: "biathlon;skiing", name: "Lugnet" });
    map.way("0,50 20,50 20,70 0,50", { amenity: "parking", name: "P1" });
    map.node([0, -20], { amenity: "parking", access: "private" });
    map.node([0, 900], { amenity: "parking" });
    expect((await imported()).facilities).toMatchObject([
      { name: "Lugnet", parking: [{ name: "P1" }] },
    ]);
  });
});

describe("rollerski routes", () => {
  test.each([
    [CYCLEWAY, true],
    [{ ...CYCLEWAY, width: "2,5 m" }, true],
    [{ ...CYCLEWAY, highway: "footway", bicycle: "designated" }, true],
    [{ leisure: "track", sport: "running;roller_ski" }, true],
    [{ ...CYCLEWAY, width: "2.4" }, false],
    [{ highway: "cycleway" }, false],
    [{ ...CYCLEWAY, surface: "paved" }, false],
    [{ ...CYCLEWAY, highway: "footway" }, false],
    [{ ...CYCLEWAY, highway: "residential" }, false],
    [{ ...CYCLEWAY, motor_vehicle: "yes" }, false],
    [{ ...CYCLEWAY, access: "private" }, false],
  ])("%j is a route: %p", async (tags, isRoute) => {
    map.way("0,0 0,100", NORDIC);
    map.way("0,0 1500,0", tags);
    expect((await imported()).trails.some(({ kind }) => kind === "rollerski")).toBe(isRoute);
  });

  test("go straight on at junctions, and note the roads that they cross", async () => {
    map.way("0,0 300,0 600,0", { ...CYCLEWAY, width: "3" });
    map.way("1400,0 1000,0 800,0 700,0 600,0", CYCLEWAY);
    map.way("600,0 600,500", CYCLEWAY);
    map.way("300,-50 300,0 300,50", { highway: "tertiary" });
    map.way("700,-50 700,0", { highway: "service", service: "driveway" });
    map.way("900,-50 900,50", { highway: "primary", bridge: "yes" });
    map.way("1400,-50 1400,0 1400,50", { highway: "primary" });
    map.node([1000, 0], { highway: "crossing" });
    const { trails } = await imported();
    expect(trails).toMatchObject([
      { name: "Asfaltstråk 1,4 km", widthM: null, elevationProfile: [] },
    ]);
    expect(trails[0].crossings).toHaveLength(2);
  });
});

test("any tangle of pistes keeps its whole length", async () => {
  const step = fc.tuple(fc.nat(3), fc.nat(3), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 25 }), async (steps) => {
      map = createSketch(folder);
      for (const [x, y, isEast] of steps) {
        map.way(`${x * 100},${y * 100} ${(x + +isEast) * 100},${(y + +!isEast) * 100}`, NORDIC);
      }
      const total = (await lengths()).reduce((sum, [, metres]) => sum + metres, 0);
      expect(total).toBe(steps.length * 100);
    }),
    { seed: 3, numRuns: 60 },
  );
});

describe("regions", () => {
  const border = (level, name) => ({ boundary: "administrative", admin_level: level, name });
  beforeEach(() => {
    const shared = map.way("5000,-5000 5000,5000");
    const west = map.way("5000,5000 -5000,5000 -5000,-5000 5000,-5000");
    const east = map.way("5000,5000 15000,5000 15000,-5000 5000,-5000");
    map.relation([west, shared], border("4", "Dalarnas län"));
    map.relation([west, shared], { ...border("7", "Falu kommun"), short_name: "Falun" });
    map.relation([east, shared], border("4", "Skåne län"));
    map.relation([east, 999], border("4", "Uppsala län"));
    map.node([0, 2000], { place: "town", name: "Falun", population: "37000" });
    map.node([0, 900], { place: "hamlet", name: "Lilla byn" });
    map.node([9000, 0], { place: "city", name: "Malmö" });
    map.way("0,0 500,0", NORDIC);
    map.way("9000,100 9500,100", NORDIC);
  });

  test("come from the file's own whole borders and places", async () => {
    const { catalogue, missingCounties } = await map.import({});
    expect(catalogue.facilities).toMatchObject([
      { name: "Falun skidspår", town: "Falun", municipality: "Falun", county: "Dalarnas län" },
    ]);
    expect(catalogue.towns.at(-1)).toMatchObject({ name: "Malmö", covered: false });
    expect(missingCounties).toHaveLength(16);
    expect(missingCounties).toContain("Uppsala län");
  });

  test("are chosen by a coverage file", async () => {
    const coverage = await readCoverage(join(import.meta.dir, "fixtures/coverage-1.json"));
    expect((await imported({ coverage })).facilities).toMatchObject([{ county: "Skåne län" }]);
    await expect(readCoverage(import.meta.path)).rejects.toThrow("as a coverage file");
  });
});

describe("a bad file", () => {
  const bad = join(folder, "bad.osm.pbf");
  async function refusal(bytes, options = { region: "Test" }) {
    if (bytes) writeFileSync(bad, bytes);
    const error = await importExtract(bad, options).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(BadInput);
    return error.message;
  }
  const good = () => (map.way("0,0 500,0", NORDIC), readFileSync(map.write()));

  test("is refused wherever it is cut", async () => {
    const bytes = good();
    expect(await refusal(bytes.subarray(0, -1))).toContain("cut off");
    for (let size = 0; size < bytes.length; size++) await refusal(bytes.subarray(0, size));
  });

  test("is refused, or reads the same, whichever byte is damaged", async () => {
    const bytes = good();
    const expected = await map.import();
    for (let index = 0; index < bytes.length; index++) {
      writeFileSync(bad, Buffer.from(bytes).fill(bytes[index] ^ 0xff, index, index + 1));
      const result = await importExtract(bad, { region: "Test" }).catch((thrown) => thrown);
      if (!(result instanceof BadInput)) expect(result).toEqual(expected);
    }
  });

  test("gets a message that names the cause", async () => {
    for (const other of ["", '<?xml version="1.0"?><osm/>', "<html>404</html>", gzipSync(good())]) {
      expect(await refusal(Buffer.from(other))).toContain("not an OpenStreetMap extract");
    }
    expect(await refusal(good(), {})).toContain("--region NAME");
    expect(await refusal(good(), { elevationFolder: folder })).toContain("no unzipped tile");
    writePbf(bad, { features: ["HistoricalInformation"] });
    expect(await refusal()).toContain("HistoricalInformation");
    writePbf(bad, { nodes: [{ id: 1, lon: 15, lat: 60 }] });
    expect(await refusal()).toContain("no ski trail");
    await expect(importExtract(folder)).rejects.toThrow("No file at");
  });
});
