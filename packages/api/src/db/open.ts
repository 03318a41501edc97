import type { Config } from "../config";
import type { OpenDatabase } from "./database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

/** Opens the configured database and brings its schema up to date. */
export const openDatabase = ({ databaseUrl, dataDir }: Config): Promise<OpenDatabase> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
