import { useLook } from "@/theme";
import type { SliderProps } from "./Slider";

/** The browser's own, because the library's web version can misjudge where it lies. */
export function Slider({ label, value, max, onChange }: SliderProps) {
  const { colors, scheme } = useLook();
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      max={max}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 48, accentColor: colors.brand, colorScheme: scheme }}
    />
  );
}
