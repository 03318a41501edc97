import { Refusal, type Facility, type Mode, type ReplyOf, type Trail } from "@ski/shared";
import { and, eq, not, sql, type SQL } from "drizzle-orm";
import { asGeoJson } from "../../db/columns";
import { preparedQuery, type Database } from "../../db/database";
import { counties, facilities, trails } from "../../db/schema";
import type { Context } from "../context";

/** For reads of several tables, which a load must not come between. */
export const ONE_SNAPSHOT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

const selectTrails = (db: Database) =>
  db
    .select({
      id: trails.id,
      osmId: trails.osmId,
      name: trails.name,
      facilityId: trails.facilityId,
      kind: trails.kind,
      lengthM: trails.lengthM,
      difficulty: trails.difficulty,
      geometry: asGeoJson(trails.geometry),
      location: asGeoJson(trails.location),
      elevationProfile: trails.elevationProfile,
      crossings: trails.crossings,
      widthM: trails.widthM,
      litTrackOnly: trails.litTrackOnly,
      lastGroomedAt: trails.lastGroomedAt,
      lastTechnique: trails.lastTechnique,
      facilityName: facilities.name,
      town: facilities.town,
      county: facilities.county,
      retired: trails.retired,
    })
    .from(trails)
    .innerJoin(facilities, eq(facilities.id, trails.facilityId));

const toTrail = (row: Awaited<ReturnType<typeof selectTrails>>[number]): Trail => ({
  ...row,
  lastGroomedAt: row.lastGroomedAt?.toISOString() ?? null,
});

export async function readFacilities(db: Database, where?: SQL): Promise<Facility[]> {
  const { id, name, town, municipality, county, parking } = facilities;
  const rows = await db
    .select({ id, name, town, municipality, county, center: asGeoJson(facilities.center), parking })
    .from(facilities)
    .where(and(not(facilities.retired), where))
    .orderBy(id);
  return rows.map((row) => ({ ...row, municipality: row.municipality ?? undefined }));
}

export function readCounty(
  db: Database,
  county: string,
  kind?: Mode,
): Promise<ReplyOf<"listTrails">> {
  return db.transaction(async (tx) => {
    const inCounty = eq(facilities.county, county);
    const rows = await selectTrails(tx)
      .where(and(inCounty, not(trails.retired), kind && eq(trails.kind, kind)))
      .orderBy(trails.id);
    const inUse = new Set(rows.map(({ facilityId }) => facilityId));
    return {
      items: rows.map(toTrail),
      nextCursor: null,
      facilities: (await readFacilities(tx, inCounty)).filter(({ id }) => !kind || inUse.has(id)),
    };
  }, ONE_SNAPSHOT);
}

export const noSuchTrail = () => new Refusal("not_found", "There is no such trail.");

const trailById = preparedQuery((db) =>
  selectTrails(db)
    .where(eq(trails.id, sql.placeholder("id")))
    .prepare("trail_by_id"),
);

export async function getTrail({ db }: Context, id: string): Promise<Trail> {
  const [row] = await trailById(db).execute({ id });
  if (!row) throw noSuchTrail();
  return toTrail(row);
}

export async function listCounties({ db }: Context): Promise<ReplyOf<"listCounties">> {
  return { items: await db.select().from(counties).orderBy(counties.name), nextCursor: null };
}
