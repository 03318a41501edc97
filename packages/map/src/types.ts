import type { Bounds, LineGeometry, Point, Position } from "@ski/shared";

export type Scheme = "light" | "dark";

/** Groomed under 24 h ago, 24-72 h ago, earlier or at an unknown time; or an asphalt route. */
export type TrailTone = "fresh" | "recent" | "stale" | "rollerski";

export interface MapTrail {
  id: string;
  label: string;
  /** Null draws a pin at `location`. */
  geometry: LineGeometry | null;
  location: Point;
  tone: TrailTone;
}

export interface MapParking {
  id: string;
  location: Point;
}

/** `padding` is in points. Zoom 4 shows Sweden, 11 a town and 15 a trail. */
export type MapView = { bounds: Bounds; padding?: number } | { center: Position; zoom: number };

/** What the map shows. `bounds` is the whole frame; `center` is the middle of what insets leave. */
export interface Camera {
  bounds: Bounds;
  center: Position;
  zoom: number;
}

/** Points at the map's edges that the screen covers with its own controls. */
export interface Insets {
  top?: number;
  bottom?: number;
}

/** Reads a byte range of the PMTiles archive; the range may run past its end. */
export type ReadTiles = (offset: number, length: number) => Promise<Uint8Array>;
