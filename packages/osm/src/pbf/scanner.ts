import type { FileHandle } from "node:fs/promises";
import { damagedAt, listBlocks, unpackBlocks, type Block } from "./blocks";
import { visitBlock, type ElementKind, type Visitor } from "./elements";

/** Told the name of the current step, and how much of it is done, from 0 to 1. */
export type Progress = (step: string, done: number) => void;

/** Returns a function that makes one pass. Later passes skip blocks that hold nothing for them. */
export async function createScanner(
  file: FileHandle,
  progress?: Progress,
): Promise<(step: string, visitor: Visitor) => Promise<void>> {
  const blocks = await listBlocks(file);
  const contents = new Map<Block, ElementKind[]>();

  return async (step, visitor) => {
    const wanted = blocks.filter(
      (block) => contents.get(block)?.some((kind) => visitor[kind]) ?? true,
    );
    let done = 0;
    for await (const [block, bytes] of unpackBlocks(file, wanted)) {
      try {
        contents.set(block, [...visitBlock(bytes, visitor)]);
      } catch (cause) {
        throw damagedAt(block.offset, cause);
      }
      progress?.(step, ++done / wanted.length);
    }
  };
}
