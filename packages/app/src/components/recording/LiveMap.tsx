import type { Camera, TrailMapHandle } from "@ski/map";
import type { Bounds, Mode } from "@ski/shared";
import { positionOf } from "@ski/shared/track";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { shallow } from "zustand/vanilla/shallow";
import { useShallow } from "zustand/react/shallow";
import { AppMap } from "@/components/map/AppMap";
import { IconButton } from "@/components/ui";
import { useMapContent } from "@/queries/mapContent";
import { recorder } from "@/services/recording";
import type { RecorderState } from "@/services/recording/createRecorder";
import { createTraceFeed } from "@/services/recording/traceFeed";
import { areaToDraw } from "@/services/trails/framing";
import { useRecorder } from "@/stores/recording";
import * as strings from "@/strings";
import { useLook } from "@/theme";

function skierPosition({ totals }: RecorderState) {
  const fix = totals.lastAccepted ?? totals.lastHeard;
  return fix && positionOf(fix);
}

export function LiveMap({ mode }: { mode: Mode }) {
  const { tw } = useLook();
  const map = useRef<TrailMapHandle>(null);
  const [feed] = useState(() => createTraceFeed(recorder.traceSince));
  const [follow, setFollow] = useState(true);
  const [area, setArea] = useState<Bounds | null>(null);
  const { isOverview, drawn } = useMapContent(mode, area);
  const lookAt = (camera: Camera) => {
    const next = areaToDraw(camera);
    if (!shallow(area, next)) setArea(next);
  };
  // Behind another tab the map is sent nothing; it catches up in one message.
  const isFocused = useIsFocused();
  const position = useRecorder(useShallow((state) => (isFocused ? skierPosition(state) : null)));

  useEffect(() => {
    if (!isFocused) return;
    const send = () => map.current && feed(map.current);
    send();
    return recorder.state.subscribe(send);
  }, [feed, isFocused]);

  return (
    <>
      <AppMap
        ref={map}
        testID="live-map"
        label={strings.recording.mapLabel}
        trails={isOverview ? undefined : drawn}
        onViewChange={lookAt}
        position={position}
        follow={follow}
        onFollowEnd={() => setFollow(false)}
      />
      {!follow && (
        <View style={tw`absolute bottom-3 right-3`}>
          <IconButton
            floating
            icon="locate-outline"
            label={strings.recording.followMe}
            onPress={() => setFollow(true)}
          />
        </View>
      )}
    </>
  );
}
