import { describe, expect, test } from "bun:test";
import { hasReferenceData } from "../../../tests/reference-data";
import { isShareable } from "../src";
import { decodeTrack, encodeTrack, readGpx, summariseTrack, writeGpx } from "../src/track";
import { EXPECTED, summaryOfFile } from "./recordings";

describe.skipIf(!hasReferenceData)("reference recordings", () => {
  test("there are some to check", () => expect(Object.keys(EXPECTED).length).toBeGreaterThan(20));

  test.each(Object.keys(EXPECTED))("%s has its known totals, also once saved", (name) => {
    const summary = summaryOfFile(name);
    const found = { ...summary, segments: summary.track.length, shareable: isShareable(summary) };
    for (const [total, wanted] of Object.entries(EXPECTED[name])) {
      if (!Array.isArray(wanted)) expect(found[total]).toBe(wanted);
      else expect(found[total]).toBeWithin(wanted[0], wanted[1] + 1e-9);
    }
    if (summary.track.length === 0) return;

    const bytes = encodeTrack(summary.track);
    const reopened = summariseTrack(decodeTrack(bytes));
    expect({ ...reopened, startedAt: summary.startedAt }).toEqual(summary);
    expect(bytes.length / summary.track.flat().length).toBeLessThanOrEqual(6);
  });

  test.each(["ski-bv-jump-a.gpx", "ski-suunto.jsonl", "multi-segment-cerknica.gpx"])(
    "%s keeps its totals through GPX export and import",
    (name) => {
      const { track, distanceM, movingSec } = summaryOfFile(`tracks/${name}`);
      const imported = readGpx(writeGpx({ title: name, sport: "skate", track }));
      expect(summariseTrack(imported.track)).toMatchObject({ distanceM, movingSec });
    },
  );
});
