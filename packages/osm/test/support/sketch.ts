// A small map to draw on, in metres east and north of a spot in Falun.
import { afterAll } from "bun:test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importExtract } from "../../src";
import { writePbf } from "./write-pbf";

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "osm-test-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function createSketch(folder) {
  const nodes = new Map();
  const ways = [];
  const relations = [];
  const path = join(folder, "sketch.osm.pbf");

  /** Spots with the same coordinates are one node. Ids are past 32 bits, as today's are. */
  function node([east, north], tags) {
    const key = `${east} ${north}`;
    const fresh = {
      id: 2 ** 33 + nodes.size,
      lon: 15.6 + east / 54_586,
      lat: 60.6 + north / 111_195,
    };
    nodes.set(key, { ...fresh, ...nodes.get(key), ...(tags && { tags }) });
    return nodes.get(key).id;
  }
  /** Takes "x,y x,y …". */
  function way(spots, tags = {}) {
    const nodeIds = spots.split(" ").map((spot) => node(spot.split(",").map(Number)));
    return ways.push({ id: ways.length + 1, nodeIds, tags });
  }
  function relation(members, tags) {
    const asMember = (member) => (typeof member === "number" ? { id: member } : member);
    relations.push({ id: relations.length + 1, ways: members.map(asMember), tags });
  }
  function write() {
    writePbf(path, { nodes: nodes.values(), ways, relations });
    return path;
  }
  return {
    node,
    way,
    relation,
    write,
    dropNode: (spot) => nodes.delete(spot.join(" ")),
    import: (options = { region: "Test" }) => importExtract(write(), options),
  };
}
