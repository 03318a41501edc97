// The list of Swedish tracks: one point and a total length for each connected group of ways.
import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import type { PlacedDraft } from "../catalogue/draft";
import { statedLengthM, withoutLength } from "../catalogue/names";
import { BadInput } from "../errors";
import { isRollerskiName } from "../extract/tags";

const figure = z
  .string()
  .regex(/^\d+(\.\d+)?$/, "not a plain number")
  .transform(Number);
const row = z.object({
  type: z.enum(["ski_track", "lit_exercise_track"]),
  name: z.string().normalize(),
  municipality: z.string().normalize().min(1),
  county: z.string().normalize().endsWith(" län"),
  lat: figure,
  lon: figure,
  length_km: figure,
  osm_url: z.string().regex(/\/way\/\d+$/),
});

/** A group is named after one of its ways, so "2,5 km" can head a network of 138 km. */
function nameFor(name: string, lengthM: number): string | null {
  const statedM = statedLengthM(name);
  const fits = statedM === null || Math.abs(lengthM - statedM) <= statedM / 2;
  return (fits ? name : withoutLength(name)) || null;
}

function draftsOf(track: z.infer<typeof row>): PlacedDraft[] {
  const wayId = Number(track.osm_url.split("/").at(-1));
  const lengthM = track.length_km * 1000;
  const ski: PlacedDraft = {
    id: `w${wayId}`,
    osmId: `way/${wayId}`,
    kind: "ski",
    mappedName: nameFor(track.name, lengthM),
    network: null,
    lengthM,
    difficulty: "unknown",
    widthM: null,
    litTrackOnly: track.type === "lit_exercise_track",
    isAsphaltPath: false,
    lines: [],
    position: [track.lon, track.lat],
    crossings: [],
    wayIds: [wayId],
    county: track.county,
    municipality: track.municipality,
  };
  if (!isRollerskiName(track.name)) return [ski];

  const rollerski: PlacedDraft = { ...ski, id: `a${wayId}`, kind: "rollerski" };
  if (/^rullskid\p{L}*$/iu.test(track.name)) return [rollerski];
  // The group has snow trails too, and how much of its length is asphalt is not known.
  return [ski, { ...rollerski, lengthM: null }];
}

export async function readTrackRows(path: string): Promise<PlacedDraft[]> {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
  const records: unknown = parse(text, {
    columns: (names: string[]) => names.map((name) => name.toLowerCase()),
    record_delimiter: ["\r\n", "\n", "\r"],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const rows = z.array(row).min(1, "no rows").safeParse(records);
  if (rows.success) return rows.data.flatMap(draftsOf);
  const [{ path: [index, column] = [], message } = {}] = rows.error.issues;
  const where = column ? `, record ${Number(index) + 1}, ${String(column)}` : "";
  throw new BadInput(`${path}${where}: ${message}. It must be comma-separated, with a header row.`);
}
