// Real processes on a PostgreSQL of their own, which these tests crash.
import { createApiCaller, Refusal } from "@ski/shared";
import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { $ } from "bun";
import { sql } from "drizzle-orm";
import { spawnApi } from "../../../scripts/spawn-api";
import { postgresProgram, startPostgres } from "../../../scripts/with-postgres";
import { openPostgres } from "../src/db/postgres";
import { newId, onPostgres, PASSWORD, tableNames } from "./support/api";
import {
  about,
  allPages,
  comment,
  follow,
  idsOf,
  PLACE,
  save,
  sessionBody,
} from "./support/skiing";

const SKIERS = 6;
const ROUNDS = 30;

describe.skipIf(!onPostgres)("two servers on one PostgreSQL", () => {
  let postgres, servers, skiers;
  const started = [];
  const start = async (url = postgres.url) => {
    const server = await spawnApi({ DATABASE_URL: url });
    started.push(server);
    return server;
  };

  beforeAll(async () => {
    postgres = await startPostgres();
  });
  afterAll(async () => {
    await Promise.all(started.map((server) => server.stop()));
    await postgres.stop();
  });

  const failures = [];
  let turn = 0;

  /** Like the phone's outbox: tries each server in turn until one gives a final answer. */
  const persistent =
    (token) =>
    async (name, input = {}) => {
      for (let attempt = 0; attempt < 600; attempt++) {
        try {
          return await createApiCaller(servers[turn++ % 2].origin)(name, input, { token });
        } catch (error) {
          if (error instanceof Refusal && error.isFinal) throw error;
          failures.push(error.code ?? "unreachable");
          await Bun.sleep(50);
        }
      }
      throw new Error(`${name} never got through`);
    };

  test("both start at once on an empty database", async () => {
    servers = await Promise.all([start(), start()]);
    skiers = [];
    for (let n = 0; n < SKIERS; n++) {
      const body = { username: `skier${n}`, password: PASSWORD, displayName: "Skier" };
      const { user, token } = await persistent()("signUp", { body });
      skiers.push({ ...user, token, call: persistent(token) });
    }
    expect(failures).toEqual([]);
  });

  test("no acknowledged write is lost or doubled when one is killed and the database crashes", async () => {
    let rounds = 0;
    const progress = async (share) => {
      while (rounds < SKIERS * ROUNDS * share) await Bun.sleep(2);
    };
    const mishaps = async () => {
      await progress(0.2);
      await servers[0].stop("SIGKILL");
      await progress(0.35);
      servers[0] = await start();
      await progress(0.7);
      await postgres.crashAndRestart();
    };
    let calm = false;
    const work = async (owner, n) => {
      const fan = skiers[(n + 1) % SKIERS];
      const written = [];
      await follow(fan, owner);
      for (let round = 0; round < ROUNDS || !calm; round++, rounds++) {
        const session = await save(
          owner,
          sessionBody({ ...PLACE, editedAt: "2026-01-01T00:00:00Z" }),
        );
        await fan.call("giveKudos", about(session));
        written.push({
          id: session.id,
          commentId: (await comment(fan, session, "Hej", newId())).id,
        });
        if (round > ROUNDS * 20) throw new Error("The mishaps never ended");
      }
      return written;
    };
    const [, ...acknowledged] = await Promise.all([
      mishaps().finally(() => (calm = true)),
      ...skiers.map(work),
    ]);

    expect(new Set(failures)).toEqual(new Set(["unreachable", "unavailable"]));
    for (const [n, written] of acknowledged.entries()) {
      const owner = skiers[n];
      const changes = await allPages(owner, "listSessionChanges");
      expect(changes.map(({ id, version }) => [id, version])).toEqual(
        written.map(({ id }, i) => [id, i + 1]),
      );
      for (const { id, commentId } of written) {
        expect(await owner.call("getSession", about({ id }))).toMatchObject({
          kudosCount: 1,
          track: PLACE.track,
        });
        expect(idsOf(await allPages(owner, "listComments", about({ id })))).toEqual([commentId]);
      }
    }
    for (const { origin } of servers)
      expect((await fetch(`${origin}/api/health`)).status).toBe(200);
    for (const server of started) expect(server.output()).not.toMatch(/Hej|Milspåret|skier\d/);
  }, 180_000);

  test("a backup restores every row, and the copy serves", async () => {
    const [dump, restore, psql] = ["pg_dump", "pg_restore", "psql"].map(postgresProgram);
    const copyUrl = new URL("restored", postgres.url).href;
    await $`${psql} ${postgres.url} -qc "create database restored"`;
    const backup = await $`${dump} --format=custom ${postgres.url}`.bytes();
    await $`${restore} --no-owner --single-transaction --dbname=${copyUrl} < ${backup}`;

    const copy = createApiCaller((await start(copyUrl)).origin);
    expect(await contentsOf(copyUrl)).toEqual(await contentsOf(postgres.url));
    const [skier] = skiers;
    const feed = await copy("getFeed", {}, skier);
    expect(feed).toEqual(await skier.call("getFeed"));

    const restored = { call: (name, input) => copy(name, input, skier) };
    const added = await comment(restored, feed.items[0]);
    expect((await allPages(restored, "listComments", about(feed.items[0]))).at(-1)).toEqual(added);

    await save(skier, sessionBody({ title: "Lost with the original" }));
    const since = (await allPages(skier, "listSessionChanges")).at(-1).version;
    await $`${psql} ${copyUrl} -qc "update users set session_version = session_version + 100000"`;
    const { id } = await save(restored, sessionBody());
    expect(idsOf(await allPages(restored, "listSessionChanges", { query: { since } }))).toEqual([
      id,
    ]);
  });
});

/** A digest of each table. */
async function contentsOf(url) {
  const { db, close } = await openPostgres(url);
  const digests = {};
  for (const table of await tableNames(db)) {
    const { rows } = await db.execute(
      sql`select md5(string_agg(r::text, '' order by r::text)) from ${sql.identifier(table)} r`,
    );
    digests[table] = rows[0].md5;
  }
  await close();
  return digests;
}
