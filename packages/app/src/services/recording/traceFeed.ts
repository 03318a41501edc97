import type { Position } from "@ski/shared";
import { positionOf, type TraceChange, type TraceMark } from "@ski/shared/track";

interface LiveTrace {
  extendTrace(points: Position[], startsSegment: boolean): void;
  resetTrace(segments: Position[][]): void;
}

function runsOf({ added }: TraceChange) {
  const runs: { points: Position[]; startsSegment: boolean }[] = [];
  for (const { fix, opensSegment } of added) {
    if (opensSegment || runs.length === 0) runs.push({ points: [], startsSegment: opensSegment });
    runs[runs.length - 1]?.points.push(positionOf(fix));
  }
  return runs;
}

/** Returns a function that sends a map the points it lacks. */
export function createTraceFeed(traceSince: (mark: TraceMark) => TraceChange) {
  let mark: TraceMark = null;
  return (map: LiveTrace): void => {
    const change = traceSince(mark);
    mark = change.mark;
    // The map cannot unpaint, so the rare overruled fix costs a whole redraw.
    if (change.withdrawn > 0) map.resetTrace(runsOf(traceSince(null)).map(({ points }) => points));
    else for (const run of runsOf(change)) map.extendTrace(run.points, run.startsSegment);
  };
}
