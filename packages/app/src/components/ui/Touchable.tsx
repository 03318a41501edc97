import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { shieldSpotOf } from "./DoubleTapShield";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps each count, as on a stepper. Otherwise a double tap is one tap. */
  repeatable?: boolean;
}

/** The base of everything that can be tapped: it has a role, and shows that it was pressed. */
export function Touchable({ style, disabled, repeatable, onPress, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
      onPress={(press) => {
        if (!repeatable) shieldSpotOf(press);
        onPress?.(press);
      }}
      {...rest}
    />
  );
}
