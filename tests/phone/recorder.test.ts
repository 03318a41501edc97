import { trackLines } from "@ski/shared/track";
import { describe, expect, test } from "bun:test";
import fc from "fast-check";
import { createTraceFeed } from "@/services/recording/traceFeed";
import { moved, NOISES, outing, T0 } from "../../packages/shared/test/outings";
import { createWorld, started } from "./support/recorder";

const LEGS = [
  { sec: 500, kmh: 14, bend: 0.4 },
  { sec: 90, kmh: 0 },
  { sec: 600, kmh: 9, bend: -0.3 },
];

describe("delivery", () => {
  test("fixes give the same totals singly as in overlapping, unsorted batches of 300", async () => {
    const { fixes } = outing(LEGS, { noise: NOISES.drift });
    const singly = await started();
    for (const fix of fixes) await singly.app.deliver([fix]);

    const batched = await started();
    const calls = [];
    for (let from = 0; from < fixes.length; from += 200) {
      calls.push(batched.app.deliver(fixes.slice(from, from + 300).reverse()));
    }
    await Promise.all(calls);

    const summary = singly.recorder.summary();
    expect(summary.distanceM).toBeGreaterThan(3300);
    expect(batched.recorder.summary()).toEqual(summary);
    batched.world.now = fixes.at(-1).t + 1;
    expect((await batched.world.open()).recorder.summary()).toEqual(summary);
  });

  test("a pause applies by the time of each fix, not by when it arrives", async () => {
    const { world, app, recorder } = await started();
    const before = world.ski(8);
    await recorder.pause();
    const during = world.ski(8);
    world.now += 1;
    await recorder.resume();
    await app.deliver([...before, ...during, ...world.ski(8)]);
    expect(recorder.summary().track.map((segment) => segment.length)).toEqual([8, 8]);
  });

  test("the saved elapsed time is the timer's, with the waits for GPS at both ends", async () => {
    const { world, app, recorder } = await started();
    world.now += 60_000;
    await app.deliver(world.ski(100));
    world.now += 40_000;
    await recorder.stop();
    await app.save();
    expect(app.library.visible()).toMatchObject([{ elapsedSec: 200, movingSec: 99 }]);
  });

  test("a cached fix from before Start is no part of the track, and no sign of GPS", async () => {
    const { world, app, recorder } = await started();
    await app.deliver([{ t: world.now - 5000, lat: 60.599, lon: 15.6, acc: 5 }]);
    expect(app.shown().gps).toBe("waiting");
    await app.deliver(world.ski(26));
    expect(recorder.summary().distanceM).toBeCloseTo(100, 0);
  });

  test("a double tap makes one session", async () => {
    const world = createWorld();
    const { recorder } = await world.open();
    await Promise.all([recorder.start("classic"), recorder.start("skate")]);
    expect(world.logs()).toHaveLength(1);
    expect([recorder.opened().sport, world.gpsStarts]).toEqual(["classic", 1]);
  });

  test("the timer runs from the tap, before storage or GPS have answered", async () => {
    const world = createWorld();
    const app = await world.open();
    app.life.files.append = app.location.access = () => new Promise(() => {});
    void app.recorder.start("classic");
    expect(app.recorder.state.getState().recording.status).toBe("recording");
    world.now += 3000;
    expect(app.shown().totals.elapsedSec).toBe(3);
  });

  test.each([
    ["midnight", "2027-01-09T23:30:00+01:00"],
    ["the change to summer time", "2027-03-28T01:30:00+01:00"],
    ["the change to winter time", "2027-10-31T02:30:00+02:00"],
  ])("an hour across %s is an hour", async (_, localStart) => {
    const { world, app, recorder } = await started(Date.parse(localStart));
    // The first fix comes a second after Start.
    await app.deliver(world.ski(3601));
    await recorder.stop();
    await app.save();
    expect(app.library.visible()).toMatchObject([
      { startedAt: new Date(localStart).toISOString(), movingSec: 3600, elapsedSec: 3601 },
    ]);
  });

  test("the map gets each point once, and ends up with exactly the track", async () => {
    const { world, app, recorder } = await started();
    const feed = createTraceFeed(recorder.traceSince);
    let drawn = [];
    let sent = 0;
    const map = {
      extendTrace(points, startsSegment) {
        if (startsSegment) drawn.push([]);
        drawn.at(-1).push(...points);
        sent += points.length;
      },
      resetTrace: (segments) => (drawn = segments),
    };
    recorder.state.subscribe(() => feed(map));
    for (const fix of world.ski(60)) await app.deliver([fix]);
    await recorder.pause();
    await recorder.resume();
    await app.deliver(world.ski(60));
    expect(sent).toBe(120);

    for (const fix of world.ski(10)) await app.deliver([moved(fix, 2000)]);
    for (const fix of world.ski(10)) await app.deliver([fix]);
    expect(drawn).toEqual(trackLines(recorder.summary().track));
  });
});

