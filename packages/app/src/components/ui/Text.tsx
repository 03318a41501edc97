import { Text as NativeText, type TextProps } from "react-native";
import { TYPE_SCALE, useLook, type ColorRole } from "@/theme";

/** Large already. Any larger, and long Swedish words would break in the middle. */
const LARGEST_TITLE = 1.5;

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorRole;
}

export function Text({ variant = "body", color = "ink", style, ...rest }: Props) {
  const { colors } = useLook();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? LARGEST_TITLE : undefined}
      style={[TYPE_SCALE[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
