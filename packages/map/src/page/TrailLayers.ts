import { squaredDistance, type Coordinate } from "ol/coordinate";
import Feature, { type FeatureLike } from "ol/Feature";
import { MultiLineString, Point, type Geometry } from "ol/geom";
import VectorLayer from "ol/layer/Vector";
import VectorImageLayer from "ol/layer/VectorImage";
import Cluster from "ol/source/Cluster";
import VectorSource from "ol/source/Vector";
import { TRAIL_LINES } from "../look";
import type { MapTrail, Scheme } from "../types";
import { level, PICTURE_RATIO, project } from "./drawing";
import { hitsWithin, type Hit } from "./nearest";
import { lineStyle, nameStyle, pinStyle, toneOf } from "./trailStyles";

/** Further out than this a loop is a speck, and every trail is a pin. */
const LINES_FROM_ZOOM = 10.5;
const NAMES_FROM_ZOOM = 12;
const PIN_SPACING_PX = 18;

const rankOf = (feature: Feature) => TRAIL_LINES[toneOf(feature)].rank;

const isLineless = (pin: FeatureLike): boolean => pin.get("isLineless");

/** Of pins that would overlap, shows only the best groomed. */
function pinLayer(
  source: VectorSource<Feature<Point>>,
  isShown: (pin: Feature) => boolean,
  zooms: { minZoom: number } | { maxZoom: number },
) {
  const spaced = new Cluster({
    source,
    distance: PIN_SPACING_PX,
    geometryFunction: (pin) => (isShown(pin) ? pin.getGeometry()! : null),
    createCluster: (_, pins) => pins.reduce((a, b) => (rankOf(b) > rankOf(a) ? b : a)),
  });
  return new VectorLayer({ source: spaced, zIndex: level("trailPins"), ...zooms });
}

const nameLayer = (source: VectorSource) =>
  new VectorLayer({
    source,
    declutter: true,
    minZoom: NAMES_FROM_ZOOM,
    zIndex: level("trailNames"),
  });

export class TrailLayers {
  private readonly lines = new VectorSource();
  private readonly lineNames = new VectorSource();
  private readonly pins = new VectorSource<Feature<Point>>();

  private readonly lineLayer = new VectorImageLayer({
    source: this.lines,
    visible: false,
    imageRatio: PICTURE_RATIO,
    minZoom: LINES_FROM_ZOOM,
    zIndex: level("trailLines"),
  });
  private readonly pinLayers = [
    pinLayer(this.pins, () => true, { maxZoom: LINES_FROM_ZOOM }),
    pinLayer(this.pins, isLineless, { minZoom: LINES_FROM_ZOOM }),
  ];
  private readonly lineNameLayer = nameLayer(this.lineNames);
  private readonly pinNameLayer = nameLayer(this.pins);
  readonly layers = [this.lineLayer, ...this.pinLayers, this.lineNameLayer, this.pinNameLayer];

  paint(scheme: Scheme): void {
    const named = nameStyle(scheme);
    this.lineLayer.setStyle(lineStyle(scheme));
    for (const layer of this.pinLayers) layer.setStyle(pinStyle(scheme));
    this.lineNameLayer.setStyle(named);
    this.pinNameLayer.setStyle((pin, resolution) =>
      isLineless(pin) ? named(pin, resolution) : [],
    );
  }

  update(put: MapTrail[], remove: string[]): void {
    const stale = [...remove, ...put.map((trail) => trail.id)];
    const lines = put.flatMap(lineOf);
    replace(this.lines, stale, lines);
    // Even an empty picture would be redrawn with every fix that the map follows.
    this.lineLayer.setVisible(!this.lines.isEmpty());
    replace(this.lineNames, stale, lines.map(nameOf));
    replace(this.pins, stale, put.map(pinOf));
  }

  hits(at: Coordinate, reach: number, zoom: number): Hit[] {
    const pins = hitsWithin(this.pins, at, reach);
    if (zoom <= LINES_FROM_ZOOM) return pins;
    const lineless = pins.filter(({ id }) => !this.lines.getFeatureById(id));
    return [...hitsWithin(this.lines, at, reach), ...lineless];
  }
}

function replace(source: VectorSource, ids: string[], features: Feature[]): void {
  source.removeFeatures(ids.flatMap((id) => source.getFeatureById(id) ?? []));
  source.addFeatures(features);
}

function featureOf<Shape extends Geometry>(trail: MapTrail, geometry: Shape) {
  const { id, tone, label } = trail;
  const feature = new Feature<Shape>(geometry);
  feature.setProperties({ tone, label, isLineless: !trail.geometry }, true);
  feature.setId(id);
  return feature;
}

const pinOf = (trail: MapTrail) => featureOf(trail, new Point(project(trail.location.coordinates)));

function lineOf(trail: MapTrail): Feature<MultiLineString>[] {
  const { geometry } = trail;
  if (!geometry) return [];
  const parts = geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
  return [featureOf(trail, new MultiLineString(parts.map((part) => part.map(project))))];
}

/** Loops share their start, so each is named where it lies furthest from both its ends. */
function nameOf(line: Feature<MultiLineString>): Feature {
  const points = line.getGeometry()!.getCoordinates().flat();
  const [first, last] = [points[0]!, points[points.length - 1]!];
  const remoteness = (point: Coordinate) =>
    Math.min(squaredDistance(point, first), squaredDistance(point, last));
  const anchor = points.reduce((a, b) => (remoteness(b) > remoteness(a) ? b : a));
  const name = new Feature({
    geometry: new Point(anchor),
    label: line.get("label"),
    isAbove: anchor[1]! > first[1]!,
  });
  name.setId(line.getId());
  return name;
}
