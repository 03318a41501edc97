import { beforeEach, expect, test } from "bun:test";
import { startApi } from "./support/api";
import { about, allPages, follow, idsOf, PLACE, save, sessionBody, share } from "./support/skiing";

let api, asa, bo;
beforeEach(async () => {
  api = await startApi();
  [asa, bo] = await Promise.all([api.signUp("asa"), api.signUp("bosse")]);
});

const newestFirst = (a, b) => b.startedAt.localeCompare(a.startedAt) || (a.id < b.id ? 1 : -1);

test("the feed holds the shared sessions of followed skiers, and no others", async () => {
  const stranger = await api.signUp("stranger");
  const shared = await share(asa);
  await Promise.all([share(asa, { visibility: "private" }), share(bo), share(stranger)]);
  expect(await bo.call("getFeed")).toEqual({ items: [], nextCursor: null });
  await follow(bo, asa);
  expect(idsOf(await allPages(bo, "getFeed"))).toEqual([shared.id]);
  expect(idsOf(await allPages(asa, "listPersonSessions", about(asa)))).toEqual([shared.id]);
});

test("place goes to a follower only while they are confirmed", async () => {
  const session = await share(asa);
  const everyView = async () => [
    (await bo.call("getFeed")).items[0],
    (await bo.call("listPersonSessions", about(asa))).items[0],
    await bo.call("getSession", about(session)),
  ];
  const expectWithheld = async () => {
    const views = await everyView();
    for (const view of views) {
      expect(view).toMatchObject({
        placeWithheld: true,
        preview: null,
        trails: [],
        trailIds: [],
        distanceM: 6000,
      });
    }
    expect(views[2]).toMatchObject({ track: null, splits: [], ascentM: null });
  };

  await follow(bo, asa);
  await expectWithheld();
  await follow(bo, asa, { confirmed: true });
  await follow(bo, asa);
  for (const view of await everyView()) {
    expect(view).toMatchObject({
      placeWithheld: false,
      preview: session.preview,
      trails: PLACE.trails,
    });
  }
  await bo.call("unfollow", { body: { followeeId: asa.id } });
  await follow(bo, asa);
  await expectWithheld();
});

test("paging has no repeats or gaps with many followees, equal times and new arrivals", async () => {
  const expected = [];
  for (let n = 0; n < 25; n++) {
    const skier = n === 0 ? asa : await api.signUp(`skier${n}`);
    await follow(bo, skier);
    for (let i = 0; i < (n === 0 ? 45 : n % 4); i++) {
      const day = 1 + ((n * 7 + i * 3) % 9);
      expected.push(await save(skier, sessionBody({ startedAt: `2027-01-0${day}T08:00:00Z` })));
    }
  }
  expected.sort(newestFirst);
  expect(idsOf(await allPages(bo, "listPersonSessions", about(asa)))).toEqual(
    idsOf(expected.filter((session) => session.ownerId === asa.id)),
  );
  expect(idsOf(await allPages(bo, "getFeed", {}, () => share(asa)))).toEqual(idsOf(expected));
});
