import { View, type ViewProps } from "react-native";
import { useTheme } from "@/theme";

export function Card({ style, ...rest }: ViewProps) {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-3 rounded-card border border-line bg-surface p-3`, style]} {...rest} />
  );
}
