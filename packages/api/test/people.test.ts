import { beforeEach, expect, test } from "bun:test";
import { follows } from "../src/db/schema";
import { newId, outcome, startApi } from "./support/api";
import { about, allPages, comment, follow, idsOf, share } from "./support/skiing";

let api, asa, bo;
beforeEach(async () => {
  api = await startApi();
  [asa, bo] = await Promise.all([api.signUp("asa", "Åsa Öberg"), api.signUp("bosse", "Bo 100%")]);
});

const search = async (skier, q) =>
  (await skier.call("searchPeople", { query: { q } })).items.map((person) => person.username);
const user = ({ id }) => ({ params: { userId: id } });

test.each([
  ["ÅSA", ["asa", "vasa"]],
  ["oberg asa", ["asa"]],
  ["@bosse", ["bosse"]],
  ["%", ["bosse"]],
  ["_", []],
  ["\\", []],
  ["", []],
  ["  ", []],
  ["seeker", []],
])("searching for %j finds %j", async (q, found) => {
  await api.signUp("vasa", "Anna Vasa");
  expect(await search(await api.signUp("seeker"), q)).toEqual(found);
});

test("among many matches, the exact username leads, then names that start so", async () => {
  for (let i = 0; i < 22; i++) await api.signUp(`johanna${i}`, "Johanna");
  await api.signUp("berg", "Berg Annasson");
  await api.signUp("anna", "Zorro");
  const found = await search(bo, "anna");
  expect([found.length, ...found.slice(0, 2)]).toEqual([20, "anna", "berg"]);
});

test("a new display name is found, and the old one is not", async () => {
  await asa.call("editProfile", { body: { displayName: "Märta" } });
  expect([await search(bo, "marta"), await search(bo, "oberg")]).toEqual([["asa"], []]);
});

test("both sides see how they stand", async () => {
  await follow(bo, asa, { confirmed: true });
  const none = { followedByMe: false, followsMe: false, confirmedByMe: false, confirmedMe: false };
  expect(await bo.call("getPerson", about(asa))).toMatchObject({
    ...none,
    followedByMe: true,
    confirmedMe: true,
  });
  expect(await asa.call("getPerson", about(bo))).toMatchObject({
    ...none,
    followsMe: true,
    confirmedByMe: true,
  });
});

test("nobody follows or blocks themselves, or someone who does not exist", async () => {
  expect(await outcome(follow(asa, asa))).toBe("not_allowed");
  expect(await outcome(asa.call("block", user(asa)))).toBe("not_allowed");
  expect(await outcome(follow(asa, { id: newId() }))).toBe("not_found");
  expect(await outcome(asa.call("block", user({ id: newId() })))).toBe("not_found");
});

test("a block ends both follows, prevents new ones and hides each from the other", async () => {
  await Promise.all([follow(asa, bo), follow(bo, asa)]);
  await asa.call("block", user(bo));
  expect(await api.db.$count(follows)).toBe(0);
  for (const [one, other] of [
    [asa, bo],
    [bo, asa],
  ]) {
    expect(await outcome(follow(one, other))).toBe("not_found");
    expect(await search(one, other.username)).toEqual([]);
  }
  await bo.call("unblock", user(asa));
  expect(idsOf(await allPages(asa, "listBlocks"))).toEqual([bo.id]);
  await asa.call("unblock", user(bo));
  expect(await outcome(follow(bo, asa))).toBe("ok");
});

test("a follow that races a block never survives it", async () => {
  for (let round = 0; round < 25; round++) {
    await Promise.all([outcome(follow(bo, asa)), asa.call("block", user(bo))]);
    expect(await api.db.$count(follows)).toBe(0);
    await asa.call("unblock", user(bo));
  }
});

test("lists page newest first, followers with the unconfirmed ahead", async () => {
  const skiers = [];
  for (let i = 0; i < 45; i++) {
    const skier = { ...(await api.signUp(`skier${i}`)), confirmed: i % 2 === 0 };
    await follow(skier, asa, skier);
    await follow(asa, skier);
    await bo.call("block", user(skier));
    skiers.unshift(skier);
    api.advance(1);
  }
  expect(idsOf(await allPages(asa, "listFollowing"))).toEqual(idsOf(skiers));
  expect(idsOf(await allPages(bo, "listBlocks"))).toEqual(idsOf(skiers));
  expect(idsOf(await allPages(asa, "listFollowers"))).toEqual(
    idsOf(skiers.toSorted((a, b) => a.confirmed - b.confirmed)),
  );
});

test("activity tells of follows, kudos and others' comments, until they are seen or gone", async () => {
  const session = await share(asa);
  await follow(bo, asa);
  api.advance(1000);
  await bo.call("giveKudos", about(session));
  await asa.call("markActivitySeen", { body: { upTo: "2100-01-01T00:00:00Z" } });
  await asa.call("markActivitySeen", { body: { upTo: "2000-01-01T00:00:00Z" } });
  api.advance(1000);
  await comment(bo, session, "Starkt!");
  await comment(asa, session, "Tack");

  const on = { id: session.id, title: session.title };
  expect(await allPages(asa, "listActivity")).toMatchObject([
    { kind: "comment", actor: { id: bo.id }, session: on, text: "Starkt!", unread: true },
    { kind: "kudos", session: on, text: null, unread: false },
    { kind: "follow", session: null, unread: false },
  ]);
  await share(asa, { id: session.id, visibility: "private" });
  expect(await allPages(asa, "listActivity")).toMatchObject([{ kind: "follow" }]);
  await share(asa, { id: session.id });
  await asa.call("block", user(bo));
  expect(await allPages(asa, "listActivity")).toEqual([]);
});

test("activity pages without repeats or gaps when much happens in one millisecond", async () => {
  await follow(bo, asa);
  for (let i = 0; i < 25; i++) {
    const session = await share(asa);
    await bo.call("giveKudos", about(session));
    await comment(bo, session);
    if (i % 10 === 0) api.advance(1);
  }
  const ids = idsOf(await allPages(asa, "listActivity"));
  expect([ids.length, new Set(ids).size]).toEqual([51, 51]);
});
