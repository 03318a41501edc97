import type { ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { tw } = useLook();
  const { common } = strings;
  return (
    <View style={tw`flex-1 bg-page`}>
      <EmptyState icon="alert-circle-outline" title={common.crashTitle} body={common.crashBody}>
        <Button label={common.tryAgain} onPress={retry} />
      </EmptyState>
    </View>
  );
}
