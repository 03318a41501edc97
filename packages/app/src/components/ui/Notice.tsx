import type { ReactNode } from "react";
import { View } from "react-native";
import { TONES, useLook, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  good: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ text, tone = "neutral", icon = ICONS[tone], children }: Props) {
  const { tw } = useLook();
  const colors = TONES[tone];
  return (
    <View
      role={tone === "danger" || tone === "warning" ? "alert" : undefined}
      style={tw`gap-2 rounded-card bg-${colors.ground} p-3`}
    >
      <View style={tw`flex-row gap-2`}>
        <Icon name={icon} size={20} color={colors.text} />
        <Text variant="meta" color={colors.text} style={tw`flex-1`}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
