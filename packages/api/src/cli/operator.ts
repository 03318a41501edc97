// Only one process can open the embedded database, so while a server holds it, commands go through
// that server: to a loopback port of their own, with a secret that only the file's owner can read.
import { Refusal } from "@ski/shared";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { randomBytes } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Config } from "../config";
import type { Database } from "../db/database";
import { DataDirInUse } from "../db/embedded";
import { openDatabase } from "../db/open";
import { withoutQuery } from "../middleware/errors";
import type { Context } from "../services/context";
import { COMMANDS } from "./commands";

/** Room for the whole country's catalogue. */
const MAX_COMMAND_BYTES = 1024 ** 3;

interface Channel {
  port: number;
  secret: string;
}

const channelFile = (dataDir: string) => join(dataDir, "operator.json");

export function executeCommand(context: Context, name: string, args: unknown[]): Promise<string> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Refusal("invalid", `There is no command called ${name}.`);
  return command.run(context, args);
}

/** Returns the function that closes the channel. */
export async function acceptCommands(db: Database, dataDir: string): Promise<() => Promise<void>> {
  const secret = randomBytes(32).toString("hex");
  const app = new Hono().post("/", bearerAuth({ token: secret }), async (c) => {
    const { name, args } = await c.req.json<{ name: string; args: unknown[] }>();
    try {
      return c.text(await executeCommand({ db, now: new Date() }, name, args));
    } catch (error) {
      return c.text(withoutQuery(error as Error).message, 422);
    }
  });
  const server = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    idleTimeout: 0,
    maxRequestBodySize: MAX_COMMAND_BYTES,
    fetch: app.fetch,
  });
  const file = channelFile(dataDir);
  await rm(file, { force: true });
  await writeFile(file, JSON.stringify({ port: server.port, secret }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await server.stop();
  };
}

async function sendToServer(dataDir: string, name: string, args: unknown[]): Promise<string> {
  let response: Response;
  try {
    const { port, secret }: Channel = JSON.parse(await readFile(channelFile(dataDir), "utf8"));
    response = await fetch(`http://127.0.0.1:${port}/`, {
      method: "POST",
      headers: { Authorization: `Bearer ${secret}` },
      body: JSON.stringify({ name, args }),
    });
  } catch {
    throw new DataDirInUse(`The database in ${dataDir} is busy. Try again in a moment.`);
  }
  if (!response.ok) throw new Error(await response.text());
  return response.text();
}

/** Runs an operator command on the configured database, whether or not a server is using it. */
export async function runCommand(config: Config, name: string, args: unknown[]): Promise<string> {
  const database = await openDatabase(config).catch((error: unknown) => {
    if (!(error instanceof DataDirInUse)) throw error;
  });
  if (!database) return sendToServer(config.dataDir, name, args);
  try {
    return await executeCommand({ db: database.db, now: new Date() }, name, args);
  } finally {
    await database.close();
  }
}
