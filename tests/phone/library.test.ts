import { metresBetween, previewLines, summarise, trackFromText, writeGpx } from "@ski/shared/track";
import { describe, expect, spyOn, test } from "bun:test";
import { readFileSync } from "node:fs";
import { importGpx } from "@/services/sessions/importGpx";
import { NOISES, outing, placeAt, T0 } from "../../packages/shared/test/outings";
import { createDisk } from "./support/disk";
import { launchPhone } from "./support/phone";
import { startServer } from "./support/server";

const CHOICES = { title: "Morning classic", sport: "classic", trim: null, showEnds: false };
const SHARED = { ...CHOICES, visibility: "followers" };
let time = T0 + 86_400_000;
/** Shared by the server and every phone, and never the same twice, so edits have one order. */
const now = () => (time += 10);
const server = startServer(now);
const skier = await server.signUp();

/** 4 km in a straight line. */
const recorded = summarise(outing([{ sec: 1000, kmh: 14.4 }]).fixes);
const fixes = recorded.track[0];
const trailAlong = (name, from, to) => ({
  id: name.replace(" ", "-"),
  name,
  geometry: {
    type: "LineString",
    coordinates: fixes.slice(from, to).map(({ lon, lat }) => [lon, lat]),
  },
});

async function open(disk, options = {}) {
  const phone = launchPhone(disk, { transport: server.transport, now, ...options });
  await phone.load();
  return phone;
}

async function signedIn(options = {}) {
  const disk = createDisk();
  const phone = await open(disk, options);
  await phone.credentials.enter(skier);
  return { ...phone, disk };
}

async function saved(phone, choices = CHOICES) {
  const id = crypto.randomUUID();
  await phone.library.save(id, recorded, choices);
  await phone.outbox.flush();
  return id;
}

const onServer = (id) => skier.call("getSession", { params: { id } });

describe("what followers get", () => {
  test("no trail that lies only where the ends are hidden", async () => {
    const trails = () => [trailAlong("Home lane", 0, 40), trailAlong("Forest loop", 300, 700)];
    const phone = await signedIn({ trails });
    const id = await saved(phone, SHARED);
    expect(phone.store.get(id).trailNames.sort()).toEqual(["Forest loop", "Home lane"]);
    expect((await onServer(id)).trailIds).toEqual(["Forest-loop"]);
  });

  test("neither the trimmed ends nor the ends before the trim", async () => {
    const phone = await signedIn();
    const id = await saved(phone, SHARED);
    await phone.library.edit(id, { trim: { fromMs: fixes[200].t, toMs: fixes[800].t } });
    await phone.outbox.flush();
    const session = await onServer(id);
    expect(session.distanceM).toBeCloseTo(2400, -1);
    expect(session.startedAt).toBe(new Date(fixes[200].t).toISOString());
    for (const end of [fixes[200], fixes[800]]) {
      const nearest = Math.min(
        ...trackFromText(session.track)
          .flat()
          .map((fix) => metresBetween(fix, end)),
      );
      expect(nearest).toBeGreaterThan(200);
    }
  });

  test("trails that reach the phone after the session was shared", async () => {
    let known = [];
    const phone = await signedIn({ trails: () => known });
    const id = await saved(phone, SHARED);
    known = [trailAlong("Late", 300, 700)];
    await phone.library.rematchAll();
    await phone.outbox.flush();
    expect(phone.store.get(id).trailNames).toEqual(["Late"]);
    expect((await onServer(id)).trailIds).toEqual(["Late"]);

    phone.disk.fileReads = 0;
    await phone.library.rematchAll();
    expect(phone.disk.fileReads).toBe(0);
  });

  test("counties that arrive in a burst, with one look at each session", async () => {
    let known = [];
    const phone = await signedIn({ trails: () => known });
    const id = await saved(phone, SHARED);
    known = [trailAlong("Late", 300, 700)];
    phone.disk.fileReads = 0;
    const queue = spyOn(phone.outbox, "add").mockResolvedValue();
    await Promise.all(Array.from({ length: 34 }, phone.library.rematchAll));
    expect(phone.store.get(id).trailNames).toEqual(["Late"]);
    expect([phone.disk.fileReads, queue.mock.calls.length]).toEqual([1, 1]);
  });

  test("nothing, if a trim would leave too little to share", async () => {
    const phone = await signedIn();
    const id = await saved(phone, SHARED);
    const trim = { fromMs: 0, toMs: fixes[10].t };
    await expect(phone.library.edit(id, { trim })).rejects.toMatchObject({
      code: "too_short_to_share",
    });
    expect(phone.store.get(id).trim).toBeNull();
  });
});

