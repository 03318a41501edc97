// A stand-in for the parts of expo-file-system that the app uses, as strict as the real one.
import { Buffer } from "node:buffer";

export const disk = { files: new Map<string, Buffer>(), isFull: false };

export const Paths = { document: "file:///documents", cache: "file:///cache" };

export const FileMode = { ReadOnly: "r" };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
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
  write(content, { append = false } = {}) {
    if (disk.isFull) throw new Error("ENOSPC (No space left on device)");
    const before = this.content();
    disk.files.set(this.uri, Buffer.concat([...(append ? [before] : []), Buffer.from(content)]));
  }
  open(mode) {
    if (mode !== FileMode.ReadOnly) throw new Error("The app's bundle cannot be written to");
    const content = this.content();
    return {
      offset: 0,
      readBytes(length) {
        return Uint8Array.from(content.subarray(this.offset, (this.offset += length)));
      },
    };
  }
  async text() {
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
    return this.inside().map((uri) => new File(uri));
  }
  delete() {
    for (const uri of this.inside()) disk.files.delete(uri);
  }
}
