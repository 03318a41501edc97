import type { Fix } from "@ski/shared/track";
import { checkLocationAccess } from "./location";
import { fixOf } from "./locationFix";
import type { Tracker } from "./types";

let watchId: number | null = null;
let deliver: (fixes: Fix[]) => unknown = () => {};

async function stop(): Promise<void> {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

/** A browser gives positions only while its page is in front. */
export const tracker: Tracker = {
  access: checkLocationAccess,
  async start() {
    await stop();
    watchId = navigator.geolocation.watchPosition((reading) => deliver([fixOf(reading)]), null, {
      enableHighAccuracy: true,
    });
  },
  stop,
  deliverTo(receive) {
    deliver = receive;
  },
};
