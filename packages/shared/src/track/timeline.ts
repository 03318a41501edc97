// Puts log entries in the order in which they happened, on a clock that never runs backwards.
import { isInstant } from "./fixes";
import { metresBetween } from "./geo";
import type { ControlEvent, Fix, LogEntry } from "./types";

/** A tap's line may be written this long after it, behind newer fixes. Longer is a clock step. */
const EVENT_LAG_MS = 30_000;
/** Fixes from the past that go on this long, with none from the present, are the present. */
const STRAY_PATIENCE_MS = 60_000;
const STRAYS_TO_PROVE_STEP = 3;
const NEXT_FIX_REACH_M = 30;
const FAST_SKIER_M_PER_MS = 0.015;
const USUAL_INTERVAL_MS = 1000;

const isFix = (entry: LogEntry | undefined): entry is Fix => !!entry && !("event" in entry);
const halts = ({ event }: ControlEvent): boolean => event === "pause" || event === "stop";

export class Timeline {
  readonly entries: LogEntry[] = [];
  /** The entries before this index are as they were when their reader last set it. */
  unchanged = 0;
  /** Added to the phone's times, to undo the steps back that its clock has taken. */
  offsetMs = 0;
  startedAt: number | null = null;
  paused = false;

  private readonly seen = new Set<number>();
  /** Fixes from the past that fit nowhere: stale, unless more follow and prove a clock step. */
  private strays: Fix[] = [];
  private lastEvent: ControlEvent | null = null;
  private latest = -Infinity;
  private ranMs = 0;
  private runningSince: number | null = null;

  /** The time recorded so far, pauses left out. `now` is by the phone's clock. */
  runningMs(now = -Infinity): number {
    if (this.runningSince === null) return this.ranMs;
    return this.ranMs + Math.max(this.latest, now + this.offsetMs) - this.runningSince;
  }

  /** Notes that time has passed, for a fix that is of no other use. */
  tick(t: number): void {
    if (isInstant(t)) this.latest = Math.max(this.latest, t + this.offsetMs);
  }

  addEvent({ t: phoneTime, event }: ControlEvent): void {
    if (!isInstant(phoneTime)) return;
    if (this.straysContinue()) this.adoptStrays();
    this.strays = [];

    const entry = { t: Math.round(phoneTime) + this.offsetMs, event };
    if (event === "start" && this.lastEvent) entry.event = "resume";
    if (entry.event === "start") {
      this.startedAt = this.runningSince = entry.t;
    } else {
      const newest = this.entries[this.entries.length - 1]?.t ?? entry.t;
      if (entry.t < newest - EVENT_LAG_MS) {
        // A pause may be dated back on purpose, after a crash. A resume is always dated now.
        const t = halts(entry) ? newest : newest + USUAL_INTERVAL_MS;
        if (!halts(entry)) this.offsetMs += t - entry.t;
        entry.t = t;
      }
      entry.t = Math.max(entry.t, this.lastEvent?.t ?? entry.t);
      if (this.runningSince !== null) this.ranMs += Math.max(0, entry.t - this.runningSince);
      this.runningSince = halts(entry) ? null : entry.t;
    }
    this.paused = halts(entry);
    this.lastEvent = entry;
    this.insert(entry);
  }

  /** False for a repeat. */
  addFix(fix: Fix): boolean {
    const key = fingerprint(fix);
    if (this.seen.has(key)) return false;
    this.seen.add(key);

    const timed = this.offsetMs === 0 ? fix : { ...fix, t: fix.t + this.offsetMs };
    if (this.startedAt !== null && timed.t < this.startedAt) this.holdStray(timed);
    else if (this.isNewest(timed) || this.fillsHole(timed)) {
      if (this.strays.length > 0) this.strays = [];
      if (!this.lastEvent) this.runningSince ??= timed.t;
      this.insert(timed);
    } else this.holdStray(timed);
    return true;
  }

  private isNewest(fix: Fix): boolean {
    const index = this.fixIndex(this.entries.length - 1, -1);
    const newest = this.entries[index];
    if (!newest || fix.t > newest.t) return true;

    // One fix far ahead of those before and after it has a wrong time.
    const previous = this.entries[this.fixIndex(index - 1, -1)];
    const since = previous?.t ?? this.startedAt ?? Infinity;
    if (fix.t <= since || newest.t - fix.t < STRAY_PATIENCE_MS) return false;
    this.entries.splice(index, 1);
    this.unchanged = Math.min(this.unchanged, index);
    this.latest = this.entries[this.entries.length - 1]?.t ?? fix.t;
    return true;
  }

