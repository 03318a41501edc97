/** Stored or uploaded bytes that are not a whole, valid track. */
export class BrokenTrack extends Error {
  override readonly name = "BrokenTrack";
}

/** Seven bytes hold 49 bits: any time in milliseconds, with its sign. */
export const MAX_VARINT_BYTES = 7;
const VARINT_CEILING = 128 ** MAX_VARINT_BYTES;

/** Signed integers as zigzag varints. Arithmetic, not shifts, because times pass 32 bits. */
export function packVarints(values: readonly number[]): Uint8Array {
  const count = values.length;
  const bytes = new Uint8Array(count * MAX_VARINT_BYTES);
  let length = 0;
  for (let i = 0; i < count; i++) {
    const value = values[i] ?? 0;
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    while (rest >= 128) {
      const low = rest % 128;
      bytes[length++] = low + 128;
      rest = (rest - low) / 128;
    }
    bytes[length++] = rest;
  }
  return bytes.subarray(0, length);
}

export class VarintReader {
  private at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get done(): boolean {
    return this.at >= this.bytes.length;
  }

  next(): number {
    let zigzag = 0;
    for (let scale = 1; scale < VARINT_CEILING; scale *= 128) {
      const byte = this.bytes[this.at++];
      if (byte === undefined) throw new BrokenTrack("The track is cut off");
      zigzag += (byte & 127) * scale;
      if (byte < 128) return zigzag & 1 ? -(zigzag + 1) / 2 : zigzag / 2;
    }
    throw new BrokenTrack("The track holds a number that is too large");
  }

  /** A number of points that follow, from 1 to `max`. */
  count(max: number): number {
    const count = this.next();
    if (count < 1) throw new BrokenTrack("The track holds an empty segment");
    if (count > max) throw new BrokenTrack("The track has too many points");
    return count;
  }
}
