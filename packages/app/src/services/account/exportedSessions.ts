import type { ExportedSession } from "@ski/shared";
import { trackFromText, trackPoints } from "@ski/shared/track";
import type { LocalSession } from "../sessions/types";

/** Reads one session with its track. Years of tracks would not fit in a phone's memory at once. */
export type SessionReader = () => Promise<ExportedSession>;

interface Sources {
  onPhone: LocalSession[];
  readFromPhone: (session: LocalSession) => Promise<ExportedSession>;
  /** Without their tracks. */
  onServer?: ExportedSession[];
  serverTracks?: Map<string, string | null>;
}

/** The latest edit wins. The phone's track is the whole one; the server's may lack its ends. */
function merged(local: ExportedSession, remote = local): ExportedSession {
  const { title, sport, visibility, editedAt } =
    Date.parse(remote.editedAt) > Date.parse(local.editedAt) ? remote : local;
  const measured = local.track.length > 0 ? local : remote;
  return { ...measured, title, sport, visibility, editedAt };
}

/** A reader for each session that the phone or the server has, oldest first. */
export function sessionReaders(sources: Sources): SessionReader[] {
  const { onPhone, readFromPhone, onServer = [], serverTracks } = sources;
  const byId = new Map<string, { startedAt: string; read: SessionReader }>();
  for (const session of onServer) {
    const text = serverTracks?.get(session.id);
    const read = async () => ({ ...session, track: trackPoints(text ? trackFromText(text) : []) });
    byId.set(session.id, { startedAt: session.startedAt, read });
  }
  for (const session of onPhone) {
    const remote = byId.get(session.id);
    const read = async () => merged(await readFromPhone(session), await remote?.read());
    byId.set(session.id, { startedAt: session.startedAt, read });
  }
  return [...byId.values()]
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .map(({ read }) => read);
}
