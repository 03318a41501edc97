import { files } from "@/device/files";
import { disk } from "./support/fileSystem";

afterEach(async () => {
  disk.isFull = false;
  await files.clear();
});

test("a write replaces a file, and an append adds to it", async () => {
  await files.append("notes/a", "a much longer first line\n");
  await files.write("notes/a", "Sälen ");
  await files.append("notes/a", "⛷");
  expect(await files.readText("notes/a")).toBe("Sälen ⛷");
  expect([await files.list("notes"), await files.list("other")]).toEqual([["a"], []]);
});

test("a full disk rejects every kind of write, and leaves no file open", async () => {
  disk.isFull = true;
  await expect(files.write("notes/a", Uint8Array.of(1))).rejects.toThrow("ENOSPC");
  await expect(files.write("notes/a", "text")).rejects.toThrow("ENOSPC");
  await expect(files.append("notes/a", "text")).rejects.toThrow("ENOSPC");
  expect(disk.openForWriting).toBe(0);
});
