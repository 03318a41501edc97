import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useLook, type ColorRole } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = "ink" }: Props) {
  const { colors } = useLook();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
