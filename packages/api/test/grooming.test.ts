import { beforeEach, describe, expect, test } from "bun:test";
import { groomingEvents } from "../src/db/schema";
import { newId, outcome } from "./support/api";
import { HOUR, MINUTE, openFacilities } from "./support/conditions";

let api, skier, groomer, ago, groom, report;
beforeEach(async () => {
  ({ api, skier, groomer, ago, groom, report } = await openFacilities());
});

async function latest() {
  const { items } = await api.guest("listGrooming");
  return Object.fromEntries(
    items.map((item) => [item.trailId, [item.lastTechnique, item.lastGroomedAt]]),
  );
}

test("a log sets the grooming of the trails that it names", async () => {
  expect(await latest()).toEqual({});
  const event = await groom(groomer.call, { trailIds: ["red", "red"] });
  expect(event).toMatchObject({ trailIds: ["red"], reporterId: groomer.id, groomedAt: ago(0) });
  expect(await latest()).toEqual({ red: ["skate", ago(0)] });
  expect(await api.guest("getTrail", { params: { id: "red" } })).toMatchObject({
    lastGroomedAt: ago(0),
    lastTechnique: "skate",
  });
});

test("the list is sent again only when it has changed", async () => {
  const ask = (etag) => api.app.request("/api/grooming", { headers: { "If-None-Match": etag } });
  let etag = "none";
  for (const log of [{ groomedAt: ago(1) }, {}, { technique: "both" }]) {
    await groom(groomer.call, log);
    const changed = await ask(etag);
    etag = changed.headers.get("ETag");
    expect([changed.status, (await ask(etag)).status]).toEqual([200, 304]);
  }
});

test("a late offline log does not overwrite a newer one", async () => {
  await groom(groomer.call, { trailIds: ["red"] });
  await groom(groomer.call, { technique: "classic", groomedAt: ago(3 * HOUR) });
  expect(await latest()).toEqual({ red: ["skate", ago(0)], blue: ["classic", ago(3 * HOUR)] });
});

test("of simultaneous logs, the latest time wins", async () => {
  const logs = [3, 7, 0, 5, 1, 6, 2, 4].map((hours) => ({
    groomedAt: ago(hours * HOUR),
    technique: hours ? "classic" : "both",
    trailIds: hours % 2 ? ["red", "blue"] : ["blue", "red"],
  }));
  await Promise.all(logs.map((log) => groom(groomer.call, log)));
  expect(await latest()).toEqual({ red: ["both", ago(0)], blue: ["both", ago(0)] });
});

test("a second log for the same time corrects the technique, and a replay does not undo it", async () => {
  const { id } = await groom(groomer.call);
  await groom(groomer.call, { technique: "both" });
  await groom(groomer.call, { id });
  expect((await latest()).red).toEqual(["both", ago(0)]);
});

test.each([
  ["another facility", { facilityId: "away", trailIds: ["far"] }, "not_groomer"],
  ["another facility's trail among their own", { trailIds: ["red", "far"] }, "not_groomer"],
  ["an unknown trail", { trailIds: ["red", "nowhere"] }, "not_groomer"],
  ["an asphalt route", { trailIds: ["red", "asphalt"] }, "invalid"],
  ["no trail", { trailIds: [] }, "invalid"],
])("a groomer who names %s is refused, and nothing changes", async (_, fields, code) => {
  expect(await outcome(groom(groomer.call, fields))).toBe(code);
  expect(await latest()).toEqual({});
  expect(await api.db.$count(groomingEvents)).toBe(0);
});

test("a time may be five minutes ahead, and no more", async () => {
  expect(await outcome(groom(groomer.call, { groomedAt: ago(-5 * MINUTE - 1) }))).toBe("invalid");
  expect(await outcome(groom(groomer.call, { groomedAt: ago(-5 * MINUTE) }))).toBe("ok");
});

test("a replay lands once, even after the role has ended, and an id stays its author's", async () => {
  const id = newId();
  const [first, second] = await Promise.all([
    groom(groomer.call, { id }),
    groom(groomer.call, { id }),
  ]);
  expect(second).toEqual(first);
  await api.admin("revoke-groomer", "groomer", "home");
  expect(await groom(groomer.call, { id })).toEqual(first);
  await api.admin("grant-groomer", "skier", "home");
  expect(await outcome(groom(skier.call, { id }))).toBe("not_allowed");
  expect(await api.db.$count(groomingEvents)).toBe(1);
});

describe("the role", () => {
  const ask = (facilityId, note) =>
    skier.call("requestRole", { body: { id: newId(), facilityId, note } });
  const roles = async () => {
    const { role, facilityIds, requestedFacilityIds } = await skier.call("getAccount");
    return [role, facilityIds, requestedFacilityIds];
  };

  test("is asked for, granted and revoked", async () => {
    await ask("home", "Club\u001b[2J chair");
    await ask("home", "Again");
    expect(await roles()).toEqual(["skier", [], ["home"]]);
    expect(await outcome(groom(skier.call))).toBe("not_groomer");
    expect((await api.admin("list-role-requests")).split("\n")).toEqual([
      'skier home  "home, Falun"',
      `  asked ${ago(0)}: "Club\\u001b[2J chair"`,
    ]);

    await api.admin("grant-groomer", "Skier", "home");
    await ask("home");
    expect(await roles()).toEqual(["groomer", ["home"], []]);
    expect(await api.admin("list-role-requests")).toBe("No requests are open.");
    expect(await api.admin("list-groomers")).toContain("skier home");
    await groom(skier.call);

    await api.admin("revoke-groomer", "skier", "home");
    expect(await roles()).toEqual(["skier", [], []]);
    expect(await outcome(groom(skier.call))).toBe("not_groomer");
    expect((await report(skier.call)).isOfficial).toBe(false);
    expect((await latest()).red).toEqual(["skate", ago(0)]);
  });

  test("can be turned down", async () => {
    await ask("away");
    await api.admin("revoke-groomer", "skier", "away");
    expect(await roles()).toEqual(["skier", [], []]);
  });

  test("needs a known account and facility", async () => {
    for (const attempt of [
      () => ask("nowhere"),
      () => api.admin("grant-groomer", "nobody", "home"),
      () => api.admin("grant-groomer", "skier", "nowhere"),
      () => api.admin("revoke-groomer", "skier", "home"),
    ]) {
      expect(await outcome(attempt())).toBe("not_found");
    }
  });
});
