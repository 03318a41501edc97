import type { Position } from "@ski/shared";
import type { Coordinate } from "ol/coordinate";
import Feature from "ol/Feature";
import { Point } from "ol/geom";
import VectorLayer from "ol/layer/Vector";
import VectorSource from "ol/source/Vector";
import { Circle, Fill, RegularShape, Stroke, Style, Text } from "ol/style";
import type { MapParking } from "../types";
import { dot, font, level, project } from "./drawing";
import { hitsWithin, type Hit } from "./nearest";

const PARKING_FROM_ZOOM = 12;
const CROSSINGS_FROM_ZOOM = 12.5;

const white = new Fill({ color: "#ffffff" });

const PARKING_SIGN = new Style({
  image: new RegularShape({
    points: 4,
    radius: 15,
    angle: Math.PI / 4,
    fill: new Fill({ color: "#1d4ed8" }),
    stroke: new Stroke({ color: "#ffffff", width: 2 }),
  }),
  text: new Text({ text: "P", font: font(700, 15), fill: white, offsetY: 1 }),
});

const CROSSING_SIGN = new Style({
  image: new RegularShape({
    points: 3,
    radius: 9,
    fill: white,
    stroke: new Stroke({ color: "#dc2626", width: 3 }),
  }),
});

const POSITION_DOT = [
  new Style({ image: new Circle({ radius: 18, fill: new Fill({ color: "#2563eb33" }) }) }),
  new Style({ image: dot(8, "#2563eb", "#ffffff", 3) }),
];

const markAt = (position: Position) => new Feature(new Point(project(position)));

/** Parking, road crossings and the user's position, which look the same in both schemes. */
export class MarkLayers {
  private readonly parking = new VectorSource();
  private readonly crossings = new VectorSource();
  private readonly position = new VectorSource();

  readonly layers = [
    new VectorLayer({
      source: this.parking,
      style: PARKING_SIGN,
      declutter: "parking",
      minZoom: PARKING_FROM_ZOOM,
      zIndex: level("parking"),
    }),
    new VectorLayer({
      source: this.crossings,
      style: CROSSING_SIGN,
      declutter: "crossings",
      minZoom: CROSSINGS_FROM_ZOOM,
      zIndex: level("crossings"),
    }),
    new VectorLayer({
      source: this.position,
      style: POSITION_DOT,
      updateWhileAnimating: true,
      updateWhileInteracting: true,
      zIndex: level("position"),
    }),
  ];

  setParking(places: readonly MapParking[]): void {
    this.parking.clear(true);
    this.parking.addFeatures(
      places.map(({ id, location }) => {
        const mark = markAt(location.coordinates);
        mark.setId(id);
        return mark;
      }),
    );
  }

  setCrossings(crossings: readonly Position[]): void {
    this.crossings.clear(true);
    this.crossings.addFeatures(crossings.map(markAt));
  }

  setPosition(position: Position | null): void {
    this.position.clear(true);
    if (position) this.position.addFeature(markAt(position));
  }

  parkingHits(at: Coordinate, reach: number, zoom: number): Hit[] {
    return zoom > PARKING_FROM_ZOOM ? hitsWithin(this.parking, at, reach) : [];
  }
}
