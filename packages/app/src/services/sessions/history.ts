// The shape of My sessions: months, and totals for the week and the season. By the phone's calendar.
import { SPORTS, type Sport } from "@ski/shared";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import type { LocalSession } from "./types";

const JULY = 6;
const WEEK_DAYS = 7;

export interface Totals {
  count: number;
  distanceM: number;
  movingSec: number;
}

export interface Period extends Totals {
  bySport: { sport: Sport; distanceM: number }[];
}

export type HistoryRow = { month: number; totals: Totals } | { session: LocalSession };

function totalsOf(sessions: LocalSession[]): Totals {
  const totals = { count: sessions.length, distanceM: 0, movingSec: 0 };
  for (const { distanceM, movingSec } of sessions) {
    totals.distanceM += distanceM;
    totals.movingSec += movingSec;
  }
  return totals;
}

// Times are stored as UTC text of one length, which compares as the times do, without parsing.
function periodOf(sessions: LocalSession[], from: Date, until: Date): Period {
  const [first, last] = [from.toISOString(), until.toISOString()];
  const within = sessions.filter(({ startedAt }) => startedAt >= first && startedAt < last);
  const bySport = SPORTS.flatMap((sport) => {
    const { count, distanceM } = totalsOf(within.filter((session) => session.sport === sport));
    return count > 0 ? { sport, distanceM } : [];
  });
  return { ...totalsOf(within), bySport };
}

/** Monday to Sunday. */
export function weekOf(sessions: LocalSession[], now: number): Period {
  const monday = startOfISOWeek(now);
  const nextMonday = new Date(
    monday.getFullYear(),
    monday.getMonth(),
    monday.getDate() + WEEK_DAYS,
  );
  return periodOf(sessions, monday, nextMonday);
}

/** 1 July to 30 June, so that a winter is never split. */
export function seasonOf(sessions: LocalSession[], now: number): Period & { years: string } {
  const today = new Date(now);
  const year = today.getFullYear() - (today.getMonth() < JULY ? 1 : 0);
  const period = periodOf(sessions, new Date(year, JULY), new Date(year + 1, JULY));
  return { ...period, years: `${year}/${String(year + 1).slice(2)}` };
}

/** Newest first, each month led by its heading. */
export function historyRows(sessions: LocalSession[]): HistoryRow[] {
  const months: { start: Date; first: string; sessions: LocalSession[] }[] = [];
  for (const session of [...sessions].sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1))) {
    const month = months.at(-1);
    if (month && session.startedAt >= month.first) month.sessions.push(session);
    else {
      const start = startOfMonth(session.startedAt);
      months.push({ start, first: start.toISOString(), sessions: [session] });
    }
  }
  return months.flatMap(({ start, sessions }) => [
    { month: start.getTime(), totals: totalsOf(sessions) },
    ...sessions.map((session) => ({ session })),
  ]);
}
