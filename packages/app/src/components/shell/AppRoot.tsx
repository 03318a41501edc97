import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { RecoveryPrompt } from "@/components/recording/Interrupted";
import { DoubleTapShield } from "@/components/ui";
import { queryClient } from "@/queries/client";
import { keepInStep, loadFromPhone } from "@/services/startup";
import { useConfirmation } from "@/stores/confirmation";
import { FONT_FILES, LookProvider, useLook } from "@/theme";
import { ConfirmationHost } from "./ConfirmationHost";
import { MainStack } from "./MainStack";
import { ToastHost } from "./ToastHost";

// The router would lift it at once, and show an empty page until the phone's data is read.
void SplashScreen.preventAutoHideAsync();

/** True once the phone's data is read. A failure is thrown to the error screen, which retries. */
function useStartup(): boolean {
  const [isLoaded, setLoaded] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void loadFromPhone().then(() => setLoaded(true), setFailure), []);
  useEffect(() => (isLoaded ? keepInStep() : undefined), [isLoaded]);
  if (failure) throw failure;
  return isLoaded;
}

function Shell() {
  const { tw } = useLook();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  // A browser redraws text when a font arrives; a phone does not.
  const canDrawText = fontsLoaded || fontError !== null || Platform.OS === "web";
  const isReady = useStartup() && canDrawText;
  useEffect(() => void (isReady && SplashScreen.hide()), [isReady]);
  const isAsking = useConfirmation((state) => state.open !== null);
  return (
    <View style={tw`flex-1 bg-page`}>
      <StatusBar style="auto" />
      {isReady && (
        <QueryClientProvider client={queryClient}>
          <View
            style={tw`flex-1`}
            importantForAccessibility={isAsking ? "no-hide-descendants" : "auto"}
          >
            <MainStack />
          </View>
          <RecoveryPrompt />
          <ToastHost />
          <ConfirmationHost />
          <DoubleTapShield />
        </QueryClientProvider>
      )}
    </View>
  );
}

export function AppRoot() {
  return (
    <LookProvider>
      <Shell />
    </LookProvider>
  );
}
