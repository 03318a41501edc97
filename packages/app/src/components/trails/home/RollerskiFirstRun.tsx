import type { MapView } from "@ski/map";
import { positionOf, type Place } from "@ski/shared/track";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { ReportChips } from "@/components/reports/ReportChips";
import { Button, Icon, ListRow, Notice, Text } from "@/components/ui";
import { useCatalogue, useCatalogueStatus } from "@/queries/catalogue";
import { catalogue, trailTitle } from "@/services/trails";
import { viewOf } from "@/services/trails/framing";
import { nearestRoute, type NearestRoute } from "@/services/trails/routes";
import { locate } from "@/stores/position";
import { useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { distanceText } from "../wording";
import { MapPanel } from "./MapPanel";
import { openTrail } from "./TrailRows";

interface Props {
  moveMap: (view: MapView) => void;
}

/** A route this near is shown together with the user. */
const IN_ONE_VIEW_M = 10_000;

const finish = () => useSettings.setState({ rollerskiFirstRunDone: true });

const Finding = () => <Text color="muted">{strings.trails.findingRoute}</Text>;

function Suggestion({ route, distanceM, place, moveMap }: NearestRoute & { place: Place } & Props) {
  useEffect(() => {
    const around = distanceM < IN_ONE_VIEW_M ? positionOf(place) : route.location.coordinates;
    moveMap(viewOf(around, [route]));
  }, [route, distanceM, place, moveMap]);
  const showReport = () => {
    finish();
    openTrail(route.id);
  };
  return (
    <>
      <ListRow
        title={trailTitle(route)}
        detail={strings.trails.away(distanceText(distanceM))}
        trailing={<Icon name="chevron-forward" color="muted" />}
        onPress={() => openTrail(route.id)}
      />
      <ReportChips trail={route} title={strings.trails.rateSurface} onSaved={showReport} />
    </>
  );
}

/** Only once every county is on the phone: the nearest of some of them could be far off. */
function Nearest({ place, moveMap }: { place: Place } & Props) {
  const { data } = useCatalogue(`nearest/${positionOf(place)}`, () =>
    nearestRoute(catalogue, place),
  );
  if (data === undefined) return <Finding />;
  if (data === null) return <Notice text={strings.trails.noRoutes} />;
  return <Suggestion {...data} place={place} moveMap={moveMap} />;
}

function SearchInstead() {
  const search = () => {
    finish();
    router.push("/search");
  };
  return (
    <>
      <Text color="muted">{strings.trails.searchInstead}</Text>
      <Button icon="search-outline" label={strings.trails.search} onPress={search} />
    </>
  );
}

/** Shown in rollerski mode until the user has rated the nearest route, searched or skipped. */
export function RollerskiFirstRun({ moveMap }: Props) {
  const [place, setPlace] = useState<Awaited<ReturnType<typeof locate>>>();
  const { isComplete, fetchStatus, error } = useCatalogueStatus("rollerski");
  useEffect(() => void locate().then(setPlace, () => setPlace("not_found")), []);

  function content() {
    if (typeof place === "string") return <SearchInstead />;
    if (place && isComplete) return <Nearest place={place} moveMap={moveMap} />;
    const isStuck = !isComplete && (fetchStatus === "paused" || (fetchStatus === "idle" && error));
    return isStuck ? <Text color="muted">{strings.trails.routesMissing}</Text> : <Finding />;
  }

  return (
    <MapPanel
      maxHeight="58%"
      title={strings.trails.nearestRoute}
      action={<Button variant="ghost" label={strings.trails.skip} onPress={finish} />}
    >
      {content()}
    </MapPanel>
  );
}
