import type { MapTrail } from "@ski/map";
import type { Bounds, Facility, Mode } from "@ski/shared";
import { useMemo } from "react";
import { catalogue, type BoundedTrail, type ListedTrail } from "@/services/trails";
import { toneOf } from "@/services/trails/grooming";
import { useNow } from "@/stores/clock";
import { useCatalogue } from "./catalogue";
import { useLatestGrooming } from "./latestGrooming";

interface Content {
  /** So far out that a pin stands for a whole facility. */
  isOverview: boolean;
  facilities: Facility[];
  trails: (ListedTrail & Partial<BoundedTrail>)[];
}

const NOTHING: Content = { isOverview: true, facilities: [], trails: [] };

async function readContent(mode: Mode, area: Bounds | null): Promise<Content> {
  if (!area) return { isOverview: true, ...(await catalogue.listing(mode)) };
  const trails = await catalogue.trailsWithin(area, mode);
  const inUse = new Set(trails.map(({ facilityId }) => facilityId));
  const { facilities } = await catalogue.listing(mode, area);
  return { isOverview: false, trails, facilities: facilities.filter(({ id }) => inUse.has(id)) };
}

/** What a map shows of an area; of the whole country if that is null. */
export function useMapContent(mode: Mode, area: Bounds | null) {
  const { data = NOTHING } = useCatalogue(`map/${mode}`, () => readContent(mode, area), area);
  const { byTrail } = useLatestGrooming();
  const now = useNow(60_000);

  const drawn = useMemo(() => {
    const groomedAt = (id: string) => Date.parse(byTrail[id]?.lastGroomedAt ?? "") || 0;
    const shown = new Map<string, MapTrail>();
    for (const { id, name, kind, facilityId, geometry = null, location } of data.trails) {
      // Far out, a facility's most lately groomed trail stands for it.
      const key = data.isOverview ? facilityId : id;
      const rival = shown.get(key);
      if (rival && groomedAt(rival.id) >= groomedAt(id)) continue;
      shown.set(key, { id, label: name, geometry, location, tone: toneOf(kind, byTrail[id], now) });
    }
    return [...shown.values()];
  }, [data, byTrail, now]);

  const marks = useMemo(
    () => ({
      parking: data.isOverview ? [] : data.facilities.flatMap(({ parking }) => parking),
      crossings: data.trails
        .flatMap(({ kind, crossings = [] }) => (kind === "rollerski" ? crossings : []))
        .map(({ coordinates }) => coordinates),
    }),
    [data],
  );

  return { ...data, ...marks, drawn };
}
