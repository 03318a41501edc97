import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { watchConnection } from "@/device/network";
import { loadOfflineCache } from "@/queries/offlineCache";
import { useConnection } from "@/stores/connection";
import "@/stores/settings";
import { loadStoredStates } from "@/stores/storedState";
import { chooseFacility } from "@/stores/trailMap";
import { credentials } from "./api";
import "./feed";
import { outbox } from "./outbox";
import { ownReports } from "./reports";
import { library } from "./sessions";
import { recorder } from "./recording";
import { watchOverRecording } from "./recording/watchOver";
import { catalogue } from "./trails";

const SEND_EVERY_MS = 10_000;

/** Reads everything that is kept on the phone: at launch, and again after it is wiped. */
export async function loadFromPhone(): Promise<void> {
  chooseFacility(null);
  await Promise.all([credentials.load(), outbox.load(), loadStoredStates(), catalogue.load()]);
  await Promise.all([library.load(), ownReports.load(), loadOfflineCache()]);
  // After the library, which tells it whether a log was saved just before the app was killed.
  await recorder.load();
}

/** Runs at launch, on coming back to the app, on reconnecting and on signing in. */
export function catchUp(): void {
  void outbox.flush();
  library.pull().catch(() => {});
  void credentials.refresh();
  void catalogue.sync();
}

/** Keeps the phone and the server in step while the app is open. Returns how to stop. */
export function keepInStep(): () => void {
  const stopConnection = watchConnection((isOnline) => {
    const reconnected = isOnline && !useConnection.getState().isOnline;
    useConnection.setState({ isOnline });
    onlineManager.setOnline(isOnline);
    if (reconnected) catchUp();
  });

  const appState = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
    if (status === "active") catchUp();
  });

  const stopAccount = credentials.state.subscribe((account, before) => {
    const changedUser = account.user?.id !== before.user?.id;
    if (changedUser) void loadOfflineCache();
    if (changedUser || (before.expired && !account.expired)) catchUp();
  });

  const stopWatchingRecording = watchOverRecording();
  const timer = setInterval(outbox.flush, SEND_EVERY_MS);
  catchUp();

  return () => {
    stopConnection();
    appState.remove();
    stopAccount();
    stopWatchingRecording();
    clearInterval(timer);
  };
}
