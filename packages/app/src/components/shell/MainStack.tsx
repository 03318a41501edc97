import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { withLiveBar } from "@/components/recording/LiveBar";
import { IconButton } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { goBack } from "./navigation";
import { useHeaderOptions } from "./useHeaderOptions";

function useNavigationTheme() {
  const { scheme, colors } = useLook();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { brand: primary, page, ink: text, line: border } = colors;
  return {
    ...base,
    colors: { ...base.colors, primary, text, border, card: page, background: page },
  };
}

export function MainStack() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack
        screenLayout={withLiveBar}
        screenOptions={{
          ...useHeaderOptions(),
          title: "",
          headerLeft: () => (
            <IconButton icon="arrow-back" label={strings.common.back} onPress={goBack} />
          ),
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </ThemeProvider>
  );
}
