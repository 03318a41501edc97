import { expect, test } from "bun:test";
import { sql } from "drizzle-orm";
import { groomingEvents, reports, roleRequests, trails } from "../src/db/schema";
import { newId, outcome, tableNames } from "./support/api";
import { SECRETS, setScene, TRAIL_ID } from "./support/scene";
import { about, allPages, comment, drawTrack, follow, idsOf, share } from "./support/skiing";

/** The scene, with its owner having done everything that can be done. */
async function fullLife() {
  const scene = await setScene();
  const { people, inputs, session } = scene;
  const { owner, confirmed: friend, stranger } = people;
  await follow(owner, friend);
  const friends = await share(friend);
  await owner.call("giveKudos", about(friends));
  const kept = await comment(friend, friends, "Before");
  const own = await comment(owner, friends, "Owner's words");
  const regretted = await comment(owner, friends);
  await owner.call("deleteComment", { params: { id: friends.id, commentId: regretted.id } });
  await owner.call("deleteSession", about({ id: newId() }));
  await stranger.call("block", { params: { userId: owner.id } });
  const { db, now } = scene.api;
  const [report] = await db
    .insert(reports)
    .values({ ...inputs.addReport.body, authorId: owner.id, isOfficial: true, createdAt: now() })
    .returning();
  const [grooming] = await db
    .insert(groomingEvents)
    .values({ ...inputs.logGrooming.body, reporterId: owner.id, groomedAt: now() })
    .returning();
  await db.update(trails).set({ lastGroomedAt: now() });
  await db
    .insert(roleRequests)
    .values({ ...inputs.requestRole.body, userId: owner.id, createdAt: now() });
  const flag = (skier, subject, { id }) =>
    skier.call("flag", { body: { id: newId(), subject, subjectId: id, reason: "other" } });
  await flag(owner, "person", friend);
  for (const [subject, what] of Object.entries({ person: owner, session, comment: own, report })) {
    await flag(friend, subject, what);
  }
  return { ...scene, friends, kept, own, report, grooming };
}

async function tablesHolding(db, texts) {
  const holding = [];
  for (const table of await tableNames()) {
    const { rows } = await db.execute(
      sql`select 1 from ${sql.identifier(table)} r where r::text ~ ${texts.join("|")}`,
    );
    if (rows.length > 0) holding.push(table);
  }
  return holding;
}

test("after an account is deleted nothing refers to it, and threads that it wrote in still open", async () => {
  const { api, people, session, hidden, friends, kept, own, report, grooming } = await fullLife();
  const { owner, confirmed: friend } = people;
  const { rows } = await api.db.execute(
    sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  const personal = ["users", ...rows.map(({ name }) => name)].sort();
  expect((await tablesHolding(api.db, [owner.id])).sort()).toEqual(personal);

  await owner.call("deleteAccount");

  const traces = [
    ...idsOf([owner, session, hidden, own, report, grooming]),
    owner.username,
    own.text,
  ];
  expect(await tablesHolding(api.db, [...traces, ...Object.values(SECRETS)])).toEqual([]);
  expect(await outcome(owner.call("getAccount"))).toBe("not_signed_in");
  expect(await allPages(friend, "listComments", about(friends))).toEqual([kept]);
  expect(await friend.call("getSession", about(friends))).toMatchObject({
    kudosCount: 0,
    commentCount: 1,
  });
  expect((await api.guest("getTrail", about({ id: TRAIL_ID }))).lastGroomedAt).toBe(
    grooming.groomedAt.toISOString(),
  );
});

test("the export can leave the tracks out, and nothing else", async () => {
  const { owner } = (await fullLife()).people;
  const whole = await owner.call("exportAccount");
  const light = await owner.call("exportAccount", { query: { tracks: "none" } });
  const sessions = whole.sessions.map((session) => ({ ...session, track: [] }));
  expect(light).toEqual({ ...whole, exportedAt: light.exportedAt, sessions });
});

test("the export holds all that a skier wrote, with tracks", async () => {
  const { api, people, session, hidden, friends, own, report, grooming } = await fullLife();
  const { owner, confirmed, unconfirmed, blocked } = people;
  const exported = await owner.call("exportAccount");

  expect(exported).toMatchObject({
    profile: { id: owner.id, role: "groomer" },
    reports: [{ id: report.id, rating: "good", comment: "Fine" }],
    grooming: [{ id: grooming.id, trailIds: [TRAIL_ID] }],
    comments: [own],
    kudos: [{ sessionId: friends.id }],
    follows: [{ id: confirmed.id }],
    followers: [{ id: confirmed.id }, { id: unconfirmed.id }],
    blocks: [{ id: blocked.id }],
  });
  expect(Object.fromEntries(exported.sessions.map(({ id, track }) => [id, track]))).toEqual({
    [session.id]: drawTrack()[0].map((fix) => ({ segment: 0, ...fix })),
    [hidden.id]: [],
  });

  const compressed = await api.app.request("/api/export", {
    headers: { Authorization: `Bearer ${owner.token}`, "Accept-Encoding": "gzip" },
  });
  expect(JSON.parse(Buffer.from(Bun.gunzipSync(await compressed.bytes())))).toEqual(exported);
});