describe("GPS", () => {
  test("says so when it was started and sends nothing, is weak, or is lost", async () => {
    const { world, app } = await started();
    expect(app.shown().gps).toBe("waiting");
    world.now += 25_000;
    expect(app.shown().gps).toBe("silent");
    await app.deliver([{ ...world.ski(1)[0], acc: 31 }]);
    expect(app.shown().gps).toBe("weak");
    await app.deliver(world.ski(1));
    world.now += 12_000;
    expect(app.shown().gps).toBe("good");
    world.now += 13_000;
    expect(app.shown().gps).toBe("lost");
  });

  test.each([
    ["switchedOff", { isSwitchedOn: false }],
    ["notAllowed", { permission: "denied" }],
    ["approximate", { isPrecise: false }],
  ])("says %s, and is started again when that is put right", async (state, change) => {
    const { world, app, recorder } = await started();
    const { access } = world;
    world.access = { ...access, ...change };
    await recorder.checkUp();
    expect(app.shown()).toMatchObject({ gps: state, recording: { status: "recording" } });

    Object.assign(world, { access, isGpsOn: false });
    await recorder.checkUp();
    await app.deliver(world.ski(1));
    expect([world.isGpsOn, app.shown().gps]).toEqual([true, "good"]);
  });

  test("that fails to start is tried again", async () => {
    const world = createWorld();
    const { recorder, location } = await world.open();
    const { start } = location;
    location.start = async () => Promise.reject(new Error("Cannot start in the background"));
    await recorder.start("classic");
    location.start = start;
    await recorder.checkUp();
    expect(world.isGpsOn).toBe(true);
  });

  test("is on exactly while a session runs, whatever is tapped and however fast", async () => {
    const taps = fc.array(fc.constantFrom("start", "pause", "resume", "stop", "close"));
    await fc.assert(
      fc.asyncProperty(taps, async (names) => {
        const world = createWorld();
        const app = await world.open();
        await Promise.all(
          names.flatMap((name) => [app.recorder[name]("skate"), app.deliver(world.ski(1))]),
        );
        const open = app.recorder.opened();
        expect(world.isGpsOn).toBe(open !== null && open.status !== "stopped");
        expect(world.logs()).toEqual(open ? [`recording/${open.id}.jsonl`] : []);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each(["with", "without"])(
    "left on with no session stores nothing and goes off, %s a screen",
    async (screen) => {
      const world = createWorld();
      const app = screen === "with" ? await world.open() : world.launch();
      world.isGpsOn = true;
      await app.deliver(world.ski(5));
      expect([world.isGpsOn, world.disk.contents.size]).toEqual([false, 0]);
    },
  );

  test("is off, and nothing is open, after the phone's data is wiped", async () => {
    const { world, app, recorder } = await started();
    await app.deliver(world.ski(5));
    await app.life.files.clear();
    await recorder.load();
    expect(app.shown()).toMatchObject({ recording: null, totals: { distanceM: 0 } });
    expect([world.isGpsOn, world.logs()]).toEqual([false, []]);
  });
});

describe("storage", () => {
  test("that is full is said at once, and gets everything when it has room again", async () => {
    const world = createWorld();
    const app = await world.open();
    world.disk.isFull = true;
    await app.recorder.start("classic");
    expect(app.recorder.state.getState().isStorageFailing).toBe(true);
    await app.deliver(world.ski(60));
    await app.recorder.stop();
    await app.recorder.load();

    world.disk.isFull = false;
    await app.recorder.checkUp();
    expect(app.recorder.state.getState().isStorageFailing).toBe(false);
    const summary = (await world.open()).recorder.summary();
    expect(summary).toMatchObject({ startedAt: T0, movingSec: 59 });
  });

  test("that fails part-way through any writes changes no total", async () => {
    const steps = fc.array(fc.constantFrom("ski", "ski", "pause", "resume"), { minLength: 5 });
    const cuts = fc.array(fc.option(fc.constantFrom(0, 0.3, 0.9, 1), { freq: 2 }), {
      size: "medium",
    });
    await fc.assert(
      fc.asyncProperty(steps, cuts, async (names, parts) => {
        const world = createWorld();
        const app = await world.open();
        const { append } = app.life.files;
        const ahead = [...parts];
        app.life.files.append = async (path, text) => {
          const part = ahead.shift() ?? null;
          await append(path, text.slice(0, text.length * (part ?? 1)));
          if (part !== null) throw new Error("I/O error");
        };
        await app.recorder.start("classic");
        for (const name of [...names, "stop"]) {
          await (name === "ski" ? app.deliver(world.ski(40)) : app.recorder[name]());
        }
        while (app.shown().isStorageFailing) await app.recorder.checkUp();
        const again = await world.open();
        expect(again.recorder.summary()).toEqual(app.recorder.summary());
        expect(again.shown().totals.elapsedSec).toBe(app.shown().totals.elapsedSec);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("that cannot delete a log leaves it stopped, with GPS off", async () => {
    const { world, app, recorder } = await started();
    app.life.files.remove = async () => Promise.reject(new Error("I/O error"));
    await expect(recorder.close()).rejects.toThrow("I/O error");
    expect([recorder.opened().status, world.isGpsOn]).toEqual(["stopped", false]);
  });
});
