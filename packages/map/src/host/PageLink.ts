import type { Position } from "@ski/shared";
import { fromUint8Array } from "js-base64";
import type { HostMessage, PageMessage, Scene } from "../messages";
import type { Camera, MapTrail, MapView, ReadTiles } from "../types";

export interface PageHandlers {
  readTiles: ReadTiles;
  /** Every trail under the finger, nearest first. */
  onTrailPress?: (ids: string[]) => void;
  onParkingPress?: (id: string) => void;
  /** The user panned away while `follow` was on. Turn it off, and on again to resume. */
  onFollowEnd?: () => void;
  onViewChange?: (camera: Camera) => void;
  /** The map came to rest with everything on screen. */
  onDrawn?: () => void;
}

/** Screens build props inline, so equal values must count as unchanged. */
const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

const isSameTrail = (a: MapTrail, b: MapTrail) =>
  a.tone === b.tone &&
  a.label === b.label &&
  isSame(a.location, b.location) &&
  isSame(a.geometry, b.geometry);

/** Holds what the page should show: sends it changes, and everything whenever it (re)starts. */
export class PageLink {
  private isReady = false;
  private starts = 0;
  private instructed = 0;
  private scene: Partial<Scene> = {};
  private trails = new Map<string, MapTrail>();
  private liveTrace: Position[][] = [];
  /** Where a restarted page should look: the last view asked for, or where the user went since. */
  private lastView: MapView | null = null;
  private post: (text: string) => void = () => {};

  connect(post: (text: string) => void): void {
    this.post = post;
  }

  pageDied(): void {
    this.isReady = false;
  }

  setScene(scene: Scene): void {
    const changed = Object.entries(scene).filter(
      ([key, value]) => !isSame(value, this.scene[key as keyof Scene]),
    );
    this.scene = scene;
    if (changed.length > 0) this.change(Object.fromEntries(changed));
  }

  moveTo(view: MapView): void {
    this.change({ view });
  }

  setTrails(trails: readonly MapTrail[]): void {
    const before = this.trails;
    this.trails = new Map(trails.map((trail) => [trail.id, trail]));
    const put = [...this.trails.values()].filter((trail) => {
      const old = before.get(trail.id);
      return !old || !isSameTrail(old, trail);
    });
    const remove = [...before.keys()].filter((id) => !this.trails.has(id));
    if (put.length + remove.length > 0) this.send({ type: "trails", put, remove });
  }

  extendTrace(points: readonly Position[], startsSegment: boolean): void {
    if (startsSegment || this.liveTrace.length === 0) this.liveTrace.push([]);
    const segment = this.liveTrace[this.liveTrace.length - 1]!;
    for (const point of points) segment.push(point);
    this.send({ type: "extendTrace", points, startsSegment });
  }

  resetTrace(segments: readonly Position[][]): void {
    this.liveTrace = segments.map((segment) => [...segment]);
    this.send({ type: "resetTrace", segments });
  }

  receive(text: string, handlers: PageHandlers): void {
    const message: PageMessage = JSON.parse(text);
    switch (message.type) {
      case "ready":
        return this.sendEverything();
      case "readBytes":
        return void this.sendBytes(message, handlers.readTiles);
      case "trailPressed":
        return handlers.onTrailPress?.(message.ids);
      case "parkingPressed":
        return handlers.onParkingPress?.(message.id);
      case "followEnded":
        return handlers.onFollowEnd?.();
      case "moved":
        this.lastView = { center: message.camera.center, zoom: message.camera.zoom };
        return handlers.onViewChange?.(message.camera);
      case "drawn":
        return message.obeyed >= this.instructed ? handlers.onDrawn?.() : undefined;
    }
  }

  private change(changes: Partial<Scene>): void {
    if (changes.view !== undefined) this.lastView = changes.view;
    this.send({ type: "scene", changes });
  }

  private sendEverything(): void {
    this.isReady = true;
    this.starts++;
    this.instructed = 0;
    this.send({ type: "scene", changes: { ...this.scene, view: this.lastView } });
    this.send({ type: "trails", put: [...this.trails.values()], remove: [] });
    this.send({ type: "resetTrace", segments: this.liveTrace });
  }

  private async sendBytes(
    { id, offset, length }: Extract<PageMessage, { type: "readBytes" }>,
    readTiles: ReadTiles,
  ): Promise<void> {
    const askedIn = this.starts;
    const base64 = await readTiles(offset, length).then(fromUint8Array, () => null);
    // A restarted page numbers its reads from the beginning, and would take this for its own.
    if (askedIn === this.starts) this.send({ type: "bytes", id, base64 });
  }

  private send(message: HostMessage): void {
    if (!this.isReady) return;
    if (message.type !== "bytes") this.instructed++;
    this.post(JSON.stringify(message));
  }
}
