import type { SessionDetail } from "@ski/shared";
import { placeOf, previewLines, trackFromText } from "@ski/shared/track";
import { useMemo } from "react";
import { SessionMap } from "@/components/sessions/SessionMap";
import { Notice } from "@/components/ui";
import * as strings from "@/strings";

/** The card's preview stands in until the track has loaded. */
function SharedMap({ track, preview }: { track: string | null; preview: string }) {
  const places = useMemo(
    () => (track ? trackFromText(track) : previewLines(preview).map((line) => line.map(placeOf))),
    [track, preview],
  );
  return <SessionMap track={places} />;
}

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
  return <SharedMap track={session.track} preview={session.preview} />;
}
