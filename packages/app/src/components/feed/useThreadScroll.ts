import { useRef } from "react";
import type { FlatList, LayoutChangeEvent } from "react-native";
import type { ThreadEntry } from "@/services/feed/overlay";

/**
 * Scrolls a session to its thread, or to the thread's end. The content is still arriving at such
 * moments, so the place is held as it grows, until the reader touches the list.
 */
export function useThreadScroll(startsAtThread: boolean) {
  const list = useRef<FlatList<ThreadEntry>>(null);
  const held = useRef<"thread" | "end" | null>(startsAtThread ? "thread" : null);
  const offsets = useRef({ thread: 0, end: 0 });

  function settle() {
    if (held.current) list.current?.scrollToOffset({ offset: offsets.current[held.current] });
  }

  function hold(place: typeof held.current) {
    held.current = place;
    settle();
  }

  return {
    toThread: () => hold("thread"),
    toEnd: () => hold("end"),
    onOverviewLayout({ nativeEvent }: LayoutChangeEvent) {
      offsets.current.thread = nativeEvent.layout.height;
      settle();
    },
    listProps: {
      ref: list,
      onLayout: () => settle(),
      onPointerDown: () => hold(null),
      onTouchStart: () => hold(null),
      onContentSizeChange(_width: number, height: number) {
        offsets.current.end = height;
        settle();
      },
    },
  };
}
