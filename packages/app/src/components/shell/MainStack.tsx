import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { withLiveBar } from "@/components/recording/LiveBar";
import { useLook } from "@/theme";
import { Header } from "./Header";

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
          header: ({ options }) => (
            <Header title={options.title} hasBack={options.headerBackVisible !== false} />
          ),
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </ThemeProvider>
  );
}
