import { AppState } from "react-native";
import { recorder } from ".";

const CLOCK_EVERY_MS = 250;
const CHECK_UP_EVERY_MS = 3000;

/** While the app is open: runs the timer, and notices changes to GPS and storage. */
export function watchOverRecording(): () => void {
  const isSeen = () => recorder.opened() !== null && AppState.currentState !== "background";
  const clock = setInterval(() => isSeen() && recorder.refresh(), CLOCK_EVERY_MS);
  const checks = setInterval(() => isSeen() && recorder.checkUp(), CHECK_UP_EVERY_MS);
  const appState = AppState.addEventListener("change", (status) => {
    if (status === "active") void recorder.checkUp();
  });
  return () => {
    clearInterval(clock);
    clearInterval(checks);
    appState.remove();
  };
}
