import type { MapView, TrailMapHandle } from "@ski/map";
import { SWEDEN_BOUNDS } from "@ski/shared/basemap";
import { positionOf } from "@ski/shared/track";
import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppMap } from "@/components/map/AppMap";
import { Icon, Touchable } from "@/components/ui";
import { useMapContent } from "@/queries/mapContent";
import { startRecording } from "@/services/recording/actions";
import { areaToDraw } from "@/services/trails/framing";
import { locate, usePosition } from "@/stores/position";
import { useSettings } from "@/stores/settings";
import { showError, showProblem } from "@/stores/toast";
import { useChosenFacility, useLastView } from "@/stores/trailMap";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { CopyStatus } from "./CopyStatus";
import { FacilityPanel } from "./FacilityPanel";
import { Legend } from "./Legend";
import { MapControls } from "./MapControls";
import { RollerskiFirstRun } from "./RollerskiFirstRun";
import { useMapPresses } from "./useMapPresses";

/** The height of the search field and the mode toggle, which lie over the map. */
const INSETS = { top: 124 };
/** Shows the trails within a short drive. */
const AROUND_USER_ZOOM = 11.5;

function lastView(): MapView | null {
  const { camera } = useLastView.getState();
  return camera && { center: camera.center, zoom: camera.zoom };
}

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
  const [openingView] = useState(lastView);
  const [isLocating, setLocating] = useState(false);
  const mode = useSettings((state) => state.mode);
  const position = usePosition();
  const area = useLastView(useShallow(({ camera }) => areaToDraw(camera)));
  const content = useMapContent(mode, area);
  const { sheet, ...presses } = useMapPresses(content, moveMap);

  // When the phone is wiped, the map must not go on showing, and saving, where the user was.
  useEffect(
    () => useLastView.subscribe(({ camera }) => camera ?? moveMap({ bounds: SWEDEN_BOUNDS })),
    [moveMap],
  );

  async function goToUser() {
    setLocating(true);
    const place = await locate().finally(() => setLocating(false));
    if (place === "denied") showProblem(strings.trails.locationDenied);
    else if (place === "not_found") showProblem(strings.trails.noPosition);
    else moveMap({ center: positionOf(place), zoom: AROUND_USER_ZOOM });
  }

  return (
    <View style={tw`flex-1 bg-page`}>
      <View style={tw`flex-1`}>
        <AppMap
          ref={map}
          view={openingView}
          insets={INSETS}
          trails={content.drawn}
          parking={content.parking}
          crossings={content.crossings}
          position={position && positionOf(position)}
          onViewChange={(camera) => useLastView.setState({ camera })}
          {...presses}
        />
        <View pointerEvents="box-none" style={tw`absolute inset-x-3 top-3 max-w-xl gap-2`}>
          <MapControls
            mode={mode}
            isLocating={isLocating}
            onLocate={() => goToUser().catch(showError)}
          />
          <CopyStatus mode={mode} />
        </View>
        <RecordButton />
      </View>
      <UnderMap moveMap={moveMap} />
      {sheet}
    </View>
  );
}
