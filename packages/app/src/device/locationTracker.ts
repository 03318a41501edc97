import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import * as strings from "@/strings";
import { checkLocationAccess } from "./location";
import { fixOf } from "./locationFix";
import type { Tracker } from "./types";

const TASK = "record-session";
/** With a delivered fix this recent, the phone holds nothing back. */
const UP_TO_DATE_MS = 1500;
const DRAIN_MS = 2000;

const OPTIONS: Location.LocationTaskOptions = {
  // Anything less gives a fix every 25 to 100 m on Android.
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  activityType: Location.ActivityType.Fitness,
  // iOS would otherwise pause at a rest, and never resume.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Android rations background jobs, and each delivery is one.
  deferredUpdatesInterval: 10_000,
  foregroundService: {
    notificationTitle: strings.recording.notificationTitle,
    notificationBody: strings.recording.notificationBody,
    killServiceOnDestroy: false,
  },
};

let isOurs = false;
let newestAt = 0;
let onDelivery = () => {};

/** Stopping drops the fixes that the phone has not delivered, so they get a moment to come. */
function drain(): Promise<void> {
  const wantedAt = Date.now() - UP_TO_DATE_MS;
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DRAIN_MS);
    onDelivery = () => {
      if (newestAt < wantedAt) return;
      clearTimeout(timer);
      resolve();
    };
    onDelivery();
  });
}

export const tracker: Tracker = {
  access: checkLocationAccess,

  async start() {
    await Location.startLocationUpdatesAsync(TASK, OPTIONS);
    isOurs = true;
  },

  async stop() {
    // Stopping a task that is not registered throws.
    if (!(await Location.hasStartedLocationUpdatesAsync(TASK))) return;
    // A registration left by an earlier run has nothing worth waiting for.
    if (isOurs) await drain();
    await Location.stopLocationUpdatesAsync(TASK);
    isOurs = false;
  },

  deliverTo(receive) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      // An error comes without fixes. The silence that follows is what the screen reports.
      const fixes = (data?.locations ?? []).map(fixOf);
      const stored = receive(fixes);
      if (fixes.length > 0) newestAt = Math.max(...fixes.map(({ t }) => t));
      onDelivery();
      await stored;
    });
  },
};
