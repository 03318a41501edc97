import type { Facility, Parking } from "@ski/shared";
import { Button, Sheet, Text } from "@/components/ui";
import { openDirections } from "@/device/directions";
import { showProblem } from "@/stores/toast";
import * as strings from "@/strings";

export const showDirections = ({ location }: Parking) =>
  openDirections(location.coordinates).catch(() => showProblem(strings.trails.noMapsApp));

interface Props {
  parking: Parking;
  facility: Facility;
  onClose: () => void;
}

export function ParkingSheet({ parking, facility, onClose }: Props) {
  const go = () => {
    onClose();
    void showDirections(parking);
  };
  return (
    <Sheet
      title={parking.name ?? strings.trails.parking}
      onClose={onClose}
      footer={<Button icon="navigate-outline" label={strings.trails.directions} onPress={go} />}
    >
      <Text color="muted">{`${facility.name} · ${facility.town}`}</Text>
    </Sheet>
  );
}
