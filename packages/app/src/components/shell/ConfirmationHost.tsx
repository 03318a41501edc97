import { usePathname } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import { useConfirmation } from "@/stores/confirmation";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** An overlay rather than a Modal, because iOS cannot open one Modal while another closes. */
export function ConfirmationHost() {
  const { tw } = useLook();
  const question = useConfirmation((state) => state.open);

  // A question is about the screen under it, which a link or the browser's Back can take away.
  const pathname = usePathname();
  useEffect(() => () => useConfirmation.getState().open?.answer(false), [pathname]);

  useEffect(() => {
    if (!question) return;
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      question.answer(false);
      return true;
    });
    return () => back.remove();
  }, [question]);

  if (!question) return null;
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={question.title}
      style={tw`absolute inset-0 items-center justify-center bg-scrim px-6 py-16`}
    >
      <Card style={tw`w-full max-w-sm shrink p-5`}>
        <ScrollView contentContainerStyle={tw`gap-2 pb-2`}>
          <Text role="heading" variant="title">
            {question.title}
          </Text>
          <Text color="muted">{question.body}</Text>
        </ScrollView>
        <Button
          variant={question.destructive ? "danger" : "primary"}
          label={question.confirm}
          onPress={() => question.answer(true)}
        />
        <Button
          variant="secondary"
          label={question.decline ?? strings.common.cancel}
          onPress={() => question.answer(false)}
        />
      </Card>
    </View>
  );
}
