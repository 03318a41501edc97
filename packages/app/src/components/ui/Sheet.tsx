import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { DoubleTapShield } from "./DoubleTapShield";
import { IconButton } from "./IconButton";
import { KeyboardSafe } from "./KeyboardSafe";
import { Text } from "./Text";

const SWIPE_STARTS_AT = 16;
const SWIPE_CLOSES_AT = 64;

interface Props {
  title: string;
  onClose: () => void;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is rendered. It covers toasts and dialogs: close it first. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { tw } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SWIPE_STARTS_AT)
    .onEnd(({ translationY }) => translationY > SWIPE_CLOSES_AT && onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={tw`flex-1 bg-scrim`}>
        <KeyboardSafe>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: 1, minHeight: top + 24, outlineWidth: 0, outlineStyle: "solid" }}
          />
          <View
            style={[
              tw`w-full max-w-2xl shrink self-center rounded-t-2xl bg-surface`,
              { paddingBottom: bottom + 16 },
            ]}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} style={tw`flex-row items-center gap-2 py-2 pl-4 pr-2`}>
                <Text role="heading" variant="heading" style={tw`flex-1`}>
                  {title}
                </Text>
                <IconButton icon="close" label={strings.common.close} onPress={onClose} />
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-4 px-4`}>
              {children}
            </ScrollView>
            {footer ? <View style={tw`gap-2 px-4 pt-4`}>{footer}</View> : null}
          </View>
        </KeyboardSafe>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
