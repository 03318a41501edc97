import { expect, test } from "bun:test";
import { createApp } from "../src/app";
import { sessions, users } from "../src/db/schema";
import { seedSamples } from "../src/samples/seed";
import { startApi } from "./support/api";

const seed = (api) => seedSamples({ db: api.db, now: api.now() });
const signIn = async (api, body) => api.caller(await api.guest("signIn", { body }));

test("the announced accounts sign in, and everything is named as a sample", async () => {
  const api = await startApi();
  const samples = await seed(api);
  const health = await createApp({ db: api.db, samples }).request("/api/health");
  expect((await health.json()).samples).toEqual(samples);
  expect(await api.guest("health")).toEqual({ status: "ok" });

  const callers = await Promise.all(samples.accounts.map((account) => signIn(api, account)));
  const accounts = await Promise.all(callers.map((call) => call("getAccount")));
  expect(accounts.map(({ role }) => role)).toEqual(["skier", "skier", "skier", "groomer"]);

  const { items: feed } = await callers[0]("getFeed");
  expect(feed[0]).toMatchObject({ kudosCount: 1, commentCount: 2, placeWithheld: false });
  expect(feed.map(({ trails }) => trails[0].id)).toEqual([
    "sample-long",
    "sample-short",
    "sample-long",
    "sample-rollerski",
  ]);

  const trail = await api.guest("getTrail", { params: { id: samples.trailId } });
  expect(feed[1].distanceM / trail.lengthM).toBeCloseTo(3, 1);
  const names = [
    ...accounts.map((a) => a.displayName),
    ...feed.map((s) => s.title),
    trail.name,
    trail.facilityName,
  ];
  for (const name of names) expect(name).toStartWith("Sample");
});

test("the sample trail has reports and grooming to show", async () => {
  const api = await startApi();
  const params = { id: (await seed(api)).trailId };
  const { items } = await api.guest("listReports", { params });
  expect(items.map(({ isOfficial }) => isOfficial)).toEqual([false, true, false]);
  expect(items[0]).toMatchObject({ createdAt: "2027-01-15T10:00:00.000Z", snowDepthCm: 35 });
  expect((await api.guest("getTrail", { params })).lastTechnique).toBe("both");
});

test("seeding again changes nothing, and restores a deleted sample account", async () => {
  const api = await startApi();
  const { accounts } = await seed(api);
  const before = await api.db.select().from(sessions);
  await seed(api);
  expect(await api.db.select().from(sessions)).toEqual(before);

  await api.signUp("visitor");
  await (
    await signIn(api, accounts[1])
  )("deleteAccount");
  await seed(api);
  expect([await api.db.$count(users), await api.db.$count(sessions)]).toEqual([5, before.length]);
});

test("the samples are as recent at every start, and what a sample account did stays put", async () => {
  const api = await startApi();
  const { accounts, trailId } = await seed(api);
  const astrid = await signIn(api, accounts[0]);
  const params = { id: trailId };
  async function ages() {
    const [session] = (await astrid("getFeed")).items;
    const [comment] = (await astrid("listComments", { params: { id: session.id } })).items;
    const [report] = (await astrid("listReports", { params })).items;
    const { lastGroomedAt } = await astrid("getTrail", { params });
    const times = [session.startedAt, comment.createdAt, report.createdAt, lastGroomedAt];
    return times.map((time) => api.now() - new Date(time));
  }
  const atFirst = await ages();
  const own = { id: crypto.randomUUID(), createdAt: api.now().toISOString() };
  await astrid("addReport", { body: { ...own, trailId, mode: "ski", rating: "poor" } });

  for (const days of [3, 5]) {
    api.advance(days * 24 * 3600_000);
    await seed(api);
    expect(await ages()).toEqual(atFirst);
  }
  expect((await astrid("listReports", { params })).items.at(-1)).toMatchObject(own);
});
