import { VectorTile } from "@mapbox/vector-tile";
import { tileKey } from "@ski/shared/basemap";
import { file, spawnSync, which, write } from "bun";
import { afterAll, describe, expect, test } from "bun:test";
import fc from "fast-check";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PbfReader } from "pbf";
import { PMTiles } from "pmtiles";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";
import { compress, readArchive, writeArchive } from "../src/basemap/archive";
import { encodeTile } from "../src/basemap/coast";
import { fullTiles, packWithin, tilesNear } from "../src/basemap/full";
import { tilesCovering } from "../src/basemap/grid";
import { starterTiles } from "../src/basemap/starter";

const ASSET = join(import.meta.dir, "../../app/assets/basemap.pmtiles");

const open = (bytes) =>
  new PMTiles({
    getKey: () => "test",
    getBytes: async (offset, length) => ({
      data: Uint8Array.from(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
const tileAt = ([lon, lat], z) => tilesCovering([lon, lat, lon, lat], z)[0];

/** The features of each layer of the tile at a place, or null if there is no such tile. */
async function layersAt(bytes, place, z) {
  const { x, y } = tileAt(place, z);
  const tile = await open(bytes).getZxy(z, x, y);
  if (!tile) return null;
  return Object.fromEntries(
    Object.entries(new VectorTile(new PbfReader(tile.data)).layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, i) => layer.feature(i)),
    ]),
  );
}
const values = (features, key) => features.map((feature) => feature.properties[key]);

describe("the archive", () => {
  test("gives every tile back, to the map's reader and to our own", async () => {
    const tile = fc
      .tuple(fc.integer({ min: 0, max: 13 }), fc.nat(), fc.nat(), fc.string())
      .map(([z, x, y, text]) => ({ z, x: x % 2 ** z, y: y % 2 ** z, text }));
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(tile, { selector: tileKey, minLength: 1 }), async (tiles) => {
        const bytes = writeArchive(tiles.map((tile) => ({ ...tile, data: compress(tile.text) })));
        for (const { z, x, y, text } of tiles) {
          expect(Buffer.from((await open(bytes).getZxy(z, x, y)).data).toString()).toBe(text);
        }
        expect((await readArchive(bytes)).map(tileKey).sort()).toEqual(tiles.map(tileKey).sort());
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test("finds tiles among more than one directory holds", async () => {
    const tiles = tilesCovering([11, 56, 24, 69], 11);
    const bytes = writeArchive(tiles.map((tile) => ({ ...tile, data: compress(tileKey(tile)) })));
    expect(tiles.length).toBeGreaterThan(10_000);
    const archive = open(bytes);
    for (const tile of tiles.filter((_, i) => i % 97 === 0)) {
      const { data } = await archive.getZxy(tile.z, tile.x, tile.y);
      expect(Buffer.from(data).toString()).toBe(tileKey(tile));
    }
  });
});

test("the app's basemap has land and town names from Skåne to Lapland", async () => {
  const bytes = await file(ASSET).bytes();
  expect(await open(bytes).getMetadata()).toMatchObject({ schema: 1 });
  const towns = { Lund: [13.19, 55.7], Falun: [15.6, 60.6], Kiruna: [20.25, 67.85] };
  for (const [name, place] of Object.entries(towns)) {
    const layers = await layersAt(bytes, place, 8);
    expect(values(layers.place, "name")).toContain(name);
    expect(values(layers.land, "abroad")).toContain(undefined);
  }
});

describe("detail over a starter", () => {
  // prettier-ignore
  const square = (lon, lat, side) =>
    [[lon, lat], [lon + side, lat], [lon + side, lat + side], [lon, lat + side], [lon, lat]];
  const feature = (type, coordinates, properties) => ({
    type: "Feature",
    geometry: { type, coordinates },
    properties,
  });
  const [piste, elsewhere] = [
    [15.6, 60.6],
    [15.1, 60.1],
  ];
  const base = starterTiles(
    [feature("Polygon", [square(14, 59, 3), square(15.599, 60.599, 0.01)], { A3: "SWE" })],
    [feature("Point", piste, { name: "Sample village", pop: 300 })],
  );
  const road = encodeTile({
    road: { features: [{ type: 2, tags: { kind: "major" }, geometry: [square(0, 0, 99)] }] },
  });
  const detail = [piste, elsewhere].flatMap((place) =>
    [10, 12, 13].map((z) => ({ ...tileAt(place, z), data: road })),
  );
  const near = tilesNear([[...piste, ...piste]]);

  test("the starter names a village only close up", async () => {
    expect((await layersAt(writeArchive(base), piste, 5)).place).toBeUndefined();
    expect((await layersAt(writeArchive(base), piste, 8)).place).toHaveLength(1);
  });

  test("is deep only near pistes, and keeps the coast without its rough lakes", async () => {
    const bytes = writeArchive(await fullTiles(base, detail, near));
    const layers = await layersAt(bytes, piste, 13);
    expect(Object.keys(layers).sort()).toEqual(["land", "road", "sea"]);
    expect(layers.land[0].loadGeometry()).toHaveLength(1);
    expect((await layersAt(bytes, elsewhere, 10)).road).toHaveLength(1);
    expect(await layersAt(bytes, elsewhere, 12)).toBeNull();
  });

  test("comes out the same when built over its own result", async () => {
    const once = writeArchive(await fullTiles(base, detail, near));
    const twice = writeArchive(await fullTiles(await readArchive(once), detail, near));
    expect(Buffer.compare(once, twice)).toBe(0);
  });

  test("gives up levels to meet its budget, and refuses a budget that it cannot meet", async () => {
    const tiles = await fullTiles(base, detail, near);
    const whole = packWithin(1e8, tiles, near);
    expect(whole.leftOut).toBeNull();
    const less = packWithin(whole.archive.length - 1, tiles, near);
    expect(await layersAt(less.archive, piste, 13)).toBeNull();
    const least = packWithin(less.archive.length - 1, tiles, near);
    expect(await layersAt(least.archive, elsewhere, 10)).toBeNull();
    expect(await layersAt(least.archive, piste, 12)).not.toBeNull();
    expect(() => packWithin(least.archive.length - 1, tiles, near)).toThrow("over its budget");
  });
});

describe("the command", () => {
  const folder = mkdtempSync(join(tmpdir(), "basemap-test-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  const out = join(folder, "out.pmtiles");
  const run = (args, env = process.env) => {
    const command = [process.execPath, join(import.meta.dir, "../src/cli/basemap.ts")];
    const { exitCode, stderr } = spawnSync([...command, ...args, "--out", out], { env });
    return { exitCode, said: stderr.toString() };
  };
  const refusal = (text) => ({ exitCode: 1, said: expect.stringContaining(text) });

  test("says what is wrong with its arguments, and which programs it lacks", () => {
    expect(run([])).toEqual(refusal("Usage"));
    expect(run(["missing.osm.pbf"])).toEqual(refusal("There is no file"));
    expect(run([ASSET, "--budget", "lots"])).toEqual(refusal("--budget takes a number"));
    expect(run(["--land", ASSET, "--towns", ASSET])).toEqual(refusal("is not GeoJSON"));
    expect(run([ASSET], { PATH: folder })).toEqual(refusal("needs osmium and tilemaker"));
  });

  test.skipIf(!hasReferenceData || !which("osmium") || !which("tilemaker"))(
    "builds Liechtenstein, and leaves it whole when a cut-off extract follows",
    async () => {
      const extract = referencePath("osm/liechtenstein-2024-03-04.osm.pbf");
      expect(run([extract]).exitCode).toBe(0);
      const bytes = await file(out).bytes();
      const steg = await layersAt(bytes, [9.575, 47.11], 13);
      expect(Object.keys(steg).sort()).toEqual(["forest", "place", "road", "stream", "water"]);
      expect(values(steg.place, "name")).toContain("Steg");
      const ruggell = [9.53, 47.24];
      expect(values((await layersAt(bytes, ruggell, 10)).place, "name")).toContain("Ruggell");
      expect(await layersAt(bytes, ruggell, 13)).toBeNull();

      const cut = join(folder, "cut.osm.pbf");
      await write(cut, (await file(extract).bytes()).subarray(0, 500_000));
      expect(run([cut])).toEqual(refusal("osmium failed"));
      expect(Buffer.compare(await file(out).bytes(), bytes)).toBe(0);
    },
    120_000,
  );
});
