import type { Grooming } from "@/services/trails/grooming";
import * as strings from "@/strings";
import { formatAge, formatKm, formatNumber } from "@/strings/format";

/** "Groomed just now – skate". */
export function groomingText(grooming: Grooming | undefined, now: number): string {
  if (!grooming) return strings.trails.noGrooming;
  const { lastGroomedAt, lastTechnique } = grooming;
  const when = strings.trails.groomedAgo(formatAge(lastGroomedAt, now));
  return lastTechnique ? `${when} – ${strings.trails.techniques[lastTechnique]}` : when;
}

/** How far off something is: "350 m", "4.2 km", "120 km". */
export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${formatNumber(rounded)} m`;
  return `${formatKm(metres, metres < 10_000 ? 1 : 0)} km`;
}
