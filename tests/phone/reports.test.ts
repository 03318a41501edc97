import { expect, test } from "bun:test";
import fc from "fast-check";
import { stepTime } from "@/services/grooming/time";
import { createOwnReports } from "@/services/reports/createOwnReports";
import { reportRows } from "@/services/reports/rows";
import { SAMPLE_CATALOGUE } from "../../packages/api/src/samples/catalogue";
import frozen from "./fixtures/sent-report-1.json";
import { createDisk } from "./support/disk";
import { launchPhone } from "./support/phone";
import { startServer } from "./support/server";

const MINUTE = 60_000;
const [short, ridge] = SAMPLE_CATALOGUE.trails;
const GOOD = { rating: "good" };

let time = Date.parse("2027-01-15T12:00:00Z");
const server = startServer(() => time);
await server.load(SAMPLE_CATALOGUE);

/** A phone that can be restarted, and whose clock may be off. */
function newPhone({ aheadMs = 0 } = {}) {
  const [disk, secret] = [createDisk(), crypto.randomUUID()];
  const signal = { isOn: true };
  const now = () => time + aheadMs;
  async function launch() {
    const phone = launchPhone(disk, {
      transport: server.transport,
      now,
      isOnline: () => signal.isOn,
    });
    const { outbox, credentials } = phone;
    const reports = createOwnReports({
      keyValue: phone.life.keyValue,
      outbox,
      userId: credentials.userId,
      guestKeyFor: async (trailId) => secret + trailId,
      now,
      newId: () => crypto.randomUUID(),
    });
    await Promise.all([phone.load(), reports.load()]);
    const save = (trail = short) =>
      reports.save(trail, GOOD).then(
        () => outbox.flush().then(() => "ok"),
        (error) => error.code ?? error.message,
      );
    const rows = (listed = []) =>
      reportRows({
        trail: short,
        user: credentials.state.getState().user,
        now: now(),
        listed,
        sent: reports.state.getState().sent,
        unsent: outbox.unsent(),
      });
    return { ...phone, reports, save, rows };
  }
  return { disk, signal, launch };
}

test("the phone allows a report every ten minutes, and the server takes all that it allows", async () => {
  const { user } = await server.signUp();
  const waits = fc.constantFrom(0, MINUTE, 9 * MINUTE, 10 * MINUTE - 1, 10 * MINUTE, 60 * MINUTE);
  const step = fc.record({
    waitMs: waits,
    isOn: fc.boolean(),
    restarts: fc.boolean(),
    trail: fc.constantFrom(short, ridge),
  });
  const run = async (isGuest, steps) => {
    time += 60 * MINUTE;
    const { signal, launch } = newPhone();
    let app = await launch();
    if (!isGuest) await app.credentials.enter(await server.admit(user));
    const lastAt = new Map();
    for (const { waitMs, isOn, restarts, trail } of steps) {
      time += waitMs;
      signal.isOn = isOn;
      if (restarts) app = await launch();
      const isDue = time - (lastAt.get(trail) ?? 0) >= 10 * MINUTE;
      expect(await app.save(trail)).toBe(isDue ? "ok" : "report_too_soon");
      if (isDue) lastAt.set(trail, time);
    }
    signal.isOn = true;
    await app.outbox.flush();
    expect(app.outbox.unsent()).toEqual([]);
  };
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(step, { minLength: 4, maxLength: 10 }), run),
    { seed: 6, numRuns: 30 },
  );
}, 60_000);

test("a double tap files one report, and a full disk files none", async () => {
  const { disk, launch } = newPhone();
  const app = await launch();
  disk.isFull = true;
  expect(await app.save()).toContain("No space");
  disk.isFull = false;
  expect(await Promise.all([app.save(), app.save()])).toEqual(["ok", "report_too_soon"]);
});

test("a phone whose clock is a day fast still spaces its reports", async () => {
  const app = await newPhone({ aheadMs: 24 * 60 * MINUTE }).launch();
  expect([await app.save(), await app.save()]).toEqual(["ok", "report_too_soon"]);
});

test("a guest's reports stay on the phone; an account's leave it, and no one else sees them", async () => {
  const { disk, launch } = newPhone();
  let app = await launch();
  await app.save(ridge);
  await app.credentials.enter(await server.signUp());
  await app.save();
  expect(app.rows()).toMatchObject([{ delivery: "synced" }]);
  await app.credentials.enter(await server.signUp());
  expect(app.rows()).toEqual([]);
  expect(app.reports.isTooSoon(short.id)).toBe(false);

  time += 30 * 24 * 60 * MINUTE;
  app = await launch();
  expect(app.reports.sentAsGuest()).toMatchObject([{ trailId: ridge.id, authorId: null }]);
  expect([...disk.rows.keys()].filter((key) => key.startsWith("report:"))).toHaveLength(1);
});

test("a saved report is pinned for ten minutes, and a saved list ages out", async () => {
  const app = await newPhone().launch();
  await app.save();
  const [own] = app.reports.sentAsGuest();
  const listed = [{ ...own, id: "official", isOfficial: true }, own];
  const ids = () => app.rows(listed).map(({ report }) => report.id);
  expect(ids()).toEqual([own.id, "official"]);
  time += 10 * MINUTE;
  expect(ids()).toEqual(["official", own.id]);
  time += 14 * 24 * 60 * MINUTE;
  expect(ids()).toEqual([]);
});

test("a sent report of the first format opens", async () => {
  const { disk, launch } = newPhone();
  disk.rows.set(`report:${frozen.report.id}`, JSON.stringify(frozen));
  expect((await launch()).reports.sentAsGuest()).toEqual([frozen.report]);
});

test("the grooming time steps between quarters of an hour, and never passes now", () => {
  const at = (clock) => Date.parse(`2027-01-15T${clock}:00Z`);
  const step = (from, minutes) => stepTime(from && at(from), minutes * MINUTE, at("00:07"));
  expect(step(null, -15)).toBe(at("00:00"));
  expect(step(null, -60)).toBe(Date.parse("2027-01-14T23:15:00Z"));
  expect(step("00:00", -15)).toBe(Date.parse("2027-01-14T23:45:00Z"));
  expect(step("00:00", 15)).toBeNull();
});
