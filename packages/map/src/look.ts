import type { Scheme, TrailTone } from "./types";

interface LineLook {
  colour: string;
  width: number;
  /** Lengths of dash and gap in points, drawn with butt ends; empty for a solid line. */
  dash: number[];
  /** Of two trails in one corridor, or two pins in one spot, the higher rank shows. */
  rank: number;
}

/** Bright lines on a dark casing, the same in both schemes. */
export const TRAIL_LINES: Record<TrailTone, LineLook> = {
  fresh: { colour: "#22e06b", width: 4, dash: [], rank: 3 },
  recent: { colour: "#ffc629", width: 4, dash: [12, 5], rank: 2 },
  stale: { colour: "#cbd9ea", width: 4, dash: [4, 3], rank: 0 },
  rollerski: { colour: "#d8a6ff", width: 4, dash: [14, 3, 3, 3], rank: 1 },
};

export const TRAIL_CASING: Record<Scheme, { colour: string; width: number }> = {
  light: { colour: "#1e293b", width: 7 },
  dark: { colour: "#334155", width: 7 },
};

export const TRACE_WIDTHS = { line: 4, casing: 7 };

export const TRACE_COLOURS = {
  light: { trace: "#e03e0b", hiddenTrace: "#8391a5" },
  dark: { trace: "#ff7a3d", hiddenTrace: "#76849a" },
} satisfies Record<Scheme, object>;

export const GROUND_COLOURS = {
  light: {
    ground: "#f7f9fb",
    abroad: "#e9edf1",
    water: "#c3dcee",
    roughWater: "#e0edf6",
    forest: "#e1eee4",
    majorRoad: "#b9c1cd",
    minorRoad: "#d3d9e1",
    path: "#aab3c0",
    placeName: "#475569",
    text: "#0f172a",
    halo: "#ffffff",
  },
  dark: {
    ground: "#111418",
    abroad: "#1d2127",
    water: "#142c42",
    roughWater: "#13202e",
    forest: "#141d1a",
    majorRoad: "#3d4551",
    minorRoad: "#2a303a",
    path: "#444d5b",
    placeName: "#a3afc0",
    text: "#f1f5f9",
    halo: "#0a0c0f",
  },
} satisfies Record<Scheme, object>;
