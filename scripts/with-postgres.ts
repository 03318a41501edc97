// Runs a command against a private, throw-away PostgreSQL: bun scripts/with-postgres.ts COMMAND...
import { execFile } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const run = promisify(execFile);
const isRoot = process.getuid?.() === 0;

/** The path of one of PostgreSQL's programs, such as pg_dump. Debian keeps them off the PATH. */
export function postgresProgram(name: string): string {
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, "bin/initdb"));
  const initdb = debian.find((path) => existsSync(path)) ?? Bun.which("initdb");
  if (!initdb) throw new Error("PostgreSQL with PostGIS is needed, and initdb was not found.");
  return join(dirname(initdb), name);
}

/** PostgreSQL refuses to run as root. */
function runAsOwner(name: string, args: string[]) {
  const program = postgresProgram(name);
  return isRoot
    ? run("runuser", ["-u", "postgres", "--", program, ...args], { cwd: "/" })
    : run(program, args);
}

function freePort(): number {
  const listener = Bun.listen({ hostname: "127.0.0.1", port: 0, socket: { data() {} } });
  const { port } = listener;
  listener.stop(true);
  return port;
}

export interface PrivatePostgres {
  url: string;
  /** Stops as a crash would, with no checkpoint, and starts again. */
  crashAndRestart: () => Promise<void>;
  /** Stops the server and deletes its files. */
  stop: () => Promise<void>;
}

/** `settings` go into postgresql.conf; without any, the server is as durable as a real one. */
export async function startPostgres(settings: string[] = []): Promise<PrivatePostgres> {
  const home = mkdtempSync(join(tmpdir(), "ski-postgres-"));
  const data = join(home, "data");
  const passwordFile = join(home, "password");
  const password = crypto.randomUUID();
  const port = freePort();
  const control = (...args: string[]) =>
    runAsOwner("pg_ctl", ["-D", data, "-l", join(home, "log"), "-w", ...args]);

  try {
    writeFileSync(passwordFile, password);
    if (isRoot) await run("chown", ["-R", "postgres", home]);
    await runAsOwner("initdb", [
      ...["-D", data, "-U", "ski", "-A", "scram-sha-256", "--pwfile", passwordFile],
      ...["-E", "UTF8", "--no-locale", "--no-sync"],
    ]);
    const own = [
      `port = ${port}`,
      "listen_addresses = '127.0.0.1'",
      "unix_socket_directories = ''",
    ];
    writeFileSync(join(data, "postgresql.conf"), [...own, ...settings].join("\n"), { flag: "a" });
    await control("start");
  } catch (error) {
    rmSync(home, { recursive: true, force: true });
    throw error;
  }

  return {
    url: `postgres://ski:${password}@127.0.0.1:${port}/postgres`,
    crashAndRestart: async () => void (await control("-m", "immediate", "restart")),
    async stop() {
      await control("-m", "immediate", "stop");
      rmSync(home, { recursive: true, force: true });
    },
  };
}

if (import.meta.main) {
  const { url, stop } = await startPostgres(["fsync = off"]);
  try {
    const command = Bun.spawn(process.argv.slice(2), {
      env: { ...process.env, DATABASE_URL: url, TEST_DATABASE_URL: url },
      stdio: ["inherit", "inherit", "inherit"],
    });
    for (const signal of ["SIGINT", "SIGTERM"] as const) {
      process.on(signal, () => command.kill(signal));
    }
    process.exitCode = await command.exited;
  } finally {
    await stop();
  }
}
