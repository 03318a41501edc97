import type { MapView } from "@ski/map";
import type { Facility, Mode } from "@ski/shared";
import { useEffect } from "react";
import { Button, Icon, IconButton, ListRow, Notice, QueryStatus } from "@/components/ui";
import { useFacility } from "@/queries/catalogue";
import { viewOf } from "@/services/trails/framing";
import { chooseFacility } from "@/stores/trailMap";
import { useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { MapPanel } from "./MapPanel";
import { showDirections } from "./ParkingSheet";
import { TrailRows } from "./TrailRows";

interface Props {
  facility: Facility;
  mode: Mode;
  moveMap: (view: MapView) => void;
}

/** Lists what the map draws, for pins that share a spot and for those who cannot see it. */
export function FacilityPanel({ facility, mode, moveMap }: Props) {
  const query = useFacility(facility.id, mode);
  const found = query.data;
  const otherMode = mode === "ski" ? "rollerski" : "ski";

  // Compared as text: the trails are read again as each county arrives, and the map must stay put.
  const view = JSON.stringify(viewOf(facility.center.coordinates, found?.trails));
  useEffect(() => moveMap(JSON.parse(view)), [facility, view, moveMap]);

  return (
    <MapPanel
      maxHeight="42%"
      title={facility.name}
      detail={`${facility.town} · ${facility.county}`}
      action={
        <IconButton
          icon="close"
          label={strings.common.close}
          onPress={() => chooseFacility(null)}
        />
      }
    >
      {found === undefined && <QueryStatus query={query} />}
      {found === null && (
        <>
          <Notice text={strings.trails.noneOfKind[mode]} />
          <Button
            variant="secondary"
            label={strings.trails.switchTo[otherMode]}
            onPress={() => useSettings.setState({ mode: otherMode })}
          />
        </>
      )}
      {found && <TrailRows trails={found.trails} />}
      {facility.parking.map((parking) => (
        <ListRow
          key={parking.id}
          icon="car-outline"
          title={parking.name ?? strings.trails.parking}
          detail={strings.trails.directions}
          trailing={<Icon name="open-outline" color="muted" />}
          onPress={() => showDirections(parking)}
        />
      ))}
    </MapPanel>
  );
}
