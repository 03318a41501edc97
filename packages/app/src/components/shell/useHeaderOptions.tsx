import { Platform, useWindowDimensions } from "react-native";
import { Text } from "@/components/ui";
import { useLook } from "@/theme";
import { CONNECTION_STATE_WIDTH, ConnectionState } from "./ConnectionState";

const BACK_BUTTON_WIDTH = 56;
/** The iOS header adds margins of its own, and lets a title run under its buttons. */
const MARGINS = Platform.OS === "ios" ? 48 : 0;

/** The header that tabs and stacked screens share. A long title gives way to its neighbours. */
export function useHeaderOptions() {
  const { colors } = useLook();
  const maxWidth =
    useWindowDimensions().width - BACK_BUTTON_WIDTH - CONNECTION_STATE_WIDTH - MARGINS;
  return {
    headerTitle: ({ children }: { children: string }) =>
      children === "" ? null : (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={{ maxWidth }}
        >
          {children}
        </Text>
      ),
    headerRight: () => <ConnectionState />,
    headerBackVisible: false,
    headerStyle: { backgroundColor: colors.page },
  };
}
