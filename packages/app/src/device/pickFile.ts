import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "./types";

/** Any type is offered, since phones do not agree on GPX's. Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  // Not `text()`: on iOS it refuses a whole file for one byte that is not UTF-8.
  const readText = async () => new TextDecoder().decode(await copy.bytes());
  return { bytes: copy.size, readText, release: () => copy.delete() };
}
