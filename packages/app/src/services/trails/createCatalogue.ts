import {
  createFacilitySearch,
  type Bounds,
  type Facility,
  type FacilitySearch,
  type Mode,
} from "@ski/shared";
import { boundsOverlap } from "@ski/shared/track";
import {
  readListing,
  readTrails,
  type BoundedTrail,
  type ListedTrail,
  type Listing,
} from "./countyFile";
import { createMirror, pathOf, type MirrorDependencies, type Part } from "./createMirror";

/** Counties whose lines stay in memory: enough for a view across a three-county corner. */
const OPEN_COUNTIES = 4;

export interface FacilityTrails {
  facility: Facility;
  trails: ListedTrail[];
}

/** The phone's copy of the catalogue. Nothing that reads it touches the network. */
export function createCatalogue(deps: MirrorDependencies) {
  const { discard, ...mirror } = createMirror(deps);
  const listings = new WeakMap<Part, Promise<Listing | null>>();
  const searches = new WeakMap<Part[], Promise<FacilitySearch>>();
  /** The most recently used is last. */
  const opened = new Map<Part, Promise<BoundedTrail[] | null>>();

  const held = () => mirror.state.getState().held;
  const partsOf = (kind?: Mode, bounds?: Bounds) =>
    held().filter(
      (part) => (!kind || part.kind === kind) && (!bounds || boundsOverlap(part.bounds, bounds)),
    );

  async function read<Content>(part: Part, parse: (text: string) => Content) {
    try {
      return parse((await deps.files.readText(pathOf(part))) ?? "");
    } catch {
      // Should the index fail to save, the file is found unreadable again after the next launch.
      await discard(part).catch(() => {});
      return null;
    }
  }

  function listingOf(part: Part) {
    if (!listings.has(part)) listings.set(part, read(part, readListing));
    return listings.get(part);
  }

  async function trailsOf(part: Part): Promise<BoundedTrail[]> {
    const trails = opened.get(part) ?? read(part, readTrails);
    opened.delete(part);
    opened.set(part, trails);
    for (const stale of [...opened.keys()].slice(0, -OPEN_COUNTIES)) opened.delete(stale);
    return (await trails) ?? [];
  }

  async function listingsOf(parts: Part[]): Promise<Pick<Listing, "facilities" | "trails">> {
    const found = (await Promise.all(parts.map(listingOf))).flatMap((listing) => listing ?? []);
    // A facility with both kinds of trail is in two files.
    const facilities = found.flatMap((listing) => listing.facilities);
    return {
      facilities: [...new Map(facilities.map((facility) => [facility.id, facility])).values()],
      trails: found.flatMap((listing) => listing.trails),
    };
  }

  return {
    ...mirror,

    /** Called when a county has arrived or left. Returns how to stop. */
    onChange: (listener: () => void) =>
      mirror.state.subscribe((state, before) => {
        if (state.held !== before.held) listener();
      }),

    /** Facilities, and trails without their lines, of the counties that reach into `bounds`. */
    listing: (kind: Mode, bounds?: Bounds) => listingsOf(partsOf(kind, bounds)),

    async trailsWithin(bounds: Bounds, kind: Mode): Promise<BoundedTrail[]> {
      const isInside = (trail: { bounds: Bounds }) => boundsOverlap(trail.bounds, bounds);
      const found: BoundedTrail[][] = [];
      for (const part of partsOf(kind, bounds)) {
        // A county's box takes in much of its neighbours; the listing says if it has anything here.
        if (!(await listingOf(part))?.trails.some(isInside)) continue;
        found.push((await trailsOf(part)).filter(isInside));
      }
      return found.flat();
    },

    async trail(id: string): Promise<BoundedTrail | null> {
      const isWanted = (trail: { id: string }) => trail.id === id;
      for (const part of new Set([...held().filter((each) => opened.has(each)), ...held()])) {
        if (!(await listingOf(part))?.trails.some(isWanted)) continue;
        return (await trailsOf(part)).find(isWanted) ?? null;
      }
      return null;
    },

    /** Null if the facility has no trails of that kind. */
    async facility(id: string, kind: Mode): Promise<FacilityTrails | null> {
      for (const part of partsOf(kind)) {
        const listing = await listingOf(part);
        const facility = listing?.facilities.find((each) => each.id === id);
        if (!listing || !facility) continue;
        const trails = listing.trails.filter(({ facilityId }) => facilityId === id);
        return { facility, trails: trails.sort((a, b) => (a.lengthM ?? 0) - (b.lengthM ?? 0)) };
      }
      return null;
    },

    async search(query: string): Promise<ReturnType<FacilitySearch>> {
      const parts = held();
      const search = searches.get(parts) ?? listingsOf(parts).then(createFacilitySearch);
      searches.set(parts, search);
      return (await search)(query);
    },
  };
}
