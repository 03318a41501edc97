import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { Card, IconButton, Pill, Text } from "@/components/ui";
import type { ReportRow } from "@/services/reports/rows";
import * as strings from "@/strings";
import { formatAge } from "@/strings/format";
import { useLook, type ColorRole } from "@/theme";
import type { Condition } from "./reportForm";

const COLORS: Record<Condition, ColorRole> = {
  excellent: "brandInk",
  good: "brandInk",
  fair: "ink",
  poor: "warningInk",
  unskiable: "dangerInk",
  swept: "brandInk",
  leaves: "warningInk",
  gravel: "warningInk",
  potholes: "dangerInk",
};

const joined = (parts: (string | false | null)[]) => parts.filter(Boolean).join(" · ");

interface Props extends ReportRow {
  now: number;
  onFlag: () => void;
}

export function ReportCard({ report, isOwn, delivery, now, onFlag }: Props) {
  const { tw } = useLook();
  const { reports } = strings;
  const { snowDepthCm, glide, comment } = report;
  const condition = report.rating ?? report.surface;
  const snow = joined([
    snowDepthCm !== null && reports.depthOf(snowDepthCm),
    glide && reports.glideOf[glide],
  ]);
  return (
    <Card role="listitem" style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row flex-wrap items-center gap-2`}>
            {condition && (
              <Text variant="heading" color={COLORS[condition]}>
                {reports.conditions[condition]}
              </Text>
            )}
            {report.isOfficial && (
              <Pill tone="good" icon="shield-checkmark-outline" label={reports.official} />
            )}
            {delivery === "synced" && <Pill icon="cloud-done-outline" label={reports.synced} />}
          </View>
          <Text variant="meta" color="muted">
            {joined([formatAge(report.createdAt, now), report.authorName])}
          </Text>
        </View>
        {!isOwn && (
          <IconButton icon="flag-outline" color="muted" label={reports.flag} onPress={onFlag} />
        )}
      </View>
      {snow ? <Text variant="strong">{snow}</Text> : null}
      {comment ? <Text>{comment}</Text> : null}
      {typeof delivery === "object" && <SendState item={delivery} />}
    </Card>
  );
}
