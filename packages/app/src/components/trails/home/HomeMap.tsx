import type { MapView, TrailMapHandle } from "@ski/map";
import type { Mode } from "@ski/shared";
import { SWEDEN_BOUNDS } from "@ski/shared/basemap";
import { positionOf } from "@ski/shared/track";
import { useEffect, useState, type Ref } from "react";
import { useShallow } from "zustand/react/shallow";
import { AppMap } from "@/components/map/AppMap";
import { usePrepareRecordTab } from "@/components/recording/usePrepareRecordTab";
import { useMapContent } from "@/queries/mapContent";
import { areaToDraw } from "@/services/trails/framing";
import { usePosition } from "@/stores/position";
import { useLastView } from "@/stores/trailMap";
import { useMapPresses } from "./useMapPresses";

/** The height of the search field and the mode toggle, which lie over the map. */
const INSETS = { top: 124 };

function lastView(): MapView | null {
  const { camera } = useLastView.getState();
  return camera && { center: camera.center, zoom: camera.zoom };
}

interface Props {
  ref: Ref<TrailMapHandle>;
  mode: Mode;
  moveMap: (view: MapView) => void;
}

/** Apart from the screen's controls, which need not render again for each position and county. */
export function HomeMap({ ref, mode, moveMap }: Props) {
  const [openingView] = useState(lastView);
  const position = usePosition();
  const area = useLastView(useShallow(({ camera }) => areaToDraw(camera)));
  const content = useMapContent(mode, area);
  const { sheet, ...presses } = useMapPresses(content, moveMap);
  const prepareRecordTab = usePrepareRecordTab();

  // When the phone is wiped, the map must not go on showing, and saving, where the user was.
  useEffect(
    () => useLastView.subscribe(({ camera }) => camera ?? moveMap({ bounds: SWEDEN_BOUNDS })),
    [moveMap],
  );

  return (
    <>
      <AppMap
        ref={ref}
        view={openingView}
        insets={INSETS}
        trails={content.drawn}
        parking={content.parking}
        crossings={content.crossings}
        position={position && positionOf(position)}
        onViewChange={(camera) => useLastView.setState({ camera })}
        onDrawn={prepareRecordTab}
        {...presses}
      />
      {sheet}
    </>
  );
}
