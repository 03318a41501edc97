// A phone's storage in memory, held to Android's limits, under an app that can be killed.
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const bytesOf = (content) => Buffer.from(content);
const never = () => new Promise<never>(() => {});

export function createDisk() {
  const rows = new Map<string, string>();
  const contents = new Map<string, Buffer>();
  let usedBytes = 0;
  const sizeOf = (key) => (rows.has(key) ? key.length + Buffer.byteLength(rows.get(key)) : 0);
  const disk = {
    rows,
    contents,
    secret: null,
    isFull: false,
    isLocked: false,
    fileReads: 0,
    usedBytes: () => usedBytes,
    launch,
  };

  /** One run of the app. Once it is killed its calls never return, as in a dead process. */
  function launch() {
    const killed = Promise.withResolvers<void>();
    let writesLeft = Infinity;
    let tornAt = 0;
    const life = {
      isDead: false,
      killed: killed.promise,
      kill() {
        life.isDead = true;
        killed.resolve();
      },
      /** Dies in the write that follows `writes` more. `part` (0 to 1) of that one gets through. */
      killAfter(writes: number, part: number) {
        [writesLeft, tornAt] = [writes, part];
      },
    };

    const reading =
      (read) =>
      async (...input) =>
        life.isDead ? never() : read(...input);
    const writing = (write) =>
      reading((...input) => {
        if (writesLeft-- > 0) return void write(1, ...input);
        write(tornAt, ...input);
        life.kill();
        return never();
      });
    /** Either happens or does not. */
    const atomic = (write) => writing((part, ...input) => part >= 0.5 && write(...input));
    const needsRoom = () => {
      if (disk.isFull) throw new Error("No space left on device");
    };
    const put = (part, path, before, content) => {
      needsRoom();
      const bytes = bytesOf(content);
      contents.set(
        path,
        Buffer.concat([before, bytes.subarray(0, Math.floor(bytes.length * part))]),
      );
    };
    const read = (path) => (disk.fileReads++, contents.get(path));
    const removeRow = (key) => {
      usedBytes -= sizeOf(key);
      rows.delete(key);
    };

    const keyValue = {
      get: reading((key) => rows.get(key) ?? null),
      set: atomic((key, value) => {
        needsRoom();
        const size = key.length + Buffer.byteLength(value);
        if (size > ANDROID_ROW_BYTES || usedBytes - sizeOf(key) + size > ANDROID_TOTAL_BYTES) {
          throw new Error("database or disk is full");
        }
        usedBytes += size - sizeOf(key);
        rows.set(key, value);
      }),
      remove: atomic(removeRow),
      valuesUnder: reading((prefix) =>
        [...rows].flatMap(([key, value]) => (key.startsWith(prefix) ? [value] : [])),
      ),
      clear: atomic(() => [...rows.keys()].forEach(removeRow)),
    };

    const files = {
      readText: reading((path) => read(path)?.toString() ?? null),
      readBytes: reading((path) => read(path) ?? null),
      write: writing((part, path, content) => put(part, path, bytesOf(""), content)),
      append: writing((part, path, text) =>
        put(part, path, contents.get(path) ?? bytesOf(""), text),
      ),
      remove: atomic((path) => contents.delete(path)),
      list: reading((folder) =>
        [...contents.keys()]
          .filter((path) => path.startsWith(`${folder}/`))
          .map((path) => path.slice(folder.length + 1)),
      ),
      clear: atomic(() => contents.clear()),
    };

    const tokenStore = {
      read: reading(() => {
        if (disk.isLocked) throw new Error("The keychain is locked");
        return disk.secret;
      }),
      write: atomic((secret) => (disk.secret = secret)),
      clear: atomic(() => (disk.secret = null)),
    };

    return Object.assign(life, { keyValue, files, tokenStore });
  }

  return disk;
}
