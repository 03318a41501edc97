import type { FileToShare } from "./types";

/** A browser's share sheet is its download. */
export async function shareFile({ name, mimeType, pieces }: FileToShare): Promise<void> {
  const parts: Blob[] = [];
  for (const piece of pieces) parts.push(new Blob([await piece]));
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads belong to the user; the app keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
