// A track thinned for a small picture: some of its points, without times or altitude.
import { fromUint8Array } from "js-base64";
import type { Position } from "../schemas/common";
import { bytesOfText } from "./codec";
import { isOnEarth } from "./fixes";
import { lineLengthM, positionOf } from "./geo";
import { significanceOf } from "./simplify";
import type { Fix, Track } from "./types";
import { BrokenTrack, packVarints, VarintReader } from "./varints";

const VERSION = 1;
const STEPS_PER_DEGREE = 1e5;
const MAX_POINTS = 100;
/** Each line spends two points on its ends; this leaves some for the bends. */
const MAX_LINES = 35;
/** The picture's points are chosen among about this many, so that its cost has a ceiling. */
const CANDIDATES = 1500;
const SMALLEST_BEND_M = 2;

/** Null when there is no line to draw. Of very many segments, the longest are kept. */
export function previewOf(track: Track): string | null {
  const stride = Math.ceil(track.reduce((sum, segment) => sum + segment.length, 0) / CANDIDATES);
  const candidates = track
    .filter((segment) => segment.length > 1)
    .map((segment) => everyNth(segment, stride));
  if (candidates.length === 0) return null;

  const values = [VERSION];
  let [x, y] = [0, 0];
  for (const line of keepSharpestBends(keepLongest(candidates))) {
    values.push(line.length);
    for (const [lon, lat] of line) {
      const nextX = Math.round(lon * STEPS_PER_DEGREE);
      const nextY = Math.round(lat * STEPS_PER_DEGREE);
      values.push(nextX - x, nextY - y);
      [x, y] = [nextX, nextY];
    }
  }
  return fromUint8Array(packVarints(values));
}

/** Throws `BrokenTrack` on text that `previewOf` did not write. */
export function previewLines(text: string): Position[][] {
  const reader = new VarintReader(bytesOfText(text));
  if (reader.next() !== VERSION) throw new BrokenTrack("The preview is in an unknown format");
  const lines: Position[][] = [];
  let [x, y, room] = [0, 0, MAX_POINTS];
  while (!reader.done) {
    const length = reader.count(room);
    room -= length;
    lines.push(
      Array.from({ length }, (): Position => {
        const lon = (x += reader.next()) / STEPS_PER_DEGREE;
        const lat = (y += reader.next()) / STEPS_PER_DEGREE;
        if (!isOnEarth(lat, lon)) throw new BrokenTrack("The preview has a value out of range");
        return [lon, lat];
      }),
    );
  }
  return lines;
}

function everyNth(segment: Fix[], stride: number): Position[] {
  const last = segment.length - 1;
  const line: Position[] = [];
  for (let i = 0; i < last + stride; i += stride) {
    const fix = segment[Math.min(i, last)];
    if (fix) line.push(positionOf(fix));
  }
  return line;
}

function keepLongest(lines: Position[][]): Position[][] {
  return lines.length > MAX_LINES ? highest(lines, lines.map(lineLengthM), MAX_LINES) : lines;
}

function keepSharpestBends(lines: Position[][]): Position[][] {
  const significance = lines.flatMap((line) => Array.from(significanceOf(line, SMALLEST_BEND_M)));
  const count = Math.min(MAX_POINTS, significance.filter((metres) => metres > 0).length);
  const kept = new Set(highest(lines.flat(), significance, count));
  return lines.map((line) => line.filter((position) => kept.has(position)));
}

/** The `count` items with the highest scores, in their own order. */
function highest<Item>(items: Item[], scores: number[], count: number): Item[] {
  const cut = Float64Array.from(scores).sort()[scores.length - count] ?? 0;
  let ties = count - scores.filter((score) => score > cut).length;
  return items.filter((_, i) => (scores[i] ?? 0) > cut || (scores[i] === cut && ties-- > 0));
}
