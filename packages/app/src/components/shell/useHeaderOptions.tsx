import { FONT, useTheme } from "@/theme";
import { ConnectionState } from "./ConnectionState";

/** The header that tabs and stacked screens share. */
export function useHeaderOptions() {
  const { colors } = useTheme();
  return {
    headerRight: () => <ConnectionState />,
    headerStyle: { backgroundColor: colors.page },
    headerTintColor: colors.ink,
    headerTitleStyle: { fontFamily: FONT.bold, fontSize: 18 },
  };
}
