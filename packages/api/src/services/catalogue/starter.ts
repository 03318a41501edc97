import { catalogue } from "@ski/shared";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { catalogueLoads, facilities, towns } from "../../db/schema";
import { loadCatalogue, lockCatalogue } from "./load";
import { digestOf } from "./write";

const STARTER_FILE = new URL("../../../data/starter-catalogue.json", import.meta.url);

/** Loads the starter data, unless this release of it is loaded, into the counties with no import. */
export async function loadStarter(db: Database): Promise<void> {
  const json: unknown = await Bun.file(STARTER_FILE).json();
  const digest = digestOf(json);
  const isLoaded = and(eq(catalogueLoads.source, "starter"), eq(catalogueLoads.digest, digest));
  if ((await db.$count(catalogueLoads, isLoaded)) > 0) return;

  const starter = catalogue.parse(json);
  await db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const imported = await tx
      .select({ county: facilities.county })
      .from(facilities)
      .where(eq(facilities.source, "osm"))
      .union(
        tx
          .select({ county: towns.county })
          .from(towns)
          .where(and(eq(towns.source, "osm"), towns.covered)),
      );
    const importedCounties = new Set(imported.map(({ county }) => county));
    const kept = starter.facilities.filter(({ county }) => !importedCounties.has(county));
    const keptIds = new Set(kept.map(({ id }) => id));
    const trails = starter.trails.filter(({ facilityId }) => keptIds.has(facilityId));
    await loadCatalogue(tx, { ...starter, facilities: kept, trails }, digest);
  });
}
