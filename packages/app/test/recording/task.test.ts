// The real entry file, task and adapters, with no screen.
import { deliverFixes, fireTask, gps, readingOf, resetGps } from "../support/location";

const mockPhone = {
  files: jest.requireActual("../support/fileSystem"),
  location: jest.requireActual("../support/location"),
  tasksWhenRouterLoaded: null,
};
// A new launch loads the app afresh, while the phone's disk and GPS stay as they are.
jest.mock("expo-file-system", () => mockPhone.files);
jest.mock("expo-location", () => mockPhone.location.location);
jest.mock("expo-task-manager", () => mockPhone.location.taskManager);
jest.mock("expo-router/entry", () => {
  mockPhone.tasksWhenRouterLoaded = mockPhone.location.gps.defined.size;
});

const { disk } = mockPhone.files;

function launch() {
  jest.resetModules();
  gps.defined.clear();
  jest.requireActual("../../index");
  return jest.requireActual("@/services/recording").recorder;
}

async function launchAndStart() {
  const recorder = launch();
  await recorder.load();
  await recorder.start("classic");
  return recorder;
}

let northSteps = 0;
function ski(seconds) {
  return Array.from({ length: seconds }, () => {
    jest.advanceTimersByTime(1000);
    return { t: Date.now(), lat: 60.6 + ++northSteps * 4e-5, lon: 15.6 };
  });
}

const storedFixes = () =>
  [...disk.files.values()]
    .flatMap((content) => content.toString().trim().split("\n"))
    .map((line) => JSON.parse(line))
    .filter((entry) => "lat" in entry);

beforeEach(() => {
  jest.useFakeTimers();
  resetGps();
  disk.files.clear();
});

test("the entry file defines the task before the router loads", () => {
  expect(jest.requireActual("../../package.json").main).toBe("index.ts");
  launch();
  expect(mockPhone.tasksWhenRouterLoaded).toBe(1);
});

test("updates are asked for every second, with no pausing, in a foreground service", async () => {
  await launchAndStart();
  expect([...gps.registered.values()]).toEqual([
    {
      accuracy: mockPhone.location.location.Accuracy.BestForNavigation,
      activityType: mockPhone.location.location.ActivityType.Fitness,
      distanceInterval: 0,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      deferredUpdatesInterval: 10_000,
      foregroundService: {
        notificationTitle: "Recording your session",
        notificationBody: "Open the app to pause or stop.",
        killServiceOnDestroy: false,
      },
    },
  ]);
});

test.each(["isOnScreen", "isSwitchedOn"])(
  "a start that the phone refuses is tried again: %s is false",
  async (condition) => {
    gps[condition] = false;
    const recorder = await launchAndStart();
    gps[condition] = true;
    await recorder.checkUp();
    await deliverFixes(ski(3));
    expect(storedFixes()).toHaveLength(3);
  },
);

test("fired with no screen loaded, it has stored the fixes when it returns", async () => {
  await launchAndStart();
  for (const stored of [10, 20, 30]) {
    launch();
    await deliverFixes(ski(10));
    expect(storedFixes()).toHaveLength(stored);
  }
  jest.advanceTimersByTime(500);
  const recorder = launch();
  await recorder.load();
  expect(recorder.summary().track.map((segment) => segment.length)).toEqual([30]);
});

test("fired with no session, it stores nothing and unregisters", async () => {
  await launchAndStart();
  disk.files.clear();
  launch();
  await deliverFixes(ski(3));
  expect([disk.files.size, gps.registered.size]).toEqual([0, 0]);
});

test("a task left registered with no session is stopped at launch", async () => {
  await launchAndStart();
  disk.files.clear();
  await launch().load();
  await jest.advanceTimersByTimeAsync(0);
  expect(gps.registered.size).toBe(0);
});

test("an error without data changes nothing", async () => {
  const recorder = await launchAndStart();
  await fireTask({ error: { code: 0, message: "kCLErrorLocationUnknown" } });
  await fireTask({ data: {} });
  await deliverFixes(ski(3));
  expect(recorder.summary().track.flat()).toHaveLength(3);
});

test("fractional times are rounded, and unknown accuracy and altitude are not believed", async () => {
  const recorder = await launchAndStart();
  const [good, flat, unsure, ...unknown] = ski(6).map((fix) => readingOf({ ...fix, alt: 140 }));
  good.timestamp += 0.4;
  flat.coords.altitude = 0;
  unsure.coords.altitudeAccuracy = -1;
  [0, -1, null].forEach((accuracy, i) => (unknown[i].coords.accuracy = accuracy));
  await fireTask({ data: { locations: [good, flat, unsure, ...unknown] } });

  expect(storedFixes()[0].t).toBe(Math.round(good.timestamp));
  const [segment] = recorder.summary().track;
  expect(segment.map(({ alt }) => alt)).toEqual([140, undefined, undefined]);
});

describe("Stop", () => {
  test("waits for the fixes that the phone held back", async () => {
    const recorder = await launchAndStart();
    await deliverFixes(ski(10));
    const heldBack = ski(9);
    const stopping = recorder.stop();
    await jest.advanceTimersByTimeAsync(800);
    await Promise.all([deliverFixes(heldBack), stopping]);
    expect(recorder.summary().track.flat()).toHaveLength(19);
    expect(gps.registered.size).toBe(0);
  });

  test("does not wait when the fixes are up to date", async () => {
    const recorder = await launchAndStart();
    await deliverFixes(ski(10));
    await recorder.stop();
    expect(gps.registered.size).toBe(0);
  });

  test("gives up waiting on a silent GPS, and closing afterwards does not throw", async () => {
    const recorder = await launchAndStart();
    await Promise.all([recorder.stop(), jest.advanceTimersByTimeAsync(2000)]);
    expect(gps.registered.size).toBe(0);
    await recorder.close();
    expect(disk.files.size).toBe(0);
  });
});
