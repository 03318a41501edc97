const light = {
  page: "#ffffff",
  surface: "#ffffff",
  sunken: "#f1f5f9",
  line: "#e2e8f0",
  outline: "#7c8ba1",
  scrim: "#0f172a99",

  ink: "#0f172a",
  muted: "#475569",

  brand: "#15803d",
  onBrand: "#ffffff",
  brandTint: "#dcfce7",
  brandInk: "#166534",

  warningTint: "#fef3c7",
  warningInk: "#92400e",

  danger: "#b91c1c",
  onDanger: "#ffffff",
  dangerTint: "#fee2e2",
  dangerInk: "#b91c1c",
};

type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  page: "#0a0a0a",
  surface: "#171717",
  sunken: "#262626",
  line: "#303030",
  outline: "#71717a",
  scrim: "#000000b3",

  ink: "#f5f5f5",
  muted: "#a8b5c7",

  brand: "#22c55e",
  onBrand: "#0a0a0a",
  brandTint: "#052e1a",
  brandInk: "#4ade80",

  warningTint: "#422006",
  warningInk: "#fcd34d",

  danger: "#f87171",
  onDanger: "#0a0a0a",
  dangerTint: "#450a0a",
  dangerInk: "#fca5a5",
};

export const PALETTES = { light, dark };

/** The ground and text colour of a pill or a notice. */
export const TONES = {
  neutral: { ground: "sunken", text: "muted" },
  good: { ground: "brandTint", text: "brandInk" },
  warning: { ground: "warningTint", text: "warningInk" },
  danger: { ground: "dangerTint", text: "dangerInk" },
} as const satisfies Record<string, { ground: ColorRole; text: ColorRole }>;
export type Tone = keyof typeof TONES;
