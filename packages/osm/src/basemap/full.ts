// The full basemap: an extract's water, forest, roads and places, laid on the starter's coast.
import { VectorTile } from "@mapbox/vector-tile";
import type { Bounds } from "@ski/shared";
import { ancestorTile, TILE_ZOOMS, tileKey, type TileAddress } from "@ski/shared/basemap";
import type { Feature, MultiPolygon, Polygon } from "geojson";
import { gunzipSync } from "node:zlib";
import { PbfReader } from "pbf";
import { BadInput } from "../errors";
import { compress, writeArchive, type StoredTile } from "./archive";
import { coastLayers, encodeTile, polygonsOf, tileCutter } from "./coast";
import { tilesCovering } from "./grid";

const { regional, everywhere, nearTrails } = TILE_ZOOMS;

/** The keys of the deepest tiles at or beside a piste, and of all the tiles that hold them. */
export function tilesNear(pisteSteps: Bounds[]): Set<string> {
  const near = new Set<string>();
  for (const tile of pisteSteps.flatMap((step) => tilesCovering(step, nearTrails, 1))) {
    if (near.has(tileKey(tile))) continue;
    for (let z = regional; z <= nearTrails; z++) near.add(tileKey(ancestorTile(tile, z)));
  }
  return near;
}

/** A tile's land without its lakes, which the extract has more exactly. */
function solidLand({ z, x, y, data }: StoredTile): Feature[] | null {
  const { sea, land } = new VectorTile(new PbfReader(gunzipSync(data))).layers;
  if (!sea) return null;
  return Array.from({ length: land?.length ?? 0 }, (_, i) => {
    const feature = land!.feature(i).toGeoJSON(x, y, z) as Feature<Polygon | MultiPolygon>;
    const coordinates = polygonsOf(feature.geometry).map((rings) => rings.slice(0, 1));
    return { ...feature, geometry: { type: "MultiPolygon", coordinates } };
  });
}

/** Gives the coast layers of any deep tile; nothing where the base has no coast to enlarge. */
function coastCutter(base: StoredTile[]): (address: TileAddress) => Uint8Array {
  const cutters = new Map(
    base
      .filter((tile) => tile.z === regional)
      .map((tile) => {
        const land = solidLand(tile);
        return [tileKey(tile), land && tileCutter(land, { maxZoom: nearTrails, tolerance: 1 })];
      }),
  );
  return (address) => {
    const cut = cutters.get(tileKey(ancestorTile(address, regional)));
    return cut ? encodeTile(coastLayers(cut(address))) : new Uint8Array();
  };
}

/** `detail` is uncompressed. Where it has no tile, the base's overview and coast stay as they are. */
export async function fullTiles(
  base: StoredTile[],
  detail: AsyncIterable<StoredTile> | Iterable<StoredTile>,
  near: Set<string>,
): Promise<StoredTile[]> {
  const tiles = new Map(base.filter(({ z }) => z <= regional).map((tile) => [tileKey(tile), tile]));
  const coastOf = coastCutter(base);
  for await (const tile of detail) {
    if (tile.z > everywhere && !near.has(tileKey(tile))) continue;
    // Two vector tiles end to end are one tile with the layers of both.
    const data = compress(Buffer.concat([coastOf(tile), tile.data]));
    tiles.set(tileKey(tile), { ...tile, data });
  }
  return [...tiles.values()];
}

export const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

/** Packs as much as the budget holds, giving up the least useful levels first. */
export function packWithin(budgetBytes: number, tiles: StoredTile[], near: Set<string>) {
  const choices: { leftOut: string | null; keeps: (tile: TileAddress) => boolean }[] = [
    { leftOut: null, keeps: () => true },
    { leftOut: "the finest level near trails", keeps: ({ z }) => z < nearTrails },
    {
      leftOut: "the finest level near trails, and minor roads away from them",
      keeps: (tile) => tile.z < everywhere || (tile.z < nearTrails && near.has(tileKey(tile))),
    },
  ];
  let smallest = 0;
  for (const { leftOut, keeps } of choices) {
    const archive = writeArchive(tiles.filter(keeps));
    if (archive.length <= budgetBytes) return { archive, leftOut };
    smallest = archive.length;
  }
  throw new BadInput(
    `The basemap takes at least ${megabytes(smallest)}, over its budget of ` +
      `${megabytes(budgetBytes)}. Use a smaller extract, or raise --budget.`,
  );
}
