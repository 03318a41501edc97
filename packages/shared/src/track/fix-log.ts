// A fix log is one JSON object a line, appended as the phone delivers fixes.
import type { ControlEvent, Fix, LogEntry } from "./types";

const EVENTS: readonly unknown[] = ["start", "pause", "resume", "stop"];

/** One line, with its line break. */
export function formatLogEntry(entry: LogEntry): string {
  if ("event" in entry) return `${JSON.stringify({ t: entry.t, event: entry.event })}\n`;
  const { t, lat, lon, acc, alt } = entry;
  return `${JSON.stringify({ t, lat, lon, acc, alt })}\n`;
}

/**
 * Every whole entry in the text. Entries hold no nested braces, so each is found on its own,
 * and a write that was torn costs only itself, even when the next was appended to its line.
 */
export function parseFixLog(text: string): LogEntry[] {
  const entries: LogEntry[] = [];
  for (const json of text.match(/\{[^{}]*\}/g) ?? []) {
    const entry = entryOf(json);
    if (entry) entries.push(entry);
  }
  return entries;
}

function entryOf(json: string): LogEntry | null {
  let fields: Record<string, unknown>;
  try {
    fields = JSON.parse(json);
  } catch {
    return null;
  }
  const { t, event, lat, lon, acc, alt } = fields;
  if (typeof t !== "number") return null;
  if (EVENTS.includes(event)) return { t, event: event as ControlEvent["event"] };
  if (typeof lat !== "number" || typeof lon !== "number") return null;
  const fix: Fix = { t, lat, lon };
  if (typeof acc === "number") fix.acc = acc;
  if (typeof alt === "number") fix.alt = alt;
  return fix;
}
