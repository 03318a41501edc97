import { common } from "./common";
import { LOCALE } from "./language";

const NO_VALUE = "–";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const decimals = (digits: number) =>
  new Intl.NumberFormat(LOCALE, { minimumFractionDigits: digits, maximumFractionDigits: digits });
const NUMBER_FORMATS = [decimals(0), decimals(1), decimals(2)] as const;

export const formatNumber = (value: number, digits: 0 | 1 | 2 = 0): string =>
  NUMBER_FORMATS[digits].format(value);

/** Kilometres, without the unit. */
export const formatKm = (metres: number, digits: 0 | 1 | 2 = 2): string =>
  formatNumber(metres / 1000, digits);

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** "4:05" or "1:04:05". */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** Minutes per kilometre, without the unit. */
export const formatPace = (secPerKm: number | null): string =>
  secPerKm === null ? NO_VALUE : formatDuration(Math.round(secPerKm));

function dateFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(LOCALE, options);
  return (when: string | number) => format.format(new Date(when));
}

const TIME = { hour: "2-digit", minute: "2-digit" } as const;
const DAY = { weekday: "short", day: "numeric", month: "short" } as const;

export const formatTime = dateFormat(TIME);
export const formatDayAndTime = dateFormat({ ...DAY, ...TIME });
export const formatDateAndTime = dateFormat({ ...DAY, year: "numeric", ...TIME });
export const formatMonth = dateFormat({ month: "long", year: "numeric" });

/** "just now", "5 min ago", "2 h ago", "3 d ago". */
export function formatAge(when: string | number, now: number): string {
  const age = now - new Date(when).getTime();
  if (age < MINUTE_MS) return common.justNow;
  if (age < HOUR_MS) return common.minutesAgo(Math.floor(age / MINUTE_MS));
  if (age < 2 * DAY_MS) return common.hoursAgo(Math.floor(age / HOUR_MS));
  return common.daysAgo(Math.floor(age / DAY_MS));
}
