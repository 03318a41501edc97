import { previewOf, summariseTrack, trimTrack, type Track } from "@ski/shared/track";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { Button, IconButton, Sheet, Text } from "@/components/ui";
import type { Trim } from "@/services/sessions/types";
import * as strings from "@/strings";
import { formatTime } from "@/strings/format";
import { useLook } from "@/theme";
import { SessionFigures } from "./SessionFigures";
import { Slider } from "./Slider";
import { TraceThumbnail } from "./TraceThumbnail";

/** The buttons move an end by this share of the track: finer than a gloved thumb can slide. */
const STEP = 1 / 200;

/** An end that was not moved stays open. */
function trimBetween(times: number[], from: number, to: number): Trim | null {
  const fromMs = from > 0 ? times[from] : undefined;
  const toMs = to < times.length - 1 ? times[to] : undefined;
  if (fromMs === undefined && toMs === undefined) return null;
  return { fromMs: fromMs ?? 0, toMs: toMs ?? Number.MAX_SAFE_INTEGER };
}

interface EndProps {
  name: string;
  times: number[];
  index: number;
  onMove: (index: number) => void;
}

function TrimEnd({ name, times, index, onMove }: EndProps) {
  const { tw } = useLook();
  const { sessions } = strings;
  const step = Math.ceil(times.length * STEP);
  return (
    <View>
      <Text variant="small" color="muted">{`${name} ${formatTime(times[index] ?? 0)}`}</Text>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="remove-circle-outline"
          label={sessions.earlier(name)}
          repeatable
          onPress={() => onMove(index - step)}
        />
        <Slider label={name} value={index} max={times.length - 1} onChange={onMove} />
        <IconButton
          icon="add-circle-outline"
          label={sessions.later(name)}
          repeatable
          onPress={() => onMove(index + step)}
        />
      </View>
    </View>
  );
}

interface Props {
  /** The whole track, as recorded. */
  track: Track;
  trim: Trim | null;
  onApply: (trim: Trim | null) => void;
  onClose: () => void;
}

export function TrimSheet({ track, trim, onApply, onClose }: Props) {
  const { sessions } = strings;
  const times = useMemo(() => track.flat().map(({ t }) => t), [track]);
  const whole = useMemo(() => previewOf(track), [track]);
  const last = times.length - 1;
  const [from, setFrom] = useState(() => (trim ? times.findIndex((t) => t >= trim.fromMs) : 0));
  const [to, setTo] = useState(() =>
    trim ? times.filter((t) => t <= trim.toMs).length - 1 : last,
  );

  const chosen = useMemo(() => trimBetween(times, from, to), [times, from, to]);
  // Measuring a long track takes a moment, and must not hold up the slider.
  const shown = useDeferredValue(chosen);
  const kept = useMemo(
    () => summariseTrack(shown ? trimTrack(track, shown.fromMs, shown.toMs) : track),
    [track, shown],
  );

  return (
    <Sheet
      title={sessions.trim}
      onClose={onClose}
      footer={<Button label={sessions.applyTrim} onPress={() => onApply(chosen)} />}
    >
      <TraceThumbnail preview={kept.preview} behind={whole} width="fill" height={150} />
      <SessionFigures session={kept} compact />
      <TrimEnd
        name={sessions.trimStart}
        times={times}
        index={from}
        onMove={(index) => setFrom(Math.max(0, Math.min(index, to - 1)))}
      />
      <TrimEnd
        name={sessions.trimEnd}
        times={times}
        index={to}
        onMove={(index) => setTo(Math.min(last, Math.max(index, from + 1)))}
      />
    </Sheet>
  );
}
