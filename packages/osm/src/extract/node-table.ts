import type { Position } from "@ski/shared";

/** The positions of the few nodes that matter, in typed arrays: a country has 100 million. */
export class NodeTable {
  private readonly ids: Float64Array;
  private readonly lons: Float64Array;
  private readonly lats: Float64Array;
  /** Where the last search ended. Nodes come sorted, so the next one usually ends there too. */
  private cursor = 0;

  constructor(lists: number[][]) {
    const all = new Float64Array(lists.reduce((count, list) => count + list.length, 0));
    let filled = 0;
    for (const list of lists) {
      all.set(list, filled);
      filled += list.length;
    }
    this.ids = all.sort().filter((id, index) => id !== all[index - 1]);
    this.lons = new Float64Array(this.ids.length).fill(NaN);
    this.lats = new Float64Array(this.ids.length);
  }

  private indexOf(id: number): number {
    const { ids, cursor } = this;
    const isAfterPrevious = cursor === 0 || id > (ids[cursor - 1] ?? Infinity);
    if (!isAfterPrevious || id > (ids[cursor] ?? Infinity)) {
      let [low, high] = [0, ids.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if ((ids[middle] ?? Infinity) < id) low = middle + 1;
        else high = middle;
      }
      this.cursor = low;
    }
    return ids[this.cursor] === id ? this.cursor : -1;
  }

  has(id: number): boolean {
    return this.indexOf(id) >= 0;
  }

  /** Does nothing for a node that was not asked for. */
  place(id: number, lon: number, lat: number): void {
    const index = this.indexOf(id);
    if (index < 0) return;
    this.lons[index] = lon;
    this.lats[index] = lat;
  }

  /** Undefined for a node beyond the edge of the extract. */
  positionOf(id: number): Position | undefined {
    const index = this.indexOf(id);
    const lon = this.lons[index] ?? NaN;
    return Number.isNaN(lon) ? undefined : [lon, this.lats[index] ?? NaN];
  }
}
