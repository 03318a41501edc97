import { boundsOf, trackLines, type Place } from "@ski/shared/track";
import { useMemo } from "react";
import { AppMap } from "@/components/map/AppMap";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** A finished track on a map that sits still inside a scrolling screen. */
export function SessionMap({ track }: { track: Place[][] }) {
  const { tw } = useLook();
  const { trace, view } = useMemo(() => {
    const trace = trackLines(track);
    return { trace, view: { bounds: boundsOf(trace.flat()) } };
  }, [track]);
  return (
    <AppMap
      label={strings.sessions.map}
      trace={trace}
      view={view}
      interactive={false}
      style={tw`h-56 rounded-card border border-line`}
    />
  );
}
