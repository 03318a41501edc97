import type { Bounds } from "@ski/shared";
import type { TileAddress } from "@ski/shared/basemap";

/** All that Web Mercator shows. */
export const WORLD: Bounds = [-180, -85.05, 180, 85.05];

/** The tiles of level `z` that touch `bounds`, and `margin` more on every side. */
export function tilesCovering([west, south, east, north]: Bounds, z: number, margin = 0) {
  const count = 2 ** z;
  const index = (share: number, step: number) =>
    Math.min(count - 1, Math.max(0, Math.floor(share * count) + step));
  const across = (lon: number) => (lon + 180) / 360;
  const down = (lat: number) => 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

  const tiles: TileAddress[] = [];
  for (let x = index(across(west), -margin); x <= index(across(east), margin); x++) {
    for (let y = index(down(north), -margin); y <= index(down(south), margin); y++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}
