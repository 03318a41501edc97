import { Directory, File, Paths } from "expo-file-system";
import { appendTo, overwrite } from "./fileContent";
import type { FileStore } from "./types";

const root = () => new Directory(Paths.document, "data");
const fileAt = (path: string) => new File(root(), path);

export const files: FileStore = {
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  async readBytes(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async write(path, content) {
    overwrite(fileAt(path), content);
  },
  async append(path, text) {
    appendTo(fileAt(path), text);
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async list(folder) {
    const directory = new Directory(root(), folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async clear() {
    if (root().exists) root().delete();
  },
};
