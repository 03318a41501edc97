import { LIMITS } from "../limits";
import type { Facility, MappedTrail, Town } from "../schemas/trails";
import { toSearchWords } from "./text";
import { indexTexts } from "./text-index";

export interface Searchable {
  facilities: Facility[];
  trails: Pick<MappedTrail, "facilityId" | "name">[];
  /** Largest first. Without them, no search is "not covered". */
  towns?: Pick<Town, "name" | "county" | "covered">[];
}

export type FacilitySearch = (query: string) => { items: Facility[]; notCovered: boolean };

/** Marks the two ends of a text, so that it can be asked for whole. Folding leaves no line break. */
const whole = (words: string): string => `\n${words}\n`;

/** In the order of their names. */
function entriesOf({ facilities, trails }: Searchable) {
  const trailNames = new Map<string, string>();
  for (const { facilityId, name } of trails) {
    trailNames.set(facilityId, `${trailNames.get(facilityId) ?? ""} ${name}`);
  }
  return facilities
    .map((facility) => {
      const { id, town, municipality = "", name, county } = facility;
      return {
        facility,
        town: whole(toSearchWords(town)),
        municipality: whole(toSearchWords(municipality)),
        name: toSearchWords(name),
        county: toSearchWords(county),
        anywhere: toSearchWords(`${town} ${municipality} ${name} ${trailNames.get(id) ?? ""}`),
      };
    })
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
}

/** The first facilities of lists that are given best first. No list is read further than needed. */
function bestOf(...ranks: Iterable<{ facility: Facility }>[]): Facility[] {
  const best = new Set<Facility>();
  for (const rank of ranks) {
    for (const { facility } of rank) {
      if (best.add(facility).size === LIMITS.facilityResults) return [...best];
    }
  }
  return [...best];
}

/** Whether each town and county name is covered. Of namesakes, the first one listed decides. */
function indexCoverage({ towns = [] }: Searchable): Map<string, boolean> {
  const covered = new Set(towns.filter((town) => town.covered).map(({ county }) => county));
  const coverage = new Map<string, boolean>();
  for (const { name, county } of towns) {
    for (const key of [toSearchWords(name), toSearchWords(county)]) {
      if (!coverage.has(key)) coverage.set(key, covered.has(county));
    }
  }
  return coverage;
}

/**
 * Indexes facilities once, for the server and for the phone's offline search alike. A query finds
 * them by town, municipality, name or trail name, and failing that by county.
 */
export function createFacilitySearch(searchable: Searchable): FacilitySearch {
  const entries = entriesOf(searchable);
  const inTown = indexTexts(entries, ({ town }) => town);
  const inMunicipality = indexTexts(entries, ({ municipality }) => municipality);
  const inName = indexTexts(entries, ({ name }) => name);
  const inCounty = indexTexts(entries, ({ county }) => county);
  const inAny = indexTexts(entries, ({ anywhere }) => anywhere);
  const coverage = indexCoverage(searchable);
  const inPlaceName = indexTexts([...coverage], ([name]) => whole(name));

  function startsOnlyUncovered(start: string): boolean {
    const started = [...inPlaceName(`\n${start}`)];
    return started.length > 0 && started.every(([, covered]) => !covered);
  }

  return (query) => {
    const phrase = toSearchWords(query);
    const words = phrase.split(" ").filter(Boolean);
    if (words.length === 0) return { items: [], notCovered: false };
    // Someone who types "Lund" means that town, and not "Hedlunda elljusspår".
    const namesUncovered = coverage.get(phrase) === false;
    const start = namesUncovered ? phrase : phrase.trimEnd();

    const found = bestOf(
      inTown(whole(phrase)),
      inMunicipality(whole(phrase)),
      inTown(start),
      inName(start),
      inAny(start),
      // Also inside a word, as "ljus" is in "elljusspår".
      namesUncovered ? [] : inAny(...words),
    );
    if (namesUncovered) return { items: found, notCovered: found.length === 0 };
    const items = found.length > 0 ? found : bestOf(inCounty(start));
    return { items, notCovered: items.length === 0 && startsOnlyUncovered(start) };
  };
}
