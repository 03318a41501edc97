import type { Sport } from "@ski/shared";
import { sessions } from "@/strings/sessions";

function dayPartOf(hour: number): keyof typeof sessions.dayParts {
  if (hour < 4 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** "Morning skate". It names no place, because titles sync even when a session is private. */
export function defaultTitle(startedAt: number, sport: Sport): string {
  const dayPart = sessions.dayParts[dayPartOf(new Date(startedAt).getHours())];
  return sessions.defaultTitle(dayPart, sessions.sportNouns[sport]);
}
