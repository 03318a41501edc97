import type { FileToShare } from "./types";

/** A browser's share sheet is its download. */
export async function shareFile({ name, mimeType, text }: FileToShare): Promise<void> {
  const link = document.createElement("a");
  const pieces = typeof text === "string" ? [text] : [...text];
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads belong to the user; the app keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
