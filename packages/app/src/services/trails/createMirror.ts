// Copies the catalogue to the phone. Every phone asks for the same counties in the same order,
// so the requests say nothing of where it is.
import type { CallApi, County, Mode } from "@ski/shared";
import { createStore } from "zustand/vanilla";
import type { FileStore, KeyValueStore } from "../../device/types";
import { writeCountyFile } from "./countyFile";

const INDEX_KEY = "catalogue";
const FOLDER = "trails";
const CHECK_EVERY_MS = 5 * 60_000;
/** A county is megabytes after a full import, and the signal may be one bar. */
const COUNTY_TIMEOUT_MS = 5 * 60_000;

/** One county's trails of one kind: one file. */
export interface Part extends County {
  kind: Mode;
}

interface Index {
  /** What the server last listed, and when. */
  counties: County[];
  checkedAt: number | null;
  /** A file is entered here only once it is whole, and replaces the old one only then. */
  held: Part[];
}

export interface MirrorState extends Index {
  isSyncing: boolean;
  /** Why the last attempt stopped short. */
  failure: Error | null;
}

export interface MirrorDependencies {
  api: CallApi;
  files: FileStore;
  keyValue: KeyValueStore;
  /** The kinds to copy, the most needed first. */
  wantedKinds: () => Mode[];
  now: () => number;
}

const EMPTY: Index = { counties: [], checkedAt: null, held: [] };

/** A version is a digest of the county's content, so it also tells counties apart. */
const nameOf = ({ kind, version }: Part) => `${kind}-${version.replace(/\W/g, "")}.jsonl`;
export const pathOf = (part: Part) => `${FOLDER}/${nameOf(part)}`;

const isSamePlace = (a: Part, b: Part) => a.name === b.name && a.kind === b.kind;

/** Whether the phone has every county's trails of a kind, if only an earlier version. */
export const hasAll = ({ counties, checkedAt, held }: Index, kind: Mode): boolean =>
  checkedAt !== null &&
  counties.every((county) => held.some((part) => isSamePlace(part, { ...county, kind })));

export function createMirror({ api, files, keyValue, wantedKinds, now }: MirrorDependencies) {
  const state = createStore<MirrorState>(() => ({ ...EMPTY, isSyncing: false, failure: null }));
  const discarded = new Set<string>();
  let preferred: string | undefined;
  let syncing: Promise<void> | null = null;
  /** Counts loads, so that a download begun before a wipe writes nothing after it. */
  let loads = 0;

  async function save(change: Partial<Index>) {
    state.setState(change);
    const { counties, checkedAt, held } = state.getState();
    await keyValue.set(INDEX_KEY, JSON.stringify({ format: 1, counties, checkedAt, held }));
  }

  function isDue(): boolean {
    const { checkedAt } = state.getState();
    return checkedAt === null || Math.abs(now() - checkedAt) >= CHECK_EVERY_MS;
  }

  function nextMissing(): Part | undefined {
    const { counties, held } = state.getState();
    const missing = wantedKinds()
      .flatMap((kind) => counties.map((county) => ({ ...county, kind })))
      .filter((wanted) => !held.some((part) => pathOf(part) === pathOf(wanted)));
    return missing.find(({ name }) => name === preferred) ?? missing[0];
  }

  async function checkCounties(startedIn: number) {
    const { items: counties } = await api("listCounties", {});
    if (startedIn !== loads) return;
    const { held } = state.getState();
    const listed = held.filter((part) => counties.some(({ name }) => name === part.name));
    await save({ counties, checkedAt: now(), held: listed.length < held.length ? listed : held });
  }

  async function download(part: Part, startedIn: number) {
    const query = { county: part.name, kind: part.kind };
    const reply = await api("listTrails", { query }, { timeoutMs: COUNTY_TIMEOUT_MS });
    if (startedIn !== loads) return;
    await files.write(pathOf(part), writeCountyFile(reply));
    if (startedIn !== loads) return;
    await save({ held: [...state.getState().held.filter((old) => !isSamePlace(old, part)), part] });
  }

  /** Removes earlier versions, and files whose writing was cut off. */
  async function sweep() {
    const inUse = new Set(state.getState().held.map(nameOf));
    for (const name of await files.list(FOLDER)) {
      if (!inUse.has(name)) await files.remove(`${FOLDER}/${name}`);
    }
  }

  async function copyMissing() {
    // Decided afresh after each step, since the mode or the preferred county may have changed.
    let checkedIn: number | undefined;
    do {
      if (checkedIn !== loads && isDue()) await checkCounties((checkedIn = loads));
      const part = nextMissing();
      if (part) await download(part, loads);
      await sweep();
    } while (nextMissing() || state.getState().checkedAt === null);
  }

  /** Fetches what is missing or has changed. Never rejects, and never runs twice at once. */
  function sync(): Promise<void> {
    if (syncing || !(isDue() || nextMissing())) return syncing ?? Promise.resolve();
    const finish = (failure: Error | null) => {
      syncing = null;
      state.setState({ isSyncing: false, failure });
    };
    syncing = copyMissing().then(() => finish(null), finish);
    state.setState({ isSyncing: true });
    return syncing;
  }

  return {
    state,
    sync,

    /** Reads the index only; no county is opened until something needs it. */
    async load() {
      const [text, names] = await Promise.all([keyValue.get(INDEX_KEY), files.list(FOLDER)]);
      const { counties, checkedAt, held }: Index = text ? JSON.parse(text) : EMPTY;
      loads++;
      preferred = undefined;
      const onDisk = held.filter((part) => names.includes(nameOf(part)));
      state.setState({ counties, checkedAt, held: onDisk, failure: null });
    },

    /** Lets a county that the user has chosen, never the one they stand in, jump the queue. */
    prefer(county: string) {
      preferred = county;
      void sync();
    },

    /** Forgets an unreadable file so that it is fetched again: once, lest it download for ever. */
    async discard(part: Part) {
      if (discarded.has(pathOf(part))) return;
      discarded.add(pathOf(part));
      await save({ held: state.getState().held.filter((other) => other !== part) });
    },
  };
}
