import { previewOf } from "@ski/shared/track";
import { useMemo } from "react";
import { View } from "react-native";
import { Card, CheckRow, Section, Text } from "@/components/ui";
import type { Review } from "@/services/sessions/createReviewer";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { TraceThumbnail } from "./TraceThumbnail";

interface Props {
  review: Review;
  isShared: boolean;
  showEnds: boolean;
  onShowEnds: (showEnds: boolean) => void;
}

/** Exactly what leaves the phone: the upload is made from the same review. */
export function SharePreview({
  review: { summary, shared },
  isShared,
  showEnds,
  onShowEnds,
}: Props) {
  const { tw } = useLook();
  const { sharing } = strings;
  const preview = useMemo(() => previewOf(shared.track), [shared.track]);
  const line = showEnds ? sharing.endsShown : sharing.endsHidden;
  return (
    <Section title={isShared ? sharing.whenShared : sharing.ifShared}>
      <Card testID="share-preview">
        <TraceThumbnail preview={preview} behind={summary.preview} width="fill" height={140} />
        <View style={tw`gap-1`}>
          <Text variant="meta">{preview ? line : sharing.nothingLeft}</Text>
          <Text variant="meta" color="muted">
            {sharing.totals}
            {shared.trails.length > 0 &&
              ` ${sharing.trails(shared.trails.map(({ name }) => name).join("; "))}`}
          </Text>
        </View>
        <CheckRow
          kind="switch"
          title={sharing.showEnds}
          detail={sharing.showEndsDetail}
          checked={showEnds}
          onChange={onShowEnds}
        />
      </Card>
    </Section>
  );
}
