import type { ReactNode } from "react";
import { View, type PressableProps } from "react-native";
import { useLook, type ColorRole } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-expanded" | "disabled"
> {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorRole;
  /** Shown at the end of the row. Nothing in it may be tappable: the whole row is. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ListRow({ title, detail, icon, color, trailing, ...rest }: Props) {
  const { tw } = useLook();
  return (
    <Touchable style={tw`min-h-13 flex-row items-center gap-3 py-2`} {...rest}>
      {icon && <Icon name={icon} color={color ?? "muted"} />}
      <View style={tw`flex-1`}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
