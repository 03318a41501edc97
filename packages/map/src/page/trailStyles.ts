import type { FeatureLike } from "ol/Feature";
import { Fill, RegularShape, Stroke, Style } from "ol/style";
import type { StyleFunction } from "ol/style/Style";
import { GROUND_COLOURS, TRAIL_CASING, TRAIL_LINES } from "../look";
import type { Scheme, TrailTone } from "../types";
import { dot, font, haloedText, zoomAt } from "./drawing";

export const toneOf = (feature: FeatureLike): TrailTone => feature.get("tone");

function perTone<Value>(make: (tone: TrailTone) => Value): (feature: FeatureLike) => Value {
  const made = new Map(Object.keys(TRAIL_LINES).map((tone) => [tone, make(tone as TrailTone)]));
  return (feature) => made.get(toneOf(feature))!;
}

/** Further out than this, full-width lines would run together. */
const FULL_WIDTH_ZOOM = 13;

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
  const [thin, full] = [scaled(0.65), scaled(1)];
  return (feature, resolution) => (zoomAt(resolution) < FULL_WIDTH_ZOOM ? thin : full)(feature);
}

/** Pins differ in shape and size as well as in colour. */
export function pinStyle(scheme: Scheme): StyleFunction {
  const rim = TRAIL_CASING[scheme].colour;
  return perTone((tone) => {
    const { colour, rank } = TRAIL_LINES[tone];
    const image =
      tone === "recent"
        ? new RegularShape({
            points: 4,
            radius: 9,
            fill: new Fill({ color: colour }),
            stroke: new Stroke({ color: rim, width: 2.5 }),
          })
        : dot(tone === "stale" ? 5.5 : 8, colour, rim, 2.5);
    return new Style({ image, zIndex: rank });
  });
}

export function nameStyle(scheme: Scheme): StyleFunction {
  const text = haloedText(scheme, GROUND_COLOURS[scheme].text, {
    font: font(600, 13),
    textBaseline: "top",
    offsetY: 12,
    padding: [3, 6, 3, 6],
  });
  const style = new Style({ text });
  return (feature) => {
    text.setText(feature.get("label"));
    return style;
  };
}
