import type { ReactNode } from "react";
import { View } from "react-native";
import { useLook } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  const { tw } = useLook();
  return (
    <View style={tw`grow items-center justify-center gap-3 px-6 py-8`}>
      <View style={tw`h-18 w-18 items-center justify-center rounded-full bg-brandTint`}>
        <Icon name={icon} size={34} color="brandInk" />
      </View>
      <Text role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      {body && (
        <Text color="muted" style={tw`max-w-sm text-center`}>
          {body}
        </Text>
      )}
      {children && <View style={tw`mt-2 w-full max-w-xs gap-2`}>{children}</View>}
    </View>
  );
}
