import type { Catalogue, CatalogueTrail, LineGeometry, Position } from "@ski/shared";
import { simplifyLine } from "@ski/shared/track";
import type { Draft, PlacedDraft, Settlement, Spot } from "./draft";
import { profileOf, type HeightAt } from "./elevation";
import { groupIntoFacilities, townNameOf } from "./facilities";
import { pointAt, rounded } from "./geometry";
import { nameTrails } from "./names";
import { createParkingFinder } from "./parking";

/** Well under both the map's own accuracy and the distance at which a track matches a trail. */
const LINE_TOLERANCE_M = 1;

export interface Ingredients {
  drafts: PlacedDraft[];
  settlements: Settlement[];
  sites?: Spot[];
  carParks?: Spot[];
  heightAt?: HeightAt;
}

function compactGeometry(lines: Position[][]): LineGeometry | null {
  const compact = lines.map((line) => simplifyLine(line, LINE_TOLERANCE_M).map(rounded));
  if (!compact[0]) return null;
  return compact.length === 1
    ? { type: "LineString", coordinates: compact[0] }
    : { type: "MultiLineString", coordinates: compact };
}

function profileFor({ kind, lines: [line, ...others] }: Draft, heightAt?: HeightAt): number[] {
  const hasOneCourse = kind === "rollerski" && line && others.length === 0;
  return hasOneCourse && heightAt ? profileOf(line, heightAt) : [];
}

/** The steps that the starter data and an import share: facilities, names, parking and profiles. */
export function assemble(ingredients: Ingredients): Pick<Catalogue, "facilities" | "trails"> {
  const { drafts, settlements, sites = [], carParks = [], heightAt } = ingredients;
  const parkingOf = createParkingFinder(carParks);
  const facilities: Catalogue["facilities"] = [];
  const trails: CatalogueTrail[] = [];

  const groups = groupIntoFacilities(drafts, settlements, sites);
  // From south to north, so that few elevation tiles are in use at a time.
  groups.sort((a, b) => a.founder.position[1] - b.founder.position[1]);
  for (const group of groups) {
    const { founder } = group;
    const facilityId = `f-${founder.id}`;
    facilities.push({
      id: facilityId,
      name: group.name,
      town: townNameOf(group),
      municipality: founder.municipality,
      county: founder.county,
      center: pointAt(founder.position),
      parking: parkingOf(group.drafts),
    });
    for (const { draft, name } of nameTrails(group.drafts)) {
      const { id, osmId, kind, lengthM, difficulty, widthM, litTrackOnly, wayIds } = draft;
      trails.push({
        ...{ id, osmId, name, facilityId, kind, difficulty, widthM, litTrackOnly, wayIds },
        lengthM: lengthM && Math.round(lengthM),
        geometry: compactGeometry(draft.lines),
        location: pointAt(draft.position),
        elevationProfile: profileFor(draft, heightAt),
        crossings: draft.crossings.map(pointAt),
      });
    }
  }
  return { facilities, trails };
}
