import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { textOf } from "./fileContent";
import type { PickedFile } from "./types";

/** Any type is offered, since phones do not agree on GPX's. Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  return { bytes: copy.size, readText: () => textOf(copy), release: () => copy.delete() };
}
