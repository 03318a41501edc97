import type { MapView } from "@ski/map";
import { useState, type ReactNode } from "react";
import { Sheet } from "@/components/ui";
import type { useMapContent } from "@/queries/mapContent";
import { viewOf } from "@/services/trails/framing";
import { chooseFacility } from "@/stores/trailMap";
import * as strings from "@/strings";
import { ParkingSheet } from "./ParkingSheet";
import { openTrail, TrailRows } from "./TrailRows";

/** What a tap on the map does, and the sheet that it may open. */
export function useMapPresses(
  { isOverview, trails, facilities }: ReturnType<typeof useMapContent>,
  moveMap: (view: MapView) => void,
) {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const close = () => setSheet(null);

  function onTrailPress(ids: string[]) {
    const byId = new Map(trails.map((trail) => [trail.id, trail]));
    const hit = ids.flatMap((id) => byId.get(id) ?? []);
    const [nearest] = hit;
    if (!nearest) return;
    if (isOverview) {
      if (hit.length > 1) moveMap(viewOf(nearest.location.coordinates, hit));
      else chooseFacility(facilities.find(({ id }) => id === nearest.facilityId) ?? null);
    } else if (hit.length === 1) {
      openTrail(nearest.id);
    } else {
      setSheet(
        <Sheet title={strings.trails.chooseTrail} onClose={close}>
          <TrailRows trails={hit} withPlace onOpen={close} />
        </Sheet>,
      );
    }
  }

  function onParkingPress(id: string) {
    for (const facility of facilities) {
      const parking = facility.parking.find((each) => each.id === id);
      if (parking) setSheet(<ParkingSheet parking={parking} facility={facility} onClose={close} />);
    }
  }

  return { sheet, onTrailPress, onParkingPress };
}
