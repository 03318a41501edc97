// The small basemap that ships in the repository: coast, lakes and town names.
import { point } from "@ski/shared";
import { SWEDEN_BOUNDS, TILE_ZOOMS, type TileAddress } from "@ski/shared/basemap";
import type { Feature, Position } from "geojson";
import type { LegacyFeature } from "geojson-vt";
import { z } from "zod";
import { compress, type StoredTile } from "./archive";
import { coastLayers, encodeTile, polygonsOf, tileCutter } from "./coast";
import { tilesCovering, WORLD } from "./grid";

const rings = z.array(z.array(z.array(z.number())));
export const countryFeature = z.object({
  geometry: z.discriminatedUnion("type", [
    z.object({ type: z.literal("Polygon"), coordinates: rings }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(rings) }),
  ]),
  properties: z.object({ A3: z.string() }),
});
type Country = z.infer<typeof countryFeature>;

export const townFeature = z.object({
  geometry: point,
  properties: z.object({ name: z.string().min(1), pop: z.number() }),
});
type Town = z.infer<typeof townFeature>;

const SWEDEN = "SWE";
/** Down to this level the whole world is there, roughly; below it, Sweden and its surroundings. */
const WORLD_ZOOM = 3;
/** The fewest inhabitants that put a town on a tile of each level; deeper tiles name all. */
const LEAST_POPULATION = [500_000, 500_000, 200_000, 15_000, 7_000, 3_000, 1_000, 400];

/**
 * Cuts every corner (Chaikin's method). The source has a point every few hundred metres, which at
 * street zoom looks like broken glass; a cut is kept short so that a long edge stays where it is.
 */
function rounded(ring: Position[]): Position[] {
  const longestCut = 0.002;
  const points = ring.slice(1).flatMap(([bx = 0, by = 0], i) => {
    const [ax = 0, ay = 0] = ring[i]!;
    const cut = Math.min(0.25, longestCut / Math.hypot((bx - ax) / 2, by - ay));
    return [cut, 1 - cut].map((share) => [ax + (bx - ax) * share, ay + (by - ay) * share]);
  });
  return [...points, points[0]!];
}

function landOf({ geometry, properties }: Country, isRounded: boolean): Feature {
  const polygons = polygonsOf(geometry);
  const coordinates = isRounded
    ? polygons.map((polygon) => polygon.map((ring) => rounded(rounded(ring))))
    : polygons;
  return {
    type: "Feature",
    geometry: { type: "MultiPolygon", coordinates },
    properties: properties.A3 === SWEDEN ? {} : { abroad: true },
  };
}

/** Two pixels square, in 4096ths of a tile. */
const SPECK_AREA = 16 * 16;

function ringArea(ring: [number, number][]): number {
  const doubled = ring.reduce((sum, [x, y], i) => {
    const [nextX, nextY] = ring[(i + 1) % ring.length]!;
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubled) / 2;
}

/** Lakes and islands too small to make out would be half of what the first map has to draw. */
function withoutSpecks(land: LegacyFeature[]): LegacyFeature[] {
  return land.flatMap((feature) => {
    if (feature.type !== 3) return [];
    const geometry = feature.geometry.filter((ring) => ringArea(ring) >= SPECK_AREA);
    return geometry.length > 0 ? { ...feature, geometry } : [];
  });
}

export function starterTiles(countries: Country[], towns: Town[]): StoredTile[] {
  const maxZoom = TILE_ZOOMS.regional;
  const rough = countries.map((country) => landOf(country, false));
  const smooth = countries.map((country) => landOf(country, country.properties.A3 === SWEDEN));
  // Tolerances are in 4096ths of a tile. The deepest level is enlarged, and keeps all its points.
  const cutOverview = tileCutter(rough, { maxZoom, tolerance: 6 });
  const cutRegional = tileCutter(smooth, { maxZoom, tolerance: 1 });
  const cutTowns = tileCutter(
    towns.map((town) => ({
      type: "Feature",
      geometry: town.geometry,
      properties: { name: town.properties.name, population: town.properties.pop },
    })),
    { maxZoom, buffer: 0 },
  );

  const tileAt = (address: TileAddress): StoredTile => {
    const land = address.z < maxZoom ? withoutSpecks(cutOverview(address)) : cutRegional(address);
    const least = LEAST_POPULATION[address.z] ?? 0;
    const features = cutTowns(address).filter(({ tags }) => Number(tags?.population) >= least);
    return {
      ...address,
      data: compress(encodeTile({ ...coastLayers(land), place: { features } })),
    };
  };

  return Array.from({ length: maxZoom + 1 }, (_, zoom) =>
    zoom <= WORLD_ZOOM
      ? tilesCovering(WORLD, zoom)
      : tilesCovering(SWEDEN_BOUNDS, zoom, zoom < maxZoom ? 1 : 0),
  )
    .flat()
    .map(tileAt);
}
