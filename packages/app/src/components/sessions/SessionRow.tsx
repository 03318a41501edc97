import { paceOf } from "@ski/shared";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import type { LocalSession } from "@/services/sessions/types";
import * as strings from "@/strings";
import { formatDayAndTime, formatDuration, formatKm, formatPace } from "@/strings/format";
import { useLook } from "@/theme";
import { SessionState } from "./SessionState";
import { TraceThumbnail } from "./TraceThumbnail";

export const SessionRow = memo(function SessionRow({ session }: { session: LocalSession }) {
  const { tw } = useLook();
  const { id, title, sport, startedAt, distanceM, movingSec, preview, trailNames } = session;
  const pace = paceOf(session);
  const figures = [
    `${formatKm(distanceM)} km`,
    formatDuration(movingSec),
    pace && `${formatPace(pace)} /km`,
  ];
  return (
    <Touchable
      testID="session-row"
      onPress={() => router.push({ pathname: "/my-session/[id]", params: { id } })}
      style={tw`flex-row gap-3 border-t border-line py-3`}
    >
      <TraceThumbnail preview={preview} height={72} />
      <View style={tw`flex-1 gap-1.5`}>
        <View>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta">{figures.filter(Boolean).join(" · ")}</Text>
          <Text variant="meta" color="muted">
            {`${formatDayAndTime(startedAt)} · ${strings.common.sports[sport]}`}
          </Text>
          {trailNames.length > 0 && (
            <Text variant="meta" color="muted" numberOfLines={1}>
              {trailNames.join("; ")}
            </Text>
          )}
        </View>
        <SessionState session={session} />
      </View>
    </Touchable>
  );
});
