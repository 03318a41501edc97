import { LIMITS } from "../limits";
import type { Facility, MappedTrail, Town } from "../schemas/trails";
import { foldForSearch } from "./text";

export interface Searchable {
  facilities: Facility[];
  trails: Pick<MappedTrail, "facilityId" | "name">[];
  /** Largest first. Without them, no search is "not covered". */
  towns?: Pick<Town, "name" | "county" | "covered">[];
}

export type FacilitySearch = (query: string) => { items: Facility[]; notCovered: boolean };

/** Folded, with a space before each word, so that `includes` finds the start of one. */
const toWords = (text: string): string => ` ${foldForSearch(text.replace(/[-–/(),]/g, " "))}`;

interface Entry {
  facility: Facility;
  town: string;
  municipality: string;
  name: string;
  county: string;
  /** Town, municipality, name and trail names, ending in a space. */
  everything: string;
}

function indexEntries({ facilities, trails }: Searchable): Entry[] {
  const trailNames = new Map<string, string>();
  for (const { facilityId, name } of trails) {
    trailNames.set(facilityId, `${trailNames.get(facilityId) ?? ""} ${name}`);
  }
  return facilities
    .map((facility) => {
      const town = toWords(facility.town);
      const municipality = toWords(facility.municipality ?? "");
      const name = toWords(facility.name);
      const everything = `${town}${municipality}${name}${toWords(trailNames.get(facility.id) ?? "")} `;
      return { facility, town, municipality, name, county: toWords(facility.county), everything };
    })
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
}

/** Returns a function that finds the entries holding every word, if only inside a longer one. */
function indexWords(entries: Entry[]): (words: string[]) => Entry[] {
  // Names repeat their words, so there are far fewer of those to look through.
  const holders = new Map<string, number[]>();
  entries.forEach(({ everything }, index) => {
    for (const word of new Set(everything.split(" "))) {
      const known = holders.get(word);
      if (known) known.push(index);
      else holders.set(word, [index]);
    }
  });
  const vocabulary = [...holders.keys()];

  return (words) => {
    const wordsHeld = new Uint8Array(entries.length);
    words.forEach((word, position) => {
      for (const known of vocabulary.filter((candidate) => candidate.includes(word))) {
        for (const index of holders.get(known) ?? []) {
          if (wordsHeld[index] === position) wordsHeld[index] = position + 1;
        }
      }
    });
    return entries.filter((_, index) => wordsHeld[index] === words.length);
  };
}

/** Best first. The last takes what matched inside a word, as "ljus" does in "elljusspår". */
const RANKS: ((entry: Entry, phrase: string) => boolean)[] = [
  (entry, phrase) => entry.town === phrase,
  (entry, phrase) => entry.municipality === phrase,
  (entry, phrase) => entry.town.includes(phrase),
  (entry, phrase) => entry.name.includes(phrase),
  (entry, phrase) => entry.everything.includes(phrase),
  () => true,
];

function bestOf(matches: Entry[], phrase: string): Facility[] {
  const best = new Set<Facility>();
  for (const passes of RANKS) {
    for (const entry of matches) {
      if (best.size === LIMITS.facilityResults) return [...best];
      if (passes(entry, phrase)) best.add(entry.facility);
    }
  }
  return [...best];
}

/** Whether each town and county name is covered. Of namesakes, the first one listed decides. */
function indexCoverage({ towns = [] }: Searchable): Map<string, boolean> {
  const covered = new Set(towns.filter((town) => town.covered).map(({ county }) => county));
  const coverage = new Map<string, boolean>();
  for (const { name, county } of towns) {
    for (const key of [toWords(name), toWords(county)]) {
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
  const entries = indexEntries(searchable);
  const entriesWith = indexWords(entries);
  const counties = [...new Set(entries.map(({ county }) => county))];
  const coverage = indexCoverage(searchable);
  const places = [...coverage];

  function startsOnlyUncovered(phrase: string): boolean {
    const started = places.filter(([name]) => name.startsWith(phrase));
    return started.length > 0 && started.every(([, covered]) => !covered);
  }

  return (query) => {
    const phrase = toWords(query);
    const words = phrase.split(" ").filter(Boolean);
    if (words.length === 0) return { items: [], notCovered: false };

    let matches = entriesWith(words);
    // Someone who types "Lund" means that town, and not "Hedlunda elljusspår".
    if (coverage.get(phrase) === false) {
      matches = matches.filter((entry) => entry.everything.includes(`${phrase} `));
      return { items: bestOf(matches, phrase), notCovered: matches.length === 0 };
    }
    if (matches.length === 0 && counties.some((county) => county.includes(phrase))) {
      matches = entries.filter((entry) => entry.county.includes(phrase));
    }
    return {
      items: bestOf(matches, phrase),
      notCovered: matches.length === 0 && startsOnlyUncovered(phrase),
    };
  };
}
