import type { Account, ExportedSession, ServerExport } from "@ski/shared";
import type { Outbox, OutboxItem } from "../outbox/createOutbox";
import type { Library } from "../sessions/createLibrary";
import type { Credentials } from "./createCredentials";
import { sessionReaders, type SessionReader } from "./exportedSessions";

/** Years of sessions, or one long track, take minutes on one bar of signal. */
const PATIENTLY = { timeoutMs: 10 * 60_000 };

export interface ExportedRecording extends Pick<ExportedSession, "id" | "sport" | "track"> {
  state: string;
}

/** What only the phone knows. */
export interface PhoneData extends Pick<ServerExport, "reports"> {
  openRecording: ExportedRecording | null;
  settings: object;
}

export interface DataExport extends Omit<ServerExport, "profile" | "sessions">, PhoneData {
  sessions: SessionReader[];
  /** The server could not be asked, so the file holds only what is on the phone. */
  partial: boolean;
  profile: Account | null;
  unsent: Pick<OutboxItem, "createdAt" | "refusal" | "write">[];
}

interface Dependencies {
  credentials: Credentials;
  outbox: Outbox;
  library: Library;
  readPhone: () => PhoneData;
  isOnline: () => boolean;
  now: () => number;
}

/** The document as JSON, a session at a time. Each is read only when its piece is asked for. */
export function* exportText({ sessions, ...rest }: DataExport): Iterable<string | Promise<string>> {
  yield `${JSON.stringify(rest).slice(0, -1)},"sessions":[`;
  for (const [index, read] of sessions.entries()) {
    yield read().then((session) => `${index > 0 ? "," : ""}\n${JSON.stringify(session)}`);
  }
  yield "\n]}\n";
}

/** Gathers everything of the current user's, from the server and the phone, into one document. */
export function createExport(deps: Dependencies) {
  const { credentials, outbox, library, readPhone, isOnline, now } = deps;

  /** Only the tracks that the phone lacks are fetched, and in their compact form. */
  async function askServer(user: Account) {
    const call = credentials.callAs(user.id);
    // A small call first, so that Wi-Fi without internet is found out in seconds.
    await call("getAccount", {});
    const held = await call("exportAccount", { query: { tracks: "none" } }, PATIENTLY);
    const tracks = new Map<string, string | null>();
    for (const { id, visibility } of held.sessions) {
      if (visibility === "private" || library.has(id)) continue;
      tracks.set(id, (await call("getSession", { params: { id } }, PATIENTLY)).track);
    }
    return { ...held, tracks };
  }

  return async function gatherExport(): Promise<DataExport> {
    const { user } = credentials.state.getState();
    // Read first, so that a write that is delivered meanwhile is in the file one way or the other.
    const unsent = outbox.unsent();
    const phone = readPhone();
    const onPhone = library.visible();
    const server = user && isOnline() ? await askServer(user).catch(() => null) : null;

    const deleted = new Set(
      unsent.flatMap(({ write }) => (write.kind === "deleteSession" ? write.sessionId : [])),
    );
    const reports = [...phone.reports, ...(server?.reports ?? [])];
    return {
      format: 1,
      exportedAt: new Date(now()).toISOString(),
      partial: user !== null && server === null,
      profile: server?.profile ?? user,
      settings: phone.settings,
      reports: [...new Map(reports.map((report) => [report.id, report])).values()],
      grooming: server?.grooming ?? [],
      follows: server?.follows ?? [],
      followers: server?.followers ?? [],
      blocks: server?.blocks ?? [],
      comments: server?.comments ?? [],
      kudos: server?.kudos ?? [],
      unsent: unsent.map(({ createdAt, refusal, write }) => ({ createdAt, refusal, write })),
      openRecording: phone.openRecording,
      sessions: sessionReaders({
        onPhone,
        readFromPhone: library.exportOne,
        onServer: server?.sessions.filter(({ id }) => !deleted.has(id)),
        serverTracks: server?.tracks,
      }),
    };
  };
}
