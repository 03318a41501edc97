import { modeOfSport, type SessionBody, type Sport } from "@ski/shared";
import {
  hideEnds,
  matchTrails,
  placeOf,
  summarise,
  trackToText,
  type Fix,
} from "@ski/shared/track";
import { SAMPLE_CATALOGUE, type SampleRoute } from "./catalogue";
import { sampleId } from "./dating";
import { heightAt, positionAt, walk, type Spot } from "./terrain";

export interface Outing {
  title: string;
  sport: Sport;
  routes: SampleRoute[];
  /** Metres a second on the flat. */
  speed: number;
  hoursAgo: number;
}

/** One fix a second, slower uphill and faster down. */
function fixesOf({ routes, speed }: Outing, startMs: number): Fix[] {
  const metresInOneSecond = (spot: Spot, [east, north]: Spot) => {
    const gradient = heightAt([spot[0] + east, spot[1] + north]) - heightAt(spot);
    return speed * Math.exp(-7 * gradient);
  };
  const line = routes.flatMap((route) => route.line);
  return walk(line, metresInOneSecond).map((spot, second) => ({
    ...placeOf(positionAt(spot)),
    t: startMs + second * 1000,
    acc: 5,
    alt: heightAt(spot),
  }));
}

/** The upload that a phone would make of this outing: measured, matched, and with hidden ends. */
export function record(outing: Outing, now: Date, installSecret: string): SessionBody {
  const { title, sport, hoursAgo } = outing;
  const summary = summarise(fixesOf(outing, now.getTime() - hoursAgo * 3600_000));
  const { track, distanceM, movingSec, elapsedSec, ascentM, splits } = summary;
  const candidates = SAMPLE_CATALOGUE.trails.filter(({ kind }) => kind === modeOfSport(sport));
  return {
    ...{ id: sampleId(), title, sport, visibility: "followers" },
    ...{ distanceM, movingSec, elapsedSec, ascentM, splits },
    startedAt: new Date(summary.startedAt).toISOString(),
    trails: matchTrails(track, candidates),
    track: trackToText(hideEnds(track, installSecret)),
  };
}
