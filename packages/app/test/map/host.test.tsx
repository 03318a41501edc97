import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { Buffer } from "node:buffer";
import { createRef } from "react";
import { AppMap } from "@/components/map/AppMap";
import { disk } from "../support/fileSystem";

const webView = () => screen.getByTestId("web-view").props;
const pageSays = (message) =>
  act(() => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
/** The messages posted since the last call. */
const sent = () =>
  webView()
    .posted.splice(0)
    .map((text) => JSON.parse(text));

function start(element) {
  render(element);
  pageSays({ type: "ready" });
  return sent();
}

const trail = (id, tone = "stale") => ({
  id,
  label: `Trail ${id}`,
  geometry: null,
  location: { type: "Point", coordinates: [15.6, 60.6] },
  tone,
});
const camera = { bounds: [15, 60, 16, 61], center: [15.5, 60.5], zoom: 9 };

test("sends nothing until the page is ready, and then the latest of everything", () => {
  const map = createRef();
  render(<AppMap ref={map} trails={[trail("a")]} position={[15, 60]} />);
  screen.rerender(<AppMap ref={map} trails={[trail("b")]} position={[16, 61]} />);
  map.current.extendTrace([[16, 61]], true);
  expect(sent()).toEqual([]);
  expect(screen.getByText("© OpenStreetMap contributors")).toBeVisible();

  pageSays({ type: "ready" });
  expect(sent()).toEqual([
    { type: "scene", changes: expect.objectContaining({ scheme: "light", position: [16, 61] }) },
    { type: "trails", put: [trail("b")], remove: [] },
    { type: "resetTrace", segments: [[[16, 61]]] },
  ]);
});

test("sends only what changed, however the props were built", () => {
  const view = () => ({ center: [15, 60], zoom: 12 });
  start(<AppMap view={view()} trails={[trail("a"), trail("b"), trail("c")]} />);
  screen.rerender(<AppMap view={view()} trails={[trail("c"), trail("b"), trail("a")]} />);
  expect(sent()).toEqual([]);

  screen.rerender(<AppMap view={view()} trails={[trail("a"), trail("b", "fresh")]} follow />);
  expect(sent()).toEqual([
    { type: "trails", put: [trail("b", "fresh")], remove: ["c"] },
    { type: "scene", changes: { follow: true } },
  ]);
});

test("loads its own page and refuses every other address", () => {
  render(<AppMap />);
  const { source, originWhitelist, onShouldStartLoadWithRequest: mayLoad } = webView();
  expect(source.html).toContain(`content="default-src 'none';`);
  // Anything outside this list would be handed to the phone's browser.
  expect(originWhitelist).toEqual(["*"]);
  expect(mayLoad({ url: "about:blank" })).toBe(true);
  for (const url of ["https://example.invalid/", "file:///page.html", "tel:0", "about:blank.x"]) {
    expect(mayLoad({ url })).toBe(false);
  }
});

test.each(["onRenderProcessGone", "onContentProcessDidTerminate"])(
  "after %s, a new page gets the trails, the live trace and the place the user had gone to",
  (death) => {
    const map = createRef();
    start(<AppMap ref={map} trails={[trail("a")]} view={{ center: [18, 59], zoom: 14 }} />);
    map.current.extendTrace([[1, 1]], true);
    pageSays({ type: "moved", camera });
    const dead = webView().posted;

    act(() => webView()[death]());
    map.current.extendTrace([[2, 2]], false);
    map.current.extendTrace([[3, 3]], true);
    expect(webView().posted).not.toBe(dead);
    expect(sent()).toEqual([]);

    pageSays({ type: "ready" });
    const [scene, trails, trace] = sent();
    expect(scene.changes.view).toEqual({ center: camera.center, zoom: camera.zoom });
    expect(trails.put).toEqual([trail("a")]);
    expect(JSON.stringify(trace.segments)).toBe("[[[1,1],[2,2]],[[3,3]]]");
  },
);

test("a fix in hour 10 sends as much as one in minute 1", () => {
  const map = createRef();
  start(<AppMap ref={map} />);
  for (let second = 0; second < 36_000; second++) map.current.extendTrace([[15.5, 60.5]], false);
  expect(webView().posted).toHaveLength(36_000);
  expect(new Set(webView().posted).size).toBe(1);
});

test("is busy until the page has drawn all that it was sent", () => {
  const onDrawn = jest.fn();
  const instructions = start(<AppMap onDrawn={onDrawn} />).length;
  pageSays({ type: "drawn", camera, obeyed: instructions - 1 });
  expect(screen.getByTestId("map")).toBeBusy();
  pageSays({ type: "drawn", camera, obeyed: instructions });
  expect(screen.getByTestId("map")).not.toBeBusy();
  expect(onDrawn).toHaveBeenCalledTimes(1);
});

test("reads tile ranges from the asset, which it resolves again only after a failure", async () => {
  const localUri = "file:///cache/basemap.pmtiles";
  disk.files.set(localUri, Buffer.from("0123456789"));
  const downloadAsync = jest.fn().mockRejectedValueOnce(new Error("No space left"));
  downloadAsync.mockResolvedValue({ localUri });
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync });
  const answers = async (count) => {
    await waitFor(() => expect(webView().posted).toHaveLength(count));
    return sent().map(({ id, base64 }) => [id, base64 && Buffer.from(base64, "base64").toString()]);
  };

  start(<AppMap />);
  pageSays({ type: "readBytes", id: 0, offset: 0, length: 4 });
  expect(await answers(1)).toEqual([[0, null]]);

  pageSays({ type: "readBytes", id: 1, offset: 2, length: 3 });
  pageSays({ type: "readBytes", id: 2, offset: 8, length: 100 });
  expect(await answers(2)).toEqual([
    [1, "234"],
    [2, "89"],
  ]);

  // The answer to a page that has since restarted must not reach the new one.
  pageSays({ type: "readBytes", id: 0, offset: 0, length: 1 });
  pageSays({ type: "ready" });
  sent();
  pageSays({ type: "readBytes", id: 0, offset: 5, length: 1 });
  expect(await answers(1)).toEqual([[0, "5"]]);
  expect(downloadAsync).toHaveBeenCalledTimes(2);
});
