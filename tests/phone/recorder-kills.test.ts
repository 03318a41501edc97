import { expect, test } from "bun:test";
import { seeded } from "../../packages/shared/test/outings";
import { createWorld } from "./support/recorder";

const KILLS = 1000;
const DOWNTIMES_MS = [500, 15_000, 5 * 60_000, 60 * 60_000];
const PLAN = [
  "ski",
  "ski",
  "pause",
  "ski",
  "resume",
  "ski",
  "stop",
  "resume",
  "ski",
  "stop",
  "save",
];

/** One session from Start to Save, with the app killed up to three times along the way. */
async function skiThroughKills(seed: number, diedIn: string[]) {
  const { uniform } = seeded(seed);
  const upTo = (count) => Math.floor(uniform() * count);
  const world = createWorld();
  const kept = [];
  const skipped = [];
  const ids = new Set();
  let killsLeft = 1 + upTo(3);
  let app;

  /** False if the app died first. */
  async function survives(step, work) {
    await Promise.race([work(), app.life.killed]);
    if (app.life.isDead) diedIn.push(step);
    return !app.life.isDead;
  }

  async function launch() {
    do {
      world.now += DOWNTIMES_MS[upTo(DOWNTIMES_MS.length)];
      app = world.launch();
      // A quarter of the cut writes get all the way, but die before saying so.
      if (killsLeft-- > 0) app.life.killAfter(upTo(16), Math.min(1, uniform() * 1.33));
    } while (!(await survives("load", () => app.load().then(app.recorder.checkUp))));
  }

  async function take(step) {
    const { recorder } = app;
    world.now += 300;
    if (step !== "ski") return step === "save" ? app.save() : recorder[step]();
    const fixes = world.ski(1 + upTo(20));
    const isRecording = recorder.opened().status === "recording";
    await app.deliver(fixes);
    (isRecording ? kept : skipped).push(...fixes.map(({ t }) => t));
  }

  await launch();
  for (let next = 0; app.library.visible().length === 0;) {
    const open = app.recorder.opened();
    if (open) ids.add(open.id);
    const step = open ? PLAN[next] : "start";
    const work = () => (open ? take(step) : app.recorder.start("classic"));
    if (!(await survives(step, work))) await launch();
    else if (open) next++;
  }

  app.life.kill();
  const last = await world.open();
  const sessions = last.library.visible();
  const { track } = await last.library.readOriginal(sessions[0].id);
  const times = new Set(track.flat().map(({ t }) => t));
  return {
    seed,
    isOneSession: sessions.length === 1 && ids.size === 1 && ids.has(sessions[0].id),
    lost: kept.filter((t) => !times.has(t)),
    countedInPause: skipped.filter((t) => times.has(t)),
    leftOpen: world.logs(),
    isGpsOn: world.isGpsOn,
  };
}

test(`${KILLS} seeded kills lose no session, and no fix that was delivered and written`, async () => {
  const diedIn = [];
  for (let seed = 0; diedIn.length < KILLS; seed++) {
    expect(await skiThroughKills(seed, diedIn)).toEqual({
      seed,
      isOneSession: true,
      lost: [],
      countedInPause: [],
      leftOpen: [],
      isGpsOn: false,
    });
  }
  expect(new Set(diedIn)).toEqual(new Set(["load", "start", ...PLAN]));
}, 60_000);
