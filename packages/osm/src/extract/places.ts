import type { Area } from "../catalogue/areas";
import type { Spot } from "../catalogue/draft";
import { meanPosition } from "../catalogue/geometry";
import type { Relation, Tags } from "../pbf/elements";
import { adminLevelOf, type Extract } from "./read-extract";

const BORDER_ROLES = ["", "outer", "inner"];

/** Null if the extract lacks a part of the border, since inside and outside are then unknown. */
function outlineOf(relation: Relation, { ways, nodes }: Extract): Area["outline"] | null {
  const members = relation.ways.filter(({ role }) => BORDER_ROLES.includes(role));
  const looseEnds = new Set<number | undefined>();
  const outline: Area["outline"] = [];
  for (const id of new Set(members.map((member) => member.id))) {
    const nodeIds = ways.get(id)?.nodeIds;
    const line = nodeIds?.map((nodeId) => nodes.positionOf(nodeId));
    if (!nodeIds || !line?.every((position) => position !== undefined)) return null;
    for (const end of [nodeIds[0], nodeIds.at(-1)]) if (!looseEnds.delete(end)) looseEnds.add(end);
    outline.push(line);
  }
  return outline.length > 0 && looseEnds.size === 0 ? outline : null;
}

/** The areas of one administrative level whose borders are whole. */
export function findAreas(extract: Extract, level: number, nameOf: (tags: Tags) => string): Area[] {
  return extract.relations
    .filter(({ tags }) => adminLevelOf(tags) === level)
    .flatMap((relation) => {
      const outline = outlineOf(relation, extract);
      return outline ? { name: nameOf(relation.tags), outline } : [];
    });
}

/** The nodes, ways and multipolygons that pass a test, each as one point. */
export function findSpots(extract: Extract, test: (tags: Tags) => boolean): Spot[] {
  const { points, ways, relations, nodes } = extract;
  const passes = ({ tags }: { tags: Tags }) => test(tags);
  const spotAmong = (id: string, tags: Tags, nodeIds: number[]): Spot[] => {
    const corners = [...new Set(nodeIds)]
      .map((node) => nodes.positionOf(node))
      .filter((at) => !!at);
    return corners.length > 0
      ? [{ id, name: tags.name ?? null, position: meanPosition(corners) }]
      : [];
  };

  return [
    ...points
      .filter(passes)
      .map(({ id, tags, position }) => ({ id: `n${id}`, name: tags.name ?? null, position })),
    ...[...ways.values()]
      .filter(passes)
      .flatMap(({ id, tags, nodeIds }) => spotAmong(`w${id}`, tags, nodeIds)),
    ...relations.filter(passes).flatMap((relation) => {
      const nodeIds = relation.ways.flatMap(({ id }) => ways.get(id)?.nodeIds ?? []);
      return spotAmong(`r${relation.id}`, relation.tags, nodeIds);
    }),
  ];
}
