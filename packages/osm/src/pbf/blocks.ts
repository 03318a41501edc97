// The outer layer of an .osm.pbf file: a run of compressed blocks, each behind a small header.
import type { FileHandle } from "node:fs/promises";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { PbfReader } from "pbf";
import { BadInput } from "../errors";

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];
/** Blocks that the thread pool inflates while one is decoded. */
const READ_AHEAD = 6;

export interface Block {
  offset: number;
  size: number;
}

const notPbf = () => new BadInput("The file is not an OpenStreetMap extract in .osm.pbf format.");
const cutOff = () => new BadInput("The file is cut off. Download it again.");
export const damagedAt = (offset: number, cause?: unknown): BadInput =>
  cause instanceof BadInput
    ? cause
    : new BadInput(`The file is damaged near byte ${offset}. Download it again.`, { cause });

async function readBytes(file: FileHandle, offset: number, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, offset);
  if (bytesRead < size) throw cutOff();
  return buffer;
}

function decodeHeader(bytes: Buffer): { type: string; size: number } | null {
  try {
    return new PbfReader(bytes).readFields(
      (field, header, pbf) => {
        if (field === 1) header.type = pbf.readString();
        if (field === 3) header.size = pbf.readVarint();
      },
      { type: "", size: 0 },
    );
  } catch {
    return null;
  }
}

async function blockAt(file: FileHandle, start: number): Promise<Block> {
  const isFirst = start === 0;
  const headerSize = (await readBytes(file, start, 4)).readUInt32BE();
  const header =
    headerSize <= MAX_HEADER_BYTES && decodeHeader(await readBytes(file, start + 4, headerSize));
  if (!header || header.type !== (isFirst ? "OSMHeader" : "OSMData")) {
    throw isFirst ? notPbf() : damagedAt(start);
  }
  if (header.size > MAX_BLOCK_BYTES) throw damagedAt(start);
  return { offset: start + 4 + headerSize, size: header.size };
}

async function unpack(file: FileHandle, { offset, size }: Block): Promise<Uint8Array> {
  try {
    const blob = new PbfReader(await readBytes(file, offset, size)).readFields<{
      raw?: Uint8Array;
      zlib?: Uint8Array;
    }>((field, found, pbf) => {
      if (field === 1) found.raw = pbf.readBytes();
      if (field === 3) found.zlib = pbf.readBytes();
      if (field >= 4 && field <= 7) {
        throw new BadInput("The file is not zlib-compressed. Rewrite it with `osmium cat`.");
      }
    }, {});
    if (blob.raw) return blob.raw;
    if (!blob.zlib) throw damagedAt(offset);
    const options = { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 256 * 1024 };
    return await promisify(inflate)(blob.zlib, options);
  } catch (cause) {
    throw damagedAt(offset, cause);
  }
}

function checkFeatures(header: Uint8Array): void {
  new PbfReader(header).readFields((field, _, pbf) => {
    if (field !== 4) return;
    const feature = pbf.readString();
    if (!KNOWN_FEATURES.includes(feature)) {
      throw new BadInput(`The file needs "${feature}". Use a plain extract of today's map.`);
    }
  }, null);
}

/** Walks the headers alone, so that a cut-off file is refused before the long work starts. */
export async function listBlocks(file: FileHandle): Promise<Block[]> {
  const { size } = await file.stat();
  if (size < 4) throw notPbf();
  const first = await blockAt(file, 0);
  checkFeatures(await unpack(file, first));

  const blocks: Block[] = [];
  let position = first.offset + first.size;
  while (position < size) {
    const block = await blockAt(file, position);
    blocks.push(block);
    position = block.offset + block.size;
  }
  if (position > size) throw cutOff();
  return blocks;
}

/** Yields each block with its inflated bytes, in order. */
export async function* unpackBlocks(
  file: FileHandle,
  blocks: Block[],
): AsyncGenerator<[Block, Uint8Array]> {
  const ahead: Promise<[Block, Uint8Array]>[] = [];
  for (const block of blocks) {
    const pending = unpack(file, block).then((bytes): [Block, Uint8Array] => [block, bytes]);
    // Its failure is reported in its turn, and must not count as unhandled until then.
    pending.catch(() => {});
    ahead.push(pending);
    if (ahead.length > READ_AHEAD) yield* ahead.splice(0, 1);
  }
  yield* ahead;
}
