import { View } from "react-native";
import { Button, Card, Section, Text } from "@/components/ui";
import { HOUR_MS, QUARTER_MS, stepTime, type GroomingTime } from "@/services/grooming/time";
import { useNow } from "@/stores/clock";
import * as strings from "@/strings";
import { formatAge, formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";

const STEPS = [
  { label: "1 h", ms: HOUR_MS },
  { label: "15 min", ms: QUARTER_MS },
];

interface Props {
  time: GroomingTime;
  onChange: (time: GroomingTime) => void;
}

/** Large buttons rather than the platform's time picker, whose wheels need bare fingers. */
export function TimeStepper({ time, onChange }: Props) {
  const { tw } = useLook();
  const { grooming } = strings;
  const now = useNow();
  const step = (ms: number) => onChange(stepTime(time, ms, now));
  return (
    <Section title={grooming.time}>
      <Card>
        <View style={tw`min-h-12 flex-row flex-wrap items-center justify-between gap-2`}>
          <View aria-live="polite" style={tw`shrink`}>
            <Text variant="heading">{time === null ? grooming.now : formatAge(time, now)}</Text>
            <Text variant="meta" color="muted">
              {formatDayAndTime(time ?? now)}
            </Text>
          </View>
          {time !== null && (
            <Button variant="ghost" label={grooming.setToNow} onPress={() => onChange(null)} />
          )}
        </View>
        {STEPS.map(({ label, ms }) => (
          <View key={ms} style={tw`flex-row gap-3`}>
            <Button
              variant="secondary"
              icon="remove"
              label={label}
              spokenLabel={grooming.earlier(label)}
              repeatable
              onPress={() => step(-ms)}
              style={tw`flex-1`}
            />
            <Button
              variant="secondary"
              icon="add"
              label={label}
              spokenLabel={grooming.later(label)}
              disabled={time === null}
              repeatable
              onPress={() => step(ms)}
              style={tw`flex-1`}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
