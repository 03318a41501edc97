import { Parser } from "htmlparser2";
import { LIMITS } from "../limits";
import type { Sport } from "../schemas/sessions";
import { summarise } from "./accumulator";
import type { Fix, LogEntry, Track } from "./types";

const GPX_PROBLEMS = {
  too_large: `The file is over ${LIMITS.gpxBytes / 2 ** 20} MB.`,
  too_many_points: `The file has more than ${LIMITS.trackPoints} points.`,
  not_gpx: "The file is not GPX.",
  cut_off: "The GPX file is cut off before its end.",
  no_points: "The GPX file has no usable track points.",
  no_times: "The GPX file has no readable times: it is a planned route, not a recording.",
};
export type GpxProblem = keyof typeof GPX_PROBLEMS;

/** A file that cannot become a session. `cause` is the code to translate. */
export class UnreadableGpx extends Error {
  override readonly name = "UnreadableGpx";
  override readonly cause: GpxProblem;

  constructor(cause: GpxProblem) {
    super(GPX_PROBLEMS[cause]);
    this.cause = cause;
  }
}

export interface GpxRecording {
  /** Filtered like a live recording, and so ready for `summariseTrack` and `encodeTrack`. */
  track: Track;
  /** The file's name for the recording, cut to fit a title. */
  name: string | null;
  /** The activity type as the file words it, and the sport if those words name one of ours. */
  activity: string | null;
  sport: Sport | null;
}

const MAX_DEPTH = 50;

const SPORT_WORDS: [RegExp, Sport | null][] = [
  [/roller.?ski|rullskid/i, "rollerski"],
  [/inline|\bice|board/i, null],
  [/skat|fristil/i, "skate"],
  [/classic|klassisk|cross.?country.?ski|nordic.?ski|längd/i, "classic"],
];

/** Reads GPX 1.0 and 1.1. Throws `UnreadableGpx`. */
export function readGpx(text: string): GpxRecording {
  if (text.length > LIMITS.gpxBytes) throw new UnreadableGpx("too_large");
  const { segments, points, labels } = scan(text);
  const timed = segments.filter((segment) => segment.length > 0);
  if (points > 0 && new Set(timed.flat().map(({ t }) => t)).size < Math.min(2, points)) {
    throw new UnreadableGpx("no_times");
  }

  const entries = timed
    .sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0))
    .flatMap((segment): LogEntry[] => [{ t: segment[0]?.t ?? 0, event: "resume" }, ...segment]);
  const { track, preview } = summarise(entries);
  if (!preview) throw new UnreadableGpx("no_points");

  const name = labels.get("trk name") ?? labels.get("metadata name") ?? labels.get("gpx name");
  const activity = labels.get("trk type") ?? null;
  return {
    track,
    name: name ? Array.from(name).slice(0, LIMITS.titleChars).join("").trim() : null,
    activity,
    sport: SPORT_WORDS.find(([words]) => words.test(activity ?? ""))?.[1] ?? null,
  };
}

function scan(text: string) {
  const segments: Fix[][] = [];
  /** The first name and type under each parent, by "parent child". */
  const labels = new Map<string, string>();
  const path: string[] = [];
  let segment: Fix[] = [];
  let point: Fix | null = null;
  let points = 0;
  let content = "";
  let state = "before" as "before" | "inside" | "whole";

  const parser = new Parser(
    {
      onopentag(tag, { lat, lon }) {
        const name = tag.slice(tag.indexOf(":") + 1);
        if (path.push(name) > MAX_DEPTH || path[0] !== "gpx") throw new UnreadableGpx("not_gpx");
        state = "inside";
        content = "";
        if (name === "trk" || name === "trkseg" || name === "rte") segments.push((segment = []));
        if (name === "trkpt" || name === "rtept") {
          point = { t: NaN, lat: numberOf(lat), lon: numberOf(lon) };
          if (++points > LIMITS.trackPoints) throw new UnreadableGpx("too_many_points");
        }
      },
      ontext(piece) {
        content += piece;
      },
      onclosetag(_, isImplied) {
        const name = path.pop();
        const parent = path[path.length - 1];
        if (point && parent === "trkpt") {
          if (name === "time") point.t = instantOf(content);
          if (name === "ele") point.alt = numberOf(content);
        } else if (point && name === "trkpt") {
          if (!Number.isNaN(point.t)) segment.push(point);
        } else if (name === "name" || name === "type") {
          const label = content.replace(/[\s\0]+/g, " ").trim();
          if (label && !labels.has(`${parent} ${name}`)) labels.set(`${parent} ${name}`, label);
        } else if (!parent && !isImplied) {
          state = "whole";
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(text);
  if (state !== "whole") throw new UnreadableGpx(state === "inside" ? "cut_off" : "not_gpx");
  return { segments, points, labels };
}

const numberOf = (text: string | undefined): number => (text?.trim() ? Number(text) : NaN);

const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?\s*(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/** Engines differ on all but one form of time, so each is put in that form. No zone means UTC. */
function instantOf(text: string): number {
  const parts = TIME.exec(text.trim());
  if (!parts) return NaN;
  const zone = parts[4] ? `${parts[4]}:${parts[5] ?? "00"}` : "Z";
  return Date.parse(`${parts[1]}T${parts[2]}${zone}`) + Math.round(Number(parts[3] ?? 0) * 1000);
}
