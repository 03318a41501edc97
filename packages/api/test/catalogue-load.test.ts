import { beforeEach, expect, test } from "bun:test";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { groomerRoles, reports, roleRequests, trails } from "../src/db/schema";
import { loadCatalogue } from "../src/services/catalogue/load";
import { newId, outcome, startApi } from "./support/api";
import { catalogueOf, facilityOf, trailOf } from "./support/catalogue";

let api;
beforeEach(async () => void (api = await startApi()));

const load = (...parts) => loadCatalogue(api.db, catalogueOf(...parts));
const open = (id) => api.guest("getTrail", { params: { id } });
const pin = (id, facilityId, fields) => trailOf(id, facilityId, { geometry: null, ...fields });
async function listed(county = "Dalarnas län") {
  const { items } = await api.guest("listTrails", { query: { county } });
  return Object.fromEntries(items.map(({ id, name }) => [id, name]));
}

test("loading the same catalogue again changes nothing", async () => {
  const catalogue = catalogueOf("osm", [facilityOf("f")], [trailOf("a", "f"), trailOf("b", "f")]);
  expect(await api.admin("load-catalogue", catalogue)).toContain("2 added");
  const counties = await api.guest("listCounties");
  expect(await api.admin("load-catalogue", catalogue)).toContain("0 added, 0 changed, 2 unchanged");
  expect(await api.guest("listCounties")).toEqual(counties);
});

test("a trail that leaves the map is retired, and comes back under its id", async () => {
  const both = [
    [facilityOf("f"), facilityOf("gone")],
    [trailOf("a", "f"), trailOf("b", "gone")],
  ];
  await load("osm", ...both);
  expect(await load("osm", [facilityOf("f")], [trailOf("a", "f")])).toMatchObject({ retired: 1 });
  expect(await listed()).toEqual({ a: "a" });
  expect(await open("b")).toMatchObject({ retired: true, facilityName: "gone" });
  expect((await api.guest("searchFacilities", { query: { q: "gone" } })).items).toEqual([]);

  await load("osm", ...both);
  expect(await listed()).toEqual({ a: "a", b: "b" });
});

test("a trail keeps its id when its ways become a route, and the freed id is not reused", async () => {
  await load("osm", [facilityOf("f-w1")], [trailOf("w1", "f-w1", { wayIds: [1, 2, 3] })]);
  const route = trailOf("r9", "f-r9", { wayIds: [2, 3, 4] });
  await load("osm", [facilityOf("f-r9")], [route]);
  expect(await open("w1")).toMatchObject({ name: "r9", facilityId: "f-w1", facilityName: "f-r9" });

  await load("osm", [facilityOf("f-r9")], [trailOf("w1", "f-r9", { wayIds: [1] }), route]);
  expect(await listed()).toEqual({ w1: "r9", "w1.2": "w1" });
});

test("an import replaces pins, and their reports, grooming and groomers follow", async () => {
  await load(
    "starter",
    [facilityOf("west"), facilityOf("east", { eastM: 2500 }), facilityOf("far", { eastM: 50_000 })],
    [
      pin("byWay", "west", { wayIds: [1] }),
      pin("merged", "east", { wayIds: [7], eastM: 900 }),
      pin("byPlace", "west", { wayIds: [8], eastM: 9000 }),
      pin("lost", "far", { wayIds: [9], eastM: 50_000 }),
    ],
  );
  const groomer = await api.signUp("groomer");
  const applicant = await api.signUp("applicant");
  await api.db.insert(groomerRoles).values([
    { userId: groomer.id, facilityId: "west" },
    { userId: groomer.id, facilityId: "east" },
  ]);
  const createdAt = api.now();
  await api.db
    .insert(roleRequests)
    .values({ id: newId(), userId: applicant.id, facilityId: "east", createdAt });
  for (const trailId of ["byWay", "merged", "byPlace", "lost"]) {
    const report = { id: newId(), trailId, mode: "ski", isOfficial: false, comment: trailId };
    await api.db.insert(reports).values({ ...report, rating: "good", createdAt });
  }
  const groomed = { lastGroomedAt: createdAt, lastTechnique: "skate" };
  await api.db.update(trails).set(groomed).where(eq(trails.id, "merged"));

  await load(
    "osm",
    [facilityOf("f-loop"), facilityOf("f-other", { eastM: 9100 })],
    [
      trailOf("loop", "f-loop", { wayIds: [1, 2] }),
      trailOf("other", "f-other", { wayIds: [3], eastM: 9100 }),
    ],
  );

  expect(await listed()).toEqual({ byWay: "loop", byPlace: "other" });
  const loop = await open("byWay");
  expect(loop).toMatchObject({ geometry: { type: "LineString" }, lastTechnique: "skate" });
  const stored = await api.db.select().from(reports);
  expect(Object.fromEntries(stored.map(({ comment, trailId }) => [comment, trailId]))).toEqual({
    byWay: "byWay",
    merged: "byWay",
    byPlace: "byPlace",
    lost: "lost",
  });
  expect((await open("lost")).retired).toBe(true);
  expect((await groomer.call("getAccount")).facilityIds.sort()).toEqual(
    [loop.facilityId, (await open("byPlace")).facilityId].sort(),
  );
  expect((await applicant.call("getAccount")).requestedFacilityIds).toEqual([loop.facilityId]);
});

