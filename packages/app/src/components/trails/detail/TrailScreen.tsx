import type { Trail } from "@ski/shared";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { ReportChips } from "@/components/reports/ReportChips";
import { TrailReports } from "@/components/reports/TrailReports";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { Button, Figure, Notice, QueryStatus, Screen, Text } from "@/components/ui";
import { useTrail } from "@/queries/catalogue";
import { isGone } from "@/queries/gone";
import { useLatestGrooming } from "@/queries/latestGrooming";
import { startRecording } from "@/services/recording/actions";
import { trailPlace } from "@/services/trails";
import { useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { formatKm } from "@/strings/format";
import { useLook } from "@/theme";
import { SavedAge } from "../SavedAge";
import { LastGrooming } from "./LastGrooming";
import { CrossingsAndWidth, Gradient } from "./RouteFacts";

function Overview({ trail }: { trail: Trail }) {
  const { tw } = useLook();
  const { savedAt } = useLatestGrooming();
  const { trails } = strings;
  return (
    <View style={tw`gap-3`}>
      <View>
        <Text role="heading" variant="title">
          {trail.name}
        </Text>
        <Text color="muted">{trailPlace(trail)}</Text>
      </View>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {trail.lengthM === null ? (
          <Figure label={trails.length} value={trails.unknown} />
        ) : (
          <Figure label={trails.length} value={formatKm(trail.lengthM, 1)} unit="km" />
        )}
        <Figure label={trails.difficulty} value={trails.difficulties[trail.difficulty]} />
      </View>
      {trail.retired && <Notice tone="warning" text={trails.retired} />}
      {!trail.geometry && <Notice icon="location-outline" text={trails.noLineBody} />}
      {trail.litTrackOnly && <Notice icon="bulb-outline" text={trails.litTrackBody} />}
      <SavedAge savedAt={savedAt} />
    </View>
  );
}

function Detail({ trail }: { trail: Trail }) {
  const isRoute = trail.kind === "rollerski";
  const showsGradient = useSettings((state) => state.mode === "rollerski") || isRoute;
  const start = () => {
    // A link can open a route in ski mode, and the mode decides the session's sport.
    if (isRoute) useSettings.setState({ mode: "rollerski" });
    void startRecording();
  };
  return (
    <Screen
      title={strings.trails.titles[trail.kind]}
      footer={<Button icon="play" label={strings.trails.startHere} onPress={start} />}
    >
      <Overview trail={trail} />
      {!isRoute && <LastGrooming trailId={trail.id} />}
      {showsGradient && <Gradient profile={trail.elevationProfile} />}
      {isRoute && <CrossingsAndWidth route={trail} />}
      <ReportChips trail={trail} />
      <TrailReports trail={trail} />
    </Screen>
  );
}

export function TrailScreen() {
  const query = useTrail(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <Detail trail={query.data} />;
  if (isGone(query.error)) return <NotFoundScreen />;
  return (
    <Screen title={strings.trails.titles.ski}>
      <QueryStatus query={query} />
    </Screen>
  );
}
