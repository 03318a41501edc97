import { useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { useRef } from "react";
import { afterPaint } from "@/services/afterPaint";

/** For another tab: returns a function that builds the Record tab ahead of the tap, once. */
export function usePrepareRecordTab(): () => void {
  const tab = useNavigation<BottomTabNavigationProp<{ record: undefined }>>();
  const isPrepared = useRef(false);
  return () => {
    if (isPrepared.current) return;
    isPrepared.current = true;
    void afterPaint().then(() => tab.isFocused() && tab.preload("record"));
  };
}
