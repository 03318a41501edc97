// One database serves the whole run: in memory, or the PostgreSQL at TEST_DATABASE_URL.
import { createApiCaller, ENDPOINTS, Refusal } from "@ski/shared";
import { sql, TransactionRollbackError } from "drizzle-orm";
import { createApp } from "../../src/app";
import { executeCommand } from "../../src/cli/operator";
import { openMemoryDatabase } from "../../src/db/embedded";
import { openPostgres } from "../../src/db/postgres";

const url = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(url);
export const { db } = await (url ? openPostgres(url) : openMemoryDatabase());

export const PASSWORD = "correct horse";
export const newId = () => crypto.randomUUID();

/** Every table of ours, as the database lists them. */
export async function tableNames(database = db) {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys' order by 1`,
  );
  return rows.map((row) => row.tablename);
}

/** The code of the refusal that a call ends in, or "ok". */
export const outcome = (call) =>
  call.then(
    () => "ok",
    (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );

/** Runs `work` in a transaction, and undoes all that it did. */
export const inRolledBack = (work) =>
  db
    .transaction(async (tx) => {
      await work(tx);
      tx.rollback();
    })
    .catch((error) =>
      error instanceof TransactionRollbackError ? undefined : Promise.reject(error),
    );

/** Empties the database and starts a server in process, with a clock that stands still. */
export async function startApi(options = {}) {
  await db.execute(sql.raw(`truncate ${(await tableNames()).join(", ")}`));
  let time = Date.parse("2027-01-15T12:00:00Z");
  const now = () => new Date(time);
  const logs = [];
  const app = createApp({ db, clock: now, log: (line) => logs.push(line), ...options });

  /** Calls through the app's own client, and holds every reply to the contract. */
  function caller({ token = null, address = "192.0.2.1" } = {}) {
    const callApi = createApiCaller("http://api.test", async (target, init) =>
      app.request(target, init, { peerAddress: address }),
    );
    return async (name, input = {}) => {
      const reply = await callApi(name, input, { token });
      const declared = ENDPOINTS[name].reply?.parse(reply);
      if (!Bun.deepEquals(declared, reply)) throw new Error(`${name} sent undeclared fields`);
      return reply;
    };
  }
  const guest = caller();

  return {
    app,
    db,
    logs,
    now,
    advance: (ms) => void (time += ms),
    caller,
    guest,
    admin: async (name, ...args) => executeCommand({ db, now: now() }, name, args),
    async signUp(username, displayName = username) {
      const body = { username, displayName, password: PASSWORD };
      const { user, token, recoveryCode } = await guest("signUp", { body });
      return { ...user, token, recoveryCode, call: caller({ token }) };
    },
  };
}
