export { decodeTrack, encodeTrack, trackFromText, trackToText } from "./codec";
export {
  boundsOf,
  boundsOverlap,
  lineLengthM,
  linesOf,
  metresBetween,
  placeOf,
  positionOf,
  trackLines,
} from "./geo";
export { previewLines, previewOf } from "./preview";
export { simplifyLine } from "./simplify";
export * from "./types";
export { BrokenTrack } from "./varints";
