import { expect, test } from "bun:test";
import { formatLogEntry, parseFixLog, summarise, TrackAccumulator } from "../src/track";
import { moved, NOISES, outing, T0 } from "./outings";

function recording(entries) {
  const accumulator = new TrackAccumulator();
  for (const entry of [{ t: T0, event: "start" }, ...entries]) accumulator.add(entry);
  return accumulator;
}
const paceAfter = (...legs) => recording(outing(legs).fixes).totals().currentPaceSecPerKm;
const { fixes } = outing([{ sec: 400, kmh: 12 }]);

test("current pace covers the last 30 s, and is withheld under 50 m and when stopped", () => {
  expect(paceAfter({ sec: 100, kmh: 6 }, { sec: 31, kmh: 18 })).toBeCloseTo(200, 0);
  expect(paceAfter({ sec: 12, kmh: 12 })).toBeNull();
  expect(paceAfter({ sec: 100, kmh: 12 }, { sec: 12, kmh: 0 })).toBeNull();
  expect(paceAfter({ sec: 100, kmh: 6 }, { sec: 60, kmh: 0 }, { sec: 8, kmh: 12 })).toBeWithin(
    295,
    305,
  );
});

test("the pace stays a dash all through a noisy rest", () => {
  const rest = outing(
    [
      { sec: 100, kmh: 12 },
      { sec: 600, kmh: 0 },
    ],
    { noise: NOISES.drift },
  ).fixes;
  const accumulator = recording(rest.slice(0, 140));
  for (const fix of rest.slice(140)) {
    accumulator.add(fix);
    expect(accumulator.totals().currentPaceSecPerKm).toBeNull();
  }
});

test("the timer runs on without GPS, and the pace does not", () => {
  const accumulator = recording(fixes);
  expect(accumulator.totals()).toMatchObject({ elapsedSec: 400, lastKmSec: 300, paused: false });
  expect(accumulator.totals(T0 + 450_000)).toMatchObject({
    elapsedSec: 450,
    currentPaceSecPerKm: null,
  });
});

test("a poor fix is heard but not accepted", () => {
  const poor = { ...fixes[9], acc: 80 };
  const totals = recording([fixes[1], poor]).totals();
  expect(totals).toMatchObject({ lastHeard: poor, lastAccepted: { t: fixes[1].t }, elapsedSec: 9 });
});

test("a stop holds the timer, and can be taken back", () => {
  const accumulator = recording([...fixes.slice(0, 101), { t: T0 + 100_000, event: "stop" }]);
  expect(accumulator.totals(T0 + 999_000)).toMatchObject({ paused: true, elapsedSec: 100 });
  expect(accumulator.summary()).toMatchObject({ startedAt: T0, movingSec: 100 });
  accumulator.add({ t: T0 + 200_000, event: "resume" });
  fixes.slice(200).forEach((fix) => accumulator.add(fix));
  expect(accumulator.totals()).toMatchObject({ paused: false, elapsedSec: 300, movingSec: 300 });
});

test("a reader of trace changes ends up with the track, withdrawals included", () => {
  const faulty = fixes.map((fix, i) => (i < 3 || (i > 200 && i < 212) ? moved(fix, 900) : fix));
  const accumulator = recording([]);
  const drawn = [];
  let [mark, sent, withdrawn] = [null, 0, 0];
  for (const fix of faulty) {
    accumulator.add(fix);
    const change = accumulator.traceSince(mark);
    drawn.splice(change.kept, Infinity, ...change.added.map((point) => point.fix));
    [mark, sent, withdrawn] = [
      change.mark,
      sent + change.added.length,
      withdrawn + change.withdrawn,
    ];
  }
  expect(drawn).toEqual(summarise(faulty).track.flat());
  expect({ sent, withdrawn }).toEqual({ sent: fixes.length, withdrawn: 14 });
});

test("a log torn at any character loses only the torn entry, also with later appends", () => {
  const [first, torn, later] = [{ t: T0, event: "start" }, fixes[1], fixes[2]];
  const line = formatLogEntry(torn);
  for (let cut = 0; cut <= line.length; cut++) {
    const kept = cut >= line.length - 1 ? [first, torn] : [first];
    const text = formatLogEntry(first) + line.slice(0, cut);
    expect(parseFixLog(text)).toEqual(kept);
    expect(parseFixLog(`${text}\0\0${formatLogEntry(later)}`)).toEqual([...kept, later]);
  }
});

test("a log's foreign lines and null fields are passed over", () => {
  const text = '\uFEFF{"t":1,"event":"lap"}\r\n{"t":"2"}\r\n{"t":3,"lat":1,"lon":2,"acc":null}\r\n';
  expect(parseFixLog(text)).toEqual([{ t: 3, lat: 1, lon: 2 }]);
});
