import type { Facility, GroomingBody } from "@ski/shared";
import { newId } from "@/device/crypto";
import { outbox } from "../outbox";
import type { GroomingTime } from "./time";

interface Log extends Pick<GroomingBody, "trailIds" | "technique"> {
  time: GroomingTime;
}

export function logGrooming(facility: Facility, { time, ...log }: Log): Promise<void> {
  const groomedAt = new Date(time ?? Date.now()).toISOString();
  const body = { ...log, id: newId(), facilityId: facility.id, groomedAt };
  return outbox.add({ kind: "grooming", body, facilityName: facility.name });
}

export function requestGroomerRole(facility: Facility, note?: string): Promise<void> {
  const body = { id: newId(), facilityId: facility.id, note };
  return outbox.add({ kind: "roleRequest", body, facilityName: facility.name });
}
