// Runs in the browser: the real TrailMap alone on a page, driven through `window.stage`.
import { TrailMap, type TrailMapHandle, type TrailMapProps } from "@ski/map";
import { createRef } from "react";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";

const archive = fetch("/basemap.pmtiles").then((response) => response.arrayBuffer());
const readTiles = async (offset: number, length: number) =>
  new Uint8Array((await archive).slice(offset, offset + length));

const root = createRoot(document.getElementById("root")!);
const handle = createRef<TrailMapHandle>();
let props: Partial<TrailMapProps> = {};
let onDrawn = () => {};

const stage = {
  handle,
  readTiles,
  /** Presses and the end of following, in order. */
  events: [] as unknown[],
  /** Resolves when the map has drawn the change. */
  show(changes: Partial<TrailMapProps>): Promise<void> {
    props = { ...props, ...changes };
    const drawn = new Promise<void>((resolve) => (onDrawn = resolve));
    flushSync(() =>
      root.render(
        <TrailMap
          ref={handle}
          label="Map"
          credit="© OpenStreetMap contributors"
          readTiles={readTiles}
          onDrawn={() => onDrawn()}
          onTrailPress={(trails) => stage.events.push({ trails })}
          onParkingPress={(parking) => stage.events.push({ parking })}
          onFollowEnd={() => stage.events.push("followEnded")}
          {...props}
        />,
      ),
    );
    // Makes the page draw and answer even if no prop changed.
    handle.current!.extendTrace([], false);
    return drawn;
  },
};

declare global {
  interface Window {
    stage: typeof stage;
  }
}
window.stage = stage;
