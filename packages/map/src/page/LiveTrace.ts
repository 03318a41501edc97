import type { Coordinate } from "ol/coordinate";
import { boundingExtent, buffer, extendCoordinate, intersects, type Extent } from "ol/extent";
import TileLayer from "ol/layer/Tile";
import ImageTileSource from "ol/source/ImageTile";
import { createXYZ } from "ol/tilegrid";
import { GROUND_COLOURS, TRACE_COLOURS, TRACE_WIDTHS } from "../look";
import type { Scheme } from "../types";
import { level, PIXEL_RATIO } from "./drawing";

const TILE_PX = 256;
/** The trace is kept in pieces, so that a new tile can skip those that miss it. */
const PIECE_POINTS = 128;

const tileGrid = createXYZ({ tileSize: TILE_PX });

interface Piece {
  points: Coordinate[];
  extent: Extent;
}

interface Sheet {
  /** Weak, because the layer decides how long a tile is kept. */
  canvas: WeakRef<HTMLCanvasElement>;
  extent: Extent;
  resolution: number;
}

const pieceOf = (points: Coordinate[]): Piece => ({ points, extent: boundingExtent(points) });

/**
 * A growing line, painted on tiles that are kept. A fix adds one stroke to the tiles under it, and
 * a frame only copies tiles, so neither costs more after ten hours of laps. A vector layer would
 * redraw every lap in view each time that the map follows the skier.
 */
export class LiveTrace {
  private pieces: Piece[] = [];
  private readonly sheets = new Set<Sheet>();
  private scheme: Scheme = "light";

  readonly layer = new TileLayer({ zIndex: level("trace"), cacheSize: 48 });

  get isEmpty(): boolean {
    return this.pieces.length === 0;
  }

  paint(scheme: Scheme): void {
    this.scheme = scheme;
    this.startSheetsAfresh();
  }

  clear(): void {
    this.pieces = [];
    this.startSheetsAfresh();
  }

  extend(points: Coordinate[], startsSegment: boolean): void {
    const wasEmpty = this.isEmpty;
    if (startsSegment && !wasEmpty) this.pieces.push(pieceOf([]));
    const lastPoint = this.pieces[this.pieces.length - 1]?.points.slice(-1) ?? [];
    for (const point of points) this.keep(point);
    if (wasEmpty) return this.startSheetsAfresh();
    const added = [pieceOf([...lastPoint, ...points])];
    for (const sheet of this.sheets) this.stroke(sheet, added);
    this.layer.changed();
  }

  private keep(point: Coordinate): void {
    let piece = this.pieces[this.pieces.length - 1];
    if (!piece || piece.points.length >= PIECE_POINTS) {
      piece = pieceOf(piece?.points.slice(-1) ?? []);
      this.pieces.push(piece);
    }
    piece.points.push(point);
    extendCoordinate(piece.extent, point);
  }

  private startSheetsAfresh(): void {
    this.sheets.clear();
    const loader = (z: number, x: number, y: number) => this.newSheet(z, x, y);
    const options = { tileGrid, tileSize: TILE_PX * PIXEL_RATIO, transition: 0, wrapX: false };
    this.layer.setSource(this.isEmpty ? null : new ImageTileSource({ ...options, loader }));
  }

  private newSheet(z: number, x: number, y: number): HTMLCanvasElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_PX * PIXEL_RATIO;
    const sheet = {
      canvas: new WeakRef(canvas),
      extent: tileGrid.getTileCoordExtent([z, x, y]),
      resolution: tileGrid.getResolution(z),
    };
    this.sheets.add(sheet);
    this.stroke(sheet, this.pieces);
    return canvas;
  }

  private stroke(sheet: Sheet, pieces: Piece[]): void {
    const canvas = sheet.canvas.deref();
    if (!canvas) return void this.sheets.delete(sheet);
    const { extent, resolution } = sheet;
    const reach = buffer(extent, TRACE_WIDTHS.casing * resolution);
    const [left = 0, , , top = 0] = extent;

    for (const { points } of pieces.filter((piece) => intersects(reach, piece.extent))) {
      const path = new Path2D();
      for (const [x = 0, y = 0] of points) {
        path.lineTo((x - left) / resolution, (top - y) / resolution);
      }
      const pen = canvas.getContext("2d")!;
      pen.setTransform(canvas.width / TILE_PX, 0, 0, canvas.width / TILE_PX, 0, 0);
      pen.lineCap = pen.lineJoin = "round";
      // The casing goes under all that is there, so that it never cuts an earlier lap.
      for (const [order, colour, width] of [
        ["source-over", TRACE_COLOURS[this.scheme].trace, TRACE_WIDTHS.line],
        ["destination-over", GROUND_COLOURS[this.scheme].halo, TRACE_WIDTHS.casing],
      ] as const) {
        pen.globalCompositeOperation = order;
        pen.strokeStyle = colour;
        pen.lineWidth = width;
        pen.stroke(path);
      }
    }
  }
}
