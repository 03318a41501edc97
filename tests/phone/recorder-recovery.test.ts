import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { createWorld, started } from "./support/recorder";

const MINUTE_MS = 60_000;

async function killedAfter100Seconds(before = async (recorder) => recorder) {
  const { world, app, recorder } = await started();
  await app.deliver(world.ski(100));
  await before(recorder);
  app.life.kill();
  return { world, id: recorder.opened().id };
}

test("within ten minutes of the last fix, recording carries on in a new segment", async () => {
  const { world, id } = await killedAfter100Seconds();
  world.ski(10 * 60);
  world.isGpsOn = false;
  const app = await world.open();
  expect(app.recorder.opened()).toMatchObject({ id, sport: "skate", status: "recording" });
  expect(world.isGpsOn).toBe(true);

  await app.deliver(world.ski(100));
  const { track, distanceM } = app.recorder.summary();
  expect(track.map((segment) => segment.length)).toEqual([100, 100]);
  expect(distanceM).toBeCloseTo(2 * 99 * 4, 0);
  expect(app.shown().totals.elapsedSec).toBe(200);
});

test("later than that it reopens paused, with GPS off and the clock where it was", async () => {
  const { world } = await killedAfter100Seconds();
  world.now += 10 * MINUTE_MS + 1;
  const app = await world.open();
  expect(app.shown()).toMatchObject({
    recording: { status: "paused", isInterrupted: true },
    totals: { elapsedSec: 100 },
  });
  expect(world.isGpsOn).toBe(false);
});

test("killed while paused and reopened an hour later, it is still one session", async () => {
  const { world, id } = await killedAfter100Seconds((recorder) => recorder.pause());
  world.now += 60 * MINUTE_MS;
  const app = await world.open();
  await app.recorder.resume();
  await app.deliver(world.ski(100));
  await app.recorder.stop();
  await app.save();
  expect(app.library.visible()).toMatchObject([{ id, movingSec: 198 }]);
});

test("a stopped recording waits across a restart, and can still be resumed", async () => {
  const { world } = await killedAfter100Seconds((recorder) => recorder.stop());
  world.now += 24 * 60 * MINUTE_MS;
  const app = await world.open();
  expect(app.recorder.opened()).toMatchObject({ status: "stopped", isInterrupted: false });
  expect(world.isGpsOn).toBe(false);
  await app.recorder.resume();
  await app.deliver(world.ski(10));
  expect(app.recorder.summary().track.flat()).toHaveLength(110);
});

test("a log cut at any byte keeps every whole line, and takes new ones", async () => {
  const { world, app } = await started();
  await app.deliver(world.ski(3));
  const [path] = world.logs();
  const whole = world.disk.contents.get(path);
  for (let length = 0; length <= whole.length; length++) {
    const cut = whole.subarray(0, length);
    const wholeLines = cut.toString().split("}").length - 1;
    world.disk.contents.set(path, cut);
    const again = await world.open();
    await again.deliver(world.ski(1));
    const { recorder } = await world.open();
    // The first two lines are the header and the start.
    expect(recorder.opened() !== null).toBe(wholeLines >= 2);
    expect(recorder.summary().track.flat()).toHaveLength(Math.max(0, wholeLines - 1));
  }
});

test("with no screen loaded, fixes are stored without reading the log or breaking the track", async () => {
  const { world } = await killedAfter100Seconds();
  const reads = world.disk.fileReads;
  for (let batch = 0; batch < 90; batch++) await world.launch().deliver(world.ski(10));
  expect(world.disk.fileReads).toBe(reads);

  const heldBack = world.ski(8);
  world.now += 1;
  const app = await world.open();
  await app.deliver(heldBack);
  expect(app.recorder.opened().status).toBe("recording");
  expect(app.recorder.summary().track.map((segment) => segment.length)).toEqual([1008]);
});

test("fixes that arrive while the screen loads, or met a full disk before it, are kept", async () => {
  const { world } = await killedAfter100Seconds();
  const app = world.launch();
  world.disk.isFull = true;
  await app.deliver(world.ski(10));
  const fixes = world.ski(10);
  await Promise.all([app.recorder.load(), app.deliver(fixes)]);
  expect(app.recorder.summary().track.flat()).toHaveLength(120);

  world.disk.isFull = false;
  await app.recorder.checkUp();
  expect((await world.open()).recorder.summary()).toEqual(app.recorder.summary());
});

test("a save that failed half-way does not stand in for the longer session", async () => {
  const { world, app, recorder } = await started();
  await app.deliver(world.ski(100));
  await recorder.stop();
  app.life.keyValue.set = async () => Promise.reject(new Error("database or disk is full"));
  await expect(app.save()).rejects.toThrow("full");
  await recorder.resume();
  await app.deliver(world.ski(100));
  app.life.kill();
  expect((await world.open()).recorder.summary().track.flat()).toHaveLength(200);
});

test("a log in a format from a later release is left untouched", async () => {
  const world = createWorld();
  const log = Buffer.from('{"format":2,"id":"a"}\n{"t":1799000000000,"event":"start"}\n');
  world.disk.contents.set("recording/a.jsonl", log);
  expect((await world.open()).recorder.opened()).toBeNull();
  expect(world.disk.contents.get("recording/a.jsonl")).toEqual(log);
});

test("a log in the first format still opens", async () => {
  const id = "5b0c1f0e-6f0a-4d53-9a57-2f1f6f3f8c11";
  const world = createWorld();
  const frozen = readFileSync(new URL("fixtures/recording-1.jsonl", import.meta.url));
  world.disk.contents.set(`recording/${id}.jsonl`, frozen);
  const { recorder } = await world.open();
  expect(recorder.opened()).toMatchObject({ id, sport: "skate", status: "stopped" });
  const { track, distanceM, movingSec, startedAt } = recorder.summary();
  expect(track.map((segment) => segment.length)).toEqual([4, 3]);
  expect({ movingSec, startedAt }).toEqual({ movingSec: 25, startedAt: 1799000000000 });
  // Five steps of 0.0002 degrees of latitude.
  expect(distanceM).toBeCloseTo(111.2, 1);
});
