import { writeGpx, type Track } from "@ski/shared/track";
import { lightFormat } from "date-fns/lightFormat";
import { newId } from "@/device/crypto";
import { pickFile } from "@/device/pickFile";
import { shareFile } from "@/device/share";
import { sportToRecord } from "@/stores/settings";
import { library } from ".";
import { importGpx } from "./importGpx";
import type { LocalSession } from "./types";

export function shareAsGpx({ title, sport, startedAt }: LocalSession, track: Track): Promise<void> {
  return shareFile({
    name: `${sport}-${lightFormat(startedAt, "yyyy-MM-dd-HHmm")}.gpx`,
    mimeType: "application/gpx+xml",
    pieces: [writeGpx({ title, sport, track })],
  });
}

/** Null when the user picks nothing. */
export async function importPickedGpx() {
  const file = await pickFile();
  if (!file) return null;
  try {
    return await importGpx(library, file, { id: newId(), fallbackSport: sportToRecord() });
  } finally {
    file.release();
  }
}
