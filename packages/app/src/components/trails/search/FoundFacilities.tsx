import type { Facility } from "@ski/shared";
import { metresBetween, placeOf } from "@ski/shared/track";
import { View } from "react-native";
import { EmptyState, ListRow, QueryStatus, Text } from "@/components/ui";
import { useFacilitiesWith, useFacilitySearch } from "@/queries/catalogue";
import { usePosition } from "@/stores/position";
import { useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { SavedAge } from "../SavedAge";
import { distanceText } from "../wording";

interface Props {
  text: string;
  onChoose: (facility: Facility) => void;
}

export function FoundFacilities({ text, onChoose }: Props) {
  const search = useFacilitySearch(text);
  const mode = useSettings((state) => state.mode);
  const withTrails = useFacilitiesWith(mode);
  const position = usePosition();
  const { trails } = strings;
  if (!search.data) return <QueryStatus query={search} />;

  const { items, notCovered } = search.data;
  const suitsMode = ({ id }: Facility) => withTrails?.has(id) ?? true;
  const detailOf = (facility: Facility) =>
    [facility.town, facility.county, !suitsMode(facility) && trails.noneOfKind[mode]]
      .filter(Boolean)
      .join(" · ");
  return (
    <>
      <SavedAge savedAt={search.savedAt} />
      {notCovered && (
        <EmptyState
          icon="map-outline"
          title={trails.notCoveredTitle}
          body={trails.notCoveredBody}
        />
      )}
      {!notCovered && items.length === 0 && (
        <EmptyState icon="search-outline" title={trails.noMatchTitle} body={trails.noMatchBody} />
      )}
      <View>
        {[...items.filter(suitsMode), ...items.filter((item) => !suitsMode(item))].map(
          (facility) => (
            <ListRow
              key={facility.id}
              icon="location-outline"
              title={facility.name}
              detail={detailOf(facility)}
              trailing={
                position && (
                  <Text variant="small" color="muted">
                    {distanceText(metresBetween(position, placeOf(facility.center.coordinates)))}
                  </Text>
                )
              }
              onPress={() => onChoose(facility)}
            />
          ),
        )}
      </View>
    </>
  );
}
