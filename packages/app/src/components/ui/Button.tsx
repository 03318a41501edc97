import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { useLook, type ColorRole } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { ground: "bg-brand", text: "onBrand" },
  secondary: { ground: "bg-sunken", text: "ink" },
  ghost: { ground: "", text: "brandInk" },
  danger: { ground: "bg-danger", text: "onDanger" },
} satisfies Record<string, { ground: string; text: ColorRole }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** "glove" is for controls used while skiing. */
  size?: "regular" | "glove";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  /** Read out instead of the label, where the label alone would be ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = "primary", size = "regular", icon, ...props }: Props) {
  const { tw, colors } = useLook();
  const { ground, text } = VARIANTS[variant];
  const isGlove = size === "glove";
  return (
    <Touchable
      onPress={() => props.onPress()}
      disabled={props.disabled || props.busy}
      repeatable={props.repeatable}
      aria-label={props.spokenLabel ?? label}
      aria-busy={props.busy}
      style={[
        tw.style(
          "flex-row items-center justify-center gap-2 rounded-card px-4 py-2",
          isGlove ? "min-h-18" : "min-h-12",
          ground,
        ),
        props.style,
      ]}
    >
      {props.busy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} size={isGlove ? 28 : 20} />
      )}
      <Text
        variant={isGlove ? "title" : "strong"}
        color={text}
        // Large already; more would leave a small phone no room for the figures.
        maxFontSizeMultiplier={isGlove ? 1.4 : undefined}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
