import { createStore } from "zustand/vanilla";
import type { FileStore, KeyValueStore } from "@/device/types";
import { createTurns } from "../turns";
import { decodeTrackFile, encodeTrackFile } from "./trackFile";
import type { LocalSession, Original } from "./types";

const PREFIX = "session:";
const FOLDER = "tracks";

/** Sessions on disk: a small row each, and the track in a file. It knows nothing of the server. */
export function createSessionStore({
  keyValue,
  files,
}: {
  keyValue: KeyValueStore;
  files: FileStore;
}) {
  const state = createStore(() => ({ byId: new Map<string, LocalSession>() }));
  const get = (id: string) => state.getState().byId.get(id);
  const pathOf = (id: string) => `${FOLDER}/${id}`;

  function show(id: string, session: LocalSession | null) {
    const byId = new Map(state.getState().byId);
    if (session) byId.set(id, session);
    else byId.delete(id);
    state.setState({ byId });
  }

  /** Changes run one at a time, so that an edit and a sync cannot undo each other. */
  const inTurn = createTurns();

  async function writeRow(session: LocalSession) {
    await keyValue.set(PREFIX + session.id, JSON.stringify(session));
    show(session.id, session);
  }

  async function readTrackFile(id: string) {
    const bytes = await files.readBytes(pathOf(id));
    return bytes && decodeTrackFile(bytes);
  }

  type Next = LocalSession | undefined;

  return {
    state,
    get,
    all: () => [...state.getState().byId.values()],
    readTrackFile,
    readOriginal: async (id: string) => (await readTrackFile(id))?.original ?? null,

    load: () =>
      inTurn(async () => {
        const rows = (await keyValue.valuesUnder(PREFIX)).map((text): LocalSession =>
          JSON.parse(text),
        );
        state.setState({ byId: new Map(rows.map((row) => [row.id, row])) });
      }),

    /** Runs `wipe` between changes, so that none can write a row back after it. */
    emptyWith: (wipe: () => Promise<void>) =>
      inTurn(async () => {
        await wipe();
        state.setState({ byId: new Map() });
      }),

    /** Tracks that no row knows of: the rows were lost, or the app died in the middle of saving. */
    strayTrackIds: async () => (await files.list(FOLDER)).filter((id) => !get(id)?.original),

    /** The track goes first: the row can be rebuilt from it, but not it from the row. */
    create: (session: LocalSession, original: Original) =>
      inTurn(async () => {
        if (get(session.id)?.original) return;
        try {
          await files.write(pathOf(session.id), encodeTrackFile(session, original));
          await writeRow(session);
        } catch (error) {
          // The recording may go on, and this shorter copy would then pass for it after a restart.
          await files.remove(pathOf(session.id));
          throw error;
        }
      }),

    /** `change` gets the latest row, and returns the next one or nothing to leave it be. */
    update: (id: string, change: (session: Next) => Next | Promise<Next>) =>
      inTurn(async () => {
        const next = await change(get(id));
        if (next) await writeRow(next);
        return next;
      }),

    /** The track goes first here too, or it would bring the session back. */
    remove: (id: string) =>
      inTurn(async () => {
        await files.remove(pathOf(id));
        await keyValue.remove(PREFIX + id);
        show(id, null);
      }),
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
