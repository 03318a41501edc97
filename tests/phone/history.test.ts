import { afterAll, beforeAll, expect, test } from "bun:test";
import { historyRows, seasonOf, weekOf } from "@/services/sessions/history";
import { defaultTitle } from "@/services/sessions/titles";

const zone = process.env.TZ;
beforeAll(() => void (process.env.TZ = "Europe/Stockholm"));
afterAll(() => void (process.env.TZ = zone ?? "UTC"));

const at = (time, km, sport = "classic") => ({
  startedAt: new Date(time).toISOString(),
  distanceM: km * 1000,
  movingSec: km * 300,
  sport,
});

test("a season runs from 1 July to 30 June by the phone's calendar", () => {
  const sessions = [
    at("2026-06-30T23:59+02:00", 1),
    at("2026-07-01T00:00+02:00", 2, "rollerski"),
    at("2027-06-30T23:59+02:00", 4),
    at("2027-07-01T00:00+02:00", 8),
  ];
  expect(seasonOf(sessions, Date.parse("2027-01-06T12:00Z"))).toEqual({
    years: "2026/27",
    count: 2,
    distanceM: 6000,
    movingSec: 1800,
    bySport: [
      { sport: "classic", distanceM: 4000 },
      { sport: "rollerski", distanceM: 2000 },
    ],
  });
  expect(seasonOf(sessions, Date.parse("2027-07-01T00:00+02:00")).years).toBe("2027/28");
});

test("a week runs from Monday to Sunday, also when the clocks change in it", () => {
  const sessions = [
    at("2027-03-21T23:59+01:00", 1),
    at("2027-03-22T00:00+01:00", 2),
    at("2027-03-28T23:59+02:00", 4),
    at("2027-03-29T00:00+02:00", 8),
  ];
  expect(weekOf(sessions, Date.parse("2027-03-28T12:00Z")).distanceM).toBe(6000);
});

test("a session just after midnight is in the new month", () => {
  const rows = historyRows([
    at("2026-12-31T23:50+01:00", 1),
    at("2027-01-20T10:00Z", 4),
    at("2027-01-01T00:10+01:00", 2),
  ]);
  expect(
    rows.map((row) => (row.totals ? `month ${row.totals.distanceM}` : row.session.distanceM)),
  ).toEqual(["month 6000", 4000, 2000, "month 1000", 1000]);
});

test("the default title tells the local time of day, and no place", () => {
  const titleAt = (time) => defaultTitle(Date.parse(`2027-01-06T${time}+01:00`), "skate");
  expect(["03:59", "04:00", "12:00", "17:00", "22:00"].map(titleAt)).toEqual([
    "Night skate",
    "Morning skate",
    "Afternoon skate",
    "Evening skate",
    "Night skate",
  ]);
});
