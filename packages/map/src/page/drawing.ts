import type { Position } from "@ski/shared";
import type { Coordinate } from "ol/coordinate";
import { fromLonLat } from "ol/proj";
import { HALF_SIZE } from "ol/proj/epsg3857";
import { Circle, Fill, Stroke, Text } from "ol/style";
import type { Options as TextOptions } from "ol/style/Text";
import { GROUND_COLOURS } from "../look";
import type { Scheme } from "../types";

/** Bottom to top. */
const STACK = [
  "ground",
  "trailLines",
  "crossings",
  "hiddenTrace",
  "trace",
  "parking",
  "trailPins",
  "placeNames",
  "trailNames",
  "traceEnds",
  "position",
] as const;
export const level = (name: (typeof STACK)[number]): number => STACK.indexOf(name);

export const project = (position: Position): Coordinate => fromLonLat(position);

/** Map units a pixel at zoom 0. */
const WORLD_RESOLUTION = (2 * HALF_SIZE) / 256;
export const zoomAt = (resolution: number): number => Math.log2(WORLD_RESOLUTION / resolution);

/** A third device pixel more than doubles the drawing, and shows no more. */
export const PIXEL_RATIO = window.devicePixelRatio > 1 ? 2 : 1;

/** Pictures that layers keep are this much wider than the screen, so that a pan only moves them. */
export const PICTURE_RATIO = 1.6;

export const font = (weight: number, size: number): string => `${weight} ${size}px sans-serif`;

export const dot = (radius: number, colour: string, rim: string, rimWidth: number): Circle =>
  new Circle({
    radius,
    fill: new Fill({ color: colour }),
    stroke: new Stroke({ color: rim, width: rimWidth }),
  });

export const haloedText = (scheme: Scheme, colour: string, options: TextOptions): Text =>
  new Text({
    fill: new Fill({ color: colour }),
    stroke: new Stroke({ color: GROUND_COLOURS[scheme].halo, width: 3.5 }),
    ...options,
  });
