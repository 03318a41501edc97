import type { ReactNode } from "react";
import { View } from "react-native";
import { useLook } from "@/theme";
import { Text } from "./Text";

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  const { tw } = useLook();
  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
