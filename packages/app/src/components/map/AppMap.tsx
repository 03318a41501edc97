import { TrailMap, type TrailMapProps } from "@ski/map";
import { readTiles } from "@/device/basemap";
import { basemap } from "@/strings";
import { useLook } from "@/theme";

type AppMapProps = Omit<TrailMapProps, "scheme" | "credit" | "label" | "readTiles"> & {
  /** Tells a screen reader what this map shows. */
  label?: string;
};

/** The map, in the app's scheme and language and over its basemap. */
export function AppMap({ label = basemap.label, ...props }: AppMapProps) {
  const { scheme } = useLook();
  return (
    <TrailMap
      {...props}
      label={label}
      credit={basemap.credit}
      scheme={scheme}
      readTiles={readTiles}
    />
  );
}
