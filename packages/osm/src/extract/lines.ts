// Joins ways, which mappers split at every bridge and change of surface, into lines.
import type { Position } from "@ski/shared";
import { bearing } from "../catalogue/geometry";
import type { NodeTable } from "./node-table";
import type { Way } from "./read-extract";

export interface Stop {
  id: number;
  position: Position;
}

/** A stretch of one way, with at least two nodes. */
export interface Piece {
  way: Way;
  stops: Stop[];
}

/** Pieces in order and direction of travel, each starting where the last one ended. */
export type Chain = Piece[];

export const stopsOf = (chain: Chain): Stop[] =>
  chain.flatMap(({ stops }, index) => (index === 0 ? stops : stops.slice(1)));

const reversed = ({ way, stops }: Piece): Piece => ({ way, stops: stops.toReversed() });

/** One piece, unless the way leaves the extract and comes back. No gap is ever bridged. */
export function piecesOf(way: Way, nodes: NodeTable): Piece[] {
  const runs: Stop[][] = [[]];
  for (const [index, id] of way.nodeIds.entries()) {
    const position = nodes.positionOf(id);
    if (!position) runs.push([]);
    else if (id !== way.nodeIds[index - 1]) runs.at(-1)?.push({ id, position });
  }
  return runs.filter((stops) => stops.length > 1).map((stops) => ({ way, stops }));
}

/** Follows a route's members in their order. Null if they do not make one unbroken line. */
export function followInOrder(members: { piece: Piece; role: string }[]): Chain | null {
  const directions = ({ piece, role }: (typeof members)[number]) =>
    role === "backward" ? [reversed(piece), piece] : [piece, reversed(piece)];
  const [first, ...rest] = members;

  for (const start of first ? directions(first) : []) {
    const chain = [start];
    for (const member of rest) {
      const end = chain.at(-1)?.stops.at(-1)?.id;
      const next = directions(member).find(({ stops }) => stops[0]?.id === end);
      if (!next) break;
      chain.push(next);
    }
    if (chain.length === members.length) return chain;
  }
  return null;
}

function splitAtJunctions(pieces: Piece[]): Piece[] {
  const uses = new Map<number, number>();
  for (const { stops } of pieces) for (const { id } of stops) uses.set(id, (uses.get(id) ?? 0) + 1);

  const edges: Piece[] = [];
  for (const { way, stops } of pieces) {
    let from = 0;
    stops.forEach(({ id }, index) => {
      if (index === 0 || (index < stops.length - 1 && uses.get(id) === 1)) return;
      edges.push({ way, stops: stops.slice(from, index + 1) });
      from = index;
    });
  }
  return edges;
}

/** An edge as seen from one of its two ends. */
interface Departure {
  edge: Piece;
  isForward: boolean;
  nodeId: number;
  heading: number;
  /** The departure from this edge's other end. */
  back?: Departure;
  /** The departure at the same node by which the line goes on. */
  onward?: Departure;
}

function departuresOf(edge: Piece): Departure[] {
  const ends = [edge.stops.slice(0, 2), edge.stops.slice(-2).reverse()];
  const pair = ends.flatMap(([at, next], index): Departure[] =>
    at && next
      ? [
          {
            edge,
            isForward: index === 0,
            nodeId: at.id,
            heading: bearing(at.position, next.position),
          },
        ]
      : [],
  );
  pair.forEach((departure, index) => (departure.back = pair[1 - index]));
  return pair;
}

/** Links the straightest ways through one node first. At a junction, none turns back on itself. */
function linkThrough(departures: Departure[]): void {
  const turns = departures
    .flatMap((a, index) => departures.slice(index + 1).map((b) => ({ a, b })))
    .map(({ a, b }) => ({ a, b, cosine: Math.cos(a.heading - b.heading) }))
    .filter(({ cosine }) => departures.length === 2 || cosine < 0.5)
    .sort((first, second) => first.cosine - second.cosine);
  for (const { a, b } of turns) if (!a.onward && !b.onward) [a.onward, b.onward] = [b, a];
}

/** Joins pieces into long lines that go straight on at junctions. Each metre is in exactly one. */
export function joinStraightOn(pieces: Piece[]): Chain[] {
  const departures = splitAtJunctions(pieces).flatMap(departuresOf);
  for (const atNode of Map.groupBy(departures, ({ nodeId }) => nodeId).values())
    linkThrough(atNode);

  const used = new Set<Piece>();
  const chains: Chain[] = [];
  // Open lines are walked from an end; what is left after them is loops.
  for (const start of [...departures.filter(({ onward }) => !onward), ...departures]) {
    const chain: Chain = [];
    for (let at: Departure | undefined = start; at && !used.has(at.edge); at = at.back?.onward) {
      used.add(at.edge);
      chain.push(at.isForward ? at.edge : reversed(at.edge));
    }
    if (chain.length > 0) chains.push(chain);
  }
  return chains;
}

/** Sorts pieces into the networks that hang together by shared nodes. */
export function connectedNetworks(pieces: Piece[]): Piece[][] {
  const visits = pieces.flatMap((piece) => piece.stops.map(({ id }) => ({ id, piece })));
  const atNode = Map.groupBy(visits, ({ id }) => id);
  const unseen = new Set(pieces);
  const networks: Piece[][] = [];
  for (const seed of unseen) {
    const network = new Set([seed]);
    for (const piece of network) {
      unseen.delete(piece);
      for (const { id } of piece.stops)
        atNode.get(id)?.forEach((visit) => network.add(visit.piece));
    }
    networks.push([...network]);
  }
  return networks;
}
