import type { ReactNode } from "react";
import { View } from "react-native";
import { useLook } from "@/theme";

/** A dot on an icon's corner. The control that holds it says the same in its label. */
export function UnreadDot({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const { tw } = useLook();
  return (
    <View>
      {children}
      {isShown && (
        <View
          testID="unread-dot"
          style={tw`absolute -right-1 -top-0.5 h-3.5 w-3.5 rounded-full border-2 border-surface bg-danger`}
        />
      )}
    </View>
  );
}
