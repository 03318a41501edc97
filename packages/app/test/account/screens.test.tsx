import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { describeWrite } from "@/components/outbox/describeWrite";
import { newId } from "@/device/crypto";
import { queryClient } from "@/queries/client";
import { requireSignIn } from "@/services/account/requireSignIn";
import { credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { recorder } from "@/services/recording";
import { ownReports } from "@/services/reports";
import { library } from "@/services/sessions";
import { useSettings } from "@/stores/settings";
import storedWrites from "../../../../tests/phone/fixtures/outbox-1.json";
import { disk } from "../support/fileSystem";
import { gps } from "../support/location";
import { renderApp } from "../support/renderApp";
import { callApi, newUsername, PASSWORD, press, signUp, type } from "./support";

function saveSession(title) {
  const startedAt = Date.now() - 60_000;
  const fix = (i) => ({ t: startedAt + i * 10_000, lat: 61 + i * 4e-4, lon: 14.5, acc: 5 });
  const original = { track: [[0, 1, 2].map(fix)], startedAt, elapsedSec: 20 };
  const choices = { title, sport: "skate", trim: null, showEnds: false };
  return act(() => library.save(newId(), original, choices));
}

async function exportData() {
  shareAsync.mockClear();
  await press(/Export data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.calls[0];
  return { uri, options, data: JSON.parse(disk.files.get(uri).toString()) };
}

afterEach(() => act(credentials.leave));

test("requireSignIn answers once the user is back, and a double tap acts once", async () => {
  const app = await renderApp("/sessions");
  const answers = [];
  const ask = () =>
    act(
      async () => void requireSignIn("kudos").then((is) => answers.push([is, app.getPathname()])),
    );

  await ask();
  await screen.findByText("Sign in to give kudos");
  await act(async () => router.back());
  await waitFor(() => expect(answers.splice(0)).toEqual([[false, "/sessions"]]));

  await ask();
  await ask();
  expect(answers.splice(0)).toEqual([[false, "/sign-in"]]);
  expect(screen.queryByText("Sample accounts")).toBeNull();
  await press("New here? Create an account");
  await type("Display name", "Åsa");
  await type("Username", newUsername());
  await type("Password", PASSWORD);
  await press("Create account");
  expect(await screen.findByTestId("recovery-code")).toHaveProp("selectable", true);

  // Android's back button must not lose the code.
  await act(async () => router.back());
  expect(screen.getByTestId("recovery-code")).toBeOnTheScreen();
  expect(answers).toEqual([]);

  await press("I have saved it");
  await waitFor(() => expect(answers.splice(0)).toEqual([[true, "/sessions"]]));
  await ask();
  expect(answers).toEqual([[true, "/sessions"]]);
});

test("a guest's export goes to the share sheet, with their sessions and sent reports", async () => {
  await renderApp("/account");
  const { trailId } = (await callApi("health", {})).samples;
  const trail = await callApi("getTrail", { params: { id: trailId } });
  await act(() => ownReports.save(trail, { rating: "good" }).then(outbox.flush));
  await saveSession("Första");
  await saveSession("Andra");

  const { uri, options, data } = await exportData();
  expect(uri).toMatch(/^file:\/\/\/cache\/exports\/ski-trail-[\d-]+\.json$/);
  expect(options).toEqual({ mimeType: "application/json" });
  expect(data).toMatchObject({
    partial: false,
    profile: null,
    reports: [{ trailId, rating: "good", authorId: null }],
    sessions: [{ title: "Första" }, { title: "Andra" }],
  });
});

test("Delete all stops GPS, and clears files, exports, settings and the keychain", async () => {
  const { user, token } = await signUp();
  await credentials.enter({ user, token });
  await renderApp("/account");
  await saveSession("Doomed");
  await exportData();
  await act(async () => useSettings.setState({ recentSearches: ["Doomed"] }));
  await act(() => recorder.start("skate"));
  expect(gps.registered.size).toBe(1);

  await press(/Delete all data/, "link");
  await type("Type DELETE to confirm", "DELETE");
  // Twice, so that the second save of the offline cache is still waiting its turn.
  const meta = { keepOffline: true };
  for (const key of ["one", "two"])
    await act(() => queryClient.fetchQuery({ queryKey: [key], queryFn: () => "Doomed", meta }));
  await press("Delete all data");
  await screen.findByText("All data deleted");
  await waitFor(() => expect(screen.queryByText("All data deleted")).not.toBeOnTheScreen());

  expect(screen.getByText("You are skiing as a guest")).toBeOnTheScreen();
  expect(gps.registered.size).toBe(0);
  expect(useSettings.getState().recentSearches).toEqual([]);
  expect(await getItemAsync("token")).toBeNull();
  // The catalogue is fetched again at once.
  expect((await AsyncStorage.getAllKeys()).filter((key) => key !== "catalogue")).toEqual([]);
  const left = [...disk.files].filter(([uri]) => !uri.includes("/data/trails/"));
  expect(left.filter(([uri]) => !uri.endsWith("/cache/queries.json"))).toEqual([]);
  expect(left.join()).not.toContain("Doomed");
  await expect(callApi("getAccount", {}, { token })).rejects.toMatchObject({
    code: "not_signed_in",
  });
});

test("every kind of unsent write has a description of its own", () => {
  const writes = Object.values(storedWrites).map((item) => JSON.parse(item).write);
  const titles = new Map(writes.map((write) => [write.kind, describeWrite(write).title]));
  expect(new Set(titles.values()).size).toBe(15);
});
