import { useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";

const FILL = { flex: 1 };

/** Fills its parent and shrinks to stay above the keyboard, whatever header sits over it. */
export function KeyboardSafe({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={FILL}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
