// Export and Delete all, wired to everything that the phone keeps.
import { trackPoints } from "@ski/shared/track";
import { files } from "@/device/files";
import { keyValue } from "@/device/keyValue";
import { clearSharedFiles, shareFile } from "@/device/share";
import { stopSavingOfflineCache } from "@/queries/offlineCache";
import { isOnline } from "@/stores/connection";
import { useSettings } from "@/stores/settings";
import { credentials } from "../api";
import { outbox } from "../outbox";
import { recorder } from "../recording";
import { ownReports } from "../reports";
import { library } from "../sessions";
import { sessionStore } from "../sessions/storage";
import { catchUp, loadFromPhone } from "../startup";
import { createDeletion } from "./createDeletion";
import { createExport, exportText, type DataExport, type ExportedRecording } from "./createExport";

function openRecording(): ExportedRecording | null {
  const { recording } = recorder.state.getState();
  if (!recording) return null;
  const { id, sport, status } = recording;
  return { id, sport, state: status, track: trackPoints(recorder.summary().track) };
}

export const gatherExport = createExport({
  credentials,
  outbox,
  library,
  isOnline,
  now: () => Date.now(),
  readPhone: () => ({
    openRecording: openRecording(),
    reports: ownReports.sentAsGuest(),
    settings: useSettings.getState(),
  }),
});

export async function shareExport(data: DataExport): Promise<void> {
  // An earlier export may be another account's, and each is large.
  await clearSharedFiles();
  await shareFile({
    name: `ski-trail-${data.exportedAt.slice(0, 10)}${data.partial ? "-partial" : ""}.json`,
    mimeType: "application/json",
    pieces: exportText(data),
  });
}

const deleteEverywhere = createDeletion({
  credentials,
  outbox,
  library,
  store: sessionStore,
  keyValue,
  files,
  isOnline,
  loadFromPhone,
  async closeTheRest() {
    stopSavingOfflineCache();
    await recorder.close();
    await clearSharedFiles();
  },
});

/** Catches up afterwards, because the trails went with everything else. */
export const deleteAll = (): Promise<void> => deleteEverywhere().finally(catchUp);
