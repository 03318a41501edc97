import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { api, credentials } from "@/services/api";
import { outbox } from "@/services/outbox";
import { useConnection } from "@/stores/connection";
import { renderApp } from "../support/renderApp";
import { failNextOutboxWrite } from "../support/storage";
import { wipePhone } from "../trails/standIns";

async function press(name, role = "button") {
  const found = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(found.at(-1)));
}
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const setOnline = (isOnline) => act(() => useConnection.setState({ isOnline }));
const waiting = () => outbox.unsent().map(({ write }) => write.body);

async function signInAs(username) {
  const body = { username, password: "sample-password" };
  await credentials.enter(await api("signIn", { body }));
}

beforeEach(wipePhone);

test("a guest's report waits for a signal, carries a key for its trail, and syncs", async () => {
  await renderApp("/trail/sample-ridge");
  await press("Unskiable", "radio");
  setOnline(false);
  await press(/^More/);
  expect(screen.getByLabelText("Snow depth (cm)").props.inputMode).toBe("numeric");
  await type("Snow depth (cm)", "301");
  await press("Save");
  await screen.findByText("Type whole centimetres, from 0 to 300.");
  await type("Snow depth (cm)", "0 cm");
  await press("Save");

  await screen.findByText("Waiting to send");
  expect(screen.getAllByText(/cm snow/)[0]).toHaveTextContent("0 cm snow");
  const [body] = waiting();
  expect(body.guestKey).toMatch(/^[0-9a-f]{64}$/);
  setOnline(true);
  await act(outbox.flush);
  await screen.findByText("Synced");
  const { items } = await api("listReports", { params: { id: "sample-ridge" }, query: {} });
  expect(items).toContainEqual(expect.objectContaining({ id: body.id, snowDepthCm: 0 }));
});

test("the system's back asks before it drops a comment, and a failed save keeps it", async () => {
  await renderApp("/trail/sample-rollerski");
  await press("Gravel", "radio");
  await press(/^More/);
  expect(screen.queryByLabelText("Snow depth (cm)")).toBeNull();
  await type("Comment", "By the bridge");
  const goBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  goBack();
  await press("Keep editing");

  failNextOutboxWrite();
  await press("Save");
  await screen.findByText(/Check that it has free storage/);
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("By the bridge");

  goBack();
  await press("Discard");
  expect(screen.queryByLabelText("Comment")).toBeNull();
  expect(waiting()).toEqual([]);
});

test("a skier who follows a link to the grooming log is refused", async () => {
  await signInAs("sample-maja");
  await renderApp("/grooming?facility=sample-stadium");
  await screen.findByText("Access refused");
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a groomer's log starts with the facility's ski trails, and is timed when it is saved", async () => {
  await signInAs("sample-groomer");
  const app = await renderApp("/grooming");
  expect(await screen.findAllByRole("checkbox", { checked: true })).toHaveLength(3);
  // The log stays on the phone, since other tests read the sample trails' grooming.
  setOnline(false);
  await press(/Sample long loop/, "checkbox");
  await press("Classic", "radio");
  await press("15 min earlier");
  await press("Set to now");
  const tappedAt = Date.now();
  failNextOutboxWrite();
  await press("Save");
  await screen.findByText(/Check that it has free storage/);
  await press("Save");

  await waitFor(() => expect(app.getPathname()).not.toBe("/grooming"));
  const [log] = waiting();
  expect(log).toMatchObject({ technique: "classic", trailIds: ["sample-short", "sample-ridge"] });
  expect(Date.parse(log.groomedAt)).toBeGreaterThanOrEqual(tappedAt);
});
