import { expect, test } from "bun:test";
import { catalogue } from "@ski/shared";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";
import { DEFAULT_COVERAGE } from "../src/catalogue/coverage";
import { facilityNameFrom } from "../src/catalogue/names";
import { buildStarter } from "../src/starter/build-starter";

const shipped = catalogue.parse(
  await Bun.file(`${import.meta.dir}/../../api/data/starter-catalogue.json`).json(),
);
const countiesOf = (records) => [...new Set(records.map(({ county }) => county))].sort();

test.skipIf(!hasReferenceData)("the shipped starter is what its script builds", async () => {
  const tracks = referencePath("trails/sweden-osm-points.csv");
  expect(await buildStarter(tracks, referencePath("boundaries"))).toEqual(shipped);
});

test("it has pins in the covered counties, and the towns of all", () => {
  expect(countiesOf(shipped.facilities)).toEqual(DEFAULT_COVERAGE.counties.toSorted());
  expect(countiesOf(shipped.towns.filter(({ covered }) => !covered))).toEqual([
    "Blekinge län",
    "Gotlands län",
    "Kalmar län",
    "Skåne län",
  ]);
  expect(shipped.trails.filter(({ geometry }) => geometry)).toEqual([]);
  expect(shipped.trails.filter(({ kind }) => kind === "rollerski")).toHaveLength(4);
  // 1,037 rows, less 10 in other counties and 7 in Norway.
  expect(new Set(shipped.trails.map(({ osmId }) => osmId)).size).toBe(1020);
});

test("its names tell facilities and trails apart", () => {
  const repeats = (records, keyOf) =>
    [...Map.groupBy(records, keyOf)].filter(([, same]) => same.length > 1).map(([key]) => key);
  expect(repeats(shipped.facilities, ({ name, county }) => `${name}, ${county}`)).toEqual([]);
  expect(repeats(shipped.trails, (trail) => trail.facilityId + trail.kind + trail.name)).toEqual(
    [],
  );

  const towns = new Set(shipped.towns.map(({ name }) => name));
  expect(shipped.facilities.filter(({ town }) => !towns.has(town))).toEqual([]);
  const bare = /^(|el+jus+s?pår(et)?|motionsspår|skidspår(et)?|[\d\s.,/km]+|\S+vägen)$/i;
  expect([...shipped.facilities, ...shipped.trails].filter(({ name }) => bare.test(name))).toEqual(
    [],
  );
});

test.each([
  ["Altorp elljusspår 2,4 km", "Altorp elljusspår"],
  ["3 km, Sjön Ingan", "Sjön Ingan"],
  ["Burusjöspåret (15km)", "Burusjöspåret"],
  ["Eljusspår", null],
  ["Elljusspår ca 4,5 km", null],
  ["2,5 / 5 km (gula / röda)", null],
  ["Hagtäktsvägen", null],
  ["E 45", null],
  ["Skoterled Lofsdalen", null],
])("a trail called %p names its facility %p", (trail, facility) => {
  expect(facilityNameFrom(trail)).toBe(facility);
});
