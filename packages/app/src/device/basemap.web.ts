import type { ReadTiles } from "@ski/map";
import { Asset } from "expo-asset";
import archive from "../../assets/basemap.pmtiles";

// Fetched whole and kept, so that the map works offline afterwards and the server needs no ranges.
let fetched: Promise<Blob> | undefined;

async function fetchArchive(): Promise<Blob> {
  const response = await fetch(Asset.fromModule(archive).uri);
  if (!response.ok) throw new Error(`The basemap could not be fetched (${response.status}).`);
  return response.blob();
}

export const readTiles: ReadTiles = async (offset, length) => {
  fetched ??= fetchArchive().catch((error) => {
    fetched = undefined;
    throw error;
  });
  return new Uint8Array(await (await fetched).slice(offset, offset + length).arrayBuffer());
};
