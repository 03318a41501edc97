import type { Catalogue } from "@ski/shared";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Database } from "../../db/database";
import { counties, facilities, towns, trails } from "../../db/schema";

/** Keeps a statement under the limit on parameters. */
const ROWS_PER_STATEMENT = 500;

async function inBatches<Row>(rows: Row[], write: (batch: Row[]) => Promise<unknown>) {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await write(rows.slice(from, from + ROWS_PER_STATEMENT));
  }
}

export const digestOf = (value: unknown): string =>
  Bun.SHA256.hash(JSON.stringify(value), "base64url");

/** Overwrites only the columns that the rows have, so a trail keeps its grooming. */
export function upsert<Table extends typeof trails | typeof facilities>(
  tx: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((key) => key !== "id");
  const set: Record<string, SQL> = Object.fromEntries(
    columns.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const target: typeof trails | typeof facilities = table;
  return inBatches(rows, (batch) =>
    tx.insert(target).values(batch).onConflictDoUpdate({ target: target.id, set }),
  );
}

export const retire = (tx: Database, table: typeof trails | typeof facilities, ids: string[]) =>
  inBatches(ids, (batch) =>
    tx.update(table).set({ retired: true }).where(inArray(table.id, batch)),
  );

/** An import replaces only its own counties' towns. The starter's stay, to know the whole country. */
export async function replaceTowns(tx: Database, { source, towns: incoming }: Catalogue) {
  const inCounties = inArray(towns.county, [...new Set(incoming.map(({ county }) => county))]);
  await tx
    .delete(towns)
    .where(and(eq(towns.source, source), source === "osm" ? inCounties : undefined));
  await inBatches(incoming, (batch) =>
    tx.insert(towns).values(batch.map((town) => ({ ...town, source }))),
  );
}

/** A version sums up the county's content, so loading the same data again makes no phone download. */
export async function refreshCounties(tx: Database): Promise<void> {
  await tx.delete(counties);
  await tx.execute(sql`
    insert into counties (name, bounds, version)
    select f.county,
      jsonb_build_array(min(ST_XMin(shape)), min(ST_YMin(shape)), max(ST_XMax(shape)), max(ST_YMax(shape))),
      md5(string_agg(t.digest || f.digest, '' order by t.id collate "C"))
    from trails t
    join facilities f on f.id = t.facility_id
    cross join coalesce(t.geometry, t.location) as shape
    where not t.retired
    group by f.county`);
}
