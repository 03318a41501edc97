import { describe, expect, test } from "bun:test";
import { split } from "../src";
import { decodeTrack, encodeTrack, summarise, summariseTrack, trimTrack } from "../src/track";
import { NOISES, outing, repeat, T0 } from "./outings";

const SEEDS = [11, 12, 13, 14];
const ski = (sec) => ({ sec, kmh: 14, bend: 0.5 });
const stand = (sec) => ({ sec, kmh: 0 });
const errorOf = (found, truth) => Math.abs(found / truth - 1);

const OUTINGS = {
  "steady skiing": [ski(600)],
  "a slow walk": [{ sec: 600, kmh: 4, bend: 0.3 }],
  "a climb at 1.5 km/h": [{ sec: 600, kmh: 1.5 }],
  "a climb at 3 km/h": [{ sec: 600, kmh: 3 }],
  "herringbone between descents": repeat(4, [
    { sec: 60, kmh: 20 },
    { sec: 90, kmh: 2 },
  ]),
  switchbacks: repeat(4, [
    { sec: 90, kmh: 3, turn: 140 },
    { sec: 90, kmh: 3, turn: -140 },
  ]),
  "out and back": repeat(6, [{ sec: 100, kmh: 10, turn: 180 }]),
  "a long rest": [ski(300), stand(300), ski(300)],
  "a descent at 50 km/h": [ski(60), { sec: 120, kmh: 50 }, ski(60)],
  "a descent at 59 km/h": [ski(60), { sec: 120, kmh: 59 }, ski(60)],
};

// Under 5 km/h a step is about as long as its noise, so less can be promised.
describe.each([
  ["none", 0.015, 0.02, 0],
  ["slight drift", 0.02, 0.03, 5],
  ["drift", 0.03, 0.07, 10],
  ["white 1 m", 0.04, 0.15, 20],
  ["heavy drift", 0.05, 0.22, 40],
])("with noise: %s", (noiseName, whenSkiing, whenSlow, standingM) => {
  const recordings = (legs) =>
    [0.5, 1, 3, 10].flatMap((everySec) =>
      SEEDS.map((seed) => outing(legs, { seed, everySec, noise: NOISES[noiseName] })),
    );

  test.each(Object.keys(OUTINGS))("%s is measured closely", (name) => {
    const tolerance = OUTINGS[name].some(({ kmh }) => kmh < 5) ? whenSlow : whenSkiing;
    for (const { fixes, distanceM, movingSec } of recordings(OUTINGS[name])) {
      const summary = summarise(fixes);
      expect(errorOf(summary.distanceM, distanceM)).toBeLessThan(tolerance);
      expect(errorOf(summary.movingSec, movingSec)).toBeLessThan(tolerance);
      expect(summary.track).toHaveLength(1);
    }
  });

  test("ten minutes of standing is next to nothing", () => {
    for (const { fixes } of recordings([stand(600)])) {
      const { distanceM, movingSec, avgPaceSecPerKm } = summarise(fixes);
      expect(distanceM).toBeLessThanOrEqual(standingM);
      expect(movingSec).toBeLessThanOrEqual(2 * standingM);
      expect(avgPaceSecPerKm).toBeNull();
    }
  });
});

test("skiing is right within 5% even when fixes scatter by 3 m", () => {
  for (const seed of SEEDS) {
    const { fixes, distanceM } = outing(OUTINGS["a long rest"], {
      seed,
      noise: NOISES["white 3 m"],
    });
    expect(errorOf(summarise(fixes).distanceM, distanceM)).toBeLessThan(0.05);
  }
});

test("a stop of over 10 s is left out whole, and a shorter one is not", () => {
  const movingSec = (sec) => summarise(outing([ski(60), stand(sec), ski(60)]).fixes).movingSec;
  expect([8, 10, 11, 25].map(movingSec)).toEqual([128, 130, 120, 120]);
});

test("creeping along at under 1 km/h is standing", () => {
  expect(summarise(outing([{ sec: 600, kmh: 0.6 }]).fixes).movingSec).toBe(0);
});

test("a gap crossed at skiing speed counts, and is reported", () => {
  const { fixes, distanceM } = outing([{ sec: 1200, kmh: 12 }]);
  const summary = summarise(fixes.filter((_, i) => i <= 300 || i >= 900));
  expect(summary.distanceM).toBeCloseTo(distanceM, -1);
  expect(summary).toMatchObject({ movingSec: 1200, gaps: { count: 1, seconds: 600 } });
});

test("splits are whole kilometres of moving time, and add up", () => {
  const { splits } = summarise(
    outing([{ sec: 300, kmh: 12 }, { sec: 100, kmh: 18 }, stand(60), { sec: 200, kmh: 18 }]).fixes,
  );
  const rounded = splits.map((one) => Object.values(split.parse(one)).map(Math.round));
  expect(rounded).toEqual([
    [1000, 300],
    [1000, 200],
    [500, 100],
  ]);
});

describe("ascent", () => {
  const ALT_NOISES = [{ sigma: 0.3, memory: 0.9 }, { sigma: 4, memory: 0 }, NOISES.drift];

  test.each(ALT_NOISES)("flat ground and standing gain nothing with %j", (altNoise) => {
    for (const seed of SEEDS) {
      const { fixes } = outing([ski(900), stand(600), ski(900)], { seed, altNoise });
      expect(summarise(fixes).ascentM).toBe(0);
    }
  });

  test.each(ALT_NOISES)("hills count with %j", (altNoise) => {
    const hill = [
      { sec: 200, kmh: 8, climb: 0.15 },
      { sec: 100, kmh: 20, climb: -0.3 },
    ];
    const { ascentM, profile } = summarise(outing(repeat(10, hill), { altNoise }).fixes);
    expect(errorOf(ascentM, 300)).toBeLessThan(0.1);
    expect(profile).toHaveLength(100);
    expect(profile.at(-1).distanceM).toBeWithin(9950, 10_010);
  });

  test("an altimeter that drifts during a long rest gains nothing", () => {
    const { fixes } = outing([ski(300), { ...stand(1800), climb: 0.01 }, ski(300)]);
    expect(summarise(fixes).ascentM).toBe(0);
  });

  test("is unknown without altitudes", () => {
    const fixes = outing([ski(100)]).fixes.map(({ alt, ...fix }) => fix);
    expect(summarise(fixes)).toMatchObject({ ascentM: null, profile: null });
  });
});

test("a saved track measures exactly as it did live", () => {
  for (const noise of Object.values(NOISES)) {
    const live = summarise(outing(OUTINGS["a long rest"], { noise, altNoise: noise }).fixes);
    expect(summariseTrack(decodeTrack(encodeTrack(live.track)))).toEqual(live);
  }
});

test("a trim keeps the time between its ends", () => {
  const { track } = summarise(outing([{ sec: 600, kmh: 12 }]).fixes);
  const trimmed = summariseTrack(trimTrack(track, T0 + 60_000, T0 + 360_000));
  expect(trimmed).toMatchObject({ startedAt: T0 + 60_000, movingSec: 300, elapsedSec: 300 });
  expect(trimmed.distanceM).toBeCloseTo(1000, 0);
  expect(summariseTrack(trimTrack(track, 0, 1))).toMatchObject({ distanceM: 0, preview: null });
});
