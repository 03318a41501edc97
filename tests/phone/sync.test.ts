import { beforeAll, expect, test } from "bun:test";
import { query, startServer } from "./support/server";
import { describeSession, GONE, runSync } from "./support/syncRun";

const RUNS = 1000;
const RUNS_PER_TEST = 100;
/** SEED=123 repeats one run. */
const ONLY = process.env.SEED && Number(process.env.SEED);

let time = Date.parse("2027-01-15T12:00:00Z");
const clock = { now: () => time, advance: () => void (time += 1000) };
const server = startServer(clock.now);
const happened = new Map<string, number>();
let cast;

beforeAll(async () => {
  const [one, two, friend] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const friendSessions = [crypto.randomUUID(), crypto.randomUUID()];
  for (const id of friendSessions) {
    const totals = { startedAt: "2027-01-15T08:00:00Z", movingSec: 900, distanceM: 3000 };
    const body = { id, sport: "classic", title: "Laps", visibility: "followers", ...totals };
    await friend.call("saveSession", { body });
  }
  for (const skier of [one, two])
    await skier.call("follow", { body: { followeeId: friend.user.id } });
  cast = { server, clock, skiers: [one.user, two.user], friend: friend.user, friendSessions };
}, 60_000);

/** Takes all that the two skiers have put on the server, leaving it as the next run needs it. */
async function takeFromServer() {
  const skiers = `(${cast.skiers.map(({ id }) => `'${id}'`)})`;
  const rows = await query(`with
    s as (delete from sessions where owner_id in ${skiers} returning *),
    k as (delete from kudos where user_id in ${skiers} returning *),
    c as (delete from comments where author_id in ${skiers} returning *),
    f as (delete from follows where followee_id in ${skiers} returning *),
    d as (delete from deleted_sessions where owner_id in ${skiers}),
    t as (delete from tokens where user_id in ${skiers})
    select id::text as key, concat_ws(' ', owner_id, title, visibility) as value, track is not null as mapped from s
    union all select concat_ws(' ', 'kudos', user_id, session_id), 'given', null from k
    union all select id::text, concat_ws(' ', author_id, text), null from c
    union all select concat_ws(' ', 'follow', follower_id), 'yes', null from f`);
  const byKey = new Map(rows.map((row) => [row.key, row]));
  expect(byKey.size).toBe(rows.length);
  return byKey;
}

function checkAgreement({ meant, phones }, onServer) {
  const [main, second] = phones.map(({ app }) => app);
  const onlyOnPhones = new Map();
  for (const { outbox, store } of [main, second]) {
    expect(outbox.state.getState().items).toEqual([]);
    for (const session of store.all()) {
      const isLocal = session.syncState === "local";
      if (isLocal) onlyOnPhones.set(session.id, describeSession(session));
      else expect(session.syncState).toBe("synced");
      expect(onServer.get(session.id)?.value).toBe(isLocal ? undefined : describeSession(session));
      // Only a guest's session, or one whose saving was cut short, waits to be added.
      if (isLocal && session.ownerId) expect(meant.get(session.id).size).toBeGreaterThan(1);
    }
  }

  for (const [key, values] of meant)
    expect([...values]).toContain(onServer.get(key)?.value ?? onlyOnPhones.get(key) ?? GONE);

  for (const [key, { value, mapped }] of onServer) {
    expect(meant.has(key)).toBe(true);
    if (mapped === null) continue;
    if (value.endsWith("private")) expect(mapped).toBe(false);
    expect(main.store.get(key)).toBeDefined();
    expect(Boolean(second.store.get(key))).toBe(value.startsWith(cast.skiers[0].id));
  }
}

async function run(seed: number) {
  const story = [];
  const note = (event) => {
    story.push(event);
    happened.set(event, (happened.get(event) ?? 0) + 1);
  };
  try {
    const outcome = await runSync(seed, cast, note);
    checkAgreement(outcome, await takeFromServer());
  } catch (error) {
    await takeFromServer();
    error.message = `Seed ${seed}: ${story.join(", ")}\n${error.message}`;
    throw error;
  }
}

if (ONLY) test(`seed ${ONLY}`, () => run(ONLY));
else {
  for (let first = 1; first <= RUNS; first += RUNS_PER_TEST) {
    const last = first + RUNS_PER_TEST - 1;
    test(`phones and server end up agreeing, with nothing lost or doubled: seeds ${first}-${last}`, async () => {
      for (let seed = first; seed <= last; seed++) await run(seed);
    }, 300_000);
  }

  test("the runs met every kind of trouble", () => {
    const troubles = ["dropped", "lostReply", "slowReply", "overtaken", "overloaded", "portal"];
    for (const trouble of [...troubles, "portalRefusal", "restart", "killed", "expired"])
      expect(happened.get(trouble)).toBeGreaterThan(100);
  });
}
