// A stand-in for the parts of expo-file-system that the app uses, as strict as the real one.
import { Buffer, isUtf8 } from "node:buffer";

export const disk = { files: new Map<string, Buffer>(), isFull: false, openForWriting: 0 };

export const Paths = { document: "file:///documents", cache: "file:///cache" };

export const FileMode = { ReadOnly: "r", Append: "wa", Truncate: "wt" };

const isIos = () => jest.requireActual("react-native").Platform.OS === "ios";

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    // Android parses the address as a java.net.URI, and Expo does not escape these.
    if (/[[\]|^]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  private content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.uri);
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`Already exists: ${this.uri}`);
    disk.files.set(this.uri, Buffer.alloc(0));
  }
  // There is no `write`: on a full disk the real one does not always throw.
  private writer() {
    disk.openForWriting++;
    return {
      writeBytes: (bytes) => {
        if (!ArrayBuffer.isView(bytes)) throw new Error("Cannot convert to Uint8Array");
        if (disk.isFull) throw new Error("ENOSPC (No space left on device)");
        disk.files.set(this.uri, Buffer.concat([this.content(), bytes]));
      },
      close: () => void disk.openForWriting--,
    };
  }
  open(mode) {
    const content = this.content();
    if (mode === FileMode.Truncate) disk.files.set(this.uri, Buffer.alloc(0));
    if (mode !== FileMode.ReadOnly) return this.writer();
    return {
      offset: 0,
      readBytes(length) {
        return Uint8Array.from(content.subarray(this.offset, (this.offset += length)));
      },
    };
  }
  async text() {
    if (isIos() && !isUtf8(this.content())) throw new Error("The text encoding is unknown");
    return this.content().toString();
  }
  async bytes() {
    return Uint8Array.from(this.content());
  }
  delete() {
    this.content();
    disk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  private inside() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside().length > 0;
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    return this.inside().map((uri) => new File(uri));
  }
  delete() {
    for (const { uri } of this.list()) disk.files.delete(uri);
  }
}
