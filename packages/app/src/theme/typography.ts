import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { TextStyle } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONT = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} satisfies Record<string, keyof typeof FONT_FILES>;

const digits: TextStyle = { fontFamily: FONT.bold, fontVariant: ["tabular-nums"] };

export const TYPE_SCALE = {
  liveFigure: { ...digits, fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
  figure: { ...digits, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.1 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  meta: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: FONT.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
