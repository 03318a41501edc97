import type { Fix } from "@ski/shared/track";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { fixOf } from "./locationFix";
import type { LocationAccess } from "./types";

const FRESH_ENOUGH_MS = 60_000;
const GIVE_UP_MS = 15_000;

async function accessOf(answer: Location.LocationPermissionResponse): Promise<LocationAccess> {
  return {
    permission: answer.granted ? "granted" : answer.canAskAgain ? "unasked" : "denied",
    isPrecise: answer.android?.accuracy !== "coarse" && answer.ios?.accuracy !== "reduced",
    isSwitchedOn: await Location.hasServicesEnabledAsync(),
  };
}

/** Never shows a prompt. */
export const checkLocationAccess = async (): Promise<LocationAccess> =>
  accessOf(await Location.getForegroundPermissionsAsync());

/** Asks for while-in-use location if it is not granted. That is enough to record in the background. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  const access = await checkLocationAccess();
  if (access.permission === "granted") return access;
  return accessOf(await Location.requestForegroundPermissionsAsync());
}

/** Resolves false where the app cannot open them. */
export const openLocationSettings = (): Promise<boolean> =>
  openSettings().then(
    () => true,
    () => false,
  );

/** Null without permission, or when the phone finds none in time. Never shows a prompt. */
export async function currentPosition(): Promise<Fix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const reading =
      (await Location.getLastKnownPositionAsync({ maxAge: FRESH_ENOUGH_MS })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
        new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), GIVE_UP_MS))),
      ]));
    return reading && fixOf(reading);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Positions while the app is on screen; none without permission. Returns how to stop. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
    (reading) => onFix(fixOf(reading)),
  ).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
