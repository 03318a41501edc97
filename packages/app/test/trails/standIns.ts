// A catalogue on a made-up server, for the cases that the real one cannot be made to show.
import { Unreachable } from "@ski/shared";
import { boundsOf } from "@ski/shared/track";
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { createCatalogue } from "@/services/trails/createCatalogue";

export const EVERYWHERE = [-180, -90, 180, 90];

export const trailAlong = (id, coordinates, county = "Dalarna", kind = "ski") => ({
  ...{ id, name: `Trail ${id}`, kind, county, facilityId: `f-${county}`, lengthM: 1000 },
  geometry: { type: "LineString", coordinates },
  location: { type: "Point", coordinates: coordinates[0] },
  ...{ elevationProfile: [], crossings: [] },
});

export async function wipePhone() {
  await Promise.all([files.clear(), keyValue.clear()]);
}

export function createWorld(trails) {
  const world = {
    trails,
    kinds: ["ski"],
    now: 0,
    edition: {},
    asked: [],
    /** Runs while a request is under way. */
    during: async () => {},
    isReachable: true,
  };
  const inCounty = (name) => world.trails.filter(({ county }) => county === name);
  const counties = () =>
    [...new Set(world.trails.map(({ county }) => county))].sort().map((name) => ({
      name,
      version: `${name}${world.edition[name] ?? 1}`,
      bounds: boundsOf(inCounty(name).flatMap(({ geometry }) => geometry.coordinates)),
    }));

  async function api(name, { query }) {
    world.asked.push(query ? `${query.kind} ${query.county}` : "counties");
    await world.during(query?.county);
    if (!world.isReachable) throw new Unreachable(name);
    if (!query) return { items: counties() };
    const facility = { id: `f-${query.county}`, name: "Stadion", town: "Mora", parking: [] };
    return {
      items: inCounty(query.county).filter(({ kind }) => kind === query.kind),
      facilities: [{ ...facility, county: query.county }],
    };
  }

  /** The app, started afresh on whatever the phone holds. */
  async function launch() {
    const clock = { wantedKinds: () => world.kinds, now: () => world.now };
    const catalogue = createCatalogue({ api, files, keyValue, ...clock });
    await catalogue.load();
    return catalogue;
  }
  return Object.assign(world, { launch });
}
