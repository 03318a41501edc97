import { View } from "react-native";
import { TONES, useLook, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "neutral", icon }: Props) {
  const { tw } = useLook();
  const { ground, text } = TONES[tone];
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 self-start rounded-full bg-${ground} px-2.5 py-1`}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="small" color={text} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
