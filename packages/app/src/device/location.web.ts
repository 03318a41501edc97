import type { Fix } from "@ski/shared/track";
import { fixOf } from "./locationFix";
import type { LocationAccess } from "./types";

const PERMISSIONS = { granted: "granted", prompt: "unasked", denied: "denied" } as const;

const accessWith = (permission: LocationAccess["permission"]): LocationAccess => ({
  permission,
  isPrecise: true,
  isSwitchedOn: true,
});

export async function checkLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return accessWith(PERMISSIONS[state]);
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const access = await checkLocationAccess();
  if (access.permission !== "unasked") return access;
  // A browser prompts only when asked for a position. The timeout runs from the user's answer.
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(accessWith("granted")),
      (error) => resolve(accessWith(error.code === error.PERMISSION_DENIED ? "denied" : "granted")),
      { timeout: 1, maximumAge: Infinity },
    ),
  );
}

/** A page cannot open its browser's settings. */
export const openLocationSettings = async (): Promise<boolean> => false;

const isAllowed = async () => (await checkLocationAccess()).permission === "granted";

export async function currentPosition(): Promise<Fix | null> {
  if (!(await isAllowed())) return null;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (reading) => resolve(fixOf(reading)),
      () => resolve(null),
      { maximumAge: 60_000, timeout: 15_000 },
    ),
  );
}

export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const watching = isAllowed().then((allowed) =>
    allowed ? navigator.geolocation.watchPosition((reading) => onFix(fixOf(reading))) : null,
  );
  return () => void watching.then((id) => id !== null && navigator.geolocation.clearWatch(id));
}
