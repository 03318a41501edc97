import { expect, test } from "bun:test";
import fc from "fast-check";
import {
  endsOf,
  hideEnds,
  metresBetween,
  previewLines,
  previewOf,
  trackFromText,
  trackLines,
  trackToText,
  trimTrack,
} from "../src/track";
import { distanceToLines } from "./brute-force";
import { outing, placeAt, T0 } from "./outings";

const leg = fc.record({
  sec: fc.integer({ min: 20, max: 400 }),
  kmh: fc.integer({ min: 5, max: 25 }),
  turn: fc.integer({ min: -180, max: 180 }),
  bend: fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10),
});
const roaming = fc
  .tuple(fc.array(leg, { minLength: 2, maxLength: 12 }), fc.constantFrom(2, 10, 120))
  .map(([legs, everySec]) => outing(legs, { everySec }).fixes);

/** Round the start again and again, which tempts a preview to cut across it. */
const circling = fc
  .tuple(fc.integer({ min: 250, max: 700 }), fc.integer({ min: 1, max: 60 }))
  .map(([radius, laps]) =>
    [placeAt(0, 0)]
      .concat(
        Array.from({ length: laps * 63 }, (_, i) =>
          placeAt(radius * Math.cos(i / 10), radius * Math.sin(i / 10)),
        ),
      )
      .map((place, i) => ({ ...place, t: T0 + i * 10_000 })),
  );

function expectHidden(shown, places) {
  const uploaded = trackFromText(trackToText(shown));
  const preview = previewOf(uploaded);
  const lines = [...trackLines(uploaded), ...(preview ? previewLines(preview) : [])];
  for (const place of places) expect(distanceToLines(place, lines)).toBeGreaterThan(200);
}

test("no point or line, in the track or its preview, comes within 200 m of an end", () => {
  fc.assert(
    fc.property(fc.oneof(roaming, circling), fc.string(), (fixes, secret) => {
      expectHidden(hideEnds([fixes], secret), endsOf([fixes]));
    }),
    { seed: 5, numRuns: 250 },
  );
});

const { fixes } = outing([{ sec: 1000, kmh: 14.4 }]);

test("all that lies beyond 400 m of the ends is shown, in one piece", () => {
  const [shown, ...others] = hideEnds([fixes], "secret");
  expect(others).toEqual([]);
  expect(shown).toEqual(expect.arrayContaining(fixes.slice(100, 901)));
});

test("each install hides its own circle, and always the same one", () => {
  const firstShown = (secret) => metresBetween(fixes[0], hideEnds([fixes], secret)[0][0]);
  const distances = Array.from({ length: 50 }, (_, i) => firstShown(`install ${i}`));
  expect(Math.max(...distances) - Math.min(...distances)).toBeGreaterThan(100);
  expect(firstShown("install 0")).toBe(distances[0]);
});

test("the offset at a known start does not give away the offset at another", () => {
  const hiddenM = (degreesNorth) => {
    const moved = fixes.map((fix) => ({ ...fix, lat: fix.lat + degreesNorth }));
    return metresBetween(moved[0], hideEnds([moved], "secret")[0][0]);
  };
  const elsewhere = Array.from({ length: 30 }, (_, i) => hiddenM(i / 10));
  expect(Math.max(...elsewhere) - Math.min(...elsewhere)).toBeGreaterThan(80);
  // Ten metres of GPS noise at the door moves the circle by no more than a stride.
  expect(Math.abs(hiddenM(0.00009) - hiddenM(0))).toBeLessThan(5);
});

test("a trimmed session still hides where it really began", () => {
  const laps = [outing([{ sec: 2160, kmh: 14, bend: 0.5 }]).fixes];
  const trimmed = trimTrack(laps, T0 + 360_000, T0 + 1800_000);
  const shown = hideEnds(trimmed, "secret", endsOf(laps));
  expect(shown.length).toBeGreaterThan(1);
  expectHidden(shown, [...endsOf(laps), ...endsOf(trimmed)]);
});

test("a short session leaves nothing", () => {
  expect(hideEnds([fixes.slice(0, 90)], "secret")).toEqual([]);
  expect(hideEnds([], "secret")).toEqual([]);
});
