import type { Sport } from "@ski/shared";
import {
  TrackAccumulator,
  type ControlEvent,
  type Fix,
  type LiveTotals,
  type TraceMark,
  type TrackSummary,
} from "@ski/shared/track";
import { createStore } from "zustand/vanilla";
import type { FileStore, Tracker } from "../../device/types";
import { createTurns } from "../turns";
import { createGpsWatch, type GpsState } from "./gpsWatch";
import { createLogWriter, listLogs, readLog, type LogHeader, type LogWriter } from "./logFile";
import { recoveryOf, type RecordingStatus } from "./recovery";

export interface Recording extends LogHeader {
  status: RecordingStatus;
  /** Reopened paused after the app was closed. GPS is off until the skier says how to go on. */
  isInterrupted: boolean;
}

export interface RecorderState {
  /** The same object until the recording opens, closes or changes status. */
  recording: Recording | null;
  totals: LiveTotals;
  gps: GpsState;
  /** Some of the recording is in memory only. */
  isStorageFailing: boolean;
}

interface Dependencies {
  files: FileStore;
  location: Tracker;
  now: () => number;
  newId: () => string;
  /** Whether the session library holds this session already. */
  isSaved: (id: string) => boolean;
}

export type Recorder = ReturnType<typeof createRecorder>;

/** Holds the one open recording, from Start until it is closed. */
export function createRecorder({ files, location, now, newId, isSaved }: Dependencies) {
  let recording: Recording | null = null;
  let track = new TrackAccumulator();
  /** Also set without `recording`, while the task runs with no screen loaded. */
  let log: LogWriter | null = null;
  let isLoaded = false;

  const wantsGps = () => !!recording && recording.status !== "stopped" && !recording.isInterrupted;
  const gps = createGpsWatch(location, now, wantsGps);

  const state = createStore<RecorderState>(() => ({
    recording,
    totals: track.totals(),
    gps: "waiting",
    isStorageFailing: false,
  }));
  const refresh = () =>
    state.setState({
      recording,
      totals: track.totals(now()),
      gps: gps.state(),
      isStorageFailing: log?.isFailing() ?? false,
    });

  /** Whatever finds, opens or deletes a log runs one at a time. */
  const inTurn = createTurns();

  /** Shows the state at once, then brings the disk and the GPS in line with it. */
  async function settle(): Promise<void> {
    const work = [log?.flush().then(refresh), gps.align().then(refresh)];
    refresh();
    await Promise.all(work);
  }

  function note(event: ControlEvent): void {
    track.add(event);
    log?.addEvent(event);
  }

  async function change(status: RecordingStatus, event: ControlEvent["event"]): Promise<void> {
    if (recording && recording.status !== status) {
      recording = { ...recording, status, isInterrupted: false };
      note({ t: now(), event });
    }
    await settle();
  }

  async function closeOpen(): Promise<void> {
    if (!recording) return gps.align();
    // Stopped first, so that GPS is off even if the log cannot be deleted.
    await change("stopped", "stop");
    await log?.remove();
    recording = log = null;
    track = new TrackAccumulator();
    await settle();
  }

  /** False if the log holds nothing to go on with. */
  async function reopen(writer: LogWriter): Promise<boolean> {
    const { header, entries: written } = await readLog(files, writer.id);
    if (written.length === 0 || isSaved(writer.id)) {
      // If it will not go, it is found again at the next launch.
      await writer.remove().catch(() => {});
      return false;
    }
    if (!header) return false;
    const entries = written.concat(writer.unwrittenEntries());
    const { status, events } = recoveryOf(entries, now());
    recording = { ...header, status, isInterrupted: status === "paused" };
    log = writer;
    for (const entry of entries) track.add(entry);
    events.forEach(note);
    return true;
  }

  async function load(): Promise<void> {
    await log?.flush();
    const ids = await listLogs(files);
    if (recording) {
      const isWiped = !ids.includes(recording.id) && !log?.isFailing();
      if (isWiped || isSaved(recording.id)) await closeOpen();
      return;
    }
    const writers = ids.map((id) => (log?.id === id ? log : createLogWriter(files, id)));
    log = null;
    for (const writer of writers) if (await reopen(writer)) break;
    isLoaded = true;
    // The first screen does not wait for the phone's location service.
    void settle();
  }

  async function store(fixes: Fix[]): Promise<void> {
    const newest = fixes[fixes.length - 1];
    if (log && newest) {
      log.addFixes(fixes);
      for (const fix of fixes) track.add(fix);
      gps.hear(newest);
      refresh();
      await log.flush();
      if (log && log.isFailing() !== state.getState().isStorageFailing) refresh();
    }
    if (!wantsGps()) await gps.align();
  }

  /** Android may start the app afresh for each batch, so this reads no log and opens no segment. */
  async function storeUnseen(fixes: Fix[]): Promise<void> {
    if (isLoaded) return store(fixes);
    if (!log) {
      const [id] = await listLogs(files);
      if (!id) return gps.align();
      log = createLogWriter(files, id);
    }
    log.addFixes(fixes);
    await log.flush();
  }

  location.deliverTo((batch) => {
    const fixes = [...batch].sort((a, b) => a.t - b.t);
    return isLoaded ? store(fixes) : inTurn(() => storeUnseen(fixes));
  });

  return {
    state,

    /** Reopens what an earlier run left. Call it before anything else. */
    load: () => inTurn(load),

    /** Does nothing while a recording is open. The clock runs from the call, not from the promise. */
    async start(sport: Sport, { isSimulated = false } = {}): Promise<void> {
      if (recording) return;
      const header = { id: newId(), sport, isSimulated };
      recording = { ...header, status: "recording", isInterrupted: false };
      log = createLogWriter(files, header.id);
      log.addHeader(header);
      note({ t: now(), event: "start" });
      await settle();
    },

    async pause(): Promise<void> {
      if (recording?.status === "recording") await change("paused", "pause");
    },

    /** After a pause or a stop. */
    resume: () => change("recording", "resume"),

    /** Resolves once the last fixes are in and GPS is off. The recording stays open. */
    stop: () => change("stopped", "stop"),

    /** Turns GPS off and deletes the log. Rejects, leaving it stopped, if the log cannot go. */
    close: () => inTurn(closeOpen),

    opened: (): Recording | null => recording,
    /** Its elapsed time is the timer's, which also ran while there was no GPS. */
    summary(): TrackSummary {
      const summary = track.summary();
      return { ...summary, elapsedSec: Math.max(summary.elapsedSec, track.totals().elapsedSec) };
    },
    traceSince: (mark: TraceMark) => track.traceSince(mark),

    /** Moves the clock on between fixes. */
    refresh,

    /** Notices changed location settings, and retries whatever has failed. */
    async checkUp(): Promise<void> {
      if (recording) await settle();
    },
  };
}
