// The device's position, in the hands of a test. Permission stays the browser's own.
import type { Page } from "@playwright/test";
import { METRES_PER_DEGREE, readGpx, type Fix, type Place } from "@ski/shared/track";
import { readFileSync } from "node:fs";

const FIXES_AT_A_TIME = 500;
export const FALUN: Place = { lat: 60.6205, lon: 15.6583 };

/** Runs in the page before the app does. The clock's offset survives a reload. */
function takeOver(behindMs: number) {
  if (window !== window.top) return;
  const realNow = Date.now;
  let offsetMs = Number(sessionStorage.getItem("clock") ?? -behindMs);
  Date.now = () => realNow() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, parts, newTarget) =>
      Reflect.construct(target, parts.length > 0 ? parts : [Date.now()], newTarget),
  });
  const wait = (ms) => sessionStorage.setItem("clock", String((offsetMs += ms)));

  const watchers = new Map();
  let lastId = 0;
  navigator.geolocation.watchPosition = (onReading, onError, options) => {
    watchers.set(++lastId, { onReading, isRecorder: options?.enableHighAccuracy });
    return lastId;
  };
  navigator.geolocation.clearWatch = (id) => void watchers.delete(id);

  window.testGps = {
    wait,
    isOn: () => [...watchers.values()].some(({ isRecorder }) => isRecorder),
    send(fixes) {
      for (const { t, lat, lon, acc = 5, alt = null } of fixes) {
        wait(Math.max(0, t - Date.now()));
        const coords = { latitude: lat, longitude: lon, accuracy: acc, altitude: alt };
        for (const { onReading } of watchers.values()) onReading({ timestamp: t, coords });
      }
    },
  };
}

/**
 * Grants location and takes over the page's position stream and clock; call it before `goto`.
 * Playing moves the page's clock on, so start it `behindMs` early to keep out of the future.
 */
export async function installGps(page: Page, { behindMs = 0 } = {}) {
  await page.context().grantPermissions(["geolocation"]);
  await page.addInitScript(takeOver, behindMs);
  return {
    /** Delivers every fix at once, timed as if the first came now. Waits for GPS to be on. */
    async play(fixes: Fix[]) {
      await page.waitForFunction(() => window.testGps.isOn());
      const shift = (await page.evaluate(() => Date.now())) + 1000 - fixes[0].t;
      for (let from = 0; from < fixes.length; from += FIXES_AT_A_TIME) {
        const some = fixes.slice(from, from + FIXES_AT_A_TIME);
        await page.evaluate(
          (json) => window.testGps.send(JSON.parse(json)),
          JSON.stringify(some.map((fix) => ({ ...fix, t: fix.t + shift }))),
        );
      }
    },
    /** Moves the page's clock on, with no fixes. */
    wait: (ms: number) => page.evaluate((ms) => window.testGps.wait(ms), ms),
    /** Whether the recorder is listening. */
    isOn: () => page.evaluate(() => window.testGps.isOn()),
  };
}

export const fixesOfGpx = (path: string): Fix[] => readGpx(readFileSync(path, "utf8")).track.flat();

/** Due north, with a fix every second. */
export function straightRun(metres: number, { metresPerSec = 4, from = FALUN, acc = 5 } = {}) {
  return Array.from({ length: Math.round(metres / metresPerSec) + 1 }, (_, second) => ({
    t: second * 1000,
    lat: from.lat + (second * metresPerSec) / METRES_PER_DEGREE,
    lon: from.lon,
    acc,
  }));
}
