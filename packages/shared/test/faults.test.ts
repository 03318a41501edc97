import { describe, expect, test } from "bun:test";
import fc from "fast-check";
import { encodeTrack, metresBetween, summarise, TrackAccumulator } from "../src/track";
import { moved, NOISES, outing, seeded, T0 } from "./outings";

const { fixes } = outing([{ sec: 900, kmh: 14, bend: 0.3 }], { noise: NOISES["slight drift"] });
const at = (sec, event) => ({ t: T0 + sec * 1000, event });
const shifted = (entries, ms) => entries.map((entry) => ({ ...entry, t: entry.t + ms }));
const log = [at(0, "start"), ...fixes, at(900, "stop")];
const totalsOf = (entries) => {
  const { distanceM, movingSec, elapsedSec, track } = summarise(entries);
  return { distanceM, movingSec, elapsedSec, segments: track.length };
};
const clean = totalsOf(log);

function expectNearClean(entries, metres = 10) {
  const found = totalsOf(entries);
  expect(Math.abs(found.distanceM - clean.distanceM)).toBeLessThan(metres);
  expect(Math.abs(found.movingSec - clean.movingSec)).toBeLessThan(metres / 3);
  expect(found.segments).toBe(1);
}

describe("delivery", () => {
  test("overlapping batches of 300 give what single fixes give", () => {
    const batches = [0, 200, 400, 600, 800].flatMap((from) => fixes.slice(from, from + 300));
    expect(summarise([at(0, "start"), ...batches, at(900, "stop")])).toEqual(summarise(log));
  });

  test("batches that overtake each other change nothing, whenever totals are read", () => {
    const late = fc.record({
      from: fc.nat(500),
      size: fc.integer({ min: 1, max: 150 }),
      by: fc.nat(200),
    });
    fc.assert(
      fc.property(late, fc.boolean(), ({ from, size, by }, watched) => {
        const order = [...fixes];
        order.splice(from + by, 0, ...order.splice(from, size));
        const accumulator = new TrackAccumulator();
        for (const entry of [at(0, "start"), ...order, at(900, "stop")]) {
          accumulator.add(entry);
          if (watched) accumulator.totals();
        }
        expect(accumulator.summary()).toEqual(summarise(log));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test("a batch that arrives after the stop counts, up to the stop", () => {
    const late = [at(0, "start"), ...fixes.slice(0, 500), at(800, "stop"), ...fixes.slice(500)];
    expect(totalsOf(late)).toEqual(totalsOf(fixes.slice(0, 801)));
  });

  test("pauses apply by time, wherever their lines are", () => {
    const [start, pause, resume] = [at(0, "start"), at(300, "pause"), at(400, "resume")];
    const inOrder = [
      start,
      ...fixes.slice(0, 301),
      pause,
      ...fixes.slice(301, 400),
      resume,
      ...fixes.slice(400),
    ];
    expect(totalsOf(inOrder)).toMatchObject({ movingSec: 800, elapsedSec: 800, segments: 2 });
    expect(summarise([start, pause, resume, ...fixes])).toEqual(summarise(inOrder));
    const behind = [
      start,
      ...fixes.slice(0, 310),
      pause,
      ...fixes.slice(310, 410),
      resume,
      ...fixes.slice(410),
    ];
    expect(summarise(behind)).toEqual(summarise(inOrder));
  });

  test("a crash breaks the track and loses nothing else", () => {
    const crashed = [
      at(0, "start"),
      ...fixes.slice(0, 301),
      at(300, "pause"),
      at(500, "resume"),
      ...fixes.slice(500),
    ];
    expect(totalsOf(crashed)).toMatchObject({ movingSec: 700, elapsedSec: 700, segments: 2 });
  });

  test.each([1, 5, 40])("%i cached fixes from before Start count for nothing", (count) => {
    for (const age of [41_000, 3600_000]) {
      const cached = shifted(fixes.slice(0, count), -age).map((fix) => moved(fix, 300));
      expect(totalsOf([at(0, "start"), ...cached, ...log.slice(1)])).toEqual(clean);
    }
  });
});

describe("the clock", () => {
  const STEPS_SEC = [-86_400, -3600, -120, -20.5, -5, 8, 45, 3600, 86_400];

  test.each(STEPS_SEC)("a step of %d s changes no total", (sec) => {
    const stepped = [...log.slice(0, 400), ...shifted(log.slice(400), sec * 1000)];
    expect(totalsOf(stepped)).toEqual(clean);
    const live = new TrackAccumulator();
    stepped.forEach((entry) => live.add(entry));
    expect(live.totals()).toMatchObject({ elapsedSec: 900, lastAccepted: { t: stepped.at(-1).t } });
  });

  test.each([-3600, -200, 3600])("a step of %d s during a pause changes no total", (sec) => {
    const before = [at(0, "start"), ...fixes.slice(0, 301), at(300, "pause")];
    const after = [at(400, "resume"), ...fixes.slice(400), at(900, "stop")];
    expect(totalsOf([...before, ...shifted(after, sec * 1000)])).toEqual(
      totalsOf([...before, ...after]),
    );
  });

  test("a step back before the first fix, in a gap or just before Stop loses nothing", () => {
    expect(totalsOf([at(0, "start"), ...shifted(log.slice(1), -3600_000)])).toEqual(clean);
    expectNearClean([...log.slice(0, 400), ...shifted(log.slice(440), -3600_000)]);
    expect(totalsOf([...log.slice(0, -1), at(300, "stop")])).toEqual(clean);
  });

  test.each([-3600, 3600])("one fix dated %d s off is dropped", (sec) => {
    expectNearClean(
      log.map((entry, i) => (i === 400 ? { ...entry, t: entry.t + sec * 1000 } : entry)),
    );
  });
});

describe("wild fixes", () => {
  const displaced = (from, count, metres) =>
    fixes.map((fix, i) => (i >= from && i < from + count ? moved(fix, metres(i)) : fix));

  test.each([1, 3, 8, 25])("%i in a row add nothing", (count) => {
    for (const metres of [60, 400, 5000]) expectNearClean(displaced(400, count, () => metres));
    const { uniform } = seeded(count);
    expectNearClean(displaced(400, count, () => 600 + 3000 * uniform()));
  });

  test.each([1, 4, 20])("%i at the start never become the anchor", (count) => {
    expect(totalsOf(displaced(0, count, () => 2000))).toEqual(totalsOf(fixes.slice(count)));
  });

  test("one that a gap puts within reach is withdrawn", () => {
    expectNearClean(displaced(430, 1, () => 300).filter((_, i) => i < 400 || i >= 430));
  });

  test("a lasting jump opens a segment, and is not counted", () => {
    const found = totalsOf(displaced(400, 999, () => 1000));
    expect(found.segments).toBe(2);
    expect(Math.abs(found.distanceM - clean.distanceM)).toBeLessThan(10);
  });

  test.each([65, 90, 120])("a car ride at %i km/h is left out", (kmh) => {
    const ski = { sec: 300, kmh: 12 };
    const ride = outing([ski, { sec: 600, kmh }, { sec: 600, kmh: 0 }, ski], {
      noise: NOISES.drift,
    });
    const found = totalsOf(ride.fixes);
    expect(found.distanceM).toBeWithin(1950, 2100);
    expect(found.segments).toBe(2);
  });

  test("poor, unknown and impossible fixes are dropped", () => {
    const faults = [{ acc: 31 }, { acc: 0 }, { acc: -1 }, { lat: NaN }, { lat: 91 }, { t: NaN }];
    const bad = faults.map((fault) => ({ ...fixes[1], ...fault }));
    expect(summarise([fixes[0], ...bad]).track.flat()).toHaveLength(1);
  });
});

test("any log gives a track that saves, runs forwards and keeps the speed limit", () => {
  const t = fc.integer({ min: T0 - 200_000, max: T0 + 200_000 });
  const entry = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.tuple(t, fc.nat(300)).map(([t, m]) => ({ ...moved(fixes[0], m), t })),
    },
    fc.record({ t, event: fc.constantFrom("start", "pause", "resume", "stop") }),
  );
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 80, size: "max" }), (entries) => {
      const { track, distanceM, movingSec, elapsedSec } = summarise(entries);
      expect(encodeTrack(track).length).toBeGreaterThan(0);
      expect(Math.min(distanceM, movingSec, elapsedSec - movingSec)).toBeGreaterThanOrEqual(0);
      for (const segment of track) {
        segment.slice(1).forEach((fix, i) => {
          const seconds = (fix.t - segment[i].t) / 1000;
          expect(seconds).toBeGreaterThan(0);
          expect(metresBetween(segment[i], fix)).toBeLessThan((seconds * 60) / 3.6 + 15);
        });
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});
