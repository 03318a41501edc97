import { openDB, type DBSchema } from "idb";
import type { FileStore } from "./types";

/** A file is a run of chunks, so that appending does not rewrite it. */
interface Chunks extends DBSchema {
  chunks: {
    key: number;
    value: { path: string; content: string | Uint8Array };
    indexes: { path: string };
  };
}

const database = openDB<Chunks>("files", 1, {
  upgrade(db) {
    db.createObjectStore("chunks", { autoIncrement: true }).createIndex("path", "path");
  },
});

async function read(path: string): Promise<(string | Uint8Array)[] | null> {
  const chunks = await (await database).getAllFromIndex("chunks", "path", path);
  return chunks.length > 0 ? chunks.map(({ content }) => content) : null;
}

const textOf = (chunk: string | Uint8Array) =>
  typeof chunk === "string" ? chunk : new TextDecoder().decode(chunk);

async function replace(path: string, content?: string | Uint8Array): Promise<void> {
  const { store, done } = (await database).transaction("chunks", "readwrite");
  const keys = await store.index("path").getAllKeys(path);
  await Promise.all([
    ...keys.map((key) => store.delete(key)),
    content !== undefined && store.add({ path, content }),
    done,
  ]);
}

export const files: FileStore = {
  readText: async (path) => (await read(path))?.map(textOf).join("") ?? null,
  async readBytes(path) {
    const chunks = await read(path);
    return chunks && new Uint8Array(await new Blob(chunks as BlobPart[]).arrayBuffer());
  },
  write: replace,
  async append(path, text) {
    await (await database).add("chunks", { path, content: text });
  },
  remove: (path) => replace(path),
  async list(folder) {
    const index = (await database).transaction("chunks").store.index("path");
    const inFolder = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    const names: string[] = [];
    let cursor = await index.openKeyCursor(inFolder, "nextunique");
    for (; cursor; cursor = await cursor.continue()) {
      names.push(cursor.key.slice(folder.length + 1));
    }
    return names;
  },
  clear: async () => (await database).clear("chunks"),
};
