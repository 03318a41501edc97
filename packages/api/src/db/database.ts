import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { fileURLToPath } from "node:url";

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this["row"]>;
}

/**
 * Either driver, or a transaction on one. Inside a transaction use only its own handle: the
 * embedded database has one connection, so a query on the outer handle would wait for ever.
 */
export type Database = PgDatabase<RowsResult>;

export interface OpenDatabase {
  db: Database;
  close: () => Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../../drizzle", import.meta.url)),
};

export const CREATE_EXTENSIONS =
  "create extension if not exists postgis; create extension if not exists pg_trgm";

/** Builds a prepared query once per handle. For hot paths, where building costs more than running. */
export function preparedQuery<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const built = new WeakMap<Database, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
