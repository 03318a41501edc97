import { View } from "react-native";
import { useLook } from "@/theme";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  title: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  kind?: "checkbox" | "switch";
}

/** The whole row toggles: the platform's own controls are too small for gloves. */
export function CheckRow({ checked, onChange, kind = "checkbox", ...texts }: Props) {
  const { tw } = useLook();
  const mark =
    kind === "checkbox" ? (
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={28}
        color={checked ? "brand" : "outline"}
      />
    ) : (
      <View
        style={tw.style("w-13 rounded-full p-1", checked ? "items-end bg-brand" : "bg-outline")}
      >
        <View style={tw`h-6 w-6 rounded-full bg-page`} />
      </View>
    );
  return (
    <ListRow
      role={kind}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={mark}
      {...texts}
    />
  );
}
