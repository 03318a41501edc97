import type { Position } from "@ski/shared";
import type { Coordinate } from "ol/coordinate";
import Feature from "ol/Feature";
import { LineString, Point } from "ol/geom";
import VectorLayer from "ol/layer/Vector";
import VectorImageLayer from "ol/layer/VectorImage";
import VectorSource from "ol/source/Vector";
import { Fill, RegularShape, Stroke, Style } from "ol/style";
import { GROUND_COLOURS, TRACE_COLOURS } from "../look";
import type { Scheme } from "../types";
import { dot, level, PICTURE_RATIO, project } from "./drawing";

/** A fix redraws at most this many points; older ones lie still in a kept picture. */
const TAIL_POINTS = 240;

const START = new Style({ image: dot(8, "#15803d", "#ffffff", 3) });
const FINISH = new Style({
  image: new RegularShape({
    points: 4,
    radius: 7.5,
    angle: Math.PI / 4,
    fill: new Fill({ color: "#0f172a" }),
    stroke: new Stroke({ color: "#ffffff", width: 2.5 }),
  }),
  zIndex: 1,
});

const lineFeature = (points: Coordinate[]) => new Feature(new LineString(points));

function setLines(source: VectorSource, segments: readonly Position[][]): void {
  source.clear(true);
  source.addFeatures(
    segments.filter(({ length }) => length > 1).map((part) => lineFeature(part.map(project))),
  );
}

function endMark(position: Position, style: Style): Feature {
  const mark = new Feature(new Point(project(position)));
  mark.setStyle(style);
  return mark;
}

const pictureLayer = (source: VectorSource, zIndex: number) =>
  new VectorImageLayer({ source, zIndex, imageRatio: PICTURE_RATIO });

/** A finished session's trace, the part of it that is hidden from others, and the live trace. */
export class TraceLayers {
  private readonly hidden = new VectorSource();
  private readonly finished = new VectorSource();
  private readonly ends = new VectorSource();
  private readonly settled = new VectorSource();
  private readonly liveStart = new VectorSource();
  private readonly tail = new VectorSource();
  private tailPoints: Coordinate[] = [];

  private readonly hiddenLayer = pictureLayer(this.hidden, level("hiddenTrace"));
  private readonly traceLayers = [
    pictureLayer(this.finished, level("trace")),
    pictureLayer(this.settled, level("trace")),
    new VectorLayer({ source: this.tail, zIndex: level("trace") }),
  ];
  readonly layers = [
    this.hiddenLayer,
    ...this.traceLayers,
    new VectorLayer({ source: this.ends, zIndex: level("traceEnds") }),
    new VectorLayer({ source: this.liveStart, zIndex: level("traceEnds") }),
  ];

  paint(scheme: Scheme): void {
    const { trace, hiddenTrace } = TRACE_COLOURS[scheme];
    this.hiddenLayer.setStyle(
      new Style({ stroke: new Stroke({ color: hiddenTrace, width: 3, lineDash: [1, 6] }) }),
    );
    // Butt ends keep the casing of one piece from cutting into the piece before it.
    const casing = new Stroke({ color: GROUND_COLOURS[scheme].halo, width: 7, lineCap: "butt" });
    const cased = [
      new Style({ stroke: casing }),
      new Style({ stroke: new Stroke({ color: trace, width: 4 }), zIndex: 1 }),
    ];
    for (const layer of this.traceLayers) layer.setStyle(cased);
  }

  setHidden(segments: readonly Position[][]): void {
    setLines(this.hidden, segments);
  }

  setFinished(segments: readonly Position[][]): void {
    setLines(this.finished, segments);
    const points = segments.flat();
    const [first, last] = [points[0], points[points.length - 1]];
    this.ends.clear(true);
    if (first && last) this.ends.addFeatures([endMark(first, START), endMark(last, FINISH)]);
  }

  extendLive(points: readonly Position[], startsSegment: boolean): void {
    if (points[0] && this.liveStart.isEmpty()) this.liveStart.addFeature(endMark(points[0], START));
    if (startsSegment) this.settleTail([]);
    for (const point of points) {
      const coordinate = project(point);
      if (this.tailPoints.push(coordinate) >= TAIL_POINTS) this.settleTail([coordinate]);
    }
    this.tail.clear();
    if (this.tailPoints.length > 1) this.tail.addFeature(lineFeature(this.tailPoints));
  }

  resetLive(segments: readonly Position[][]): void {
    for (const source of [this.settled, this.tail, this.liveStart]) source.clear();
    this.tailPoints = [];
    for (const segment of segments) this.extendLive(segment, true);
  }

  private settleTail(nextTail: Coordinate[]): void {
    if (this.tailPoints.length > 1) this.settled.addFeature(lineFeature(this.tailPoints));
    this.tailPoints = nextTail;
  }
}
