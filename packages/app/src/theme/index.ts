export { TONES, type ColorRole, type Tone } from "./colors";
export { LookProvider, useLook } from "./look";
export { FONT, FONT_FILES, TYPE_SCALE } from "./typography";
