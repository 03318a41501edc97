import type { Position } from "@ski/shared";
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { GROUND_COLOURS } from "../look";
import type { Scene } from "../messages";
import type { MapTrail, MapView } from "../types";
import { Frame } from "./Frame";
import type { FrameHandle } from "./frameProps";
import { PageLink, type PageHandlers } from "./PageLink";

export interface TrailMapHandle {
  /** Adds to the live trace, at a cost that does not grow with its length. */
  extendTrace(points: readonly Position[], startsSegment: boolean): void;
  /** Replaces the live trace; with no argument, clears it. */
  resetTrace(segments?: readonly Position[][]): void;
  /** Goes to a view even if it is the one last asked for, as a "where am I" button must. */
  moveTo(view: MapView): void;
}

export interface TrailMapProps extends Partial<Scene>, PageHandlers {
  ref?: Ref<TrailMapHandle>;
  /** Names the map for screen readers. */
  label: string;
  /** The map data's credit, which is always shown. */
  credit: string;
  trails?: readonly MapTrail[];
  /** Turn off inside a scrolling screen: touches then pass through. */
  interactive?: boolean;
  /** The map fills its parent unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const NONE: readonly never[] = [];

export function TrailMap({
  ref,
  label,
  credit,
  style,
  testID = "map",
  interactive = true,
  trails = NONE,
  scheme = "light",
  insets = {},
  parking = NONE,
  crossings = NONE,
  trace = NONE,
  hiddenTrace = NONE,
  position = null,
  view = null,
  follow = false,
  ...handlers
}: TrailMapProps) {
  const frame = useRef<FrameHandle>(null);
  const [link] = useState(() => new PageLink());
  const [deaths, setDeaths] = useState(0);
  const [hasDrawn, setHasDrawn] = useState(false);

  useLayoutEffect(() => link.connect((text) => frame.current?.post(text)), [link]);
  useLayoutEffect(() => link.setTrails(trails), [link, trails]);
  useLayoutEffect(() =>
    link.setScene({
      scheme,
      insets,
      parking,
      crossings,
      trace,
      hiddenTrace,
      position,
      view,
      follow,
    }),
  );
  useImperativeHandle(
    ref,
    () => ({
      extendTrace: (points, startsSegment) => link.extendTrace(points, startsSegment),
      resetTrace: (segments = NONE) => link.resetTrace(segments),
      moveTo: (target) => link.moveTo(target),
    }),
    [link],
  );

  const onDrawn = () => {
    setHasDrawn(true);
    handlers.onDrawn?.();
  };
  const restart = () => {
    link.pageDied();
    setHasDrawn(false);
    setDeaths((count) => count + 1);
  };

  const colours = GROUND_COLOURS[scheme];
  const hasHeight = StyleSheet.flatten(style)?.height !== undefined;
  return (
    <View
      style={[styles.map, !hasHeight && styles.fill, { backgroundColor: colours.ground }, style]}
    >
      <View
        testID={testID}
        accessible
        role="img"
        aria-label={label}
        aria-busy={!hasDrawn}
        style={[StyleSheet.absoluteFill, !interactive && styles.untouchable]}
      >
        <Frame
          key={deaths}
          ref={frame}
          title={label}
          onMessage={(text) => link.receive(text, { ...handlers, onDrawn })}
          onDied={restart}
        />
      </View>
      {!hasDrawn && (
        <ActivityIndicator
          aria-hidden
          color={colours.placeName}
          style={[StyleSheet.absoluteFill, styles.untouchable]}
        />
      )}
      <Text
        maxFontSizeMultiplier={1.4}
        style={[
          styles.credit,
          styles.untouchable,
          { bottom: insets.bottom ?? 0, color: colours.placeName, backgroundColor: colours.ground },
        ]}
      >
        {credit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  fill: { flex: 1 },
  untouchable: { pointerEvents: "none" },
  credit: {
    position: "absolute",
    left: 0,
    margin: 4,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 4,
    fontSize: 11,
  },
});
