import { useEffect } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 400;
const RADIUS = 32;

const useLastTap = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));

/** A press by keyboard or screen reader has no place, and cannot bounce. */
export function shieldSpotOf(press?: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ spot: { x, y } });
}

/**
 * A glove often lands twice. This covers the spot of the last tap for a moment, so that the second
 * landing neither undoes the first nor hits what it brought up. Each window needs one, on top.
 */
export function DoubleTapShield() {
  const spot = useLastTap((state) => state.spot);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  const size = { width: 2 * RADIUS, height: 2 * RADIUS };
  return (
    <View
      aria-hidden
      pointerEvents="box-none"
      style={{ position: "absolute", inset: 0, overflow: "hidden" }}
    >
      <View
        onStartShouldSetResponder={() => true}
        style={{ left: spot.x - RADIUS, top: spot.y - RADIUS, ...size }}
      />
    </View>
  );
}
