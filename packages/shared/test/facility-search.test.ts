import { expect, test } from "bun:test";
import fc from "fast-check";
import { createFacilitySearch, LIMITS } from "../src";

const facility = (name, town, municipality, county = "Dalarnas län") => ({
  id: name,
  name,
  town,
  municipality,
  county,
  center: { type: "Point", coordinates: [15, 60] },
  parking: [],
});

const search = createFacilitySearch({
  facilities: [
    facility("Falunspåret", "Ornäs", "Borlänge"),
    facility("Envikens elljusspår", "Enviken", "Falun"),
    facility("Lugnet", "Falun", "Falun"),
    facility("Hedlunda 100%", "Östersund", "Östersund", "Jämtlands län"),
  ],
  trails: [{ facilityId: "Lugnet", name: "Mördarbacken" }],
  towns: [
    { name: "Malmö", county: "Skåne län", covered: false },
    { name: "Lund", county: "Skåne län", covered: false },
    { name: "Malå", county: "Västerbottens län", covered: true },
    { name: "Lund", county: "Gävleborgs län", covered: true },
    { name: "Mala", county: "Skåne län", covered: false },
  ],
});
const names = (query) => search(query).items.map(({ name }) => name);

test("ranks the town, then its municipality, then names", () => {
  expect(names("falun")).toEqual(["Lugnet", "Envikens elljusspår", "Falunspåret"]);
});

test.each([
  ["  OSTERSUND ", "Hedlunda 100%"],
  ["O\u0308stersund", "Hedlunda 100%"],
  ["mordar", "Lugnet"],
  ["lugnet, falun", "Lugnet"],
  ["ljusspår", "Envikens elljusspår"],
  ["Jämtland", "Hedlunda 100%"],
  ["%", "Hedlunda 100%"],
])("%p finds %p", (query, name) => expect(names(query)).toEqual([name]));

test.each(["", " - ", "F_lun", "F%n", ".*", "Atlantis", "Malå"])("%p finds nothing", (query) => {
  expect(search(query)).toEqual({ items: [], notCovered: false });
});

test.each(["Malmö", "malm", "Lund", "Skåne"])("%p is not covered", (query) => {
  expect(search(query)).toEqual({ items: [], notCovered: true });
});

test("the town's own facility survives the cap on results", () => {
  const others = Array.from({ length: 200 }, (_, n) => facility(`A Mora ${n}`, "Orsa", "Orsa"));
  const facilities = [...others, facility("Skidstadion", "Mora", "Mora")];
  const { items } = createFacilitySearch({ facilities, trails: [] })("mora");
  expect(items).toHaveLength(LIMITS.facilityResults);
  expect(items[0].name).toBe("Skidstadion");
});

test("any facility is found by its own name, in either case", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zåäö][a-zåäöé0-9 %_.,()/-]{0,20}$/), (name) => {
      const find = createFacilitySearch({ facilities: [facility(name, "", "")], trails: [] });
      expect(find(name.toUpperCase()).items).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
