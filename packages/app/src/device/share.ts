import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { appendTo } from "./fileContent";
import type { FileToShare } from "./types";

const exportFolder = () => new Directory(Paths.cache, "exports");

/** Opens the share sheet. It also resolves when the user cancels, so claim no success. */
export async function shareFile({ name, mimeType, pieces }: FileToShare): Promise<void> {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  for (const piece of pieces) appendTo(file, await piece);
  await shareAsync(file.uri, { mimeType });
}

export async function clearSharedFiles(): Promise<void> {
  if (exportFolder().exists) exportFolder().delete();
}
