import type { Camera, MapView } from "@ski/map";
import type { Bounds, Position } from "@ski/shared";
import { boundsAround, boundsOf } from "@ski/shared/track";
import type { ListedTrail } from "./countyFile";

/** A little further out than the map starts to draw lines, so that they are there by then. */
const LINES_FROM_ZOOM = 10;
/** The area is rounded outwards to this, so that most pans read nothing. */
const GRID_DEGREES = 0.25;
/** Kept in view around a place. Pins get more, or they would be shown against blank ground. */
const SURROUNDINGS_M = { lines: 300, pins: 1500 };

/** The area whose lines the map needs, or null when it is so far out that pins will do. */
export function areaToDraw(camera: Camera | null): Bounds | null {
  if (!camera || camera.zoom < LINES_FROM_ZOOM) return null;
  const [west, south, east, north] = camera.bounds;
  const down = (degrees: number) => Math.floor(degrees / GRID_DEGREES - 0.5) * GRID_DEGREES;
  const up = (degrees: number) => Math.ceil(degrees / GRID_DEGREES + 0.5) * GRID_DEGREES;
  return [down(west), down(south), up(east), up(north)];
}

/** A view of a place and its trails. */
export function viewOf(place: Position, trails: ListedTrail[] = []): MapView {
  const aroundM = SURROUNDINGS_M[trails.some(({ hasLine }) => hasLine) ? "lines" : "pins"];
  const boxes = [boundsAround(place, aroundM), ...trails.map(({ bounds }) => bounds)];
  const corners = boxes.flatMap(([west, south, east, north]): Position[] => [
    [west, south],
    [east, north],
  ]);
  return { bounds: boundsOf(corners), padding: 28 };
}
