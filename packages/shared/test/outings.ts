// Seeded recordings whose true distance and moving time are known.
import type { Fix } from "../src/track";

export const T0 = Date.UTC(2027, 0, 9, 9);
const METRES_PER_DEGREE = 111_195.08;
const HOME = { lat: 60.6, lon: 15.6 };

export const placeAt = (east: number, north: number) => ({
  lat: HOME.lat + north / METRES_PER_DEGREE,
  lon: HOME.lon + east / METRES_PER_DEGREE / Math.cos((HOME.lat * Math.PI) / 180),
});

export const moved = (fix: Fix, north: number): Fix => ({
  ...fix,
  lat: fix.lat + north / METRES_PER_DEGREE,
});

export function seeded(seed: number) {
  let state = (Math.imul(seed + 1, 2654435761) >>> 1) % 2147483646 || 1;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return { uniform, normal };
}

/** An error of `sigma` metres that keeps `memory` of itself each second: 0 is white noise. */
export interface Noise {
  sigma: number;
  memory: number;
}

export const NOISES = {
  none: { sigma: 0, memory: 0 },
  "slight drift": { sigma: 0.7, memory: 0.97 },
  drift: { sigma: 1.5, memory: 0.95 },
  "heavy drift": { sigma: 3, memory: 0.95 },
  "white 1 m": { sigma: 1, memory: 0 },
  "white 3 m": { sigma: 3, memory: 0 },
};

export interface Leg {
  sec: number;
  kmh: number;
  /** Degrees turned before the leg, and degrees a second during it. */
  turn?: number;
  bend?: number;
  /** Metres gained a second. */
  climb?: number;
}

interface Conditions {
  seed?: number;
  everySec?: number;
  noise?: Noise;
  altNoise?: Noise;
}

export function outing(legs: Leg[], conditions: Conditions = {}) {
  const { seed = 1, everySec = 1, noise = NOISES.none, altNoise = NOISES.none } = conditions;
  const { normal } = seeded(seed);
  const wander = ({ sigma, memory }: Noise) => {
    const kept = memory ** everySec;
    let error = sigma * normal();
    return () => (error = kept * error + sigma * Math.sqrt(1 - kept * kept) * normal());
  };
  const [eastError, northError, altError] = [wander(noise), wander(noise), wander(altNoise)];

  const fixes: Fix[] = [];
  let [east, north, alt, heading, tenths, distanceM, movingSec] = [0, 0, 200, 0, 0, 0, 0];
  const record = () =>
    fixes.push({
      t: T0 + tenths * 100,
      ...placeAt(east + eastError(), north + northError()),
      acc: 6,
      alt: alt + altError(),
    });
  record();
  for (const { sec, kmh, turn = 0, bend = 0, climb = 0 } of legs) {
    heading += turn;
    for (let i = 0; i < sec * 10; i++) {
      heading += bend / 10;
      east += (kmh / 36) * Math.sin((heading * Math.PI) / 180);
      north += (kmh / 36) * Math.cos((heading * Math.PI) / 180);
      alt += climb / 10;
      if (++tenths % Math.round(everySec * 10) === 0) record();
    }
    distanceM += (sec * kmh) / 3.6;
    if (kmh > 0) movingSec += sec;
  }
  return { fixes, distanceM, movingSec };
}

export const repeat = (times: number, legs: Leg[]): Leg[] =>
  Array.from({ length: times }, () => legs).flat();
