import { router } from "expo-router";
import { Button, EmptyState, Screen } from "@/components/ui";
import * as strings from "@/strings";

export function NotFoundScreen() {
  const { common } = strings;
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={common.notFoundTitle} body={common.notFoundBody}>
        <Button label={common.toMap} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
