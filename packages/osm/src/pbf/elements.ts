// The inner layer of an .osm.pbf file. Field numbers are those of its osmformat.proto.
import { PbfReader } from "pbf";

export type Tags = Partial<Record<string, string>>;

export interface Relation {
  id: number;
  tags: Tags;
  /** Members that are ways, in order. */
  ways: { id: number; role: string }[];
}

/** Kinds of element that have no visitor are skipped without being decoded. */
export interface Visitor {
  node?: (id: number, lon: number, lat: number, tags: Tags | undefined) => void;
  /** `readNodeIds` is a function because most ways are turned down on their tags. */
  way?: (id: number, tags: Tags, readNodeIds: () => number[]) => void;
  relation?: (relation: Relation) => void;
}
export type ElementKind = keyof Visitor;

interface BlockContext {
  strings: string[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

const KIND_OF_FIELD: (ElementKind | undefined)[] = [undefined, "node", "node", "way", "relation"];
const WAY_MEMBER = 1;
/** The wire type of a packed list. */
const PACKED = 2;
const NANODEGREES = 1e9;

function readDeltas(pbf: PbfReader): number[] {
  const values: number[] = [];
  let value = 0;
  for (const end = pbf.readPackedEnd(); pbf.pos < end;) values.push((value += pbf.readSVarint()));
  return values;
}

function pairTags(keys: number[], values: number[], strings: string[]): Tags {
  const tags: Tags = {};
  keys.forEach((key, index) => (tags[strings[key] ?? ""] = strings[values[index] ?? 0]));
  return tags;
}

function visitDenseNodes(pbf: PbfReader, context: BlockContext, visit: Visitor["node"]): void {
  const { strings, granularity, latOffset, lonOffset } = context;
  const packed = new Map<number, Uint8Array>();
  pbf.readMessage((field) => packed.set(field, pbf.readBytes()), null);
  const column = (field: number) => new PbfReader(packed.get(field) ?? new Uint8Array());
  const [ids, lats, lons, pairs] = [column(1), column(8), column(9), column(10)];

  let [id, lat, lon] = [0, 0, 0];
  while (ids.pos < ids.length) {
    id += ids.readSVarint();
    lat += lats.readSVarint();
    lon += lons.readSVarint();
    let tags: Tags | undefined;
    while (pairs.pos < pairs.length) {
      const key = pairs.readVarint();
      if (key === 0) break;
      (tags ??= {})[strings[key] ?? ""] = strings[pairs.readVarint()];
    }
    visit?.(
      id,
      (lonOffset + granularity * lon) / NANODEGREES,
      (latOffset + granularity * lat) / NANODEGREES,
      tags,
    );
  }
}

function visitNode(pbf: PbfReader, context: BlockContext, visit: Visitor["node"]): void {
  const node = { id: 0, lat: 0, lon: 0, keys: [], values: [] };
  pbf.readMessage((field) => {
    if (field === 1) node.id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(node.keys);
    else if (field === 3) pbf.readPackedVarint(node.values);
    else if (field === 8) node.lat = context.latOffset + context.granularity * pbf.readSVarint();
    else if (field === 9) node.lon = context.lonOffset + context.granularity * pbf.readSVarint();
  }, null);
  const tags = pairTags(node.keys, node.values, context.strings);
  visit?.(node.id, node.lon / NANODEGREES, node.lat / NANODEGREES, tags);
}

function visitWay(pbf: PbfReader, { strings }: BlockContext, visit: Visitor["way"]): void {
  const way = { id: 0, keys: [], values: [], nodesAt: -1 };
  pbf.readMessage((field) => {
    if (field === 1) way.id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(way.keys);
    else if (field === 3) pbf.readPackedVarint(way.values);
    else if (field === 8) way.nodesAt = pbf.pos;
  }, null);
  const end = pbf.pos;
  visit?.(way.id, pairTags(way.keys, way.values, strings), () => {
    if (way.nodesAt < 0) return [];
    pbf.pos = way.nodesAt;
    pbf.type = PACKED;
    return readDeltas(pbf);
  });
  pbf.pos = end;
}

function readRelation(pbf: PbfReader, { strings }: BlockContext): Relation {
  const relation = { id: 0, keys: [], values: [], roles: [], types: [] };
  let memberIds: number[] = [];
  pbf.readMessage((field) => {
    if (field === 1) relation.id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(relation.keys);
    else if (field === 3) pbf.readPackedVarint(relation.values);
    else if (field === 8) pbf.readPackedVarint(relation.roles);
    else if (field === 9) memberIds = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(relation.types);
  }, null);
  return {
    id: relation.id,
    tags: pairTags(relation.keys, relation.values, strings),
    ways: memberIds
      .map((id, index) => ({ id, role: strings[relation.roles[index] ?? 0] ?? "" }))
      .filter((_, index) => relation.types[index] === WAY_MEMBER),
  };
}

/** Visits one inflated block, and returns the kinds of element that it holds. */
export function visitBlock(bytes: Uint8Array, visitor: Visitor): Set<ElementKind> {
  const context: BlockContext = { strings: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const groups: Uint8Array[] = [];
  let stringTable: Uint8Array = new Uint8Array();
  new PbfReader(bytes).readFields((field, _, pbf) => {
    if (field === 1) stringTable = pbf.readBytes();
    else if (field === 2) groups.push(pbf.readBytes());
    else if (field === 17) context.granularity = pbf.readVarint();
    else if (field === 19) context.latOffset = pbf.readVarint(true);
    else if (field === 20) context.lonOffset = pbf.readVarint(true);
  }, null);

  const kinds = new Set<ElementKind>();
  for (const group of groups) {
    // A group holds elements of one kind only, so its first field tells which.
    const kind = KIND_OF_FIELD[(group[0] ?? 0) >> 3];
    if (kind) kinds.add(kind);
    if (!kind || !visitor[kind]) continue;
    if (context.strings.length === 0) {
      new PbfReader(stringTable).readFields(
        (_, strings, pbf) => strings.push(pbf.readString()),
        context.strings,
      );
    }
    new PbfReader(group).readFields((field, _, pbf) => {
      if (field === 1) visitNode(pbf, context, visitor.node);
      else if (field === 2) visitDenseNodes(pbf, context, visitor.node);
      else if (field === 3) visitWay(pbf, context, visitor.way);
      else if (field === 4) visitor.relation?.(readRelation(pbf, context));
    }, null);
  }
  return kinds;
}
