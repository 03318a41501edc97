// A saved track: one line of JSON, then the encoded track. Alone, it can rebuild its session.
import { decodeTrack, encodeTrack } from "@ski/shared/track";
import type { LocalSession, Original } from "./types";

const NEWLINE = 10;

type Identity = Pick<LocalSession, "ownerId" | "title" | "sport">;

export function encodeTrackFile(
  { ownerId, title, sport }: Identity,
  original: Original,
): Uint8Array {
  const { track, startedAt, elapsedSec } = original;
  const header = { format: 1, ownerId, title, sport, startedAt, elapsedSec };
  const line = new TextEncoder().encode(`${JSON.stringify(header)}\n`);
  const body = encodeTrack(track);
  const bytes = new Uint8Array(line.length + body.length);
  bytes.set(line);
  bytes.set(body, line.length);
  return bytes;
}

/** Throws if the file is cut off. */
export function decodeTrackFile(bytes: Uint8Array): Identity & { original: Original } {
  const bodyAt = bytes.indexOf(NEWLINE) + 1;
  const header = JSON.parse(new TextDecoder().decode(bytes.subarray(0, bodyAt)));
  const { ownerId, title, sport, startedAt, elapsedSec } = header;
  const track = decodeTrack(bytes.subarray(bodyAt));
  return { ownerId, title, sport, original: { track, startedAt, elapsedSec } };
}
