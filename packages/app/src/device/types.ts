// What an adapter and its web twin both provide, so that services can be handed either.
import type { Fix } from "@ski/shared/track";

/** Small items only: Android holds 6 MB in all. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** The values of every key that starts with `prefix`. */
  valuesUnder(prefix: string): Promise<string[]>;
  clear(): Promise<void>;
}

/** The app's private files. A path is "folder/name". A write can be cut off part-way. */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** The names of the files in a folder. */
  list(folder: string): Promise<string[]>;
  clear(): Promise<void>;
}

export interface SecretStore {
  /** Throws when the phone is locked, which is not the same as holding nothing. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface FileToShare {
  name: string;
  mimeType: string;
  /** Taken one at a time, so that a large file is never in memory whole. */
  pieces: Iterable<string | Promise<string>>;
}

export interface LocationAccess {
  /** "unasked": a request would show the system's prompt. "denied": only settings can help. */
  permission: "granted" | "unasked" | "denied";
  /** False when the user shares only an approximate position. */
  isPrecise: boolean;
  isSwitchedOn: boolean;
}

/** The stream of fixes that goes on with the screen off. */
export interface Tracker {
  access(): Promise<LocationAccess>;
  /** Starts afresh if it is running already. */
  start(): Promise<void>;
  /** Delivers what the phone still holds first. Does nothing if it is not running. */
  stop(): Promise<void>;
  /** Sets the one receiver. The phone stays awake until the promise settles. */
  deliverTo(receive: (fixes: Fix[]) => Promise<void>): void;
}

export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
  /** Removes any copy that was made for the app. */
  release(): void;
}
