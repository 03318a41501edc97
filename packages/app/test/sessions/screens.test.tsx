import { readGpx, summariseTrack, writeGpx } from "@ski/shared/track";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { recorder } from "@/services/recording";
import { library } from "@/services/sessions";
import { outing } from "../../../shared/test/outings";
import { disk } from "../support/fileSystem";
import { renderApp } from "../support/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("a picked GPX file becomes a session, and goes out again through the share sheet", async () => {
  const copy = new File(Paths.cache, "picked.gpx");
  const track = [outing([{ sec: 500, kmh: 14.4 }]).fixes];
  // As older devices save it, which iOS will not read as text.
  const inLatin1 = Buffer.from(writeGpx({ title: "Sälen", sport: "skate", track }), "latin1");
  disk.files.set(copy.uri, inLatin1);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });

  await renderApp("/sessions");
  await press("Import GPX");
  expect(await screen.findByTestId("distance")).toHaveTextContent("2.00 km");
  expect(copy.exists).toBe(false);

  await press(/Export as GPX/);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual([
    expect.stringMatching(/^file:.*\.gpx$/),
    { mimeType: "application/gpx+xml" },
  ]);
  expect(summariseTrack(readGpx(await new File(uri).text()).track).distanceM).toBeCloseTo(2000, -1);

  await press("Trim start or end");
  expect(screen.getByLabelText("End")).toHaveProp("accessibilityLabel", "End");
  await press("Move end earlier");
  await press("Apply trim");
  await screen.findByText("Undo trim");
  expect(screen.getByTestId("distance")).toHaveTextContent("1.99 km");
});

test("a save that fails for lack of room says so, and the recording is still there to save", async () => {
  const app = await renderApp("/summary");
  await act(async () => {
    await recorder.start("classic");
    await recorder.stop();
  });
  disk.isFull = true;
  await press("Save private");
  await screen.findByText(/free storage/);
  expect(recorder.state.getState().recording.status).toBe("stopped");

  disk.isFull = false;
  await press("Save private");
  await screen.findByText("Session saved");
  expect([app.getPathname(), recorder.state.getState().recording]).toEqual(["/sessions", null]);
});

test("resuming while a save waits for the last fixes keeps the recording going", async () => {
  await renderApp("/summary");
  await act(() => recorder.start("classic"));
  const sessionsBefore = library.visible().length;
  const stopping = recorder.stop();
  await press("Save private");
  await press("Resume");
  await stopping;
  await act(recorder.checkUp);
  expect(recorder.opened().status).toBe("recording");
  expect(library.visible()).toHaveLength(sessionsBefore);
  await act(recorder.close);
});
