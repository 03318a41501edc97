import type { SessionDetail } from "@ski/shared";
import { boundsOf, previewLines, simplifyLine, trackFromText, trackLines } from "@ski/shared/track";
import { memo, useMemo } from "react";
import { View } from "react-native";
import { AppMap } from "@/components/map/AppMap";
import { Notice } from "@/components/ui";
import * as strings from "@/strings";
import { useTheme } from "@/theme";

/** Finer than a map of the whole session can show. */
const TOLERANCE_M = 1;

/** The card's preview stands in until the track has loaded. */
const SessionTrace = memo(function SessionTrace(props: { track: string | null; preview: string }) {
  const { track, preview } = props;
  const { tw } = useTheme();
  const rough = useMemo(() => previewLines(preview), [preview]);
  const view = useMemo(() => ({ bounds: boundsOf(rough.flat()), padding: 32 }), [rough]);
  const exact = useMemo(
    () => track && trackLines(trackFromText(track)).map((line) => simplifyLine(line, TOLERANCE_M)),
    [track],
  );
  return (
    <View style={tw`h-60 overflow-hidden rounded-card border border-line`}>
      <AppMap label={strings.feed.map} interactive={false} trace={exact || rough} view={view} />
    </View>
  );
});

/** The map, or why there is none. */
export function SessionPlace({ session }: { session: SessionDetail }) {
  const { feed } = strings;
  if (session.visibility === "private") {
    return <Notice icon="lock-closed-outline" text={feed.isPrivate} />;
  }
  if (session.placeWithheld) {
    return <Notice icon="lock-closed-outline" text={feed.withheld(session.owner.displayName)} />;
  }
  if (!session.preview) return <Notice icon="map-outline" text={feed.noMap} />;
  return <SessionTrace track={session.track} preview={session.preview} />;
}
