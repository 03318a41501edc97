// The expected counts are osmium's. The lengths are haversine sums over the output of
// `osmium add-locations-to-ways`, worked out apart from this package.
import { describe, expect, test } from "bun:test";
import { catalogue } from "@ski/shared";
import { lineLengthM } from "@ski/shared/track";
import { open } from "node:fs/promises";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";
import { importExtract, readCoverage } from "../src";
import { joinStraightOn, piecesOf, stopsOf } from "../src/extract/lines";
import { NodeTable } from "../src/extract/node-table";
import { createScanner } from "../src/pbf/scanner";

const LIECHTENSTEIN = referencePath("osm/liechtenstein-2024-03-04.osm.pbf");
const OSLO = referencePath("osm/oslo-east-2019.osm.pbf");

describe.skipIf(!hasReferenceData)("real extracts", () => {
  test.each([
    [
      LIECHTENSTEIN,
      { nodes: 318_592, ways: 34_073, relations: 921, nordic: 25, crossings: 611 },
      177,
      33_258.9,
    ],
    [
      OSLO,
      { nodes: 85_249, ways: 14_893, relations: 76, nordic: 5, crossings: 2154 },
      178,
      23_649.7,
    ],
  ])("%s reads as osmium reads it", async (path, expected, cyclewayCount, cyclewayM) => {
    await using file = await open(path);
    const counts = { nodes: 0, ways: 0, relations: 0, nordic: 0, crossings: 0 };
    const cycleways = [];
    await (
      await createScanner(file)
    )("", {
      node(_id, _lon, _lat, tags) {
        counts.nodes++;
        if (tags?.highway === "crossing") counts.crossings++;
      },
      way(id, tags, readNodeIds) {
        counts.ways++;
        if (tags["piste:type"] === "nordic") counts.nordic++;
        if (tags.highway === "cycleway" && tags.surface === "asphalt") {
          cycleways.push({ id, tags, nodeIds: readNodeIds() });
        }
      },
      relation: () => counts.relations++,
    });
    expect(counts).toEqual(expected);
    expect(cycleways).toHaveLength(cyclewayCount);

    const nodes = new NodeTable(cycleways.map(({ nodeIds }) => nodeIds));
    await (
      await createScanner(file)
    )("", { node: (id, lon, lat) => nodes.place(id, lon, lat) });
    const joinedM = joinStraightOn(cycleways.flatMap((way) => piecesOf(way, nodes)))
      .map((chain) => lineLengthM(stopsOf(chain).map(({ position }) => position)))
      .reduce((sum, metres) => sum + metres);
    expect(joinedM).toBeCloseTo(cyclewayM, 0);
  });

  test("Valüna's loops come out named and whole, with parking", async () => {
    const coverage = await readCoverage(`${import.meta.dir}/../data/coverage-liechtenstein.json`);
    const result = await importExtract(LIECHTENSTEIN, { coverage });
    const { trails, facilities } = catalogue.parse(result.catalogue);
    const loops = trails.filter(({ kind }) => kind === "ski");
    expect(Object.fromEntries(loops.map(({ name, lengthM }) => [name, lengthM]))).toEqual({
      "Rundloipe Valüna": 13_171,
      "Rundloipe Brückle": 7364,
      "Rundloipe Grund/Chleinstag": 3912,
      Nachtloipe: 3192,
    });
    for (const { geometry, lengthM, facilityId } of loops) {
      expect(geometry.coordinates[0]).toEqual(geometry.coordinates.at(-1));
      expect(lineLengthM(geometry.coordinates) / lengthM).toBeWithin(0.99, 1.001);
      const facility = facilities.find(({ id }) => id === facilityId);
      expect(facility).toMatchObject({
        name: "Valünalopp",
        town: "Steg",
        municipality: "Triesenberg",
      });
      expect(facility.parking).toHaveLength(2);
    }

    const routes = trails.filter(({ kind }) => kind === "rollerski");
    expect(routes.map(({ name, lengthM, crossings }) => [name, lengthM, crossings.length])).toEqual(
      expect.arrayContaining([
        ["Rheindamm", 5119, 0],
        ["Binnendamm", 1962, 3],
        ["Asfaltstråk 6,0 km", 5962, 20],
      ]),
    );
  });

  test("an extract with no places or boundaries imports as one region", async () => {
    const { trails, facilities } = (await importExtract(OSLO, { region: "Oslo" })).catalogue;
    const figures = (kind) =>
      trails
        .filter((trail) => trail.kind === kind)
        .map((trail) => [trail.lengthM, trail.crossings.length]);
    expect(figures("ski")).toEqual([
      [1402, 0],
      [174, 0],
      [93, 0],
    ]);
    expect(figures("rollerski")).toEqual([
      [2490, 1],
      [1209, 2],
      [1055, 0],
      [1053, 3],
    ]);
    expect(facilities.map(({ name }) => name).sort()).toEqual([
      "Oslo asfaltstråk",
      "Oslo skidspår",
    ]);
  });
});
