import type { FeatureLike } from "ol/Feature";
import { Circle, Fill, RegularShape, Stroke, Style } from "ol/style";
import type { StyleFunction } from "ol/style/Style";
import { GROUND_COLOURS, TRAIL_CASING, TRAIL_LINES } from "../look";
import type { Scheme, TrailTone } from "../types";
import { font, haloedText, zoomAt } from "./drawing";

export const toneOf = (feature: FeatureLike): TrailTone => feature.get("tone");

function perTone<Value>(make: (tone: TrailTone) => Value): (feature: FeatureLike) => Value {
  const made = new Map(Object.keys(TRAIL_LINES).map((tone) => [tone, make(tone as TrailTone)]));
  return (feature) => made.get(toneOf(feature))!;
}

/** Lines are thinner further out, where full widths would run together. */
const WIDTH_STEPS = [
  { fromZoom: 15, scale: 1 },
  { fromZoom: 13, scale: 0.8 },
  { fromZoom: 0, scale: 0.65 },
];

export function lineStyle(scheme: Scheme): StyleFunction {
  const casing = TRAIL_CASING[scheme];
  const scaled = (scale: number) =>
    perTone((tone) => {
      const { colour, width, dash, rank } = TRAIL_LINES[tone];
      // Sharing a zIndex, each casing covers the trail before it, so that the dashes of loops in
      // one corridor do not add up to a solid line.
      return [
        new Stroke({ color: casing.colour, width: casing.width * scale }),
        new Stroke({
          color: colour,
          width: width * scale,
          lineDash: dash.map((length) => length * scale),
          lineCap: "butt",
        }),
      ].map((stroke) => new Style({ stroke, zIndex: rank }));
    });
  const steps = WIDTH_STEPS.map(({ fromZoom, scale }) => ({ fromZoom, style: scaled(scale) }));
  return (feature, resolution) =>
    steps.find(({ fromZoom }) => zoomAt(resolution) >= fromZoom)?.style(feature);
}

/** Further out than this, full-size pins would hide the country. */
const FULL_PIN_ZOOM = 7;

/** Pins differ in shape and size as well as in colour. */
export function pinStyle(scheme: Scheme): StyleFunction {
  const scaled = (scale: number) =>
    perTone((tone) => {
      const { colour, rank } = TRAIL_LINES[tone];
      const paint = {
        fill: new Fill({ color: colour }),
        stroke: new Stroke({ color: TRAIL_CASING[scheme].colour, width: 2.5 * scale }),
      };
      const image =
        tone === "recent"
          ? new RegularShape({ points: 4, radius: 9 * scale, ...paint })
          : new Circle({ radius: (tone === "stale" ? 6 : 8) * scale, ...paint });
      return new Style({ image, zIndex: rank });
    });
  const [small, full] = [scaled(0.65), scaled(1)];
  return (feature, resolution) => (zoomAt(resolution) < FULL_PIN_ZOOM ? small : full)(feature);
}

/** Breaks at spaces into lines of about 20 characters. */
const wrapped = (label: string) => label.replace(/(.{1,20}|\S+)(?:\s+|$)/g, "$1\n").trimEnd();

export function nameStyle(scheme: Scheme): StyleFunction {
  const placed = (textBaseline: CanvasTextBaseline, offsetY: number) =>
    new Style({
      text: haloedText(scheme, GROUND_COLOURS[scheme].text, {
        font: font(600, 13),
        padding: [3, 6, 3, 6],
        textBaseline,
        offsetY,
      }),
    });
  const [above, below] = [placed("bottom", -8), placed("top", 12)];
  return (feature) => {
    const style = feature.get("isAbove") ? above : below;
    style.getText()!.setText(wrapped(feature.get("label")));
    return style;
  };
}
