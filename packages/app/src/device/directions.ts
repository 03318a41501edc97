import type { Position } from "@ski/shared";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

/** Hands a destination to the phone's maps app. Rejects when there is none. */
export async function openDirections([lon, lat]: Position): Promise<void> {
  const place = `${lat},${lon}`;
  await openURL(
    Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${place}` : `geo:${place}?q=${place}`,
  );
}
