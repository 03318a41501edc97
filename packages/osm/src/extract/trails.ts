import type { Mode } from "@ski/shared";
import { lineLengthM } from "@ski/shared/track";
import type { Draft } from "../catalogue/draft";
import type { Relation, Tags } from "../pbf/elements";
import {
  connectedNetworks,
  followInOrder,
  joinStraightOn,
  piecesOf,
  stopsOf,
  type Chain,
  type Piece,
} from "./lines";
import type { Extract, Way } from "./read-extract";
import * as tagged from "./tags";

/** Shorter lines are stubs, or not worth putting rollerskis on for. */
const MIN_LENGTH_M = { looseSki: 50, rollerskiTrack: 300, asphaltPath: 1000 };

/** Roles of the members that make a route's own course, as against shortcuts and approaches. */
const COURSE_ROLES = ["", "main", "forward", "backward"];

/** A network code such as "lwn" is no name. */
const NETWORK_CODE = /^[a-z_:;]+$/;

const positionsOf = (stops: Piece["stops"]) => stops.map(({ position }) => position);
const pieceLengthM = ({ stops }: Piece) => lineLengthM(positionsOf(stops));
const totalM = (pieces: Piece[]) => pieces.reduce((sum, piece) => sum + pieceLengthM(piece), 0);

/** The name that at least half of the length bears. */
function prevailingName(pieces: Piece[], lengthM: number): string | null {
  for (const [name, named] of Map.groupBy(pieces, ({ way }) => tagged.nameOf(way.tags))) {
    if (name && totalM(named) >= lengthM / 2) return name;
  }
  return null;
}

function crossingsOf(chain: Chain, { crossings }: Extract) {
  const stops = stopsOf(chain);
  // A line that ends at a road does not cross it.
  const isLoop = stops[0]?.id === stops.at(-1)?.id;
  return stops.slice(1, isLoop ? undefined : -1).filter(({ id }) => crossings.has(id));
}

function draftOf(chains: Chain[], kind: Mode, extract: Extract): Draft[] {
  const longestFirst = chains.toSorted((a, b) => totalM(b) - totalM(a));
  const lines = longestFirst.map((chain) => positionsOf(stopsOf(chain)));
  const position = lines[0]?.[0];
  if (!position) return [];

  const pieces = chains.flat();
  const lengthM = totalM(pieces);
  const ways = [...new Set(pieces.map(({ way }) => way))].sort((a, b) => a.id - b.id);
  const widths = ways.flatMap(({ tags }) => tagged.widthOf(tags) ?? []);
  const crossings = kind === "ski" ? [] : chains.flatMap((chain) => crossingsOf(chain, extract));
  // Rollerski routes can share a way, so theirs is told apart by a node.
  const lowest = pieces.find(({ way }) => way === ways[0])?.stops ?? [];
  const edgeId = `${ways[0]?.id}-${lowest[0]?.id}-${lowest[1]?.id}`;
  return [
    {
      id: kind === "ski" ? `w${ways[0]?.id}` : `a${edgeId}`,
      osmId: `way/${ways[0]?.id}`,
      kind,
      mappedName: prevailingName(pieces, lengthM),
      network: null,
      lengthM,
      difficulty: tagged.difficultyOf(ways.map(({ tags }) => tags)),
      widthM: widths.length === ways.length ? Math.min(...widths) : null,
      litTrackOnly: false,
      isAsphaltPath: false,
      lines,
      position,
      crossings: [...new Map(crossings.map((stop) => [stop.id, stop.position])).values()],
      wayIds: ways.map(({ id }) => id),
    },
  ];
}

function routeDraft({ id, tags, ways }: Relation, kind: Mode, extract: Extract): Draft[] {
  const members = ways
    .filter(({ role }) => COURSE_ROLES.includes(role))
    .flatMap(({ id: wayId, role }) => {
      const way = extract.ways.get(wayId);
      return way ? piecesOf(way, extract.nodes).map((piece) => ({ piece, role })) : [];
    });
  const course = followInOrder(members);
  const distinctWays = [...new Set(members.map(({ piece }) => piece.way))];
  const chains = course ? [course] : joinStraightOn(piecesOfAll(distinctWays, extract));
  const difficulty = tagged.difficultyOf([tags]);

  return draftOf(chains, kind, extract).map((draft) => ({
    ...draft,
    id: `${kind === "ski" ? "r" : "ar"}${id}`,
    osmId: `relation/${id}`,
    mappedName: tagged.nameOf(tags) ?? draft.mappedName,
    network: tags.network && !NETWORK_CODE.test(tags.network) ? tags.network : null,
    difficulty: difficulty === "unknown" ? draft.difficulty : difficulty,
  }));
}

