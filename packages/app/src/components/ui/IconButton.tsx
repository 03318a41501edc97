import { useLook, type ColorRole } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** A round button that floats over the map. */
  floating?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({ icon, label, color, floating, ...rest }: Props) {
  const { tw } = useLook();
  return (
    <Touchable
      aria-label={label}
      style={tw.style(
        "items-center justify-center rounded-full",
        floating ? "h-14 w-14 border border-line bg-surface shadow-md" : "h-12 w-12",
      )}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
