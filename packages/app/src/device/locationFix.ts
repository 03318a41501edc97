import type { Fix } from "@ski/shared/track";

/** The shape that Expo and browsers both report. */
interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
  };
}

export function fixOf({ timestamp, coords }: Reading): Fix {
  const { latitude: lat, longitude: lon, accuracy, altitude, altitudeAccuracy } = coords;
  // An unknown accuracy becomes 0, which the track rejects; an absent one would be trusted.
  const fix: Fix = { t: Math.round(timestamp), lat, lon, acc: accuracy || 0 };
  // Android reports an unknown altitude as 0, and iOS gives it a negative accuracy.
  if (altitude && (altitudeAccuracy ?? 0) >= 0) fix.alt = altitude;
  return fix;
}
