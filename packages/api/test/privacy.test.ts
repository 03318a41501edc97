import {
  hideEnds,
  METRES_PER_DEGREE,
  metresBetween,
  metresPerDegreeEast,
  placeOf,
  previewLines,
  trackFromText,
  trackToText,
} from "@ski/shared/track";
import { expect, test } from "bun:test";
import fc from "fast-check";
import { startApi } from "./support/api";
import { about, follow, share } from "./support/skiing";

/** Laps of an oval from a door on its edge, so that the track passes its ends again and again. */
function laps({ lat, lon, widthM, lengthM, turns }) {
  return [
    Array.from({ length: Math.ceil(turns * 300) }, (_, i) => ({
      t: 1_799_000_000_000 + i * 3000,
      lat: lat + (lengthM * Math.sin((i / 150) * Math.PI)) / METRES_PER_DEGREE,
      lon: lon + (widthM * (1 - Math.cos((i / 150) * Math.PI))) / metresPerDegreeEast(lat),
    })),
  ];
}

const between = (min, max) => fc.double({ min, max, noNaN: true });

test("no reply to a follower holds a point within 200 m of a start or finish", async () => {
  const api = await startApi();
  const [asa, bo] = await Promise.all([api.signUp("asa"), api.signUp("bosse")]);
  await follow(bo, asa, { confirmed: true });
  const ovals = fc.record({
    lat: between(55, 69),
    lon: between(11, 24),
    widthM: between(50, 1500),
    lengthM: between(50, 1500),
    turns: between(0.3, 5),
  });
  let pointsSeen = 0;

  await fc.assert(
    fc.asyncProperty(ovals, fc.string(), async (oval, installSecret) => {
      const [fixes] = laps(oval);
      const session = await share(asa, { track: trackToText(hideEnds([fixes], installSecret)) });
      const replies = [
        ...(await bo.call("getFeed")).items,
        ...(await bo.call("listPersonSessions", about(asa))).items,
        await bo.call("getSession", about(session)),
      ];
      const points = replies.flatMap(({ preview, track }) => [
        ...(preview ? previewLines(preview).flat().map(placeOf) : []),
        ...(track ? trackFromText(track).flat() : []),
      ]);
      pointsSeen += points.length;
      for (const end of [fixes[0], fixes.at(-1)]) {
        expect(Math.min(...points.map((point) => metresBetween(point, end)))).toBeGreaterThan(200);
      }
      await asa.call("deleteSession", about(session));
    }),
    { seed: 1, numRuns: 60 },
  );
  expect(pointsSeen).toBeGreaterThan(10_000);
});
