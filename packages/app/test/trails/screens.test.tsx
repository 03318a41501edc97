import { SWEDEN_BOUNDS } from "@ski/shared/basemap";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { api } from "@/services/api";
import { outbox } from "@/services/outbox";
import { loadFromPhone } from "@/services/startup";
import { useConnection } from "@/stores/connection";
import { chooseFacility } from "@/stores/trailMap";
import { gps, location, resetGps } from "../support/location";
import { renderApp } from "../support/renderApp";
import { wipePhone } from "./standIns";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const webView = () => screen.getByTestId("web-view").props;
const pageSays = (message) =>
  act(() => void webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const sent = (type) =>
  webView()
    .posted.map((text) => JSON.parse(text))
    .filter((message) => message.type === type);
const drawn = (id) =>
  sent("trails")
    .flatMap(({ put }) => put)
    .findLast((trail) => trail.id === id);
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function openMapAtStadium() {
  const app = await renderApp();
  const [stadium] = (await api("searchFacilities", { query: { q: "Sample ski stadium" } })).items;
  const center = stadium.center.coordinates;
  pageSays({ type: "ready" });
  pageSays({ type: "moved", camera: { center, zoom: 14, bounds: [...center, ...center] } });
  await waitFor(() => expect(drawn("sample-short")?.geometry).toBeTruthy());
  return { app, stadium };
}

beforeEach(async () => {
  resetGps();
  jest.clearAllMocks();
  await wipePhone();
});

test("the map asks for location only when the user does", async () => {
  Object.assign(gps, { permission: "undetermined", place: { lat: 60.6, lon: 15.6 } });
  await openMapAtStadium();
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await press("Show my position");
  const changes = () => Object.assign({}, ...sent("scene").map((message) => message.changes));
  await waitFor(() =>
    expect(changes()).toMatchObject({ position: [15.6, 60.6], view: { center: [15.6, 60.6] } }),
  );
});

test("parking opens the phone's maps app, or says that it cannot", async () => {
  const { stadium } = await openMapAtStadium();
  const [lon, lat] = stadium.parking[0].location.coordinates;
  pageSays({ type: "parkingPressed", id: "sample-parking" });
  expect(screen.getByText("Sample car park")).toBeOnTheScreen();
  openURL.mockRejectedValueOnce(new Error("No activity found"));
  await press("Directions");
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lon}`
      : `geo:${lat},${lon}?q=${lat},${lon}`,
  );
  await screen.findByText("No maps app could be opened.");
});

test("unsent grooming colours the map and shows on the trail", async () => {
  await openMapAtStadium();
  const body = {
    ...{ id: "0b0e7a52-53a5-4a8e-9f5b-0d1f0c6a7e11", facilityId: "sample-stadium" },
    ...{ trailIds: ["sample-long"], technique: "skate", groomedAt: new Date().toISOString() },
  };
  act(() => useConnection.setState({ isOnline: false }));
  await act(() => outbox.add({ kind: "grooming", body, facilityName: "Sample ski stadium" }));
  await waitFor(() => expect(drawn("sample-long").tone).toBe("fresh"));

  pageSays({ type: "trailPressed", ids: ["sample-long"] });
  await screen.findByText("Groomed just now – skate");
  await act(() => outbox.remove(outbox.state.getState().items[0]));
  expect(screen.queryByText("Groomed just now – skate")).toBeNull();
  act(() => useConnection.setState({ isOnline: true }));
});

test("after the phone is wiped, the map leaves the place and the facility it showed", async () => {
  const { stadium } = await openMapAtStadium();
  act(() => chooseFacility(stadium));
  await screen.findByText("Sample ridge loop");
  await wipePhone();
  await act(loadFromPhone);
  expect(screen.queryByText("Sample ski stadium")).toBeNull();
  expect(sent("scene").findLast(({ changes }) => changes.view).changes.view.bounds).toEqual(
    SWEDEN_BOUNDS,
  );
});

test("a lit track says that it may not be skied, and that its line is not known", async () => {
  const { items } = await api("listTrails", { query: { county: "Stockholms län", kind: "ski" } });
  await renderApp(`/trail/${items.find((trail) => trail.litTrackOnly).id}`);
  await screen.findByText(/^A lit exercise track/);
  expect(screen.getByText(/line is not known/)).toBeOnTheScreen();
  expect(screen.getByText("No grooming known")).toBeOnTheScreen();
});

test("a link to a trail that does not exist says so", async () => {
  await renderApp("/trail/no-such-trail");
  await screen.findByText("There is nothing here");
});

test("the rollerski first run asks for location and suggests the nearest route", async () => {
  Object.assign(gps, { permission: "undetermined", place: { lat: 62.39, lon: 17.31 } });
  await renderApp();
  fireEvent.press(screen.getByRole("radio", { name: "Rollerski" }));
  await screen.findByText("Kallaspåret - rullskidbana, Sundsvall");
  expect(screen.getByText("3.4 km away")).toBeOnTheScreen();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
