import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme";
import { Text } from "./Text";

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
