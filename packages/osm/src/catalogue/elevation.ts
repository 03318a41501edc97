import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { PROFILE_STEP_M, type Position } from "@ski/shared";
import { BadInput } from "../errors";
import { apartM } from "./geometry";

/** Metres above sea level, or undefined where no tile has a value. */
export type HeightAt = (position: Position) => number | undefined;

const TILE_NAME = /^([NS])(\d\d)([EW])(\d{3})\.hgt$/i;
const VOID = -32768;
/** A tile at one arc second takes 26 MB. */
const TILES_IN_MEMORY = 16;

function findTiles(folder: string): Map<string, { path: string; side: number }> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new BadInput(`No folder of elevation tiles at ${folder}.`);
  }
  const tiles = new Map<string, { path: string; side: number }>();
  for (const name of readdirSync(folder)) {
    const [, northSouth, lat, eastWest, lon] = TILE_NAME.exec(name.toUpperCase()) ?? [];
    if (!lat) continue;
    const path = join(folder, name);
    const side = Math.sqrt(statSync(path).size / 2);
    if (side !== 1201 && side !== 3601) {
      throw new BadInput(`${path} is not a whole tile of 1201 or 3601 heights a side.`);
    }
    const west = Number(lon) * (eastWest === "W" ? -1 : 1);
    const south = Number(lat) * (northSouth === "S" ? -1 : 1);
    tiles.set(`${west} ${south}`, { path, side });
  }
  if (tiles.size === 0) throw new BadInput(`${folder} holds no unzipped tile such as N60E015.hgt.`);
  return tiles;
}

/** A .hgt tile is one degree of big-endian 16-bit heights, in rows from the north-west corner. */
export function openElevation(folder: string): HeightAt {
  const tiles = findTiles(folder);
  const loaded = new Map<string, Buffer>();

  return ([lon, lat]) => {
    const [west, south] = [Math.floor(lon), Math.floor(lat)];
    const tile = tiles.get(`${west} ${south}`);
    if (!tile) return undefined;
    const heights = loaded.get(tile.path) ?? readFileSync(tile.path);
    if (!loaded.has(tile.path) && loaded.size === TILES_IN_MEMORY) loaded.clear();
    loaded.set(tile.path, heights);

    const cells = tile.side - 1;
    const [x, y] = [(lon - west) * cells, (south + 1 - lat) * cells];
    const [column, row] = [Math.floor(x), Math.min(Math.floor(y), cells - 1)];
    let height = 0;
    for (const down of [0, 1]) {
      for (const across of [0, 1]) {
        const corner = heights.readInt16BE(2 * ((row + down) * tile.side + column + across));
        if (corner === VOID) return undefined;
        height += corner * (1 - Math.abs(column + across - x)) * (1 - Math.abs(row + down - y));
      }
    }
    return height;
  };
}

/** Heights from the start of a line, one each step. Empty if any is unknown. */
export function profileOf(line: Position[], heightAt: HeightAt): number[] {
  const profile: number[] = [];
  let travelledM = 0;
  for (const [index, to] of line.entries()) {
    const from = line[index - 1] ?? to;
    const pieceM = apartM(from, to);
    while (profile.length * PROFILE_STEP_M <= travelledM + pieceM) {
      const part = pieceM && (profile.length * PROFILE_STEP_M - travelledM) / pieceM;
      const height = heightAt([
        from[0] + part * (to[0] - from[0]),
        from[1] + part * (to[1] - from[1]),
      ]);
      if (height === undefined) return [];
      profile.push(Math.round(height * 10) / 10);
    }
    travelledM += pieceM;
  }
  return profile;
}
