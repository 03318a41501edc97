// Feeds a GPX file or a fix log through the app's own track code, and prints the result as JSON.
import { isShareable, lineGeometry } from "@ski/shared";
import {
  matchTrails,
  parseFixLog,
  readGpx,
  summarise,
  summariseTrack,
  type MatchableTrail,
  type TrackSummary,
} from "@ski/shared/track";
import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

const USAGE = "Usage: npm run -s replay -- FILE [--trails LINES.geojson]";

/** The parts of GeoJSON that can lead to a line. */
interface GeoJson {
  type?: string;
  features?: GeoJson[];
  geometry?: GeoJson | null;
  geometries?: GeoJson[];
  properties?: { name?: unknown } | null;
  coordinates?: unknown;
}

/** npm runs scripts in the project's root; a path means what it meant where it was typed. */
function fromFile<Result>(path: string, read: (text: string) => Result): Result {
  try {
    return read(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? "", path))));
  } catch (cause) {
    throw new Error(`${path}: ${messageOf(cause)}`, { cause });
  }
}

function measure(text: string): TrackSummary {
  if (!text.trim()) throw new Error("The file is empty.");
  if (text.trimStart().startsWith("<")) return summariseTrack(readGpx(text).track);
  const entries = parseFixLog(text);
  if (entries.length === 0) {
    throw new Error(
      'The file is neither GPX nor a fix log, whose lines are like {"t":0,"lat":0,"lon":0}.',
    );
  }
  const skipped = text.split("\n").filter((line) => line.trim()).length - entries.length;
  if (skipped > 0) console.error(`Lines skipped as torn or not a log entry: ${skipped}`);
  return summarise(entries);
}

function trailsOf(text: string): MatchableTrail[] {
  const trails = linesIn(JSON.parse(text), null);
  if (trails.length === 0) throw new Error("The file holds no GeoJSON lines.");
  return trails.map((trail, i) => ({ ...trail, id: String(i) }));
}

function linesIn(node: GeoJson | null | undefined, name: unknown): Omit<MatchableTrail, "id">[] {
  if (node?.type === "Feature") return linesIn(node.geometry, node.properties?.name);
  if (node?.type !== "LineString" && node?.type !== "MultiLineString") {
    return (node?.features ?? node?.geometries ?? []).flatMap((part) => linesIn(part, name));
  }
  const label = String(name ?? "").trim() || "Unnamed trail";
  const geometry = lineGeometry.safeParse({ ...node, coordinates: flatten(node.coordinates) });
  if (!geometry.success) throw new Error(`"${label}" is not a line of longitudes and latitudes.`);
  return [{ name: label, geometry: geometry.data }];
}

/** Drops the altitude that a GeoJSON position may carry. */
function flatten(coordinates: unknown): unknown {
  if (!Array.isArray(coordinates)) return coordinates;
  return Array.isArray(coordinates[0]) ? coordinates.map(flatten) : coordinates.slice(0, 2);
}

function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function replay(): object {
  const { values, positionals } = parseArgs({
    options: { trails: { type: "string" } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);

  const summary = fromFile(file, measure);
  const trails = values.trails === undefined ? [] : fromFile(values.trails, trailsOf);
  const { distanceM, movingSec, avgPaceSecPerKm, track, splits } = summary;
  return {
    distanceM,
    movingSec,
    avgPaceSecPerKm,
    segments: track.length,
    shareable: isShareable(summary),
    splits,
    trails: matchTrails(track, trails).map(({ name, share, headline }) => ({
      name,
      share,
      headline,
    })),
  };
}

try {
  console.log(JSON.stringify(replay()));
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
