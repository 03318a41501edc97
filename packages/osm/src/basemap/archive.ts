// PMTiles version 3. The pmtiles library only reads, so the writer is here.
import type { Bounds } from "@ski/shared";
import type { TileAddress } from "@ski/shared/basemap";
import { gzipSync } from "node:zlib";
import { PbfWriter } from "pbf";
import { Compression, PMTiles, TileType, tileIdToZxy, zxyToTileId, type Entry } from "pmtiles";
import { WORLD } from "./grid";

/** A gzipped Mapbox vector tile. */
export interface StoredTile extends TileAddress {
  data: Uint8Array;
}

const HEADER_BYTES = 127;
/** Header and root directory must fit in the first 16 KiB; a root of leaves always does. */
const ENTRIES_PER_LEAF = 2048;
const METADATA = { name: "Ski basemap", attribution: "© OpenStreetMap contributors", schema: 1 };

export const compress = (bytes: Uint8Array | string): Uint8Array => gzipSync(bytes, { level: 9 });

function directory(entries: Entry[]): Uint8Array {
  const pbf = new PbfWriter();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) => pbf.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) pbf.writeVarint(runLength);
  for (const { length } of entries) pbf.writeVarint(length);
  for (const { offset } of entries) pbf.writeVarint(offset + 1);
  return compress(pbf.finish());
}

/** Entries for parts laid end to end. A run length of 0 marks a leaf directory. */
function entriesOf(parts: { tileId: number; data: Uint8Array }[], runLength: 0 | 1): Entry[] {
  let end = 0;
  return parts.map(({ tileId, data: { length } }) => {
    end += length;
    return { tileId, offset: end - length, length, runLength };
  });
}

function header(sections: Uint8Array[], tiles: TileAddress[], bounds: Bounds): Uint8Array {
  const bytes = Buffer.alloc(HEADER_BYTES);
  let at = bytes.write("PMTiles\x03");
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    at = bytes.writeBigUInt64LE(BigInt(offset), at);
    at = bytes.writeBigUInt64LE(BigInt(length), at);
    offset += length;
  }
  // Addressed tiles, entries and distinct contents: the same, as nothing is shared.
  for (let i = 0; i < 3; i++) at = bytes.writeBigUInt64LE(BigInt(tiles.length), at);
  const isClustered = 1;
  const zooms = [tiles[0]?.z ?? 0, tiles.at(-1)?.z ?? 0];
  for (const value of [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, ...zooms]) {
    at = bytes.writeUInt8(value, at);
  }
  for (const degrees of bounds) at = bytes.writeInt32LE(Math.round(degrees * 1e7), at);
  return bytes;
}

export function writeArchive(tiles: StoredTile[]): Uint8Array {
  const sorted = tiles
    .map((tile) => ({ ...tile, tileId: zxyToTileId(tile.z, tile.x, tile.y) }))
    .sort((a, b) => a.tileId - b.tileId);
  const entries = entriesOf(sorted, 1);
  const leaves = [];
  for (let first = 0; first < entries.length; first += ENTRIES_PER_LEAF) {
    const data = directory(entries.slice(first, first + ENTRIES_PER_LEAF));
    leaves.push({ tileId: entries[first]!.tileId, data });
  }
  const sections = [
    directory(entriesOf(leaves, 0)),
    compress(JSON.stringify(METADATA)),
    Buffer.concat(leaves.map((leaf) => leaf.data)),
    Buffer.concat(sorted.map((tile) => tile.data)),
  ];
  return Buffer.concat([header(sections, sorted, WORLD), ...sections]);
}

/** Every tile of an archive that `writeArchive` made. */
export async function readArchive(bytes: Uint8Array): Promise<StoredTile[]> {
  const range = (offset: number, length: number) => bytes.subarray(offset, offset + length);
  const { source, cache } = new PMTiles({
    getKey: () => "archive",
    getBytes: async (offset, length) => ({ data: new Uint8Array(range(offset, length)).buffer }),
  });
  const head = await cache.getHeader(source);
  const list = (offset: number, length: number) => cache.getDirectory(source, offset, length, head);
  const tiles: StoredTile[] = [];
  for (const leaf of await list(head.rootDirectoryOffset, head.rootDirectoryLength)) {
    for (const entry of await list(head.leafDirectoryOffset + leaf.offset, leaf.length)) {
      const [z, x, y] = tileIdToZxy(entry.tileId);
      tiles.push({ z, x, y, data: range(head.tileDataOffset + entry.offset, entry.length) });
    }
  }
  return tiles;
}
