import { readFileSync } from "node:fs";
import { join } from "node:path";
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { hasAll } from "@/services/trails/createMirror";
import { disk } from "../support/fileSystem";
import { createWorld, EVERYWHERE, trailAlong, wipePhone } from "./standIns";

const LATER = 6 * 60_000;
const at = (id, lat, county, kind) =>
  trailAlong(
    id,
    [
      [15, lat],
      [15.01, lat + 0.01],
    ],
    county,
    kind,
  );
const threeCounties = () =>
  createWorld([
    at("d", 61, "Dalarna"),
    at("j", 63, "Jamtland"),
    at("n", 67, "Norrbotten"),
    at("road", 61, "Dalarna", "rollerski"),
  ]);
const idsIn = async (catalogue, kind = "ski") =>
  (await catalogue.trailsWithin(EVERYWHERE, kind)).map(({ id }) => id).sort();

async function synced(world) {
  const catalogue = await world.launch();
  await catalogue.sync();
  return catalogue;
}

beforeEach(async () => {
  disk.isFull = false;
  jest.restoreAllMocks();
  await wipePhone();
});

test("copies every county in order, and routes only once they are wanted", async () => {
  const world = threeCounties();
  const catalogue = await world.launch();
  const onChange = jest.fn();
  catalogue.onChange(onChange);
  await Promise.all([catalogue.sync(), catalogue.sync()]);
  expect(world.asked.splice(0)).toEqual([
    "counties",
    "ski Dalarna",
    "ski Jamtland",
    "ski Norrbotten",
  ]);
  expect(onChange).toHaveBeenCalledTimes(3);
  expect(await catalogue.trailsWithin([14, 62, 16, 64], "ski")).toMatchObject([
    { id: "j", bounds: [15, 63, 15.01, 63.01] },
  ]);

  world.kinds = ["rollerski", "ski"];
  await catalogue.sync();
  expect(world.asked).toEqual(["rollerski Dalarna", "rollerski Jamtland", "rollerski Norrbotten"]);
  expect(await idsIn(catalogue, "rollerski")).toEqual(["road"]);
  expect((await catalogue.search("mora")).items).toHaveLength(3);
});

test("checks at most every few minutes, and fetches only what has changed", async () => {
  const world = threeCounties();
  await synced(world);
  world.asked = [];
  world.trails = [at("d", 61, "Dalarna"), at("j2", 63, "Jamtland")];
  world.edition.Jamtland = 2;
  await synced(world);
  expect(world.asked).toEqual([]);

  world.now += LATER;
  expect(await idsIn(await synced(world))).toEqual(["d", "j2"]);
  expect(world.asked).toEqual(["counties", "ski Jamtland"]);
  expect(await files.list("trails")).toHaveLength(2);
});

test("a county chosen in Search goes next", async () => {
  const world = threeCounties();
  const catalogue = await world.launch();
  world.during = async (county) => county === "Dalarna" && catalogue.prefer("Norrbotten");
  await catalogue.sync();
  expect(world.asked.slice(1)).toEqual(["ski Dalarna", "ski Norrbotten", "ski Jamtland"]);
});

test("a lost signal keeps what has come, and the next sync carries on from there", async () => {
  const world = threeCounties();
  world.during = async (county) => (world.isReachable = county !== "Jamtland");
  const catalogue = await synced(world);
  expect(catalogue.state.getState().failure).not.toBeNull();
  expect(hasAll(catalogue.state.getState(), "ski")).toBe(false);
  expect(await idsIn(catalogue)).toEqual(["d"]);

  Object.assign(world, { during: async () => {}, isReachable: true, asked: [] });
  await catalogue.sync();
  expect(world.asked).toEqual(["ski Jamtland", "ski Norrbotten"]);
  expect(catalogue.state.getState().failure).toBeNull();
});

test("an update that cannot be written leaves the earlier version in use", async () => {
  const world = threeCounties();
  await synced(world);
  world.trails[0] = at("d2", 61, "Dalarna");
  world.edition.Dalarna = 2;
  world.now += LATER;
  disk.isFull = true;
  await synced(world);
  expect(await idsIn(await world.launch())).toEqual(["d", "j", "n"]);

  disk.isFull = false;
  expect(await idsIn(await synced(world))).toEqual(["d2", "j", "n"]);
});

test("a file cut off at any byte is never shown, and is fetched again", async () => {
  const world = createWorld([at("d", 61, "Dalarna")]);
  await synced(world);
  const path = `trails/${await files.list("trails")}`;
  const whole = await files.readText(path);
  for (let length = 0; length < whole.length; length++) {
    await files.write(path, whole.slice(0, length));
    const catalogue = await world.launch();
    expect((await catalogue.listing("ski")).trails).toEqual([]);
    await catalogue.sync();
    expect(await idsIn(catalogue)).toEqual(["d"]);
  }
});

test("a county that can never be read is not downloaded over and over", async () => {
  const world = createWorld([at("d", 61, "Dalarna")]);
  const catalogue = await synced(world);
  jest.spyOn(files, "readText").mockRejectedValue(new Error("Out of memory"));
  for (let round = 0; round < 5; round++) {
    expect(await idsIn(catalogue)).toEqual([]);
    await catalogue.sync();
  }
  expect(world.asked).toEqual(["counties", "ski Dalarna", "ski Dalarna"]);
});

test("starting reads no county, and a place reads only its own", async () => {
  const world = threeCounties();
  await synced(world);
  const readText = jest.spyOn(files, "readText");
  const catalogue = await synced(world);
  expect(readText).not.toHaveBeenCalled();
  await catalogue.trailsWithin([14, 62, 16, 64], "ski");
  expect([...new Set(readText.mock.calls.flat())]).toEqual(["trails/ski-Jamtland1.jsonl"]);
});

test("after a wipe in the middle of a download, the copy starts over", async () => {
  const world = threeCounties();
  const catalogue = await world.launch();
  let leftAfterWipe;
  world.during = async (county) => {
    if (county !== "Jamtland" || leftAfterWipe) return;
    await wipePhone();
    await catalogue.load();
    leftAfterWipe = await idsIn(catalogue);
  };
  await catalogue.sync();
  expect(leftAfterWipe).toEqual([]);
  expect(await idsIn(await world.launch())).toEqual(["d", "j", "n"]);
});

test("opens an index and a county file of format 1", async () => {
  const frozen = (name) => readFileSync(join(__dirname, "../fixtures", name), "utf8");
  await keyValue.set("catalogue", frozen("catalogue-index-1.json"));
  await files.write("trails/rollerski-0f3a.jsonl", frozen("county-1.jsonl"));
  const catalogue = await createWorld([]).launch();

  expect(await catalogue.trail("sample-route")).toMatchObject({
    name: "Sample route",
    facilityName: "Sample stadium",
    geometry: {
      coordinates: [
        [14.5, 61.2],
        [14.502, 61.201],
      ],
    },
    elevationProfile: [500, 497.5, 498, 499],
    crossings: [{ coordinates: [14.501, 61.2005] }],
    bounds: [14.5, 61.2, 14.502, 61.201],
  });
  expect(await catalogue.facility("sample-stadium", "rollerski")).toMatchObject({
    facility: { town: "Orsa", parking: [{ name: "Sample car park" }] },
    trails: [
      { id: "sample-pin", hasLine: false },
      { id: "sample-route", hasLine: true },
    ],
  });
});
