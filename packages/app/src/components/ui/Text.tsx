import { Text as NativeText, type TextProps } from "react-native";
import { TYPE_SCALE, useLook, type ColorRole } from "@/theme";

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorRole;
}

export function Text({ variant = "body", color = "ink", style, ...rest }: Props) {
  const { colors } = useLook();
  return <NativeText style={[TYPE_SCALE[variant], { color: colors[color] }, style]} {...rest} />;
}
