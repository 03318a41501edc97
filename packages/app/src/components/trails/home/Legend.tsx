import type { Mode } from "@ski/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { LineSwatch } from "../LineSwatch";

const TONES = { ski: ["fresh", "recent", "stale"], rollerski: ["rollerski"] } as const;

function Entry({ label, children }: { label: string; children: ReactNode }) {
  const { tw } = useLook();
  return (
    <View style={tw`items-center gap-0.5`}>
      <View style={tw`h-4 justify-center`}>{children}</View>
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function Legend({ mode }: { mode: Mode }) {
  const { tw } = useLook();
  const { trails } = strings;
  return (
    <View
      role="group"
      aria-label={trails.legend}
      style={tw`flex-row flex-wrap items-center justify-evenly gap-x-2 border-t border-line bg-surface p-2`}
    >
      {mode === "ski" && (
        <Text variant="small" maxFontSizeMultiplier={1.5}>
          {trails.groomed}
        </Text>
      )}
      {TONES[mode].map((tone) => (
        <Entry key={tone} label={trails.tones[tone]}>
          <LineSwatch tone={tone} />
        </Entry>
      ))}
      {mode === "rollerski" && (
        <Entry label={trails.crossing}>
          <Icon name="triangle-outline" size={16} color="dangerInk" />
        </Entry>
      )}
    </View>
  );
}
