import { View } from "react-native";
import { useLook } from "@/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** At most this many on a row, so that the last one is not left alone on the next. */
  perRow?: number;
}

/** One choice out of a few. */
export function Chips<Value extends string>({ options, labels, value, ...props }: Props<Value>) {
  const { tw } = useLook();
  return (
    <View role="radiogroup" aria-label={props.label} style={tw`flex-row flex-wrap gap-2`}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => props.onChange(option)}
          style={tw.style(
            "min-h-12 max-w-full grow items-center justify-center rounded-full border px-4 py-2",
            option === value ? "border-brand bg-brand" : "border-outline bg-surface",
            props.perRow !== undefined && { minWidth: `${100 / (props.perRow + 1)}%` },
          )}
        >
          <Text variant="strong" color={option === value ? "onBrand" : "ink"}>
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
