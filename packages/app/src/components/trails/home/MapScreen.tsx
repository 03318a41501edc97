import type { MapView, TrailMapHandle } from "@ski/map";
import { useCallback, useRef } from "react";
import { View } from "react-native";
import { Icon, Touchable } from "@/components/ui";
import { startRecording } from "@/services/recording/actions";
import { useSettings } from "@/stores/settings";
import { useChosenFacility } from "@/stores/trailMap";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { CopyStatus } from "./CopyStatus";
import { FacilityPanel } from "./FacilityPanel";
import { HomeMap } from "./HomeMap";
import { Legend } from "./Legend";
import { MapControls } from "./MapControls";
import { RollerskiFirstRun } from "./RollerskiFirstRun";

function RecordButton() {
  const { tw } = useLook();
  return (
    <Touchable
      aria-label={strings.trails.record}
      onPress={() => startRecording()}
      style={tw`absolute bottom-4 right-4 h-18 w-18 items-center justify-center rounded-full bg-brand shadow-md`}
    >
      <Icon name="radio-button-on" size={40} color="onBrand" />
    </Touchable>
  );
}

function UnderMap({ moveMap }: { moveMap: (view: MapView) => void }) {
  const mode = useSettings((state) => state.mode);
  const isFirstRun = useSettings((state) => !state.rollerskiFirstRunDone) && mode === "rollerski";
  const facility = useChosenFacility((state) => state.facility);
  if (facility) return <FacilityPanel facility={facility} mode={mode} moveMap={moveMap} />;
  return isFirstRun ? <RollerskiFirstRun moveMap={moveMap} /> : <Legend mode={mode} />;
}

export function MapScreen() {
  const { tw } = useLook();
  const map = useRef<TrailMapHandle>(null);
  const moveMap = useCallback((view: MapView) => map.current?.moveTo(view), []);
  const mode = useSettings((state) => state.mode);
  return (
    <View style={tw`flex-1 bg-page`}>
      <View style={tw`flex-1`}>
        <HomeMap ref={map} mode={mode} moveMap={moveMap} />
        <View pointerEvents="box-none" style={tw`absolute inset-x-3 top-3 max-w-xl gap-2`}>
          <MapControls mode={mode} moveMap={moveMap} />
          <CopyStatus mode={mode} />
        </View>
        <RecordButton />
      </View>
      <UnderMap moveMap={moveMap} />
    </View>
  );
}
