import { LIMITS, sessionTitle, SPORTS, type Sport } from "@ski/shared";
import { View } from "react-native";
import { Chips, TextField } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";

/** The title to save: the fallback if the field is empty, and null if it breaks the rule. */
export const titleToSave = (typed: string, fallback: string): string | null =>
  sessionTitle.safeParse(typed.trim() || fallback).data ?? null;

interface Props {
  title: string;
  fallback: string;
  sport: Sport;
  onChange: (change: { title: string } | { sport: Sport }) => void;
}

export function TitleAndSport({ title, fallback, sport, onChange }: Props) {
  const { tw } = useLook();
  const { sessions, common } = strings;
  return (
    <View style={tw`gap-3`}>
      <TextField
        label={sessions.title}
        value={title}
        placeholder={fallback}
        returnKeyType="done"
        error={titleToSave(title, fallback) ? undefined : sessions.titleRule(LIMITS.titleChars)}
        onChangeText={(typed) => onChange({ title: typed })}
      />
      <Chips
        label={sessions.sport}
        options={SPORTS}
        labels={common.sports}
        value={sport}
        onChange={(chosen) => onChange({ sport: chosen })}
      />
    </View>
  );
}
