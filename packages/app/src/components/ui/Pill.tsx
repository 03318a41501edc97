import { View } from "react-native";
import { TONES, useLook, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** How many times the system may enlarge the label. */
  largestText?: number;
}

export function Pill({ label, tone = "neutral", icon, largestText }: Props) {
  const { tw } = useLook();
  const { ground, text } = TONES[tone];
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 self-start rounded-full bg-${ground} px-2.5 py-1`}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text maxFontSizeMultiplier={largestText} variant="small" color={text} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
