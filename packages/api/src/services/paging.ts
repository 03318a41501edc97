import { LIMITS, Refusal, type Page } from "@ski/shared";
import type { z } from "zod";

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
