// fixtures/database-1.sql holds rows as the first release wrote them, one statement a line.
import { createApiCaller } from "@ski/shared";
import { trackFromText } from "@ski/shared/track";
import { expect, test } from "bun:test";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { createApp } from "../src/app";
import { MIGRATIONS } from "../src/db/database";
import { inRolledBack, PASSWORD, tableNames } from "./support/api";
import { about, drawTrack } from "./support/skiing";

const rows = await Bun.file(new URL("fixtures/database-1.sql", import.meta.url)).text();
const FOLLOWER = { token: "MfbNyxiZmPobHtnx-gPqpDLuMQ9Yh4rOgZMBAsX1FRI" };
const RECOVERY_CODE = "9XB3-DG5K-KCER-ZXZZ-RUUN";

test("a database of the first release migrates and serves", () =>
  inRolledBack(async (tx) => {
    const [first, ...later] = readMigrationFiles(MIGRATIONS).map((migration) => migration.sql);
    const drop = `drop table ${(await tableNames(tx)).join(", ")}`;
    for (const statement of [drop, ...first, ...rows.trim().split("\n"), ...later.flat()]) {
      await tx.execute(sql.raw(statement));
    }
    const app = createApp({ db: tx, clock: () => new Date("2027-01-16T12:00:00Z") });
    const call = createApiCaller("http://api.test", async (url, init) => app.request(url, init));

    const { items: feed } = await call("getFeed", {}, FOLLOWER);
    expect(feed).toMatchObject([
      { title: "Sample shared", kudosCount: 1, commentCount: 1, trailIds: ["sample-loop"] },
    ]);
    const { track } = await call("getSession", about(feed[0]), FOLLOWER);
    expect(trackFromText(track)).toEqual(drawTrack(60));
    expect(await call("getTrail", about({ id: "sample-loop" }))).toMatchObject({
      geometry: { type: "LineString" },
      lastTechnique: "both",
    });

    const username = "sample-a";
    const owner = await call("signIn", { body: { username, password: PASSWORD } });
    expect((await call("listSessionChanges", {}, owner)).items).toMatchObject([
      { version: 1, session: { visibility: "followers" } },
      { version: 2, session: { visibility: "private" } },
      { version: 3, session: null },
    ]);
    expect(await call("exportAccount", {}, owner)).toMatchObject({
      profile: { displayName: "Sample Å", role: "groomer" },
      reports: [{ rating: "good", snowDepthCm: 40 }],
      grooming: [{ technique: "both" }],
      blocks: [{ username: "sample-c" }],
    });
    const body = { username, recoveryCode: RECOVERY_CODE, newPassword: PASSWORD };
    expect((await call("recover", { body })).user.id).toBe(owner.user.id);
  }));
