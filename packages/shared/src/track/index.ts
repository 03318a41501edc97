export { decodeTrack, encodeTrack, trackFromText, trackToText } from "./codec";
export {
  boundsAround,
  boundsOf,
  boundsOverlap,
  lineLengthM,
  linesOf,
  METRES_PER_DEGREE,
  metresBetween,
  metresPerDegreeEast,
  placeOf,
  positionOf,
  squaredDistanceToPiece,
  trackLines,
  trackPoints,
} from "./geo";
export { previewLines, previewOf } from "./preview";
export { simplifyLine } from "./simplify";
export * from "./types";
export { BrokenTrack } from "./varints";
export {
  summarise,
  TrackAccumulator,
  type LiveTotals,
  type TraceChange,
  type TraceMark,
} from "./accumulator";
export type { ProfilePoint } from "./elevation";
export { formatLogEntry, parseFixLog } from "./fix-log";
export { MAX_ACCURACY_M } from "./fixes";
export { endsOf, hideEnds } from "./hide-ends";
export { summariseTrack, trimTrack, type TrackSummary } from "./summary";
export { readGpx, UnreadableGpx, type GpxProblem, type GpxRecording } from "./gpx-read";
export { writeGpx } from "./gpx-write";
export { matchTrails, type MatchableTrail } from "./match";
