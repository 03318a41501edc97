import { Text as NativeText, type TextProps } from "react-native";
import { TYPE_SCALE, useTheme, type ColorRole } from "@/theme";

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorRole;
}

export function Text({ variant = "body", color = "ink", style, ...rest }: Props) {
  const { colors } = useTheme();
  return <NativeText style={[TYPE_SCALE[variant], { color: colors[color] }, style]} {...rest} />;
}
