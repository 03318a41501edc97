import type { Coordinate } from "ol/coordinate";
import { defaults as defaultInteractions } from "ol/interaction/defaults";
import OlMap from "ol/Map";
import View from "ol/View";
import type { Instruction, Scene } from "../messages";
import { BasemapLayers } from "./BasemapLayers";
import { PIXEL_RATIO } from "./drawing";
import { listenToHost, tellHost } from "./host";
import { MarkLayers } from "./MarkLayers";
import { nearestFirst } from "./nearest";
import { ScaleBar } from "./ScaleBar";
import { TraceLayers } from "./TraceLayers";
import { TrailLayers } from "./TrailLayers";
import { Viewpoint } from "./Viewpoint";

/** A gloved fingertip: a target 56 points wide, and a press that may slide a little. */
const FINGER_REACH_PX = 28;
const FINGER_SLIDE_PX = 8;
/** A press on the sign itself means the parking, even where a trail runs under it. */
const PARKING_SIGN_PX = 14;

const basemap = new BasemapLayers();
const trails = new TrailLayers();
const traces = new TraceLayers();
const marks = new MarkLayers();
const scaleBar = new ScaleBar();

const map = new OlMap({
  controls: [scaleBar],
  interactions: defaultInteractions({ altShiftDragRotate: false, pinchRotate: false }),
  layers: [basemap, trails, traces, marks].flatMap((part) => [...part.layers]),
  moveTolerance: FINGER_SLIDE_PX,
  pixelRatio: PIXEL_RATIO,
  view: new View({ center: [0, 0], zoom: 2, minZoom: 2, maxZoom: 18, enableRotation: false }),
});
const viewpoint = new Viewpoint(map, () => tellHost({ type: "followEnded" }));

function changeScene(changes: Partial<Scene>): void {
  const { scheme, insets, parking, crossings, trace, hiddenTrace, position, view, follow } =
    changes;
  if (scheme) for (const part of [basemap, trails, traces, scaleBar]) part.paint(scheme);
  if (parking) marks.setParking(parking);
  if (crossings) marks.setCrossings(crossings);
  if (trace) traces.setFinished(trace);
  if (hiddenTrace) traces.setHidden(hiddenTrace);
  if (insets) for (const part of [viewpoint, scaleBar]) part.setInsets(insets);
  if (view !== undefined) viewpoint.setView(view);
  if (follow !== undefined) viewpoint.setFollow(follow);
  if (position !== undefined) {
    marks.setPosition(position);
    viewpoint.setPosition(position);
  }
  // Nothing is drawn before the first scene, so no wrong place or colour flashes by.
  if (!map.getTarget()) map.setTarget("map");
  viewpoint.aim();
}

function obey(instruction: Instruction): void {
  switch (instruction.type) {
    case "scene":
      return changeScene(instruction.changes);
    case "trails":
      return trails.update(instruction.put, instruction.remove);
    case "extendTrace":
      return traces.extendLive(instruction.points, instruction.startsSegment);
    case "resetTrace":
      return traces.resetLive(instruction.segments);
  }
}

function press(at: Coordinate): void {
  const view = map.getView();
  const [resolution, zoom] = [view.getResolution()!, view.getZoom()!];
  const reach = FINGER_REACH_PX * resolution;
  const trailHits = nearestFirst(trails.hits(at, reach, zoom));
  const [parking] = nearestFirst(marks.parkingHits(at, reach, zoom));
  const parkingWinsWithin = Math.max(trailHits[0]?.distance ?? reach, PARKING_SIGN_PX * resolution);
  if (parking && parking.distance <= parkingWinsWithin) {
    tellHost({ type: "parkingPressed", id: parking.id });
  } else if (trailHits.length > 0) {
    tellHost({ type: "trailPressed", ids: trailHits.map((hit) => hit.id) });
  }
}

map.on("singleclick", (event) => press(event.coordinate));
map.on("moveend", () => tellHost({ type: "moved", camera: viewpoint.camera() }));

let obeyed = 0;
let frames = 0;
map.on("postrender", () => void frames++);
map.on("rendercomplete", () => {
  const view = map.getView();
  if (view.getAnimating() || view.getInteracting()) return;
  // This also fires when the last tile has loaded but waits for the next frame to be drawn.
  const then = { frames, obeyed, camera: viewpoint.camera() };
  requestAnimationFrame(() => {
    if (frames !== then.frames || obeyed !== then.obeyed) return;
    tellHost({ type: "drawn", camera: then.camera, obeyed });
  });
});

listenToHost((instruction) => {
  obey(instruction);
  obeyed++;
  map.render();
});
