// Every phone asks for the whole country's grooming every few minutes, so the reply is kept ready.
import type { ReplyOf } from "@ski/shared";
import { and, isNotNull, not, sql } from "drizzle-orm";
import { preparedQuery, type Database } from "../db/database";
import { trails } from "../db/schema";
import { PreparedReply } from "../middleware/reply";
import { createStampedCache } from "./catalogue/stamped-cache";
import type { Context } from "./context";

type GroomingList = ReplyOf<"listGrooming">;

const isListed = and(isNotNull(trails.lastGroomedAt), not(trails.retired));

/** The time seeds the hash, which saves writing it out as text. */
const listStamp = preparedQuery((db) =>
  db
    .select({
      stamp: sql<string>`concat(sum(hashtextextended(concat(${trails.id}, ${trails.lastTechnique}),
        (date_part('epoch', ${trails.lastGroomedAt}) * 1000)::bigint)))`,
    })
    .from(trails)
    .where(isListed)
    .prepare("grooming_stamp"),
);

async function readList(db: Database): Promise<GroomingList> {
  const rows = await db
    .select({ trailId: trails.id, at: trails.lastGroomedAt, lastTechnique: trails.lastTechnique })
    .from(trails)
    .where(isListed)
    // A facility's trails share their time, and compress well side by side.
    .orderBy(trails.facilityId, trails.id);
  const items = rows.map(({ at, ...row }) => ({
    ...row,
    lastGroomedAt: at?.toISOString() ?? null,
  }));
  return { items, nextCursor: null };
}

export function createGroomingList() {
  const cached = createStampedCache<PreparedReply<GroomingList>>();
  return async ({ db }: Context) => {
    const [current] = await listStamp(db).execute();
    return cached("all", current?.stamp ?? "", async () => PreparedReply.of(await readList(db)));
  };
}
