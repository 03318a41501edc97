// The stored form of a track. docs/measuring.md describes the bytes.
import { deflateSync, Inflate } from "fflate";
import { fromUint8Array, toUint8Array } from "js-base64";
import { LIMITS } from "../limits";
import { isStorable, STEPS_PER_DEGREE, STEPS_PER_METRE } from "./fixes";
import type { Fix, Track } from "./types";
import { BrokenTrack, MAX_VARINT_BYTES, packVarints, VarintReader } from "./varints";

const VERSION = 1;
/** Five values and at worst one segment length a point, and the count in front. */
const MAX_INFLATED_BYTES = (LIMITS.trackPoints * 6 + 1) * MAX_VARINT_BYTES;
/** Deflate expands about 1,000 times at most, so a bomb is caught within 16 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;
const ABSENT = Infinity;
const { round } = Math;

export function encodeTrack(track: Track): Uint8Array {
  const segments = track.filter((segment) => segment.length > 0);
  const fixes = segments.flat();
  if (fixes.length > LIMITS.trackPoints) throw new BrokenTrack("The track has too many points");
  checkRanges(fixes);

  const values = [segments.length].concat(
    segments.map((segment) => segment.length),
    steady(
      fixes.map((fix) => fix.t),
      1,
    ),
    steady(
      fixes.map((fix) => fix.lat),
      STEPS_PER_DEGREE,
    ),
    steady(
      fixes.map((fix) => fix.lon),
      STEPS_PER_DEGREE,
    ),
    optional(fixes.map((fix) => fix.acc)),
    optional(fixes.map((fix) => fix.alt)),
  );
  // Nearly all the gain is from Huffman coding: a longer search for repeats only costs time.
  const packed = deflateSync(packVarints(values), { level: 1 });
  const bytes = new Uint8Array(packed.length + 1);
  bytes[0] = VERSION;
  bytes.set(packed, 1);
  return bytes;
}

/** Throws `BrokenTrack` unless the bytes are one whole track within the limits. */
export function decodeTrack(bytes: Uint8Array): Track {
  if (bytes[0] !== VERSION) throw new BrokenTrack("The track is in an unknown format");
  const reader = new VarintReader(inflate(bytes.subarray(1)));

  const segmentCount = reader.next();
  if (segmentCount < 0) throw new BrokenTrack("The track is damaged");
  const ends: number[] = [];
  let total = 0;
  while (ends.length < segmentCount) ends.push((total += reader.count(LIMITS.trackPoints - total)));

  const times = readSteady(reader, total, 1);
  const lats = readSteady(reader, total, STEPS_PER_DEGREE);
  const lons = readSteady(reader, total, STEPS_PER_DEGREE);
  const accs = readOptional(reader, total);
  const alts = readOptional(reader, total);
  if (!reader.done) throw new BrokenTrack("The track is damaged");

  let i = 0;
  return ends.map((end) => {
    const segment: Fix[] = [];
    for (; i < end; i++) {
      const fix: Fix = { t: times[i] ?? NaN, lat: lats[i] ?? NaN, lon: lons[i] ?? NaN };
      if (accs[i] !== ABSENT) fix.acc = accs[i];
      if (alts[i] !== ABSENT) fix.alt = alts[i];
      segment.push(fix);
    }
    checkRanges(segment);
    return segment;
  });
}

export const trackToText = (track: Track): string => fromUint8Array(encodeTrack(track));

export const trackFromText = (text: string): Track => decodeTrack(bytesOfText(text));

export function bytesOfText(text: string): Uint8Array {
  if (/[^A-Za-z0-9+/=]/.test(text)) throw new BrokenTrack("The track is not base64 text");
  try {
    return toUint8Array(text);
  } catch (cause) {
    throw new BrokenTrack("The track is not base64 text", { cause });
  }
}

function checkRanges(fixes: Fix[]): void {
  if (!fixes.every(isStorable)) throw new BrokenTrack("The track has a value out of range");
}

/** Speed changes little from fix to fix, so the change of the step is what is stored. */
function steady(column: number[], steps: number): number[] {
  for (let i = 0, step = 0, previous = 0; i < column.length; i++) {
    const value = round((column[i] ?? 0) * steps);
    column[i] = value - previous - step;
    step = value - previous;
    previous = value;
  }
  return column;
}

function readSteady(reader: VarintReader, count: number, steps: number): Float64Array {
  const column = new Float64Array(count);
  for (let i = 0, step = 0, value = 0; i < count; i++) {
    step += reader.next();
    value += step;
    column[i] = value / steps;
  }
  return column;
}

/** 0 means absent, so changes from 0 upwards are stored one higher. */
function optional(column: (number | undefined)[]): number[] {
  let previous = 0;
  return column.map((metres) => {
    if (metres === undefined) return 0;
    const change = round(metres * STEPS_PER_METRE) - previous;
    previous += change;
    return change < 0 ? change : change + 1;
  });
}

function readOptional(reader: VarintReader, count: number): Float64Array {
  const column = new Float64Array(count);
  for (let i = 0, value = 0; i < count; i++) {
    const stored = reader.next();
    value += stored > 0 ? stored - 1 : stored;
    column[i] = stored === 0 ? ABSENT : value / STEPS_PER_METRE;
  }
  return column;
}

function inflate(packed: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let length = 0;
  const stream = new Inflate((chunk) => {
    chunks.push(chunk);
    length += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
    const end = at + INFLATE_STEP_BYTES;
    try {
      stream.push(packed.subarray(at, end), end >= packed.length);
    } catch (cause) {
      throw new BrokenTrack("The track is damaged or cut off", { cause });
    }
    if (length > MAX_INFLATED_BYTES) throw new BrokenTrack("The track is too large");
  }
  const bytes = new Uint8Array(length);
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}
