import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import {
  CREATE_EXTENSIONS,
  DRIZZLE_OPTIONS,
  MIGRATIONS,
  type Database,
  type OpenDatabase,
} from "./database";

const CONNECT_TIMEOUT_MS = 10_000;

/** The query in flight fails by itself; without a listener, a lost connection ends the process. */
const ignoreLostConnection = () => {};

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateUnderLock(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection).on("error", ignoreLostConnection);
  await client.connect().catch((error: Error) => {
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${error.message}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await client.query(CREATE_EXTENSIONS);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const connection = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await migrateUnderLock(connection);

  const pool = new pg.Pool(connection)
    .on("error", ignoreLostConnection)
    .on("connect", (client) => client.on("error", ignoreLostConnection));
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);

  // Drizzle keeps a pooled connection for ever if BEGIN fails, as it does in a database restart.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const onOneConnection: Database = drizzle(client, DRIZZLE_OPTIONS);
      return await onOneConnection.transaction(work, options);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
}
