import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./types";

export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  return { bytes: file.size, readText: () => file.text(), release: () => URL.revokeObjectURL(uri) };
}
