import { BASEMAP_LAYERS, type BasemapLayer, type RoadKind } from "@ski/shared/basemap";
import VectorTileLayer from "ol/layer/VectorTile";
import { Fill, Stroke, Style } from "ol/style";
import type { StyleFunction } from "ol/style/Style";
import { GROUND_COLOURS } from "../look";
import type { Scheme } from "../types";
import { font, haloedText, level, zoomAt } from "./drawing";
import { basemapSource } from "./tiles";

/** The coast can be out by hundreds of metres, so from here in it is just hinted at. */
const ROUGH_COAST_ZOOM = 12.5;

function groundStyle(scheme: Scheme): StyleFunction {
  const colours = GROUND_COLOURS[scheme];
  const area = (layer: BasemapLayer, color: string) =>
    new Style({ fill: new Fill({ color }), zIndex: BASEMAP_LAYERS.indexOf(layer) });
  /** Widens from `width` at town zoom to twice that at street zoom. */
  const line = (layer: BasemapLayer, color: string, width: number, lineDash?: number[]) => {
    const stroke = new Stroke({ color, lineDash, lineCap: lineDash ? "butt" : "round" });
    const style = new Style({ stroke, zIndex: BASEMAP_LAYERS.indexOf(layer) });
    return (zoom: number) => {
      stroke.setWidth(width * Math.min(2.5, Math.max(0.6, 1 + (zoom - 12) / 4)));
      return style;
    };
  };

  const sea = area("sea", colours.water);
  const roughSea = area("sea", colours.roughWater);
  const home = area("land", colours.ground);
  const abroad = area("land", colours.abroad);
  const forest = area("forest", colours.forest);
  const water = area("water", colours.water);
  const stream = line("stream", colours.water, 1.2);
  const roads: Record<RoadKind, (zoom: number) => Style> = {
    major: line("road", colours.majorRoad, 2.2),
    minor: line("road", colours.minorRoad, 1.3),
    path: line("road", colours.path, 0.6, [4, 3]),
    rail: line("road", colours.path, 0.9, [10, 4]),
  };

  return (feature, resolution) => {
    switch (feature.get("layer") as BasemapLayer) {
      case "sea":
        return zoomAt(resolution) < ROUGH_COAST_ZOOM ? sea : roughSea;
      case "land":
        return feature.get("abroad") ? abroad : home;
      case "forest":
        return forest;
      case "water":
        return water;
      case "stream":
        return stream(zoomAt(resolution));
      case "road":
        return roads[feature.get("kind") as RoadKind](zoomAt(resolution));
      case "place":
        return undefined;
    }
  };
}

function placeStyle(scheme: Scheme): StyleFunction {
  const named = (weight: number, size: number) =>
    new Style({
      text: haloedText(scheme, GROUND_COLOURS[scheme].placeName, {
        font: font(weight, size),
        padding: [8, 10, 8, 10],
        // Clear of the pins of the town's own trails.
        offsetY: -14,
      }),
      zIndex: size,
    });
  const [city, town, village] = [named(600, 14), named(500, 13), named(400, 12)];
  return (feature) => {
    if (feature.get("layer") !== "place") return undefined;
    const population: number = feature.get("population");
    const style = population >= 50_000 ? city : population >= 5_000 ? town : village;
    style.getText()!.setText(feature.get("name"));
    return style;
  };
}

export class BasemapLayers {
  private readonly ground = new VectorTileLayer({ source: basemapSource, zIndex: level("ground") });
  private readonly names = new VectorTileLayer({
    source: basemapSource,
    renderMode: "vector",
    declutter: true,
    renderOrder: (a, b) => (b.get("population") ?? 0) - (a.get("population") ?? 0),
    zIndex: level("placeNames"),
  });
  readonly layers = [this.ground, this.names];

  paint(scheme: Scheme): void {
    this.ground.setStyle(groundStyle(scheme));
    this.names.setStyle(placeStyle(scheme));
    document.body.style.background = GROUND_COLOURS[scheme].ground;
  }
}
