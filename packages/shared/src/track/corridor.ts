import type { Bounds } from "../schemas/common";
import { isGap } from "./fixes";
import {
  boundsOverlap,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  squaredDistanceToPiece,
} from "./geo";
import type { Track } from "./types";

const CELL_M = 64;
/** More rows than there are from pole to pole. */
const ROWS = 2 ** 19;
/** No step of a recording is this long; one in a foreign track would fill a vast grid. */
const LONGEST_STEP_M = 2000;
/** The box around a long tour holds many trails that the boxes around its parts do not. */
const PARTS = 16;
const { floor, min, max, sqrt } = Math;

/** Consecutive points of the track, and the box within reach of them. */
interface Stretch {
  from: number;
  to: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The ground within `reachM` of a track, less its gaps, indexed by a grid in metres. */
export class Corridor {
  /** Metres in a degree of longitude here. */
  readonly scale: number;
  private readonly bounds: Bounds;
  private readonly parts: Bounds[] = [];
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];
  /** Metres along the track at each point; comparable only within a stretch. */
  private readonly along: number[] = [];
  private readonly stretches: Stretch[] = [];
  private lastHit: Stretch | undefined;
  private cells: Map<number, Stretch[]> | undefined;

  constructor(
    track: Track,
    private readonly reachM: number,
  ) {
    const { xs, ys, along, stretches } = this;
    let alongM = 0;
    const scale = (this.scale = metresPerDegreeEast(track.find((s) => s[0])?.[0]?.lat ?? 0));
    for (const segment of track) {
      let stretch: Stretch | undefined;
      let [lastX, lastY, lastT, lengthM] = [NaN, NaN, NaN, 0];
      for (const { lat, lon, t } of segment) {
        const x = lon * scale;
        const y = lat * METRES_PER_DEGREE;
        const to = xs.push(x) - 1;
        ys.push(y);
        const stepM = sqrt((x - lastX) * (x - lastX) + (y - lastY) * (y - lastY));
        if (stepM <= LONGEST_STEP_M && !isGap(t - lastT, stepM)) {
          if (!stretch || lengthM > CELL_M) {
            stretch = { from: to - 1, to, west: lastX, south: lastY, east: lastX, north: lastY };
            stretches.push(stretch);
            lengthM = 0;
          }
          stretch.to = to;
          if (x < stretch.west) stretch.west = x;
          if (x > stretch.east) stretch.east = x;
          if (y < stretch.south) stretch.south = y;
          if (y > stretch.north) stretch.north = y;
          lengthM += stepM;
          alongM += stepM;
        } else stretch = undefined;
        along.push(alongM);
        lastX = x;
        lastY = y;
        lastT = t;
      }
    }

    for (const stretch of stretches) {
      stretch.west -= reachM;
      stretch.south -= reachM;
      stretch.east += reachM;
      stretch.north += reachM;
    }
    this.bounds = this.boundsAround(stretches);
    const size = Math.ceil(stretches.length / PARTS);
    for (let from = 0; from < stretches.length; from += size) {
      this.parts.push(this.boundsAround(stretches.slice(from, from + size)));
    }
  }

  /** False if nothing in the box can lie in the corridor. */
  mayTouch(box: Bounds): boolean {
    return boundsOverlap(box, this.bounds) && this.parts.some((part) => boundsOverlap(box, part));
  }

  holds(lon: number, lat: number): boolean {
    const x = lon * this.scale;
    const y = lat * METRES_PER_DEGREE;
    const stretches = (this.cells ??= this.grid()).get(
      floor(x / CELL_M) * ROWS + floor(y / CELL_M),
    );
    if (!stretches) return false;
    // A trail tends to stay beside the stretch that it was beside, however many laps pass there.
    if (this.lastHit && this.reaches(this.lastHit, x, y)) return true;
    for (const stretch of stretches) {
      if (x < stretch.west || x > stretch.east || y < stretch.south || y > stretch.north) continue;
      if (!this.reaches(stretch, x, y)) continue;
      this.lastHit = stretch;
      return true;
    }
    return false;
  }

  private reaches({ from, to }: Stretch, x: number, y: number): boolean {
    const { xs, ys, along, reachM } = this;
    for (let i = from; i < to; i++) {
      const fromX = xs[i] ?? 0;
      const fromY = ys[i] ?? 0;
      const dx = (xs[i + 1] ?? 0) - fromX;
      const dy = (ys[i + 1] ?? 0) - fromY;
      const squared = squaredDistanceToPiece(x - fromX, y - fromY, dx, dy);
      if (squared <= reachM * reachM) return true;
      // Steps too short to close the distance that is left need no look.
      const hopeless = (along[i + 1] ?? 0) + sqrt(squared) - reachM;
      while (i + 2 <= to && (along[i + 2] ?? 0) < hopeless) i++;
    }
    return false;
  }

  private boundsAround(stretches: Stretch[]): Bounds {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const stretch of stretches) {
      west = min(west, stretch.west);
      south = min(south, stretch.south);
      east = max(east, stretch.east);
      north = max(north, stretch.north);
    }
    const { scale } = this;
    return [west / scale, south / METRES_PER_DEGREE, east / scale, north / METRES_PER_DEGREE];
  }

  private grid(): Map<number, Stretch[]> {
    const cells = new Map<number, Stretch[]>();
    for (const stretch of this.stretches) {
      for (let column = floor(stretch.west / CELL_M); column * CELL_M <= stretch.east; column++) {
        for (let row = floor(stretch.south / CELL_M); row * CELL_M <= stretch.north; row++) {
          const cell = cells.get(column * ROWS + row);
          if (cell) cell.push(stretch);
          else cells.set(column * ROWS + row, [stretch]);
        }
      }
    }
    return cells;
  }
}
