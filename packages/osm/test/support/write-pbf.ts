// Writes .osm.pbf files for tests and benchmarks.
import { closeSync, openSync, writeSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

type Tags = Record<string, string>;
export interface OsmNode {
  id: number;
  lon: number;
  lat: number;
  tags?: Tags;
}
export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags?: Tags;
}
export interface OsmRelation {
  id: number;
  ways: { id: number; role?: string }[];
  tags: Tags;
}
interface Contents {
  nodes?: Iterable<OsmNode>;
  ways?: Iterable<OsmWay>;
  relations?: Iterable<OsmRelation>;
  features?: string[];
}

const BLOCK_ELEMENTS = 8000;
const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

function encode(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function frame(type: string, block: Uint8Array): Buffer {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

type WriteGroup<Element> = (
  pbf: PbfWriter,
  batch: Element[],
  intern: (text: string) => number,
) => void;

function dataBlock<Element>(batch: Element[], writeGroup: WriteGroup<Element>): Buffer {
  const strings = new Map([["", 0]]);
  const intern = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = encode((pbf) => writeGroup(pbf, batch, intern));
  const table = encode((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return frame(
    "OSMData",
    encode((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

const writeNodes: WriteGroup<OsmNode> = (pbf, nodes, intern) => {
  const pairs: number[] = [];
  for (const { tags } of nodes)
    pairs.push(...(tags ? Object.entries(tags).flat().map(intern) : []), 0);
  pbf.writeMessage(
    2,
    () => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
      pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
      pbf.writePackedVarint(10, pairs);
    },
    null,
  );
};

function writeIdAndTags(
  pbf: PbfWriter,
  { id, tags = {} }: OsmWay | OsmRelation,
  intern: (text: string) => number,
) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(intern));
  pbf.writePackedVarint(3, Object.values(tags).map(intern));
}

const writeWays: WriteGroup<OsmWay> = (pbf, ways, intern) => {
  for (const way of ways) {
    pbf.writeMessage(
      3,
      () => {
        writeIdAndTags(pbf, way, intern);
        pbf.writePackedSVarint(8, deltas(way.nodeIds));
      },
      null,
    );
  }
};

const writeRelations: WriteGroup<OsmRelation> = (pbf, relations, intern) => {
  for (const relation of relations) {
    pbf.writeMessage(
      4,
      () => {
        writeIdAndTags(pbf, relation, intern);
        pbf.writePackedVarint(
          8,
          relation.ways.map(({ role = "" }) => intern(role)),
        );
        pbf.writePackedSVarint(9, deltas(relation.ways.map(({ id }) => id)));
        pbf.writePackedVarint(
          10,
          relation.ways.map(() => 1),
        );
      },
      null,
    );
  }
};

export function writePbf(path: string, contents: Contents): void {
  const {
    nodes = [],
    ways = [],
    relations = [],
    features = ["OsmSchema-V0.6", "DenseNodes"],
  } = contents;
  const file = openSync(path, "w");
  function writeAll<Element>(elements: Iterable<Element>, writeGroup: WriteGroup<Element>) {
    const batch: Element[] = [];
    for (const element of elements) {
      if (batch.push(element) === BLOCK_ELEMENTS)
        writeSync(file, dataBlock(batch.splice(0), writeGroup));
    }
    if (batch.length > 0) writeSync(file, dataBlock(batch, writeGroup));
  }
  const header = encode((pbf) => features.forEach((feature) => pbf.writeStringField(4, feature)));
  writeSync(file, frame("OSMHeader", header));
  writeAll(nodes, writeNodes);
  writeAll(ways, writeWays);
  writeAll(relations, writeRelations);
  closeSync(file);
}
