import { open, stat } from "node:fs/promises";
import type { Position } from "@ski/shared";
import { BadInput } from "../errors";
import type { Relation, Tags } from "../pbf/elements";
import { createScanner, type Progress } from "../pbf/scanner";
import { NodeTable } from "./node-table";
import * as tagged from "./tags";

export interface Way {
  id: number;
  tags: Tags;
  nodeIds: number[];
}

/** The small part of an extract that the catalogue is made from. */
export interface Extract {
  relations: Relation[];
  ways: Map<number, Way>;
  /** Nodes that are settlements, car parks or ski sites. */
  points: { id: number; tags: Tags; position: Position }[];
  nodes: NodeTable;
  /** Nodes of the kept ways that a road runs through, or that are tagged as crossings. */
  crossings: Set<number>;
}

const isKeptPlace = (tags: Tags) => tagged.isPublicParking(tags) || tagged.isSkiSite(tags);
const isKeptRoute = (tags: Tags) => tagged.isNordic(tags) || tagged.isRollerskiTrack(tags);
const isKeptWay = (tags: Tags) =>
  isKeptRoute(tags) || tagged.isLitTrack(tags) || tagged.isAsphaltPath(tags) || isKeptPlace(tags);

export const adminLevelOf = (tags: Tags): number =>
  tags.boundary === "administrative" && tags.name ? Number(tags.admin_level) : NaN;

/** Relations name their ways, and ways their nodes, so the file is read backwards in three passes. */
export async function readExtract(
  path: string,
  adminLevels: number[],
  progress?: Progress,
): Promise<Extract> {
  if (!(await stat(path).catch(() => null))?.isFile()) throw new BadInput(`No file at ${path}.`);
  await using file = await open(path);
  const scan = await createScanner(file, progress);

  const relations: Relation[] = [];
  await scan("Reading routes and boundaries", {
    relation(relation) {
      const { tags } = relation;
      if (isKeptRoute(tags) || isKeptPlace(tags) || adminLevels.includes(adminLevelOf(tags))) {
        relations.push(relation);
      }
    },
  });

  const members = new Set(relations.flatMap((relation) => relation.ways.map(({ id }) => id)));
  const ways = new Map<number, Way>();
  await scan("Reading ways", {
    way(id, tags, readNodeIds) {
      if (members.has(id) || isKeptWay(tags)) ways.set(id, { id, tags, nodeIds: readNodeIds() });
    },
  });

  const nodes = new NodeTable([...ways.values()].map((way) => way.nodeIds));
  const points: Extract["points"] = [];
  const crossings = new Set<number>();
  await scan("Reading positions and crossings", {
    node(id, lon, lat, tags) {
      nodes.place(id, lon, lat);
      if (!tags) return;
      if (tagged.isCrossingNode(tags) && nodes.has(id)) crossings.add(id);
      if (isKeptPlace(tags) || (tags.name && tagged.populationOf(tags))) {
        points.push({ id, tags, position: [lon, lat] });
      }
    },
    way(_, tags, readNodeIds) {
      // A road that is itself the route does not cross it.
      if (!tagged.isRoad(tags) || tagged.isRollerskiTrack(tags)) return;
      for (const id of readNodeIds()) if (nodes.has(id)) crossings.add(id);
    },
  });

  return { relations, ways, points, nodes, crossings };
}
