import type { Catalogue, Position } from "@ski/shared";
import { indexAreas } from "./catalogue/areas";
import { assemble } from "./catalogue/assemble";
import { DEFAULT_COVERAGE, type Coverage } from "./catalogue/coverage";
import type { PlacedDraft, Settlement, Whereabouts } from "./catalogue/draft";
import { openElevation } from "./catalogue/elevation";
import { pointAt } from "./catalogue/geometry";
import { BadInput } from "./errors";
import { findAreas, findSpots } from "./extract/places";
import { readExtract, type Extract } from "./extract/read-extract";
import { isPublicParking, isSkiSite, populationOf } from "./extract/tags";
import { findTrails } from "./extract/trails";
import type { Tags } from "./pbf/elements";
import type { Progress } from "./pbf/scanner";

export interface ImportOptions {
  coverage?: Coverage;
  /** Takes the whole file as one covered county of this name, with no need for boundaries. */
  region?: string;
  elevationFolder?: string;
  progress?: Progress;
}

export interface ExtractImport {
  catalogue: Catalogue;
  /** Covered counties whose whole border is not in the file. They are left as they were. */
  missingCounties: string[];
}

/** People search for "Falun", which the map calls "Falu kommun". */
const municipalityName = (tags: Tags) =>
  tags.short_name ?? tags.name?.replace(/ kommun$/, "") ?? "";

function readRegions(extract: Extract, coverage: Coverage, region: string | undefined) {
  const counties = region ? [] : findAreas(extract, coverage.countyLevel, ({ name = "" }) => name);
  const countyAt = indexAreas(counties);
  const municipalityAt = indexAreas(
    findAreas(extract, coverage.municipalityLevel, municipalityName),
  );
  const found = counties.map(({ name }) => name);
  const covered = region ? [region] : coverage.counties.filter((name) => found.includes(name));
  if (covered.length === 0) {
    throw new BadInput(
      "The file holds the whole border of no covered county. To take all of it as one region, " +
        "add --region NAME; to cover other counties, add --coverage FILE.",
    );
  }
  return {
    covered,
    missing: region ? [] : coverage.counties.filter((name) => !covered.includes(name)),
    whereIs(position: Position): Whereabouts | undefined {
      const county = region ?? countyAt(position);
      return county ? { county, municipality: municipalityAt(position) } : undefined;
    },
  };
}

/** Turns an .osm.pbf file into a catalogue. Throws `BadInput` for a file that it cannot use. */
export async function importExtract(
  path: string,
  options: ImportOptions = {},
): Promise<ExtractImport> {
  const { coverage = DEFAULT_COVERAGE, elevationFolder, progress } = options;
  const heightAt = elevationFolder === undefined ? undefined : openElevation(elevationFolder);
  const levels = [coverage.countyLevel, coverage.municipalityLevel];
  const extract = await readExtract(path, levels, progress);

  progress?.("Building trails", 0);
  const region = options.region?.trim().normalize() || undefined;
  const { covered, missing, whereIs } = readRegions(extract, coverage, region);
  const drafts = findTrails(extract).flatMap((draft): PlacedDraft[] => {
    // A trail that starts across the border is entered where it first is covered.
    for (const position of draft.lines.flat()) {
      const where = whereIs(position);
      if (where && covered.includes(where.county)) return [{ ...draft, ...where, position }];
    }
    return [];
  });
  if (drafts.length === 0) {
    throw new BadInput(`The file holds no ski trail or rollerski route in ${covered.join(", ")}.`);
  }

  const settlements = extract.points.flatMap(({ tags, position }): Settlement[] => {
    const population = populationOf(tags);
    const where = population && whereIs(position);
    return where && tags.name ? [{ ...where, name: tags.name, position, population }] : [];
  });
  const { facilities, trails } = assemble({
    drafts,
    settlements,
    sites: findSpots(extract, isSkiSite),
    carParks: findSpots(extract, isPublicParking),
    heightAt,
  });
  const towns = settlements.map(({ name, county, position }) => ({
    name,
    county,
    center: pointAt(position),
    covered: covered.includes(county),
  }));
  progress?.("Building trails", 1);
  return {
    catalogue: { format: 1, source: "osm", facilities, trails, towns },
    missingCounties: missing,
  };
}
