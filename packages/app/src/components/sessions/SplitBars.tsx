import { paceOf, type Split } from "@ski/shared";
import { View } from "react-native";
import { Section, Text } from "@/components/ui";
import * as strings from "@/strings";
import { formatKm, formatPace } from "@/strings/format";
import { useLook } from "@/theme";

const DIGITS = { fontVariant: ["tabular-nums" as const] };

/** A bar for each kilometre: the faster, the longer. A remainder too short for a pace is left out. */
export function SplitBars({ splits }: { splits: Split[] }) {
  const { tw } = useLook();
  const rows = splits.flatMap((split, index) => {
    const pace = paceOf(split);
    const isWhole = split.distanceM === 1000;
    return pace
      ? { pace, isWhole, km: isWhole ? String(index + 1) : formatKm(split.distanceM, 1) }
      : [];
  });
  if (!rows.some(({ isWhole }) => isWhole)) return null;
  const fastest = Math.min(...rows.map(({ pace }) => pace));

  return (
    <Section title={strings.sessions.splits}>
      {rows.map(({ km, pace }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={strings.sessions.split(km, formatPace(pace))}
          style={tw`flex-row items-center gap-3`}
        >
          <Text variant="meta" color="muted" style={[tw`min-w-7`, DIGITS]}>
            {km}
          </Text>
          <Text variant="small" style={[tw`min-w-11 text-right`, DIGITS]}>
            {formatPace(pace)}
          </Text>
          <View style={tw`flex-1`}>
            <View
              style={[
                tw`h-4 rounded bg-brand`,
                { width: `${(100 * fastest) / pace}%`, opacity: pace === fastest ? 1 : 0.7 },
              ]}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}