const piecesOfAll = (ways: Way[], { nodes }: Extract) =>
  ways.flatMap((way) => piecesOf(way, nodes));

/** A stub is no trail of its own: it joins a network that it touches, or is left out. */
function absorbStubs(networks: Piece[][]): Piece[][] {
  const nodesOf = (pieces: Piece[]) => pieces.flatMap(({ stops }) => stops.map(({ id }) => id));
  const { stubs = [], kept = [] } = Object.groupBy(networks, (network) =>
    totalM(network) < MIN_LENGTH_M.looseSki ? "stubs" : "kept",
  );
  const networkAt = new Map(kept.flatMap((network) => nodesOf(network).map((id) => [id, network])));
  for (const stub of stubs) {
    nodesOf(stub)
      .map((id) => networkAt.get(id))
      .find(Boolean)
      ?.push(...stub);
  }
  return kept;
}

/** Route relations as drafts, and a way to ask for the ways that no such route has taken. */
function routesFirst(extract: Extract, kind: Mode, isRoute: (tags: Tags) => boolean) {
  const routes = extract.relations
    .filter(({ tags }) => tags.type === "route" && isRoute(tags))
    .flatMap((relation) => routeDraft(relation, kind, extract));
  const taken = new Set(routes.flatMap(({ wayIds }) => wayIds));
  const loose = [...extract.ways.values()].filter(({ id }) => !taken.has(id));
  const piecesWhere = (test: (tags: Tags) => boolean) =>
    piecesOfAll(
      loose.filter(({ tags }) => test(tags)),
      extract,
    );
  return { routes, piecesWhere };
}

function skiDrafts(extract: Extract): Draft[] {
  const { routes, piecesWhere } = routesFirst(extract, "ski", tagged.isNordic);
  const byNameAndNetwork = (pieces: Piece[]) =>
    absorbStubs(
      [
        ...Map.groupBy(pieces, ({ way }) => tagged.nameOf(way.tags)?.toLowerCase()).values(),
      ].flatMap(connectedNetworks),
    ).flatMap((network) => draftOf(joinStraightOn(network), "ski", extract));

  const lit = piecesWhere((tags) => tagged.isLitTrack(tags) && !tagged.isNordic(tags));
  return [
    ...routes,
    ...byNameAndNetwork(piecesWhere(tagged.isNordic)),
    ...byNameAndNetwork(lit).map((draft) => ({ ...draft, litTrackOnly: true })),
  ];
}

function rollerskiDrafts(extract: Extract): Draft[] {
  const { routes, piecesWhere } = routesFirst(extract, "rollerski", tagged.isRollerskiTrack);
  const linesOfAtLeast = (metres: number, pieces: Piece[]) =>
    joinStraightOn(pieces)
      .filter((chain) => totalM(chain) >= metres)
      .flatMap((chain) => draftOf([chain], "rollerski", extract));

  const paths = piecesWhere((tags) => tagged.isAsphaltPath(tags) && !tagged.isRollerskiTrack(tags));
  return [
    ...routes,
    ...linesOfAtLeast(MIN_LENGTH_M.rollerskiTrack, piecesWhere(tagged.isRollerskiTrack)),
    ...linesOfAtLeast(MIN_LENGTH_M.asphaltPath, paths).map((d) => ({ ...d, isAsphaltPath: true })),
  ];
}

export function findTrails(extract: Extract): Draft[] {
  // A way that the extract's edge cuts in two can found two trails.
  const byId = Map.groupBy([...skiDrafts(extract), ...rollerskiDrafts(extract)], ({ id }) => id);
  return [...byId.values()].flatMap((namesakes) =>
    namesakes.map((draft, index) => (index ? { ...draft, id: `${draft.id}-${index + 1}` } : draft)),
  );
}
