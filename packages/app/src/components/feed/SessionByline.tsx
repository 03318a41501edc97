import type { SessionCard } from "@ski/shared";
import { View } from "react-native";
import { PersonLink } from "@/components/people/PersonLink";
import { Pill } from "@/components/ui";
import * as strings from "@/strings";
import { formatDateAndTime } from "@/strings/format";
import { useLook } from "@/theme";

/** Who skied, when and how. */
export function SessionByline({ session }: { session: SessionCard }) {
  const { tw } = useLook();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
      <PersonLink person={session.owner} detail={formatDateAndTime(session.startedAt)} />
      <View>
        <Pill label={strings.common.sports[session.sport]} />
      </View>
    </View>
  );
}
