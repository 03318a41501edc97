import { describe, expect, test } from "bun:test";
import { hasReferenceData } from "../../../tests/reference-data";
import {
  boundsOf,
  lineLengthM,
  linesOf,
  matchTrails,
  metresBetween,
  placeOf,
  positionOf,
  simplifyLine,
  summarise,
} from "../src/track";
import { distanceToLines, placesAlong } from "./brute-force";
import { NOISES, outing, placeAt, repeat, T0 } from "./outings";
import { summaryOfFile, trailsOfFile } from "./recordings";

const trail = (id, ...corners) => ({
  id,
  name: id,
  geometry: { type: "LineString", coordinates: corners.map((c) => positionOf(placeAt(...c))) },
});
/** Two kilometres due north. */
const { fixes } = outing([{ sec: 500, kmh: 14.4 }]);
const namesOn = (track, ...trails) => matchTrails(track, trails).map(({ name }) => name);

test("a trail counts within 25 m, for 200 m or 30% of its length", () => {
  expect(
    namesOn([fixes], trail("near", [24, 0], [24, 900]), trail("far", [26, 0], [26, 900])),
  ).toEqual(["near"]);
  expect(
    namesOn([fixes], trail("215 m", [0, 1810], [0, 9000]), trail("185 m", [0, 1840], [0, 9000])),
  ).toEqual(["215 m"]);
  expect(
    namesOn([fixes], trail("36%", [-70, 99], [70, 99]), trail("25%", [-100, 99], [100, 99])),
  ).toEqual(["36%"]);
});

test("crossing a trail on every lap does not add up to skiing it", () => {
  const laps = outing(repeat(12, [{ sec: 100, kmh: 14.4, turn: 180 }])).fixes;
  expect(namesOn([laps], trail("crossed", [-900, -200], [900, -200]))).toEqual([]);
});

test("neither a ten-minute gap nor a break matches", () => {
  const slow = outing([{ sec: 1000, kmh: 7.2 }]).fixes;
  const [before, after] = [slow.slice(0, 200), slow.slice(800)];
  const between = trail("between", [0, 500], [0, 1500]);
  expect(namesOn([slow], between)).toEqual(["between"]);
  expect(namesOn([[...before, ...after]], between)).toEqual([]);
  expect(namesOn([before, after], between)).toEqual([]);
});

test("trails 80% covered are headlines, or else the best one is", () => {
  const [whole, half, stub] = [
    trail("whole", [0, 0], [0, 900]),
    trail("half", [0, 0], [0, 4000]),
    trail("stub", [-40, 9], [40, 9]),
  ];
  const headlines = (...trails) => matchTrails([fixes], trails).map((t) => [t.name, t.headline]);
  expect(headlines(half, whole)).toEqual([
    ["whole", true],
    ["half", false],
  ]);
  expect(headlines(stub, half)).toEqual([
    ["half", true],
    ["stub", false],
  ]);
});

test("bounds change no answer, and pins and empty tracks match nothing", () => {
  const near = trail("near", [20, 0], [20, 900]);
  const boxed = { ...near, bounds: boundsOf(near.geometry.coordinates) };
  expect(namesOn([fixes], boxed, { id: "pin", name: "pin", geometry: null })).toEqual(["near"]);
  expect(namesOn([], near, boxed)).toEqual([]);
});

test("a simplified line keeps its ends and stays within the tolerance", () => {
  const line = outing([{ sec: 900, kmh: 14, bend: 0.6 }], { noise: NOISES.drift }).fixes.map(
    positionOf,
  );
  const simple = simplifyLine(line, 5);
  expect(simple.length).toBeLessThan(line.length / 8);
  expect([simple[0], simple.at(-1)]).toEqual([line[0], line.at(-1)]);
  expect(Math.max(...line.map((p) => distanceToLines(placeOf(p), [simple])))).toBeLessThan(5.01);
  expect(simplifyLine([], 5)).toEqual([]);
});

test("a degree of latitude is 111.2 km, and one of longitude half that at 60° north", () => {
  expect(
    lineLengthM([
      [15, 60],
      [15, 61],
    ]),
  ).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 })).toBeCloseTo(55_597, 0);
});

describe.skipIf(!hasReferenceData)("on real trails", () => {
  test.each(["classic", "laps", "jump-a", "iphone-1hz", "loppet-skate", "32k-long-stops"])(
    "ski-bv-%s matches what brute force finds",
    (name) => {
      const { track } = summaryOfFile(`tracks/ski-bv-${name}.gpx`);
      const steps = track.flatMap((segment) =>
        segment.slice(1).flatMap((fix, i) => {
          const isGap = fix.t - segment[i].t > 30_000 && metresBetween(segment[i], fix) > 50;
          return isGap ? [] : [[positionOf(segment[i]), positionOf(fix)]];
        }),
      );
      const trails = trailsOfFile("trails/bulkley-valley.geojson").filter((t) => t.geometry);
      const matched = matchTrails(track, trails);
      expect(matched.length).toBeGreaterThan(5);
      for (const { id, geometry } of trails) {
        const places = placesAlong(linesOf(geometry), 10);
        const sum = (some) => some.reduce((metres, place) => metres + place.metres, 0);
        const coveredM = sum(places.filter((place) => distanceToLines(place, steps) <= 25));
        const share = coveredM / sum(places);
        const found = matched.find((one) => one.id === id);
        expect(Boolean(found)).toBe(coveredM >= 200 || share >= 0.3);
        if (found) expect(Math.abs(found.share - share)).toBeLessThan(0.02);
      }
    },
    60_000,
  );

  test("a lap of Hemlingby's 5 km loop headlines it, and not the 10 km loop", () => {
    const trails = trailsOfFile("trails/gavle.geojson");
    const loop = trails.find(({ name }) => name === "Hemlingby motionsspår 5 km");
    const lap = placesAlong(linesOf(loop.geometry), 4).map(({ lat, lon }, i) => ({
      lat,
      lon,
      t: T0 + i * 1000,
    }));
    const matched = matchTrails(summarise(lap).track, trails);
    expect(matched[0]).toMatchObject({ name: loop.name, headline: true, share: 1 });
    expect(matched.find(({ name }) => name.endsWith("10 km")).headline).toBe(false);
  });
});
