import { Refusal, type Catalogue } from "@ski/shared";
import { eq, sql } from "drizzle-orm";
import { asGeoJson } from "../../db/columns";
import type { Database } from "../../db/database";
import { catalogueLoads, facilities, trails } from "../../db/schema";
import { handOnFacility, handOnTrail } from "./inherit";
import { succeedFacilities, succeedTrails, type Stored, type Succession } from "./succession";
import { digestOf, refreshCounties, replaceTowns, retire, upsert } from "./write";

/** Counts of trails. */
export interface LoadSummary {
  added: number;
  changed: number;
  unchanged: number;
  retired: number;
}

interface Row extends Stored {
  county: string;
  digest: string;
  retired: boolean;
}

function checkReferences(incoming: Catalogue): void {
  for (const records of [incoming.facilities, incoming.trails]) {
    const seen = new Set<string>();
    for (const { id } of records) {
      if (seen.has(id)) throw new Refusal("invalid", `The catalogue has the id ${id} twice.`);
      seen.add(id);
    }
  }
  const known = new Set(incoming.facilities.map(({ id }) => id));
  const stray = incoming.trails.find(({ facilityId }) => !known.has(facilityId));
  if (stray) throw new Refusal("invalid", `The catalogue lacks the facility of trail ${stray.id}.`);
}

async function readStored(tx: Database) {
  const provenanceOf = ({
    id,
    source,
    sourceId,
    digest,
    retired,
  }: typeof trails | typeof facilities) => ({
    ...{ id, source, sourceId, digest, retired },
    county: facilities.county,
  });
  const { kind, facilityId, wayIds } = trails;
  return {
    facilities: await tx
      .select({ ...provenanceOf(facilities), location: asGeoJson(facilities.center) })
      .from(facilities)
      .orderBy(facilities.retired, facilities.id),
    trails: await tx
      .select({
        ...provenanceOf(trails),
        location: asGeoJson(trails.location),
        kind,
        facilityId,
        wayIds,
      })
      .from(trails)
      .innerJoin(facilities, eq(facilities.id, facilityId))
      .orderBy(trails.retired, trails.id),
  };
}

/** An import speaks for the counties that it covers; the starter and the samples, for their own rows. */
function reachOf({ source, facilities, towns }: Catalogue) {
  const covered = [...facilities, ...towns.filter((town) => town.covered)];
  const counties = new Set(covered.map(({ county }) => county));
  const replaces = (row: Row) =>
    !row.retired &&
    (source === "osm"
      ? row.source !== "sample" && counties.has(row.county)
      : row.source === source);
  return { replaces, mayContinue: (row: Row) => row.source === source || replaces(row) };
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const lastingId = ({ idOf }: Succession, id: string) => idOf.get(id) ?? id;

/** The rows that differ from what is stored, each with its digest. */
function changedRows<Fields extends { id: string }>(rows: Fields[], stored: Row[]) {
  const current = new Set(stored.filter((row) => !row.retired).map(({ digest }) => digest));
  return rows
    .map((row) => ({ ...row, digest: digestOf(row), retired: false }))
    .filter(({ digest }) => !current.has(digest));
}

async function apply(tx: Database, incoming: Catalogue): Promise<LoadSummary> {
  const { source } = incoming;
  const stored = await readStored(tx);
  const { replaces, mayContinue } = reachOf(incoming);
  const formerTrails = stored.trails.filter(mayContinue);
  const ofTrails = succeedTrails(incoming, formerTrails, idsOf(stored.trails));
  const ofFacilities = succeedFacilities(
    incoming,
    stored.facilities.filter(mayContinue),
    idsOf(stored.facilities),
    { from: formerTrails.filter((trail) => !trail.retired), by: ofTrails },
  );

  const facilityRows = incoming.facilities.map((facility) => ({
    ...facility,
    ...{ id: lastingId(ofFacilities, facility.id), source, sourceId: facility.id },
    municipality: facility.municipality ?? null,
  }));
  const trailRows = incoming.trails.map((trail) => ({
    ...trail,
    ...{ id: lastingId(ofTrails, trail.id), source, sourceId: trail.id },
    facilityId: lastingId(ofFacilities, trail.facilityId),
    wayIds: trail.wayIds ?? [],
  }));
  const changedTrails = changedRows(trailRows, stored.trails);
  await upsert(tx, facilities, changedRows(facilityRows, stored.facilities));
  await upsert(tx, trails, changedTrails);

  const keptTrails = new Set(idsOf(trailRows));
  const goneTrails = stored.trails.filter((row) => replaces(row) && !keptTrails.has(row.id));
  await retire(tx, trails, idsOf(goneTrails));
  for (const pin of goneTrails.filter((row) => row.source === "starter")) {
    const [heirId] = ofTrails.heirsOf.get(pin.id) ?? [];
    if (heirId) await handOnTrail(tx, pin.id, heirId);
  }

  const keptFacilities = new Set(idsOf(facilityRows));
  const replaced = stored.facilities.filter(replaces);
  await retire(
    tx,
    facilities,
    idsOf(replaced).filter((id) => !keptFacilities.has(id)),
  );
  for (const row of replaced.filter(
    (row) => row.source === "starter" || !keptFacilities.has(row.id),
  )) {
    await handOnFacility(tx, row.id, ofFacilities.heirsOf.get(row.id) ?? []);
  }

  await replaceTowns(tx, incoming);
  await refreshCounties(tx);

  const existing = new Set(idsOf(stored.trails));
  const added = changedTrails.filter(({ id }) => !existing.has(id)).length;
  return {
    added,
    changed: changedTrails.length - added,
    unchanged: trailRows.length - changedTrails.length,
    retired: goneTrails.length,
  };
}

/** Loads take turns. The lock ends with the transaction. */
export const lockCatalogue = (tx: Database) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);

/**
 * Loads all of a catalogue or none of it. Records keep their ids, and those that it no longer has
 * are retired. `digest` is noted for the source, for a caller that skips what it has loaded before.
 */
export async function loadCatalogue(
  db: Database,
  incoming: Catalogue,
  digest = "",
): Promise<LoadSummary> {
  checkReferences(incoming);
  return db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const summary = await apply(tx, incoming);
    const load = { source: incoming.source, digest, revision: crypto.randomUUID() };
    await tx
      .insert(catalogueLoads)
      .values(load)
      .onConflictDoUpdate({ target: catalogueLoads.source, set: load });
    return summary;
  });
}
