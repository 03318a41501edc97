import { View } from "react-native";
import { useLook } from "@/theme";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** "live" is read at arm's length; "compact" fits three to a card. */
  size?: "live" | "regular" | "compact";
  testID?: string;
}

const VALUE_VARIANTS = { live: "liveFigure", regular: "figure", compact: "heading" } as const;

/** A labelled number. Put several in a wrapping row. */
export function Figure({ label, value, unit, size = "regular", testID }: Props) {
  const { tw } = useLook();
  return (
    <View accessible style={tw`max-w-full grow`}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text
        variant={VALUE_VARIANTS[size]}
        testID={testID}
        // Already three times the size of body text; more would push controls off the screen.
        maxFontSizeMultiplier={size === "live" ? 1.2 : undefined}
      >
        {value}
        {unit && (
          <Text variant="small" color="muted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
        )}
      </Text>
    </View>
  );
}
