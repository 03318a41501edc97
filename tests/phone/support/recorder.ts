// The real recorder beside the real session library, with a clock and a GPS that tests control.
import { createRecorder } from "@/services/recording/createRecorder";
import { placeAt, T0 } from "../../../packages/shared/test/outings";
import { createDisk } from "./disk";
import { launchPhone } from "./phone";

export const METRES_PER_SEC = 4;

/** Everything that outlives a run of the app. */
export function createWorld(startsAt = T0) {
  const world = {
    disk: createDisk(),
    now: startsAt,
    northM: 0,
    isGpsOn: false,
    gpsStarts: 0,
    access: { permission: "granted", isPrecise: true, isSwitchedOn: true },
    logs: () => [...world.disk.contents.keys()].filter((path) => path.startsWith("recording/")),
    /** The skier goes north for a while. Returns the fixes, for the test to deliver. */
    ski: (seconds: number) =>
      Array.from({ length: seconds }, () => ({
        t: (world.now += 1000),
        ...placeAt(0, (world.northM += METRES_PER_SEC)),
        acc: 5,
      })),
    launch: () => launchRecorder(world),
    async open() {
      const app = world.launch();
      await app.load();
      await app.recorder.checkUp();
      return app;
    },
  };
  return world;
}

function launchRecorder(world) {
  const now = () => world.now;
  const { life, library, load } = launchPhone(world.disk, { now });
  const whileAlive = (work) => async () => (life.isDead ? new Promise(() => {}) : work());
  let receive;
  const location = {
    access: async () => ({ ...world.access }),
    start: whileAlive(() => void ((world.isGpsOn = true), world.gpsStarts++)),
    stop: whileAlive(() => void (world.isGpsOn = false)),
    deliverTo: (receiver) => (receive = receiver),
  };
  const newId = () => crypto.randomUUID();
  const recorder = createRecorder({
    files: life.files,
    location,
    now,
    newId,
    isSaved: library.has,
  });
  return {
    life,
    library,
    location,
    recorder,
    deliver: (fixes) => receive(fixes),
    shown: () => (recorder.refresh(), recorder.state.getState()),
    load: () => load().then(recorder.load),
    /** What the summary's Save does. */
    async save() {
      const { id, sport } = recorder.opened();
      const { track, startedAt, elapsedSec } = recorder.summary();
      const choices = { title: "Test", sport, trim: null, showEnds: false };
      await library.save(id, { track, startedAt, elapsedSec }, choices);
      await recorder.close();
    },
  };
}

/** A world with a recording that has just been started. */
export async function started(startsAt?: number) {
  const world = createWorld(startsAt);
  const app = await world.open();
  await app.recorder.start("skate");
  return { world, app, recorder: app.recorder };
}
