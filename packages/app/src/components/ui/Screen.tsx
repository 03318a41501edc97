import { Stack, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "@/theme";
import { KeyboardSafe } from "./KeyboardSafe";

interface Props {
  /** The header's title. Tabs have theirs already. */
  title?: string;
  /** False when the content is a list or a map, which scrolls by itself. */
  scroll?: boolean;
  /** Pinned under the content and above the keyboard: the screen's main actions. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, scroll = true, footer, children }: Props) {
  const { tw } = useLook();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useNavigation().getState()?.type === "tab";
  return (
    <View style={[tw`flex-1 bg-page`, !isAboveTabBar && { paddingBottom: bottom }]}>
      {title !== undefined && <Stack.Screen options={{ title }} />}
      <KeyboardSafe>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`w-full max-w-2xl grow gap-5 self-center p-4`}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {footer ? (
          <View style={tw`border-t border-line`}>
            <View style={tw`w-full max-w-2xl gap-2 self-center px-4 py-3`}>{footer}</View>
          </View>
        ) : null}
      </KeyboardSafe>
    </View>
  );
}
