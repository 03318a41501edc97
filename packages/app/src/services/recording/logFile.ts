// A recording on disk: a header line, then a fix log. Nothing else is needed to rebuild it.
import { SPORTS } from "@ski/shared";
import { formatLogEntry, parseFixLog, type ControlEvent, type Fix } from "@ski/shared/track";
import { z } from "zod";
import type { FileStore } from "../../device/types";
import { createTurns } from "../turns";

const FOLDER = "recording";
const ENDING = ".jsonl";
const FORMAT = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  id: z.string(),
  sport: z.enum(SPORTS),
  isSimulated: z.boolean(),
});
export type LogHeader = Omit<z.infer<typeof headerSchema>, "format">;

const pathOf = (id: string) => `${FOLDER}/${id}${ENDING}`;

export const listLogs = async (files: FileStore): Promise<string[]> =>
  (await files.list(FOLDER)).flatMap((name) =>
    name.endsWith(ENDING) ? name.slice(0, -ENDING.length) : [],
  );

/** The header is null if it was cut off, or is of a format that this release does not know. */
export async function readLog(files: FileStore, id: string) {
  const text = (await files.readText(pathOf(id))) ?? "";
  return { header: headerOf(text), entries: parseFixLog(text) };
}

function headerOf(text: string): LogHeader | null {
  try {
    const { format, ...header } = headerSchema.parse(
      JSON.parse(/\{[^{}]*\}/.exec(text)?.[0] ?? ""),
    );
    return header;
  } catch {
    return null;
  }
}

export type LogWriter = ReturnType<typeof createLogWriter>;

/** Appends in order. What storage refuses is kept, and goes first at the next attempt. */
export function createLogWriter(files: FileStore, id: string) {
  // A failed append may have got part of the way, and is then repeated whole. The track ignores a
  // repeated fix, and an event that directly follows itself, so each event is appended alone.
  const unwritten: { text: string; takesFixes: boolean }[] = [];
  const inTurn = createTurns();
  let isFailing = false;
  let isRemoved = false;

  async function writeAll(): Promise<void> {
    try {
      for (let chunk; !isRemoved && (chunk = unwritten[0]); unwritten.shift()) {
        chunk.takesFixes = false;
        await files.append(pathOf(id), chunk.text);
      }
      isFailing = false;
    } catch {
      isFailing = true;
    }
  }

  /** Never rejects: ask `isFailing`. */
  const flush = () => inTurn(writeAll);

  return {
    id,
    flush,
    unwrittenEntries: () => parseFixLog(unwritten.map(({ text }) => text).join("")),
    isFailing: () => isFailing,
    addHeader(header: LogHeader): void {
      const text = `${JSON.stringify({ format: FORMAT, ...header })}\n`;
      unwritten.push({ text, takesFixes: false });
    },
    addEvent(event: ControlEvent): void {
      unwritten.push({ text: formatLogEntry(event), takesFixes: false });
    },
    addFixes(fixes: Fix[]): void {
      const text = fixes.map(formatLogEntry).join("");
      const last = unwritten[unwritten.length - 1];
      if (last?.takesFixes) last.text += text;
      else unwritten.push({ text, takesFixes: true });
    },
    /** Waits for appends under way and drops later ones, which would bring the file back. */
    remove: () =>
      inTurn(async () => {
        await files.remove(pathOf(id));
        isRemoved = true;
      }),
  };
}
