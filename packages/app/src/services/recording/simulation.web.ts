// A made-up skier on a sample server's loop. Its clock starts one lap in the past and runs fast
// until it has caught up, so that pace and totals are lifelike and no time lies in the future.
import type { Fix } from "@ski/shared/track";
import { api } from "../api";
import { lapOf } from "./simulatedSkier.web";

export const SPEED_UP = 25;
const TICK_MS = 200;
const FIX_EVERY_MS = 1000;

let lap: Omit<Fix, "t">[] = [];
let second = 0;
let behindMs = 0;
let timer: ReturnType<typeof setInterval> | undefined;

async function loadLap(): Promise<void> {
  const { samples } = await api("health", {});
  if (!samples) throw new Error("This server has no sample trail");
  lap = lapOf(await api("getTrail", { params: { id: samples.trailId } }));
}

export const simulation = {
  now: () => Date.now() - behindMs,

  /** Call before starting the recorder. */
  async rewind(): Promise<void> {
    await loadLap();
    second = 0;
    behindMs = lap.length * FIX_EVERY_MS;
  },

  /** After a reload the skier sets off from the start again, at the speed of life. */
  async run(deliver: (fixes: Fix[]) => unknown, isSkiing: () => boolean): Promise<void> {
    if (lap.length === 0) await loadLap();
    simulation.halt();
    let t = simulation.now();
    timer = setInterval(() => {
      if (isSkiing()) behindMs = Math.max(0, behindMs - TICK_MS * (SPEED_UP - 1));
      const fixes: Fix[] = [];
      while (t + FIX_EVERY_MS <= simulation.now()) {
        t += FIX_EVERY_MS;
        const place = lap[(isSkiing() ? second++ : second) % lap.length];
        if (place) fixes.push({ ...place, t });
      }
      if (fixes.length > 0) deliver(fixes);
    }, TICK_MS);
  },

  halt: () => clearInterval(timer),
};
