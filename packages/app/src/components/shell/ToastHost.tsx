import { useSegments } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text } from "@/components/ui";
import { useToast } from "@/stores/toast";
import { useLook } from "@/theme";

const SHOWN_MS = 3500;
const ERROR_SHOWN_MS = 7000;

/** Lies over the header's title, since every screen has its main controls at the bottom. */
export function ToastHost() {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  const hasBackButton = useSegments()[0] !== "(tabs)";
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    // A newer one may have been set, and not yet drawn.
    const hide = () => useToast.setState((now) => (now.toast === toast ? { toast: null } : now));
    const timer = setTimeout(hide, toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      pointerEvents="none"
      style={[tw`absolute right-2 left-${hasBackButton ? 12 : 2} items-center`, { top: top + 6 }]}
    >
      <View
        style={tw`min-h-12 w-full max-w-2xl flex-row items-center gap-2 rounded-card bg-ink px-4 py-2`}
      >
        <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="page" />
        <Text variant="strong" color="page" style={tw`shrink`}>
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
