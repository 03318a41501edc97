import NativeSlider from "@react-native-community/slider";
import { useLook } from "@/theme";

export interface SliderProps {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, max, onChange }: SliderProps) {
  const { tw, colors } = useLook();
  return (
    <NativeSlider
      accessibilityLabel={label}
      style={tw`h-12 flex-1`}
      value={value}
      maximumValue={max}
      step={1}
      tapToSeek
      thumbTintColor={colors.brand}
      minimumTrackTintColor={colors.outline}
      maximumTrackTintColor={colors.outline}
      onValueChange={onChange}
    />
  );
}
