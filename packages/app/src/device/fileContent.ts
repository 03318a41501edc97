import { FileMode, type File } from "expo-file-system";

/**
 * Through a handle, because it alone throws when the disk fills up. `File.write` can then stop
 * short in silence on Android, and on iOS appends with a call that raises a native exception.
 */
function put(file: File, mode: FileMode, content: string | Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(mode);
  try {
    handle.writeBytes(typeof content === "string" ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

export const overwrite = (file: File, content: string | Uint8Array): void =>
  put(file, FileMode.Truncate, content);

export const appendTo = (file: File, text: string): void => put(file, FileMode.Append, text);
