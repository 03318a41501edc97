// Works out which stored trail or facility each incoming one is, so that ids outlive imports.
import type { Catalogue, CatalogueTrail, Facility, Mode, Point, Position } from "@ski/shared";
import {
  boundsAround,
  boundsOf,
  boundsOverlap,
  linesOf,
  metresBetween,
  placeOf,
} from "@ski/shared/track";

/** How far from a starter pin its real trail or facility may be, when they share no way. */
const PIN_TO_TRAIL_M = 1000;
const PIN_TO_FACILITY_M = 3000;

export interface Stored {
  id: string;
  source: Catalogue["source"];
  sourceId: string;
  location: Point;
}

export interface KnownTrail extends Stored {
  kind: Mode;
  facilityId: string;
  wayIds: number[];
}

/** A reason to think that an incoming record continues a stored one. The highest score wins. */
interface Claim {
  storedId: string;
  incomingId: string;
  score: number;
}
const SAME_ID = Number.MAX_SAFE_INTEGER;

export interface Succession {
  /** The lasting id of each incoming record. */
  idOf: Map<string, string>;
  /** For each stored record, the lasting ids of the incoming ones that claim it, best first. */
  heirsOf: Map<string, string[]>;
}

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function settle(incoming: { id: string }[], claims: Claim[], idsInUse: string[]): Succession {
  claims.sort((a, b) => b.score - a.score);
  const idOf = new Map<string, string>();
  const continued = new Set<string>();
  for (const { storedId, incomingId } of claims) {
    if (idOf.has(incomingId) || continued.has(storedId)) continue;
    idOf.set(incomingId, storedId);
    continued.add(storedId);
  }

  const taken = new Set(idsInUse);
  for (const { id } of incoming.filter(({ id }) => !idOf.has(id))) {
    let free = id;
    for (let count = 2; taken.has(free); count++) free = `${id}.${count}`;
    taken.add(free);
    idOf.set(id, free);
  }

  const heirsOf = new Map<string, string[]>();
  for (const claim of claims) append(heirsOf, claim.storedId, idOf.get(claim.incomingId));
  return { idOf, heirsOf };
}

/** Returns a function that gives the claim of the shape nearest to a pin, if one is in reach. */
function claimByNearness(shapes: { id: string; positions: Position[] }[], reachM: number) {
  const boxed = shapes.map((shape) => ({ ...shape, bounds: boundsOf(shape.positions) }));
  return ({ id: storedId, location }: Stored): Claim[] => {
    const pin = placeOf(location.coordinates);
    const reach = boundsAround(location.coordinates, reachM);
    return boxed
      .filter(({ bounds }) => boundsOverlap(bounds, reach))
      .flatMap(({ id, positions }) =>
        positions.map((at) => ({
          storedId,
          incomingId: id,
          score: -metresBetween(pin, placeOf(at)),
        })),
      )
      .filter(({ score }) => -score <= reachM)
      .sort((a, b) => b.score - a.score)
      .slice(0, 1);
  };
}

const isPinReplacedBy = (source: Catalogue["source"], stored: Stored) =>
  source === "osm" && stored.source === "starter";

/** A trail is known by its id, else by at least half of its ways, else, if a pin, by its place. */
export function succeedTrails(
  { source, trails }: Catalogue,
  stored: KnownTrail[],
  idsInUse: string[],
): Succession {
  const byId = new Map(trails.map((trail) => [trail.id, trail]));
  const onWay = new Map<string, CatalogueTrail[]>();
  for (const trail of trails) {
    for (const wayId of trail.wayIds ?? []) append(onWay, `${trail.kind}${wayId}`, trail);
  }
  const nearestOf = (kind: Mode) =>
    claimByNearness(
      trails
        .filter((trail) => trail.kind === kind)
        .map(({ id, geometry, location }) => ({
          id,
          positions: geometry ? linesOf(geometry).flat() : [location.coordinates],
        })),
      PIN_TO_TRAIL_M,
    );
  const nearest = { ski: nearestOf("ski"), rollerski: nearestOf("rollerski") };

  const claims = stored.flatMap((old): Claim[] => {
    if (byId.has(old.sourceId))
      return [{ storedId: old.id, incomingId: old.sourceId, score: SAME_ID }];
    const shared = new Map<CatalogueTrail, number>();
    for (const trail of old.wayIds.flatMap((wayId) => onWay.get(`${old.kind}${wayId}`) ?? [])) {
      shared.set(trail, (shared.get(trail) ?? 0) + 1);
    }
    const byWays = [...shared]
      .filter(([, count]) => count >= old.wayIds.length / 2)
      .map(([{ id, wayIds = [] }, count]) => ({
        storedId: old.id,
        incomingId: id,
        score: count / (old.wayIds.length + wayIds.length - count),
      }));
    return byWays.length === 0 && isPinReplacedBy(source, old) ? nearest[old.kind](old) : byWays;
  });
  return settle(trails, claims, idsInUse);
}

/** A facility is known by its id, else by where its trails went, else, if a pin, by its place. */
export function succeedFacilities(
  { source, facilities, trails }: Catalogue,
  stored: Stored[],
  idsInUse: string[],
  moved: { from: KnownTrail[]; by: Succession },
): Succession {
  const facilityOf = new Map(
    trails.map((trail) => [moved.by.idOf.get(trail.id), trail.facilityId]),
  );
  const destinations = new Map<string, string[]>();
  for (const old of moved.from) {
    const destination = facilityOf.get(moved.by.heirsOf.get(old.id)?.[0]);
    if (destination) append(destinations, old.facilityId, destination);
  }
  const incomingIds = new Set(facilities.map(({ id }) => id));
  const nearest = claimByNearness(
    facilities.map(({ id, center }: Facility) => ({ id, positions: [center.coordinates] })),
    PIN_TO_FACILITY_M,
  );

  const claims = stored.flatMap((old): Claim[] => {
    const scores = new Map<string, number>();
    for (const id of destinations.get(old.id) ?? []) scores.set(id, (scores.get(id) ?? 0) + 1);
    if (incomingIds.has(old.sourceId)) scores.set(old.sourceId, SAME_ID);
    if (scores.size === 0 && isPinReplacedBy(source, old)) return nearest(old);
    return [...scores].map(([incomingId, score]) => ({ storedId: old.id, incomingId, score }));
  });
  return settle(facilities, claims, idsInUse);
}
