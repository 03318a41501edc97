import { LIMITS } from "@ski/shared";
import { beforeEach, describe, expect, test } from "bun:test";
import fc from "fast-check";
import { guestKeys, reports } from "../src/db/schema";
import { forgetGuestKeys } from "../src/services/report-spacing";
import { newId, outcome } from "./support/api";
import { HOUR, MINUTE, openFacilities } from "./support/conditions";

let api, skier, groomer, ago, report;
beforeEach(async () => {
  ({ api, skier, groomer, ago, report } = await openFacilities());
});

async function listAll(call = api.guest, id = "red") {
  const items = [];
  let cursor;
  do {
    const page = await call("listReports", { params: { id }, query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test("a report is listed with what was observed, and a guest's has no author", async () => {
  const observed = { rating: "fair", snowDepthCm: 0, glide: "sticky", comment: "<b>Å'; --" };
  const signed = await report(skier.call, { ...observed, createdAt: ago(MINUTE) });
  const unsigned = await report(api.guest, { guestKey: "k", comment: "  ", authorId: skier.id });
  expect(signed).toMatchObject({ ...observed, authorId: skier.id, authorName: "Siri" });
  expect(unsigned).toMatchObject({ authorId: null, authorName: null, comment: null });
  expect(await listAll()).toEqual([unsigned, signed]);
  expect(await listAll(api.guest, "blue")).toEqual([]);
  expect(await outcome(listAll(api.guest, "nowhere"))).toBe("not_found");
});

test.each([
  [{ snowDepthCm: 300, comment: "⛷".repeat(250) + "🎿".repeat(250) }, "ok"],
  [{ snowDepthCm: 301 }, "invalid"],
  [{ snowDepthCm: -1 }, "invalid"],
  [{ comment: "a".repeat(501) }, "invalid"],
  [{ rating: null }, "invalid"],
  [{ trailId: "asphalt" }, "invalid"],
  [{ mode: "rollerski", rating: null, surface: "gravel" }, "invalid"],
  [{ mode: "rollerski", rating: null, surface: "gravel", trailId: "asphalt" }, "ok"],
  [{ trailId: "nowhere" }, "not_found"],
])("limits, case %#", async (fields, expected) => {
  expect(await outcome(report(skier.call, fields))).toBe(expected);
});

test("only a groomer's reports at their own facility are official", async () => {
  const filed = [
    await report(groomer.call),
    await report(groomer.call, { trailId: "far" }),
    await report(skier.call, { isOfficial: true }),
    await report(api.guest, { isOfficial: true }),
  ];
  expect(filed.map(({ isOfficial }) => isOfficial)).toEqual([true, false, false, false]);
});

describe.each(["a signed-in skier", "a guest"])("the ten-minute rule for %s", (who) => {
  const send = (fields) =>
    report(who === "a guest" ? api.guest : skier.call, { guestKey: "key", ...fields });

  test("holds for ten minutes, on that trail and for that skier", async () => {
    await send();
    api.advance(10 * MINUTE - 1);
    expect(await outcome(send())).toBe("report_too_soon");
    expect(await outcome(send({ trailId: "blue" }))).toBe("ok");
    expect(await outcome(report(api.guest, { guestKey: "another" }))).toBe("ok");
    expect(await outcome(report(groomer.call, { guestKey: "key" }))).toBe("ok");
    api.advance(1);
    expect(await outcome(send())).toBe("ok");
  });

  test("lets one of several simultaneous reports through", async () => {
    const outcomes = await Promise.all(Array.from({ length: 6 }, () => outcome(send())));
    expect(outcomes.sort()).toEqual(["ok", ...Array(5).fill("report_too_soon")]);
    expect(await listAll()).toHaveLength(1);
  });

  test("lands offline reports an hour apart with their own times, in either order", async () => {
    const times = [ago(2 * HOUR), ago(HOUR), ago(3 * HOUR)];
    for (const createdAt of times) await send({ createdAt });
    expect((await listAll()).map(({ createdAt }) => createdAt)).toEqual(times.sort().reverse());
    expect(await outcome(send({ createdAt: ago(HOUR + MINUTE) }))).toBe("report_too_soon");
  });

  test("counts a time in the future as now", async () => {
    expect((await send({ createdAt: ago(-HOUR) })).createdAt).toBe(ago(0));
    expect(await outcome(send({ createdAt: ago(-2 * HOUR) }))).toBe("report_too_soon");
  });

  test("knows a replay, also a simultaneous one, and never overwrites another's id", async () => {
    const id = newId();
    const [first, second] = await Promise.all([send({ id }), send({ id })]);
    expect(second).toEqual(first);
    expect(await send({ id, rating: "poor" })).toEqual(first);
    expect(await outcome(report(groomer.call, { id }))).toBe("not_allowed");
    expect(await listAll()).toEqual([first]);
  });

  test("does not count a refused report", async () => {
    expect(await outcome(send({ trailId: "asphalt" }))).toBe("invalid");
    const onAsphalt = { trailId: "asphalt", mode: "rollerski", rating: null, surface: "swept" };
    expect(await outcome(send(onAsphalt))).toBe("ok");
  });
});

test("a guest's key is not stored as sent, and is forgotten after ten minutes", async () => {
  await report(api.guest, { guestKey: "telltale" });
  const stored = [await api.db.select().from(reports), await api.db.select().from(guestKeys)];
  expect(JSON.stringify(stored)).not.toContain("telltale");
  for (const [ms, kept] of [
    [10 * MINUTE - 1, 1],
    [1, 0],
  ]) {
    api.advance(ms);
    await forgetGuestKeys({ db: api.db, now: api.now() });
    expect(await api.db.$count(guestKeys)).toBe(kept);
  }
});

test("a flood from one address is throttled, but not its replays or other addresses", async () => {
  const { id } = await report(api.guest);
  for (let sent = 1; sent < 600; sent++) await report(api.guest);
  expect(await outcome(report(api.guest))).toBe("throttled");
  expect(await outcome(report(api.guest, { id }))).toBe("ok");
  expect(await outcome(report(api.caller({ address: "192.0.2.2" })))).toBe("ok");
});

test("official reports sort first within their clock hour only", async () => {
  // The clock stands at 12:00.
  await report(groomer.call, { createdAt: ago(55 * MINUTE), comment: "11:05 official" });
  await report(skier.call, { createdAt: ago(5 * MINUTE), comment: "11:55" });
  await report(groomer.call, { createdAt: ago(66 * MINUTE), comment: "10:54 official" });
  await report(api.guest, { comment: "12:00" });
  expect((await listAll()).map(({ comment }) => comment)).toEqual([
    "12:00",
    "11:05 official",
    "11:55",
    "10:54 official",
  ]);
});

test("pages hold every report of the last 14 days once, in order", () => {
  const age = fc.oneof(
    fc.integer({ min: 0, max: 18 }).map((n) => n * 10 * MINUTE),
    fc.integer({ min: -2, max: 2 }).map((ms) => LIMITS.reportAgeMs + ms),
    fc.integer({ min: 0, max: LIMITS.reportAgeMs + 2 * HOUR }),
  );
  const filed = fc.array(fc.tuple(age, fc.boolean(), fc.uuid({ version: 4 })), {
    minLength: 30,
    maxLength: 90,
  });
  api.advance(25 * MINUTE);
  const listsInOrder = async (drawn) => {
    const rows = drawn.map(([ms, isOfficial, id]) => ({
      id,
      isOfficial,
      createdAt: new Date(ago(ms)),
    }));
    const unique = [...new Map(rows.map((row) => [row.id, row])).values()];
    await api.db.delete(reports);
    await api.db
      .insert(reports)
      .values(unique.map((row) => ({ ...row, trailId: "red", mode: "ski", rating: "good" })));
    const keyOf = ({ id, isOfficial, createdAt }) =>
      [createdAt.toISOString().slice(0, 13), +isOfficial, createdAt.toISOString(), id].join();
    const expected = unique
      .filter(({ createdAt }) => api.now() - createdAt <= 14 * 24 * HOUR)
      .sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
    expect((await listAll()).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  };
  return fc.assert(fc.asyncProperty(filed, listsInOrder), { seed: 6, numRuns: 15 });
});

test("a block hides the two skiers' reports from each other, and from nobody else", async () => {
  for (const call of [skier.call, groomer.call, api.guest]) await report(call);
  await skier.call("block", { params: { userId: groomer.id } });
  const authors = async (call) => (await listAll(call)).map(({ authorName }) => authorName).sort();
  expect(await authors(skier.call)).toEqual(["Siri", null]);
  expect(await authors(groomer.call)).toEqual(["groomer", null]);
  expect(await authors(api.guest)).toEqual(["Siri", "groomer", null]);
});
