import type { Mode, ReplyOf } from "@ski/shared";
import { eq, sql } from "drizzle-orm";
import { preparedQuery } from "../../db/database";
import { counties } from "../../db/schema";
import { PreparedReply } from "../../middleware/reply";
import type { Context } from "../context";
import { readCounty } from "./read";
import { createStampedCache } from "./stamped-cache";

type CountyTrails = ReplyOf<"listTrails">;

/** Grooming leaves a county's version alone, so the stamp sums it up from the trails themselves. */
const countyStamp = preparedQuery((db) =>
  db
    .select({
      stamp: sql<string>`concat(${counties.version}, (
        select sum(hashtextextended(concat(t.id, t.last_groomed_at, t.last_technique), 0))
        from trails t join facilities f on f.id = t.facility_id
        where f.county = counties.name and t.last_groomed_at is not null))`,
    })
    .from(counties)
    .where(eq(counties.name, sql.placeholder("county")))
    .prepare("county_stamp"),
);

export function createCountyReplies() {
  const cached = createStampedCache<PreparedReply<CountyTrails>>();

  return async ({ db }: Context, name: string, kind?: Mode) => {
    const county = name.normalize();
    const [known] = await countyStamp(db).execute({ county });
    if (!known) return { items: [], nextCursor: null, facilities: [] } satisfies CountyTrails;
    return cached(`${kind}/${county}`, known.stamp, async () =>
      PreparedReply.of(await readCounty(db, county, kind)),
    );
  };
}
