import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { FONT, useLook } from "@/theme";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder says it all; screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, style, ...rest }: TextFieldProps) {
  const { tw, colors } = useLook();
  const note = error ?? hint;
  return (
    <View style={tw`gap-1`}>
      {!hideLabel && (
        <Text variant="small" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[
          tw`min-h-12 rounded-card border bg-surface px-3 py-3 text-ink`,
          {
            fontFamily: FONT.regular,
            fontSize: 16,
            borderColor: colors[error ? "danger" : "outline"],
          },
          rest.multiline && { textAlignVertical: "top" },
          style,
        ]}
        {...rest}
      />
      {note ? (
        <Text
          variant="meta"
          color={error ? "dangerInk" : "muted"}
          role={error ? "alert" : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
