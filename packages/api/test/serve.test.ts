// The server and the admin command as real processes, on the embedded database.
import { createApiCaller } from "@ski/shared";
import { afterAll, describe, expect, test } from "bun:test";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { spawnApi } from "../../../scripts/spawn-api";
import { createApp } from "../src/app";
import { readConfig } from "../src/config";
import { db, onPostgres, outcome, PASSWORD } from "./support/api";
import { PLACE, sessionBody } from "./support/skiing";

const home = mkdtempSync(join(tmpdir(), "ski-serve-"));
afterAll(() => rmSync(home, { recursive: true }));

async function admin(...args) {
  const program = join(import.meta.dir, "../src/cli/admin.ts");
  const child = Bun.spawn([process.execPath, "--no-env-file", program, ...args], {
    env: { DATA_DIR: home },
    stderr: "pipe",
  });
  return [await child.exited, ((await child.stdout.text()) + (await child.stderr.text())).trim()];
}

test.skipIf(onPostgres)(
  "one server holds the database, takes commands, and survives a kill",
  async () => {
    const env = { DATA_DIR: join(home, "samples") };
    const first = await spawnApi({ DATA_DIR: home }, ["--samples"]);
    const session = sessionBody(PLACE);
    let signedIn;
    try {
      const call = createApiCaller(first.origin);
      const { accounts } = (await call("health", {})).samples;
      signedIn = await call("signIn", { body: accounts[0] });
      await expect(spawnApi(env)).rejects.toThrow("Another process is using the database");

      expect(await admin("--samples", "remove-account", "sample-erik")).toEqual([
        0,
        "Removed the account sample-erik.",
      ]);
      expect(await outcome(call("signIn", { body: accounts[1] }))).toBe("wrong_credentials");
      expect(await admin("--samples", "remove-account", "nobody")).toEqual([
        1,
        "There is no account called nobody.",
      ]);

      const channel = join(env.DATA_DIR, "operator.json");
      const { port } = JSON.parse(readFileSync(channel, "utf8"));
      expect(statSync(channel).mode & 0o777).toBe(0o600);
      expect((await fetch(`http://127.0.0.1:${port}/`, { method: "POST" })).status).toBe(401);

      await call("saveSession", { body: session }, signedIn);
      expect(first.output()).toMatch(/^Listening on .*\n$/);
    } finally {
      await first.stop("SIGKILL");
    }

    expect(await admin("--samples", "list-flags")).toEqual([0, "Nothing is flagged."]);
    const second = await spawnApi(env);
    try {
      const saved = await createApiCaller(second.origin)(
        "getSession",
        { params: session },
        signedIn,
      );
      expect(saved.track).toBe(PLACE.track);
    } finally {
      expect(await second.stop()).toBe(0);
    }
  },
  180_000,
);

test.skipIf(!onPostgres)("a request under way is answered before the server stops", async () => {
  const server = await spawnApi({ DATABASE_URL: process.env.TEST_DATABASE_URL });
  let stopped;
  const body = async function* () {
    yield `{"username":"latecomer","password":"${PASSWORD}",`;
    await fetch(`${server.origin}/api/health`);
    stopped = server.stop();
    while (!server.output().includes("Stopping")) await Bun.sleep(10);
    yield '"displayName":"Late"}';
  };
  const response = await fetch(`${server.origin}/api/auth/sign-up`, {
    method: "POST",
    body: body(),
  });
  expect([response.status, await stopped]).toEqual([201, 0]);
});

describe("configuration", () => {
  test("the defaults are loopback, the embedded database and no trusted proxy", () => {
    expect(readConfig({ DATABASE_URL: "" })).toMatchObject({
      host: "127.0.0.1",
      port: 3000,
      databaseUrl: undefined,
      trustedProxies: 0,
    });
  });

  test.each([
    [{ PORT: "http" }, "PORT: must be a whole number"],
    [{ PORT: "70000" }, "PORT"],
    [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES"],
    [{ DATABASE_URL: "mysql://ski:secret@db/ski" }, "DATABASE_URL: must start with postgres://"],
  ])("%j is refused", (env, reason) => {
    expect(() => readConfig(env)).toThrow(reason);
  });

  test("samples stay out of the real data", () => {
    expect(readConfig({}, { samples: true }).dataDir).toBe(join(readConfig({}).dataDir, "samples"));
    expect(() => readConfig({ DATABASE_URL: "postgres://db/ski" }, { samples: true })).toThrow(
      "Unset DATABASE_URL",
    );
  });
});

test("the web build is served compressed and cached, with index.html for the app's screens", async () => {
  const webDir = join(home, "web");
  const script = `/_expo/entry-${"a".repeat(32)}.js`;
  mkdirSync(join(webDir, "_expo"), { recursive: true });
  writeFileSync(join(webDir, "index.html"), "<p>app</p>");
  writeFileSync(join(webDir, script), "run()");
  writeFileSync(join(home, "outside.txt"), "outside");
  const app = createApp({ db, webDir });

  const bundle = await app.request(script, { headers: { "Accept-Encoding": "br, gzip" } });
  expect(bundle.headers.get("Cache-Control")).toContain("immutable");
  expect(Buffer.from(Bun.gunzipSync(await bundle.bytes())).toString()).toBe("run()");

  for (const path of ["/", "/sessions/1", "/..%2Foutside.txt"]) {
    const page = await app.request(path);
    expect([await page.text(), page.headers.get("Cache-Control")]).toEqual([
      "<p>app</p>",
      "no-cache",
    ]);
    const again = await app.request(path, {
      headers: { "If-None-Match": page.headers.get("ETag") },
    });
    expect(again.status).toBe(304);
  }
  expect((await app.request("/_expo/old.js")).status).toBe(404);
  expect(await (await app.request("/api/nothing")).json()).toMatchObject({ code: "not_found" });
});
