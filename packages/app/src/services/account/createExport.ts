import type { Account, ExportedSession, ServerExport } from "@ski/shared";
import type { Outbox, OutboxItem } from "../outbox/createOutbox";
import type { Credentials } from "./createCredentials";

/** Years of shared tracks are tens of megabytes. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export interface ExportedRecording extends Pick<ExportedSession, "id" | "sport" | "track"> {
  state: string;
}

/** What only the phone knows. */
export interface PhoneData extends Pick<ServerExport, "sessions" | "reports"> {
  openRecording: ExportedRecording | null;
  settings: object;
}

export interface DataExport extends Omit<ServerExport, "profile">, PhoneData {
  /** The server could not be asked, so the file holds only what is on the phone. */
  partial: boolean;
  profile: Account | null;
  unsent: Pick<OutboxItem, "createdAt" | "refusal" | "write">[];
}

interface Dependencies {
  credentials: Credentials;
  outbox: Outbox;
  readPhone: () => Promise<PhoneData>;
  isOnline: () => boolean;
  now: () => number;
}

/** The latest edit wins. The phone's track is the whole one; the server's may lack its ends. */
function mergeSessions(onServer: ExportedSession[], onPhone: ExportedSession[]) {
  const merged = new Map(onServer.map((session) => [session.id, session]));
  for (const local of onPhone) {
    const remote = merged.get(local.id) ?? local;
    const { title, sport, visibility, editedAt } =
      Date.parse(remote.editedAt) > Date.parse(local.editedAt) ? remote : local;
    const measured = local.track.length > 0 ? local : remote;
    merged.set(local.id, { ...measured, title, sport, visibility, editedAt });
  }
  return [...merged.values()].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
}

/** The document as JSON, a session at a time: a season's tracks are too much for one string. */
export function* exportText({ sessions, ...rest }: DataExport): Iterable<string> {
  yield `${JSON.stringify(rest).slice(0, -1)},"sessions":[`;
  for (const [index, session] of sessions.entries()) {
    yield `${index > 0 ? "," : ""}\n${JSON.stringify(session)}`;
  }
  yield "\n]}\n";
}

/** Gathers everything of the current user's, from the server and the phone, into one document. */
export function createExport({ credentials, outbox, readPhone, isOnline, now }: Dependencies) {
  async function askServer(user: Account): Promise<ServerExport | null> {
    if (!isOnline()) return null;
    const call = credentials.callAs(user.id);
    // A small call first, so that Wi-Fi without internet is found out in seconds.
    return call("getAccount", {})
      .then(() => call("exportAccount", {}, { timeoutMs: DOWNLOAD_TIMEOUT_MS }))
      .catch(() => null);
  }

  return async function gatherExport(): Promise<DataExport> {
    const { user } = credentials.state.getState();
    // Read first, so that a write that is delivered meanwhile is in the file one way or the other.
    const unsent = outbox.unsent();
    const phone = await readPhone();
    const server = user && (await askServer(user));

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
      sessions: mergeSessions(server?.sessions ?? [], phone.sessions).filter(
        ({ id }) => !deleted.has(id),
      ),
    };
  };
}
