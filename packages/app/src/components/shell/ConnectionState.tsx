import { router } from "expo-router";
import { View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { useSignInExpired } from "@/stores/account";
import { useConnection } from "@/stores/connection";
import { useAllUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** The header's right corner. It opens the list of unsent changes. */
export function ConnectionState() {
  const { tw } = useLook();
  const isOnline = useConnection((state) => state.isOnline);
  const isExpired = useSignInExpired();
  const unsent = useAllUnsent();
  const refused = unsent.filter((item) => item.refusal).length;

  const parts = (
    isExpired
      ? [strings.outbox.signedOut]
      : [
          !isOnline && strings.common.offline,
          refused > 0 && strings.outbox.notSentCount(refused),
          refused === 0 && unsent.length > 0 && strings.outbox.waitingCount(unsent.length),
        ]
  ).filter(Boolean);
  const dot = isExpired || refused > 0 ? "danger" : parts.length > 0 ? "warningInk" : "brand";

  return (
    <Touchable
      testID="connection-state"
      onPress={() => router.navigate("/unsent")}
      style={tw`min-h-12 max-w-31 flex-row items-center gap-1.5 pl-2 pr-4`}
    >
      <View style={tw`h-2 w-2 rounded-full bg-${dot}`} />
      <Text
        variant="small"
        color="muted"
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        style={tw`shrink`}
      >
        {parts.join("\n") || strings.common.online}
      </Text>
    </Touchable>
  );
}
