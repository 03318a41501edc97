import type { CatalogueTrail, Position } from "@ski/shared";

export interface Whereabouts {
  county: string;
  municipality?: string;
}

/** A trail before it has a facility and a name of its own. */
export interface Draft extends Pick<
  CatalogueTrail,
  "id" | "osmId" | "kind" | "lengthM" | "difficulty" | "widthM" | "litTrackOnly"
> {
  mappedName: string | null;
  /** The name of the trail network that the map puts it in. */
  network: string | null;
  /** An everyday cycle path, rather than something built for skiers. */
  isAsphaltPath: boolean;
  /** Empty for a pin. */
  lines: Position[][];
  /** The trailhead. */
  position: Position;
  crossings: Position[];
  wayIds: number[];
}

export type PlacedDraft = Draft & Whereabouts;

export interface Settlement extends Whereabouts {
  name: string;
  position: Position;
  population: number;
}

/** A car park or a ski site. */
export interface Spot {
  id: string;
  name: string | null;
  position: Position;
}
