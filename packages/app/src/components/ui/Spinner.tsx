import { ActivityIndicator } from "react-native";
import * as strings from "@/strings";
import { useLook } from "@/theme";

export function Spinner() {
  const { tw, colors } = useLook();
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      accessibilityLabel={strings.common.loading}
      style={tw`grow p-6`}
    />
  );
}
