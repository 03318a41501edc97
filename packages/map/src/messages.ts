// The page speaks first, with "ready"; the host answers with everything that it has to show.
import type { Position } from "@ski/shared";
import type { Camera, Insets, MapParking, MapTrail, MapView, Scheme } from "./types";

export interface Scene {
  scheme: Scheme;
  insets: Insets;
  parking: readonly MapParking[];
  crossings: readonly Position[];
  trace: readonly Position[][];
  hiddenTrace: readonly Position[][];
  position: Position | null;
  /** Null is all of Sweden. */
  view: MapView | null;
  follow: boolean;
}

export type Instruction =
  | { type: "scene"; changes: Partial<Scene> }
  | { type: "trails"; put: MapTrail[]; remove: string[] }
  | { type: "extendTrace"; points: readonly Position[]; startsSegment: boolean }
  | { type: "resetTrace"; segments: readonly Position[][] };

/** `base64` is null when the read failed. */
export type HostMessage = Instruction | { type: "bytes"; id: number; base64: string | null };

export type PageMessage =
  | { type: "ready" }
  | { type: "readBytes"; id: number; offset: number; length: number }
  | { type: "trailPressed"; ids: string[] }
  | { type: "parkingPressed"; id: string }
  | { type: "followEnded" }
  | { type: "moved"; camera: Camera }
  /** The map is at rest, and shows the first `obeyed` instructions since "ready". */
  | { type: "drawn"; camera: Camera; obeyed: number };