describe("two phones", () => {
  test("renaming on a phone that has not heard of an unshare does not share it again", async () => {
    const [first, second] = [await signedIn(), await signedIn()];
    const id = await saved(first, SHARED);
    await second.library.pull();
    await second.library.edit(id, { visibility: "private" });
    await second.outbox.flush();

    await first.library.edit(id, { title: "Renamed" });
    await first.outbox.flush();
    expect(await onServer(id)).toMatchObject({
      title: "Renamed",
      visibility: "private",
      track: null,
    });
    expect(first.store.get(id)).toMatchObject({ visibility: "private", syncState: "synced" });
  });

  test("an unshare made offline holds, although another phone has renamed the session since", async () => {
    let isOnline = true;
    const [first, second] = [await signedIn({ isOnline: () => isOnline }), await signedIn()];
    const id = await saved(first, SHARED);
    await second.library.pull();
    isOnline = false;
    await first.library.edit(id, { visibility: "private" });
    await second.library.edit(id, { title: "Renamed" });
    await second.outbox.flush();

    isOnline = true;
    await first.outbox.flush();
    await second.library.pull();
    const outcome = { title: "Renamed", visibility: "private" };
    expect(await onServer(id)).toMatchObject({ ...outcome, track: null });
    expect([first.store.get(id), second.store.get(id)]).toMatchObject([outcome, outcome]);
  });

  test("a session shared without its map gets one only when the skier adds it", async () => {
    const [first, second] = [await signedIn(), await signedIn()];
    const id = await saved(first);
    await second.library.pull();
    await second.library.edit(id, { visibility: "followers" });
    await second.outbox.flush();
    await first.library.pull();
    await first.library.edit(id, { title: "Renamed" });
    await first.outbox.flush();
    expect(await onServer(id)).toMatchObject({ visibility: "followers", track: null });

    await first.library.edit(id, { visibility: "followers" });
    await first.outbox.flush();
    expect((await onServer(id)).track).not.toBeNull();
  });
});

describe("storage", () => {
  test("a track file alone rebuilds its session", async () => {
    const disk = createDisk();
    const id = await saved(await open(disk), {
      ...CHOICES,
      title: "Åre – Östersund ⛷",
      sport: "skate",
    });
    disk.rows.clear();
    expect((await open(disk)).store.get(id)).toMatchObject({
      title: "Åre – Östersund ⛷",
      sport: "skate",
      movingSec: recorded.movingSec,
      distanceM: expect.closeTo(recorded.distanceM, 0),
    });
  });

  test("a save that fails leaves nothing behind, and works once there is room", async () => {
    const disk = createDisk();
    const phone = await open(disk);
    disk.isFull = true;
    await expect(phone.library.save("a", recorded, CHOICES)).rejects.toThrow("No space");
    expect([phone.library.has("a"), disk.contents.size]).toEqual([false, 0]);
    disk.isFull = false;
    await phone.library.save("a", recorded, CHOICES);
    expect(phone.library.has("a")).toBe(true);
  });

  test("a session with no usable position keeps its time", async () => {
    const phone = await open(createDisk());
    const blind = summarise([
      { t: T0, event: "start" },
      { t: T0 + 1000, ...placeAt(0, 0), acc: 2000 },
      { t: T0 + 600_000, event: "stop" },
    ]);
    await phone.library.save("a", blind, CHOICES);
    expect(await phone.library.exportOne(phone.store.get("a"))).toMatchObject({
      distanceM: 0,
      elapsedSec: 600,
      track: [],
    });
  });

  test("1,000 sessions, 50 of them 7 hours long, fit Android's limits and all open", async () => {
    const outingOf = (sec) =>
      summarise(outing([{ sec, kmh: 12, bend: 0.7 }], { noise: NOISES.drift }).fixes);
    const [short, long] = [outingOf(1200), outingOf(7 * 3600)];
    const trails = () =>
      [1, 2, 3].map((n) => ({
        id: `loop-${n}`,
        name: `Elljusspåret ${n},5 km, Östra Grängesbergs friluftsområde, Grängesberg`,
        geometry: { type: "LineString", coordinates: previewLines(short.preview)[0] },
      }));
    const disk = createDisk();
    // Offline, so that every session also has an upload waiting in the same storage.
    const phone = await open(disk, { trails, isOnline: () => false });
    await phone.credentials.enter(skier);
    for (let n = 0; n < 1000; n++)
      await phone.library.save(crypto.randomUUID(), n < 50 ? long : short, CHOICES);
    expect(disk.usedBytes()).toBeLessThan(2 * 1024 * 1024);

    disk.fileReads = 0;
    const reopened = await open(disk, { isOnline: () => false });
    const sessions = reopened.library.visible();
    expect([sessions.length, disk.fileReads]).toEqual([1000, 0]);
    let points = 0;
    for (const { id } of sessions)
      points += (await reopened.library.readOriginal(id)).track.flat().length;
    expect(points).toBe(50 * long.track.flat().length + 950 * short.track.flat().length);
  }, 120_000);

  test("a session stored in format 1 opens whole", async () => {
    const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
    const row = JSON.parse(fixture("session-row-v1.json"));
    const disk = createDisk();
    disk.rows.set(`session:${row.id}`, JSON.stringify(row));
    disk.contents.set(`tracks/${row.id}`, fixture("session-track-v1.bin"));
    const { library } = await open(disk);
    const session = await library.exportOne(library.visible()[0]);
    expect(session).toMatchObject({
      title: "Frozen sample",
      sport: "skate",
      trim: row.trim,
      movingSec: 800,
    });
    expect([session.track.length, session.splits.length]).toEqual([1001, 4]);
  });
});

test("a GPX file is recognised again after its session was trimmed", async () => {
  const { library } = await open(createDisk());
  const text = writeGpx({ title: "Watch", sport: "classic", track: recorded.track });
  const load = (bytes = text.length) =>
    importGpx(
      library,
      { bytes, readText: async () => text },
      { id: crypto.randomUUID(), fallbackSport: "skate" },
    );
  const { id } = await load();
  await library.edit(id, { trim: { fromMs: fixes[300].t, toMs: fixes[900].t } });
  expect(await load()).toEqual({ id, isNew: false });
  await expect(load(51 * 2 ** 20)).rejects.toMatchObject({ cause: "too_large" });
});
