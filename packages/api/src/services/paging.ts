import { instant, LIMITS, Refusal, uuid, type Page } from "@ski/shared";
import { sql, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";

/** One more than a page: the extra row tells whether another page follows. */
export const ROWS_TO_FETCH = LIMITS.pageSize + 1;

/** A cursor is the sort key of the last item shown, so new items cause no repeats or gaps. */
export function toPage<Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > LIMITS.pageSize ? rows[LIMITS.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, LIMITS.pageSize).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null,
  };
}

export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("invalid", "cursor: must be a nextCursor that this list gave");
  }
}

export const cursorTime = instant.transform((text) => new Date(text).toISOString());
export const timeAndId = z.tuple([cursorTime, uuid]);

/** The rows after `key` in a list that is sorted by `columns`, all descending. */
export function sortedBelow(columns: SQLWrapper[], key: unknown[] | undefined) {
  return key && sql`(${sql.join(columns, sql`, `)}) < ${key}`;
}

export const withIsoTime = <Row extends { createdAt: Date }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: createdAt.toISOString(),
});
