import type { Position } from "@ski/shared";

/** A browser has no maps app, so OpenStreetMap's own site opens in a new tab. */
export async function openDirections([lon, lat]: Position): Promise<void> {
  window.open(`https://www.openstreetmap.org/directions?to=${lat},${lon}`, "_blank", "noreferrer");
}
