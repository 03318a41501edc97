import { Refusal } from "@ski/shared";

/** At most `limit` attempts per key in a window that opens with the key's first attempt. */
export interface Allowance {
  limit: number;
  windowMs: number;
}

/** Bounds memory: past this, the oldest windows are forgotten early. */
const MAX_KEYS = 100_000;

interface Window {
  endsAt: number;
  spent: number;
}

/** Counts attempts in memory only, so no address is ever stored. */
export class Throttle {
  private readonly windows = new Map<Allowance, Map<string, Window>>();

  constructor(private readonly clock: () => Date) {}

  /** Counts one attempt, or refuses it. Returns a function that takes the attempt back. */
  spend(allowance: Allowance, key: string): () => void {
    const now = this.clock().getTime();
    const window = this.windowFor(allowance, key, now);
    if (window.spent >= allowance.limit) {
      const minutes = Math.ceil((window.endsAt - now) / 60_000);
      throw new Refusal("throttled", `Too many attempts. Try again in ${minutes} min.`);
    }
    window.spent++;
    return () => void window.spent--;
  }

  private windowFor(allowance: Allowance, key: string, now: number): Window {
    const byKey = this.windows.get(allowance) ?? new Map<string, Window>();
    this.windows.set(allowance, byKey);
    const open = byKey.get(key);
    if (open && open.endsAt > now) return open;

    // A map keeps the order of insertion, which is the order in which windows end.
    byKey.delete(key);
    for (const [oldKey, { endsAt }] of byKey) {
      if (endsAt > now && byKey.size < MAX_KEYS) break;
      byKey.delete(oldKey);
    }
    const fresh = { endsAt: now + allowance.windowMs, spent: 0 };
    byKey.set(key, fresh);
    return fresh;
  }
}
