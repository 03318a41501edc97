import { View, type ViewProps } from "react-native";
import { useLook } from "@/theme";

export function Card({ style, ...rest }: ViewProps) {
  const { tw } = useLook();
  return (
    <View style={[tw`gap-3 rounded-card border border-line bg-surface p-3`, style]} {...rest} />
  );
}
