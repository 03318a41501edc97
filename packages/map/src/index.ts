export { TrailMap, type TrailMapHandle, type TrailMapProps } from "./host/TrailMap";
export { TRACE_COLOURS, TRAIL_CASING, TRAIL_LINES } from "./look";
export type {
  Camera,
  Insets,
  MapParking,
  MapTrail,
  MapView,
  ReadTiles,
  Scheme,
  TrailTone,
} from "./types";
