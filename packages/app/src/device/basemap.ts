import type { ReadTiles } from "@ski/map";
import { Asset } from "expo-asset";
import { File, FileMode, type FileHandle } from "expo-file-system";
import archive from "../../assets/basemap.pmtiles";

// Opened once a launch and kept open: Android first copies the asset into a cache that it may
// purge, and an open file outlives that.
let opened: Promise<FileHandle> | undefined;

async function open(): Promise<FileHandle> {
  const { localUri } = await Asset.fromModule(archive).downloadAsync();
  return new File(localUri!).open(FileMode.ReadOnly);
}

export const readTiles: ReadTiles = async (offset, length) => {
  opened ??= open().catch((error) => {
    opened = undefined;
    throw error;
  });
  const file = await opened;
  file.offset = offset;
  return file.readBytes(length);
};