  /** Whether a fix from the past was merely late: there is room for it, and it belongs there. */
  private fillsHole(fix: Fix): boolean {
    const at = this.placeFor(fix);
    const before = this.fixFrom(at - 1, -1);
    const after = this.fixFrom(at, 1);
    const newest = this.fixFrom(this.entries.length - 1, -1);
    if (!after || !newest || before?.t === fix.t) return false;
    if (before && after.t - before.t <= 1.5 * this.intervalMs()) return false;

    const present = this.strays[this.strays.length - 1] ?? newest;
    const fromNeighbour = Math.min(
      before ? metresBetween(before, fix) : Infinity,
      after === newest && before ? Infinity : metresBetween(after, fix),
    );
    return metresBetween(present, fix) >= 0.75 * fromNeighbour;
  }

  private holdStray(fix: Fix): void {
    const previous = this.strays[this.strays.length - 1];
    if (previous && (fix.t <= previous.t || fix.t - previous.t > STRAY_PATIENCE_MS)) {
      this.strays = [];
    }
    this.strays.push(fix);
    const lasted = fix.t - (this.strays[0] ?? fix).t;
    const proven = this.strays.length >= STRAYS_TO_PROVE_STEP && this.straysContinue();
    if (proven || lasted > STRAY_PATIENCE_MS) this.adoptStrays();
  }

  /** Whether the strays begin where the track ends. */
  private straysContinue(): boolean {
    const first = this.strays[0];
    const newest = this.fixFrom(this.entries.length - 1, -1);
    if (!first || !newest) return false;
    const reach = NEXT_FIX_REACH_M + this.intervalMs() * FAST_SKIER_M_PER_MS;
    return metresBetween(newest, first) <= reach;
  }

  /** The clock has stepped back: the strays come next, after the time that the move took. */
  private adoptStrays(): void {
    const first = this.strays[0];
    const last = this.strays[this.strays.length - 1];
    const newest = this.fixFrom(this.entries.length - 1, -1);
    if (!first || !last) return;
    let waitMs = this.intervalMs();
    if (newest && !this.straysContinue()) {
      const msPerMetre = (last.t - first.t) / Math.max(1, metresBetween(first, last));
      const crossingMs = metresBetween(newest, first) * msPerMetre;
      if (crossingMs < 10 * STRAY_PATIENCE_MS) waitMs = Math.max(waitMs, Math.round(crossingMs));
    }
    const step = (this.entries[this.entries.length - 1]?.t ?? first.t) + waitMs - first.t;
    this.offsetMs += step;
    for (const stray of this.strays) this.insert({ ...stray, t: stray.t + step });
    this.strays = [];
  }

  /** The shortest of the latest intervals between fixes, since any one may be a gap. */
  private intervalMs(): number {
    const times = this.entries.slice(-5).flatMap((entry) => (isFix(entry) ? [entry.t] : []));
    const intervals = times.slice(1).map((t, i) => t - (times[i] ?? t));
    return intervals.length > 0 ? Math.min(...intervals) : USUAL_INTERVAL_MS;
  }

  private fixIndex(from: number, direction: 1 | -1): number {
    let index = from;
    while (index >= 0 && index < this.entries.length && !isFix(this.entries[index])) {
      index += direction;
    }
    return index;
  }

  private fixFrom(from: number, direction: 1 | -1): Fix | undefined {
    const entry = this.entries[this.fixIndex(from, direction)];
    return isFix(entry) ? entry : undefined;
  }

  private placeFor(entry: LogEntry): number {
    let at = this.entries.length;
    const last = this.entries[at - 1];
    if (!last || last.t < entry.t) return at;
    for (let low = 0; low < at;) {
      const middle = (low + at) >> 1;
      if ((this.entries[middle]?.t ?? 0) > entry.t) at = middle;
      else low = middle + 1;
    }
    // A fix from the very instant of a pause or a resume counts.
    const tied = this.entries[at - 1];
    if (tied?.t !== entry.t || isFix(tied) === isFix(entry)) return at;
    const goesFirst = isFix(entry) ? !isFix(tied) && halts(tied) : !halts(entry);
    return goesFirst ? at - 1 : at;
  }

  private insert(entry: LogEntry): void {
    const at = this.placeFor(entry);
    if (at === this.entries.length) this.entries.push(entry);
    else this.entries.splice(at, 0, entry);
    if (at < this.unchanged) this.unchanged = at;
    if (entry.t > this.latest) this.latest = entry.t;
  }
}

/** One number for a fix's time and place: 32 bits of the one and 20 of the other. */
const fingerprint = ({ t, lat, lon }: Fix): number =>
  (t >>> 0) * 0x100000 + (((lat * 1e6 + 0.5) * 1021 + lon * 1e6) & 0xfffff);
