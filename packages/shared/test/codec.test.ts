import { expect, test } from "bun:test";
import fc from "fast-check";
import { deflateSync, gzipSync } from "fflate";
import { LIMITS } from "../src";
import {
  BrokenTrack,
  decodeTrack,
  encodeTrack,
  metresBetween,
  placeOf,
  previewLines,
  previewOf,
  trackFromText,
  trackToText,
} from "../src/track";
import { packVarints } from "../src/track/varints";
import frozen from "./fixtures/track-v1.json";
import { NOISES, outing } from "./outings";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyFix = fc.record(
  {
    t: fc.integer({ min: 0, max: 7e12 }),
    lat: between(-90, 90),
    lon: between(-180, 180),
    acc: between(0, 3000),
    alt: between(-500, 9000),
  },
  { requiredKeys: ["t", "lat", "lon"] },
);
const forged = (bytes) => Uint8Array.from([1, ...deflateSync(bytes)]);
const { fixes } = outing([{ sec: 300, kmh: 14, bend: 1 }], { noise: NOISES.drift });

test("any track comes back within 0.2 m, with its segments, times and absences", () => {
  fc.assert(
    fc.property(fc.array(fc.array(anyFix, { minLength: 1 })), (track) => {
      const back = trackFromText(trackToText(track));
      expect(back.map((segment) => segment.length)).toEqual(track.map((segment) => segment.length));
      const originals = track.flat();
      back.flat().forEach((fix, i) => {
        const original = originals[i];
        expect(fix.t).toBe(original.t);
        expect(metresBetween(fix, original)).toBeLessThan(0.2);
        for (const key of ["acc", "alt"]) {
          expect(Math.abs((fix[key] ?? 1e6) - (original[key] ?? 1e6))).toBeLessThan(0.051);
        }
      });
    }),
    { seed: 3 },
  );
});

test("version 1 still opens", () => {
  expect(trackFromText(frozen.text)).toEqual(frozen.track);
  expect(previewLines(frozen.preview)).toEqual(frozen.previewLines);
});

test("a track cut off anywhere is refused", () => {
  const bytes = encodeTrack([fixes]);
  for (let length = 0; length < bytes.length; length++) {
    expect(() => decodeTrack(bytes.subarray(0, length))).toThrow(BrokenTrack);
  }
});

test("damage gives a valid track or a BrokenTrack, and nothing else", () => {
  const bytes = encodeTrack([fixes]);
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
      let track;
      try {
        track = decodeTrack(bytes.with(index, byte));
      } catch (error) {
        return error instanceof BrokenTrack;
      }
      return encodeTrack(track).length > 0;
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  ["another version", () => encodeTrack([fixes]).with(0, 2), /unknown format/],
  ["a latitude off the globe", () => forged(packVarints([1, 1, 5, 91e6, 0, 0, 0])), /range/],
  ["a time before 1970", () => forged(packVarints([1, 1, -5, 0, 0, 0, 0])), /range/],
  ["values left over", () => forged(packVarints([1, 1, 5, 0, 0, 0, 0, 0])), /damaged/],
  ["an empty segment", () => forged(packVarints([1, 0])), /empty/],
  ["too many points", () => forged(packVarints([2, LIMITS.trackPoints, 1])), /too many/],
  ["a decompression bomb", () => forged(new Uint8Array(12_000_000)), /too large/],
])("%s is refused", (_, bytes, reason) => expect(() => decodeTrack(bytes())).toThrow(reason));

test.each(["", "not base64!", "A", "AQ=A", "åäö"])("the text %j is refused", (text) => {
  expect(() => trackFromText(text)).toThrow(BrokenTrack);
  expect(() => previewLines(text)).toThrow(BrokenTrack);
});

test("a track that could not be read back is not written", () => {
  expect(() => encodeTrack([[{ ...fixes[0], lon: NaN }]])).toThrow(BrokenTrack);
  expect(() => encodeTrack([Array(LIMITS.trackPoints + 1).fill(fixes[0])])).toThrow(BrokenTrack);
});

const winding = (seed) =>
  outing(
    Array.from({ length: 40 }, (_, i) => ({ sec: 90, kmh: 14, bend: Math.sin(i * seed) })),
    { seed, noise: NOISES.drift },
  ).fixes;

test("a preview is up to 100 of the track's own points, segment by segment", () => {
  const all = winding(1);
  const track = [all.slice(0, 2000), all.slice(2100)];
  const lines = previewLines(previewOf(track));
  expect(lines.flat().length).toBeWithin(90, 101);
  expect(lines).toHaveLength(2);
  lines.forEach((line, i) => {
    const offsets = line.map((p) =>
      Math.min(...track[i].map((fix) => metresBetween(fix, placeOf(p)))),
    );
    expect(Math.max(...offsets)).toBeLessThan(1);
    expect(metresBetween(placeOf(line.at(-1)), track[i].at(-1))).toBeLessThan(1);
  });
});

test("previews stay small, however many segments there are", () => {
  const page = Array.from({ length: 20 }, (_, i) => previewOf([winding(i + 1)]));
  expect(gzipSync(Buffer.from(JSON.stringify(page))).length).toBeLessThan(9000);
  const all = winding(1);
  const shreds = Array.from({ length: 600 }, (_, i) => all.slice(i * 6, i * 6 + 5));
  expect(previewLines(previewOf(shreds)).flat().length).toBeWithin(70, 101);
  expect([previewOf([]), previewOf([[fixes[0]]])]).toEqual([null, null]);
});
