import type { Position } from "@ski/shared";
import type { PlacedDraft, Settlement, Spot } from "./draft";
import { apartM, indexByPosition, nearestFirst } from "./geometry";
import { describeKind, facilityNameFrom, tellApart, withOffset } from "./names";

/** A trail that comes this near to a facility's trailhead belongs to that facility. */
const FACILITY_RADIUS_M = 2000;
const SITE_RADIUS_M = 1000;
/** Farther than this from its town, a facility named after the town also says where it is. */
const IN_TOWN_M = 5000;
const TOWN_SEARCH_RADII_M = [15_000, 150_000];

export interface Group {
  name: string;
  /** The trail that gives the facility its id, place and centre. */
  founder: PlacedDraft;
  drafts: PlacedDraft[];
  town: Settlement | undefined;
}

/** Skiers say "Falun" of a trail that is a little nearer to a hamlet, so size counts as well. */
function createTownFinder(settlements: Settlement[]) {
  const near = indexByPosition(settlements);
  return ({ position, county, municipality }: PlacedDraft): Settlement | undefined => {
    for (const radiusM of TOWN_SEARCH_RADII_M) {
      const scored = near(position, radiusM)
        .filter(({ item }) => item.county === county)
        .map(({ item, metres }) => {
          const foreignness = item.municipality === municipality ? 1 : 3;
          return { item, metres: (foreignness * metres) / item.population ** 0.25 };
        });
      if (scored.length > 0) return nearestFirst(scored)[0];
    }
    return undefined;
  };
}

/** Each trail joins the nearest earlier trailhead. Trails do not chain, or one long route would join a county. */
function gatherAroundTrailheads(drafts: PlacedDraft[]): Map<PlacedDraft, PlacedDraft[]> {
  const near = indexByPosition(drafts);
  const groups = new Map<PlacedDraft, PlacedDraft[]>();
  for (const draft of drafts) {
    const samples = draft.lines.flat().filter((_, index) => index % 20 === 0);
    const [founder] = nearestFirst(
      [draft.position, ...samples]
        .flatMap((position: Position) => near(position, FACILITY_RADIUS_M))
        .filter(({ item }) => groups.has(item) && item.county === draft.county),
    );
    if (founder) groups.get(founder)?.push(draft);
    else groups.set(draft, [draft]);
  }
  return groups;
}

export const townNameOf = ({ town, founder }: Pick<Group, "town" | "founder">): string =>
  town?.name ?? founder.municipality ?? founder.county;

function nameAfterTown(group: Omit<Group, "name">): string {
  const { founder, drafts, town } = group;
  const skied = drafts.find((draft) => draft.kind === "ski" && !draft.litTrackOnly);
  const name = `${townNameOf(group)} ${describeKind(skied ?? founder)}`;
  const isRemote = town && apartM(town.position, founder.position) > IN_TOWN_M;
  return isRemote && !founder.isAsphaltPath
    ? withOffset(name, town.position, founder.position)
    : name;
}

/** Routes first, then the longest: the main trail founds its facility, whatever the file's order. */
const byImportance = (a: PlacedDraft, b: PlacedDraft) =>
  Number(b.osmId.startsWith("relation")) - Number(a.osmId.startsWith("relation")) ||
  (b.lengthM ?? 0) - (a.lengthM ?? 0) ||
  Number(a.id > b.id) - Number(a.id < b.id);

/** Groups skiers' trails by trailhead and cycle paths by town, and gives each group its own name. */
export function groupIntoFacilities(
  drafts: PlacedDraft[],
  settlements: Settlement[],
  sites: Spot[],
): Group[] {
  const townOf = createTownFinder(settlements);
  const sitesNear = indexByPosition(sites);
  const sorted = [...drafts].sort(byImportance);
  const groups: Group[] = [];

  for (const [founder, members] of gatherAroundTrailheads(sorted.filter((d) => !d.isAsphaltPath))) {
    const group = { founder, drafts: members, town: townOf(founder) };
    const name = [
      ...nearestFirst(sitesNear(founder.position, SITE_RADIUS_M)).map((site) => site.name),
      ...members.map((draft) => draft.network),
      ...members.map((draft) => draft.mappedName),
    ]
      .map(facilityNameFrom)
      .find(Boolean);
    groups.push({ ...group, name: name ?? nameAfterTown(group) });
  }

  const paths = sorted.filter((draft) => draft.isAsphaltPath);
  for (const [key, members] of Map.groupBy(paths, (path) => townOf(path) ?? path.county)) {
    const [founder] = members;
    if (!founder) continue;
    const group = { founder, drafts: members, town: typeof key === "string" ? undefined : key };
    groups.push({ ...group, name: nameAfterTown(group) });
  }

  for (const ofOneCounty of Map.groupBy(groups, ({ founder }) => founder.county).values()) {
    tellApart(ofOneCounty, [
      (group) =>
        group.name.includes(townNameOf(group)) ? group.name : `${group.name}, ${townNameOf(group)}`,
      ({ name, town, founder }) =>
        town ? withOffset(name, town.position, founder.position) : name,
      ({ name, town, founder }) =>
        town ? withOffset(name, town.position, founder.position, 1) : name,
    ]);
  }
  return groups;
}
