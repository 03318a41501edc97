import type { Scheme } from "@ski/map";
import { createContext, use, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
// Not from "twrnc" itself, which builds a default theme as it loads.
import create from "twrnc/create";
import { PALETTES } from "./colors";

// One twrnc instance per scheme, with the same colour roles, so that no class needs `dark:`.
function createLook(scheme: Scheme) {
  const colors = PALETTES[scheme];
  const theme = { colors, extend: { borderRadius: { card: "10px" } } };
  const tw = create({ theme }, Platform.OS, Platform.constants?.reactNativeVersion);
  return { scheme, colors, tw };
}

type Look = ReturnType<typeof createLook>;

/** Each is made when first needed, since it costs the launch a moment. */
const looks: Partial<Record<Scheme, Look>> = {};

function lookFor(setting: ReturnType<typeof Appearance.getColorScheme>): Look {
  const scheme = setting === "dark" ? "dark" : "light";
  return (looks[scheme] ??= createLook(scheme));
}

const LookContext = createContext<Look | null>(null);

/** Listens to the system's setting once, for every component under it. */
export function LookProvider({ children }: { children: ReactNode }) {
  return <LookContext value={lookFor(useColorScheme())}>{children}</LookContext>;
}

/** The error screen stands outside the provider, and takes the setting as it is. */
export const useLook = (): Look => use(LookContext) ?? lookFor(Appearance.getColorScheme());
