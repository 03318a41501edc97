// What the tile builders write and the map page reads.
import type { Bounds } from "./schemas/common";

export const SWEDEN_BOUNDS: Bounds = [10.9, 55.3, 24.2, 69.1];

/** In painting order. `sea` covers a whole tile and `land` lies on it; with neither, all is ground. */
export const BASEMAP_LAYERS = [
  "sea",
  "land",
  "forest",
  "water",
  "stream",
  "road",
  "place",
] as const;
export type BasemapLayer = (typeof BASEMAP_LAYERS)[number];

/** The `kind` of a feature in the road layer. */
export type RoadKind = "major" | "minor" | "path" | "rail";

/** Zoom levels of tiles, which are 512 pixels wide. */
export const TILE_ZOOMS = {
  /** Tiles from here on are exact enough to enlarge to street level; those above are an overview. */
  regional: 8,
  /** The deepest level that covers the whole country. */
  everywhere: 10,
  /** The deepest level of all, which exists only near trails. */
  nearTrails: 13,
} as const;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const tileKey = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

/** The tile at the shallower level `z` that holds this one. */
export const ancestorTile = (tile: TileAddress, z: number): TileAddress => ({
  z,
  x: tile.x >> (tile.z - z),
  y: tile.y >> (tile.z - z),
});
