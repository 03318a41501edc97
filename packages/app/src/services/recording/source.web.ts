import type { Fix } from "@ski/shared/track";
import { tracker } from "@/device/locationTracker";
import { simulation } from "./simulation.web";
import type { SourceFor } from "./source";

const ALLOWED = { permission: "granted", isPrecise: true, isSwitchedOn: true } as const;

export const sourceFor: SourceFor = (openRecording) => {
  const isSimulated = () => openRecording()?.isSimulated === true;
  const isSkiing = () => openRecording()?.status === "recording";
  let deliver: (fixes: Fix[]) => unknown = () => {};
  return {
    now: () => (isSimulated() ? simulation.now() : Date.now()),
    location: {
      access: async () => (isSimulated() ? ALLOWED : tracker.access()),
      start: () => (isSimulated() ? simulation.run(deliver, isSkiing) : tracker.start()),
      async stop() {
        simulation.halt();
        await tracker.stop();
      },
      deliverTo(receive) {
        deliver = receive;
        tracker.deliverTo(receive);
      },
    },
  };
};
