import { metresBetween, placeOf } from "@ski/shared/track";
import fc from "fast-check";
import { distanceText, groomingText } from "@/components/trails/wording";
import { trailPlace, trailTitle } from "@/services/trails";
import { toneOf, withLogs } from "@/services/trails/grooming";
import { nearestRoute, steepestDescent } from "@/services/trails/routes";
import { createWorld, trailAlong, wipePhone } from "./standIns";

const HOUR = 3600_000;
const iso = (ms) => new Date(ms).toISOString();

test.each([
  ["Röda spåret", "Lugnet", "Falun", "Röda spåret, Lugnet, Falun", "Lugnet, Falun"],
  ["Lugnet 5 km", "Lugnet", "Falun", "Lugnet 5 km, Falun", "Falun"],
  ["Elljusspår Orsa", "Elljusspår Orsa", "Orsa", "Elljusspår Orsa", "Orsa"],
  ["Milen", "Åre ski trails", "Åre", "Milen, Åre ski trails", "Åre ski trails"],
  ["Milen", "Milen (4 km N)", "Mora", "Milen (4 km N), Mora", "Milen (4 km N), Mora"],
  ["Moraspåret", "Hemus", "Mora", "Moraspåret, Hemus, Mora", "Hemus, Mora"],
])("%s at %s in %s is named without repeats", (name, facilityName, town, title, place) => {
  expect(trailTitle({ name, facilityName, town })).toBe(title);
  expect(trailPlace({ name, facilityName, town })).toBe(place);
});

test("grooming is fresh under 24 h, and recent up to 72 h", () => {
  const grooming = { lastGroomedAt: iso(0), lastTechnique: "skate" };
  const ages = [-60_000, 24 * HOUR - 1, 24 * HOUR, 72 * HOUR, 72 * HOUR + 1];
  expect(ages.map((now) => toneOf("ski", grooming, now)).join()).toBe(
    "fresh,fresh,recent,recent,stale",
  );
  expect(toneOf("ski", undefined, 0)).toBe("stale");
  expect(groomingText(grooming, 5000)).toBe("Groomed just now – skate");
});

test("the latest grooming wins in whatever order the logs come", () => {
  const hours = fc.uniqueArray(fc.nat(100), { minLength: 1 });
  const latestWins = fc.property(hours, (times) => {
    const logs = times.map((hour) => ({ trailIds: ["a"], groomedAt: iso(hour * HOUR) }));
    expect(withLogs({}, logs).a.lastGroomedAt).toBe(iso(Math.max(...times) * HOUR));
  });
  fc.assert(latestWins, { seed: 1 });
});

test("the steepest descent is the same from either end", () => {
  expect(steepestDescent([100, 99, 103, 101])).toBe(8);
  expect(steepestDescent([101, 103, 99, 100])).toBe(8);
});

test("distances are rounded to what is worth reading", () => {
  expect([4, 347, 996, 4240, 123_456].map(distanceText).join()).toBe(
    "0 m,350 m,1.0 km,4.2 km,123 km",
  );
});

async function catalogueOf(lines) {
  await wipePhone();
  const world = createWorld(
    lines.map((line, i) => trailAlong(`${i}`, line, `C${i % 3}`, "rollerski")),
  );
  world.kinds = ["rollerski"];
  const catalogue = await world.launch();
  await catalogue.sync();
  return catalogue;
}

test("a route that passes close by is nearer than one that starts closer", async () => {
  const passing = [
    [15, 60],
    [15, 61],
  ];
  const starting = [
    [15.1, 60.5],
    [15.2, 60.5],
  ];
  const place = { lon: 15.01, lat: 60.5 };
  const { route, distanceM } = await nearestRoute(await catalogueOf([starting, passing]), place);
  expect(route.id).toBe("1");
  expect(distanceM).toBeCloseTo(metresBetween(place, { lon: 15, lat: 60.5 }), -1);
  expect(await nearestRoute(await catalogueOf([]), place)).toBeNull();
});

test("anywhere in Sweden, the distance to the nearest route is right within 1%", async () => {
  const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const position = fc.tuple(degrees(11, 24), degrees(55, 69));
  const agrees = fc.asyncProperty(
    position,
    fc.array(position, { minLength: 1 }),
    async (user, pins) => {
      const catalogue = await catalogueOf(pins.map((pin) => [pin, pin]));
      const least = Math.min(...pins.map((pin) => metresBetween(placeOf(user), placeOf(pin))));
      const { distanceM } = await nearestRoute(catalogue, placeOf(user));
      expect(Math.abs(distanceM - least)).toBeLessThanOrEqual(least / 100);
    },
  );
  await fc.assert(agrees, { seed: 1, numRuns: 50 });
});