test("an import leaves samples and other counties alone", async () => {
  const north = facilityOf("north", { county: "Jämtlands län" });
  await load("starter", [north], [pin("pin", "north")]);
  await load("sample", [facilityOf("s")], [trailOf("sample", "s")]);
  await load("osm", [facilityOf("f")], [trailOf("real", "f")]);
  expect(await listed()).toEqual({ sample: "sample", real: "real" });
  expect(await listed("Jämtlands län")).toEqual({ pin: "pin" });
});

test("a catalogue that fails at any point changes nothing", async () => {
  await load("osm", [facilityOf("f")], [trailOf("a", "f")]);
  const counties = await api.guest("listCounties");
  const next = [[facilityOf("g")], [trailOf("b", "g")]];

  expect(await outcome(load("osm", [], next[1]))).toBe("invalid");
  expect(await outcome(load("osm", next[0], [...next[1], ...next[1]]))).toBe("invalid");
  const newer = { ...catalogueOf("osm", ...next), format: 2 };
  expect(await outcome(api.admin("load-catalogue", newer))).toBe("invalid");
  // Towns are written last, and the database refuses this one.
  const town = { name: "\0", county: "Dalarnas län", center: next[0][0].center, covered: true };
  await expect(load("osm", ...next, [town])).rejects.toThrow();

  expect(await listed()).toEqual({ a: "a" });
  expect(await api.guest("listCounties")).toEqual(counties);
});

test("after any run of imports, just the last is listed and every id ever given still opens", async () => {
  const extract = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom("a", "b", "c", "d"),
      facilityId: fc.constantFrom("f", "g", "h"),
      wayIds: fc.subarray([1, 2, 3, 4]),
    }),
    { minLength: 1, selector: ({ id }) => id },
  );
  const given = new Set();
  await fc.assert(
    fc.asyncProperty(extract, async (parts) => {
      const facilities = [...new Set(parts.map((part) => part.facilityId))].map((id) =>
        facilityOf(id),
      );
      const lines = parts.map(({ id, facilityId, wayIds }) => trailOf(id, facilityId, { wayIds }));
      await load("osm", facilities, lines);
      const county = await api.guest("listTrails", { query: { county: "Dalarnas län" } });
      expect(county.items.map((trail) => `${trail.name}@${trail.facilityName}`).sort()).toEqual(
        parts.map((part) => `${part.id}@${part.facilityId}`).sort(),
      );
      expect(county.facilities).toHaveLength(facilities.length);
      expect((await load("osm", facilities, lines)).unchanged).toBe(lines.length);
      for (const { id } of county.items) given.add(id);
    }),
    { seed: 7, numRuns: 30 },
  );
  for (const id of given) expect((await open(id)).id).toBe(id);
});

test("a catalogue in format 1 loads with every field", async () => {
  const frozen = await Bun.file(`${import.meta.dir}/fixtures/catalogue-1.json`).json();
  await api.admin("load-catalogue", frozen);
  const { wayIds, ...trail } = frozen.trails[0];
  const county = await api.guest("listTrails", { query: { county: "Dalarnas län" } });
  expect(county).toMatchObject({ items: [trail], facilities: frozen.facilities });
});
