import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { recorder } from "@/services/recording";
import { disk } from "../support/fileSystem";
import { deliverFixes, gps, location, resetGps } from "../support/location";
import { renderApp } from "../support/renderApp";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(async () => {}),
}));

async function press(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

const logs = () => [...disk.files.keys()].filter((uri) => uri.includes("/recording/"));

/** 4.4 m a second, from a second after now. */
const ski = (seconds) =>
  act(() =>
    deliverFixes(
      Array.from({ length: seconds }, (_, i) => ({
        t: Date.now() + (i + 1) * 1000,
        lat: 60.6 + i * 4e-5,
        lon: 15.6,
      })),
    ),
  );

async function start() {
  await renderApp("/record");
  await press("Start recording");
  await screen.findByText("Pause");
  await waitFor(() => expect(gps.registered.size).toBe(1));
}

afterEach(async () => {
  disk.isFull = false;
  await act(recorder.close);
  resetGps();
  jest.clearAllMocks();
});

test("a double tap asks once and starts one session; start, pause and stop are felt", async () => {
  gps.permission = "undetermined";
  await renderApp("/record");
  const button = await screen.findByRole("button", { name: "Start recording" });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText("Waiting for GPS");
  await ski(69);
  expect(screen.getByTestId("live-distance")).toHaveTextContent("0.30");
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(logs()).toHaveLength(1);

  await press("Pause");
  await press("Stop");
  await screen.findByRole("button", { name: "Save private" });
  expect(impactAsync).toHaveBeenCalledTimes(3);
  await waitFor(() => expect(gps.registered.size).toBe(0));
});

test("the map's button starts the timer and opens the Record tab", async () => {
  const app = await renderApp("/");
  fireEvent.press(await screen.findByRole("button", { name: "Start recording" }));
  await screen.findByRole("button", { name: "Pause" });
  expect(app.getPathname()).toBe("/record");
  expect(screen.getByTestId("live-time")).toHaveTextContent(/^0:0\d$/);
});

test("the next session shows nothing of the last", async () => {
  await start();
  await ski(69);
  await press("Pause");
  await act(recorder.close);
  expect(screen.queryByRole("button", { name: "Stop" })).toBeNull();
  await press("Start recording");
  await screen.findByRole("button", { name: "Pause" });
  expect(screen.getByTestId("live-distance")).toHaveTextContent("0.00");
});

test("a denial is explained, opens the phone's settings, and makes no session", async () => {
  Object.assign(gps, { permission: "undetermined", answer: "denied" });
  await renderApp("/record");
  await press("Start recording");
  await press("Open settings");
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect([recorder.opened(), logs(), gps.registered.size]).toEqual([null, [], 0]);
});

test("approximate location records, with a warning", async () => {
  gps.isPrecise = false;
  await start();
  expect(await screen.findByText(/distance may stay at zero/)).toBeOnTheScreen();
});

test("location that is switched off or withdrawn mid-session is said", async () => {
  await start();
  gps.isSwitchedOn = false;
  await screen.findByText("Location is off");

  Object.assign(gps, { isSwitchedOn: true, permission: "undetermined" });
  gps.registered.clear();
  await press("Allow location");
  await waitFor(() => expect(gps.registered.size).toBe(1));
  await ski(3);
  expect(screen.getByText("GPS good")).toBeOnTheScreen();
});

test("full storage is said with the first fix that it refuses, and unsaid when it has room", async () => {
  await start();
  disk.isFull = true;
  await ski(5);
  expect(screen.getByText(/storage is full or failing/)).toBeOnTheScreen();

  disk.isFull = false;
  await waitFor(() => expect(screen.queryByText(/storage is full/)).not.toBeOnTheScreen());
  expect(disk.files.get(logs()[0]).toString().match(/"lat"/g)).toHaveLength(5);
});

test("a phone offers no simulated ski", async () => {
  await renderApp("/record");
  await screen.findByRole("button", { name: "Start recording" });
  expect(screen.queryByText(/simulate/i)).toBeNull();
});
