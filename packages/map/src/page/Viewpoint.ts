import type { Bounds, Position } from "@ski/shared";
import { SWEDEN_BOUNDS } from "@ski/shared/basemap";
import type OlMap from "ol/Map";
import { toLonLat, transformExtent } from "ol/proj";
import type { Camera, Insets, MapView } from "../types";
import { project } from "./drawing";

const SWEDEN: MapView = { bounds: SWEDEN_BOUNDS, padding: 12 };
const DEFAULT_PADDING = 28;
/** Fitting a single point or a few steps stops here. */
const CLOSEST_FIT_ZOOM = 16;
/** Following that starts from further out than a town zooms in to the trail. */
const FOLLOW_ZOOM = { least: 12, usual: 15 };

/** Decides where the map looks: at the view asked for, at the user, or where the user took it. */
export class Viewpoint {
  /** Kept until the user moves the map, to be fitted again when the frame changes size. */
  private wanted: MapView | null = SWEDEN;
  private position: Position | null = null;
  private isFollowing = false;
  private hasReachedUser = false;

  constructor(
    private readonly map: OlMap,
    onFollowEnd: () => void,
  ) {
    map.on("change:size", () => this.aim());
    map.getViewport()!.addEventListener("wheel", () => (this.wanted = null));
    map.on("dblclick", () => void (this.wanted = null));
    map.on("pointerdrag", ({ activePointers }) => {
      this.wanted = null;
      const isPinch = (activePointers?.length ?? 1) > 1;
      if (!this.isFollowing || isPinch) return;
      this.isFollowing = false;
      onFollowEnd();
    });
  }

  setInsets({ top = 0, bottom = 0 }: Insets): void {
    this.map.getView().padding = [top, 0, bottom, 0];
  }

  setView(view: MapView | null): void {
    this.wanted = view ?? SWEDEN;
    this.hasReachedUser = false;
  }

  setPosition(position: Position | null): void {
    this.position = position;
  }

  setFollow(follow: boolean): void {
    this.isFollowing = follow;
    this.hasReachedUser = false;
  }

  aim(): void {
    if (!this.map.getSize()?.every((side) => side > 0)) return;
    if (this.wanted) this.show(this.wanted);
    if (this.isFollowing && this.position) this.centreOnUser(this.position);
  }

  camera(): Camera {
    const view = this.map.getView();
    const corner = (x: number, y: number) => this.map.getCoordinateFromPixel([x, y]);
    const [width = 0, height = 0] = this.map.getSize() ?? [];
    const extent = [...corner(0, height), ...corner(width, 0)];
    return {
      bounds: transformExtent(extent, "EPSG:3857", "EPSG:4326") as Bounds,
      center: toLonLat(view.getCenter()!) as Position,
      zoom: view.getZoom()!,
    };
  }

  private show(target: MapView): void {
    const view = this.map.getView();
    view.cancelAnimations();
    if ("bounds" in target) {
      view.fit(transformExtent(target.bounds, "EPSG:4326", "EPSG:3857"), {
        padding: Array(4).fill(target.padding ?? DEFAULT_PADDING),
        maxZoom: CLOSEST_FIT_ZOOM,
      });
    } else {
      view.setZoom(target.zoom);
      view.setCenter(project(target.center));
    }
  }

  private centreOnUser(position: Position): void {
    const view = this.map.getView();
    // Moving the centre would cut short the zoom that the user is making.
    if (this.hasReachedUser && (view.getInteracting() || view.getAnimating())) return;
    if (!this.hasReachedUser && view.getZoom()! < FOLLOW_ZOOM.least)
      view.setZoom(FOLLOW_ZOOM.usual);
    view.setCenter(project(position));
    this.hasReachedUser = true;
    this.wanted = null;
  }
}
