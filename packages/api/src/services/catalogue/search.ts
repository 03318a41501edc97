import { createFacilitySearch, type FacilitySearch, type ReplyOf } from "@ski/shared";
import { ne, not } from "drizzle-orm";
import { preparedQuery, type Database } from "../../db/database";
import { catalogueLoads, towns, trails } from "../../db/schema";
import type { Context } from "../context";
import { ONE_SNAPSHOT, readFacilities } from "./read";
import { createStampedCache } from "./stamped-cache";

const latestLoads = preparedQuery((db) =>
  db
    .select({ revision: catalogueLoads.revision })
    .from(catalogueLoads)
    .orderBy(catalogueLoads.source)
    .prepare("latest_loads"),
);

const buildIndex = (db: Database) =>
  db.transaction(
    async (tx) =>
      createFacilitySearch({
        facilities: await readFacilities(tx),
        trails: await tx
          .select({ facilityId: trails.facilityId, name: trails.name })
          .from(trails)
          .where(not(trails.retired)),
        towns: await tx
          .select({ name: towns.name, county: towns.county, covered: towns.covered })
          .from(towns)
          // The starter lists the whole country by size.
          .orderBy(ne(towns.source, "starter"), towns.id),
      }),
    ONE_SNAPSHOT,
  );

/** A country's facilities fit in memory, where the phone's own search rule can run on them. */
export function createSearch() {
  const cached = createStampedCache<FacilitySearch>();

  return async ({ db }: Context, query: string): Promise<ReplyOf<"searchFacilities">> => {
    const stamp = (await latestLoads(db).execute()).map(({ revision }) => revision).join();
    const search = await cached("index", stamp, () => buildIndex(db));
    return { ...search(query), nextCursor: null };
  };
}
