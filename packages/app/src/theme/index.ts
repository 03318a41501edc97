import { useColorScheme } from "react-native";
import { create } from "twrnc";
import { PALETTES } from "./colors";

export { TONES, type ColorRole, type Tone } from "./colors";
export { FONT, FONT_FILES, TYPE_SCALE } from "./typography";

// One twrnc instance per scheme, with the same colour roles, so that no class needs `dark:`.
function themeFor(scheme: "light" | "dark") {
  const colors = PALETTES[scheme];
  const tw = create({ theme: { colors, extend: { borderRadius: { card: "10px" } } } });
  return { scheme, colors, tw };
}

const THEMES = { light: themeFor("light"), dark: themeFor("dark") };

export function useLook() {
  return THEMES[useColorScheme() === "dark" ? "dark" : "light"];
}
