import type { Catalogue, Position, Town } from "@ski/shared";
import { indexAreas, indexBorders } from "../catalogue/areas";
import { assemble } from "../catalogue/assemble";
import { DEFAULT_COVERAGE } from "../catalogue/coverage";
import { indexByPosition, meanPosition, pointAt } from "../catalogue/geometry";
import { readBoundaries, type Boundaries } from "./boundaries";
import { readTrackRows } from "./rows";

const BESIDE_TOWN_M = 5000;

const isCovered = (county: string) => DEFAULT_COVERAGE.counties.includes(county);

/** Municipalities count as towns, so that "Östra Göinge" is known not to be covered. */
function listTowns({ towns, municipalities }: Boundaries): Town[] {
  const places = [
    ...towns
      .toSorted((a, b) => b.population - a.population)
      .flatMap(({ names, county, position }) => names.map((name) => ({ name, county, position }))),
    ...municipalities.map(({ name, county, outline }) => ({
      name,
      county,
      position: meanPosition(outline.flat()),
    })),
  ];
  return [...Map.groupBy(places, ({ name, county }) => `${name}/${county}`).values()]
    .flatMap((namesakes) => namesakes.slice(0, 1))
    .map(({ name, county, position }) => ({
      name,
      county,
      center: pointAt(position),
      covered: isCovered(county),
    }));
}

/**
 * The borders are coarse, and cut off some shores. A row outside them is still Swedish if it is
 * beside a town, or on the Baltic side, with no Swedish land to its east. The rest are in Norway.
 */
function createSwedenTest({ municipalities, towns }: Boundaries) {
  const bordersWestOf = indexBorders(municipalities);
  const municipalityAt = indexAreas(municipalities);
  const townsNear = indexByPosition(towns);
  return (position: Position) =>
    municipalityAt(position) !== undefined ||
    townsNear(position, BESIDE_TOWN_M).length > 0 ||
    bordersWestOf(position).length === bordersWestOf([180, position[1]]).length;
}

export async function buildStarter(
  tracksCsv: string,
  boundariesFolder: string,
): Promise<Catalogue> {
  const boundaries = await readBoundaries(boundariesFolder);
  const isInSweden = createSwedenTest(boundaries);
  const drafts = (await readTrackRows(tracksCsv)).filter(
    ({ county, position }) => isCovered(county) && isInSweden(position),
  );
  return {
    format: 1,
    source: "starter",
    ...assemble({ drafts, settlements: boundaries.towns }),
    towns: listTowns(boundaries),
  };
}
