import type { Position } from "@ski/shared";
import Feature from "ol/Feature";
import { LineString, Point } from "ol/geom";
import VectorLayer from "ol/layer/Vector";
import VectorImageLayer from "ol/layer/VectorImage";
import VectorSource from "ol/source/Vector";
import { Fill, RegularShape, Stroke, Style } from "ol/style";
import type { Options as StrokeOptions } from "ol/style/Stroke";
import { GROUND_COLOURS, TRACE_COLOURS, TRACE_WIDTHS } from "../look";
import type { Scheme } from "../types";
import { dot, level, PICTURE_RATIO, project } from "./drawing";
import { LiveTrace } from "./LiveTrace";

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

function setLines(layer: VectorImageLayer, segments: readonly Position[][]): void {
  const lines = segments
    .filter(({ length }) => length > 1)
    .map((segment) => new Feature(new LineString(segment.map(project))));
  layer.setSource(new VectorSource({ features: lines }));
  layer.setVisible(lines.length > 0);
}

function endMark(position: Position, style: Style): Feature {
  const mark = new Feature(new Point(project(position)));
  mark.setStyle(style);
  return mark;
}

const pictureLayer = (zIndex: number) =>
  new VectorImageLayer({ zIndex, imageRatio: PICTURE_RATIO });

/** A finished session's trace, the part of it that is hidden from others, and the live trace. */
export class TraceLayers {
  private readonly hidden = pictureLayer(level("hiddenTrace"));
  private readonly finished = pictureLayer(level("trace"));
  private readonly live = new LiveTrace();
  private readonly ends = new VectorSource();
  private readonly liveStart = new VectorSource();

  readonly layers = [
    this.hidden,
    this.finished,
    this.live.layer,
    new VectorLayer({ source: this.ends, zIndex: level("traceEnds") }),
    new VectorLayer({ source: this.liveStart, zIndex: level("traceEnds") }),
  ];

  paint(scheme: Scheme): void {
    const { trace, hiddenTrace } = TRACE_COLOURS[scheme];
    const line = (options: StrokeOptions, zIndex = 0) =>
      new Style({ stroke: new Stroke(options), zIndex });
    this.hidden.setStyle(line({ color: hiddenTrace, width: 3, lineDash: [1, 6] }));
    this.finished.setStyle([
      line({ color: GROUND_COLOURS[scheme].halo, width: TRACE_WIDTHS.casing }),
      line({ color: trace, width: TRACE_WIDTHS.line }, 1),
    ]);
    this.live.paint(scheme);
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
    if (points[0] && this.live.isEmpty) this.liveStart.addFeature(endMark(points[0], START));
    this.live.extend(points.map(project), startsSegment);
  }

  resetLive(segments: readonly Position[][]): void {
    this.live.clear();
    this.liveStart.clear();
    for (const segment of segments) this.extendLive(segment, true);
  }
}
