// What the recording buttons do, wherever they are.
import { router } from "expo-router";
import { hapticTick } from "@/device/haptics";
import { openLocationSettings, requestLocationAccess } from "@/device/location";
import { askToConfirm } from "@/stores/confirmation";
import { sportToRecord } from "@/stores/settings";
import { showError, showProblem } from "@/stores/toast";
import * as strings from "@/strings";
import { afterPaint } from "../afterPaint";
import { recorder } from ".";

export function showRecordTab(): void {
  if (router.canDismiss()) router.dismissTo("/record");
  else router.navigate("/record");
}

export const showSummary = (): void => router.navigate("/summary");

export async function showLocationSettings(): Promise<void> {
  if (!(await openLocationSettings())) showProblem(strings.recording.settingsByHand);
}

/** Shows the system's prompt if there is one to show, and explains a denial. */
async function obtainLocation(): Promise<boolean> {
  const { permission } = await requestLocationAccess();
  if (permission === "granted") return true;
  if (await askToConfirm(strings.recording.denied)) await showLocationSettings();
  return false;
}

let isStarting = false;

/** The one tap. With a recording open already, it only goes there. */
export async function startRecording({ isOnRecordTab = false } = {}): Promise<void> {
  if (recorder.opened()) return showRecordTab();
  if (isStarting) return;
  isStarting = true;
  try {
    if (!(await obtainLocation())) return;
    void recorder.start(sportToRecord());
    hapticTick();
    // Going anywhere renders every navigator again, so the live bar's timer is shown first.
    if (!isOnRecordTab) await afterPaint().then(showRecordTab);
  } catch (error) {
    showError(error);
  } finally {
    isStarting = false;
  }
}

export function pauseRecording(): void {
  hapticTick();
  void recorder.pause();
}

/** After a pause, a stop or a restart. */
export function resumeRecording(): void {
  hapticTick();
  void recorder.resume();
  showRecordTab();
}

/** The summary opens at once, and takes in the last fixes as they come. */
export function stopRecording(): void {
  hapticTick();
  void recorder.stop();
  showSummary();
}

export async function discardRecording(): Promise<void> {
  const { discardTitle: title, discardBody: body, discard: confirm } = strings.sessions;
  if (!(await askToConfirm({ title, body, confirm, destructive: true }))) return;
  await recorder.close().then(showRecordTab, showError);
}

/** For a permission that was withdrawn, or ran out, during a session. */
export async function restoreLocation(): Promise<void> {
  await obtainLocation().catch(showError);
  await recorder.checkUp();
}
