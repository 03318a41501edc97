// The parts of a measured session that the summary and a saved session both show.
import { Notice, Section } from "@/components/ui";
import type { Review } from "@/services/sessions/createReviewer";
import * as strings from "@/strings";
import { formatDuration, formatNumber } from "@/strings/format";
import { ElevationChart } from "./ElevationChart";
import { SessionMap } from "./SessionMap";
import { SplitBars } from "./SplitBars";

type Props = Pick<Review, "summary">;

export function TraceOrWhyNot({ summary }: Props) {
  return summary.preview ? (
    <SessionMap track={summary.track} />
  ) : (
    <Notice tone="warning" text={strings.sessions.noTrack} />
  );
}

export function GapNotice({ summary: { gaps } }: Props) {
  if (gaps.count === 0) return null;
  return <Notice text={strings.sessions.gaps(gaps.count, formatDuration(gaps.seconds))} />;
}

export function SplitsAndElevation({ summary: { splits, profile, ascentM } }: Props) {
  const { sessions } = strings;
  return (
    <>
      <SplitBars splits={splits} />
      {profile && (
        <Section title={sessions.elevation}>
          <ElevationChart
            points={profile}
            label={sessions.elevationChart(formatNumber(ascentM ?? 0))}
          />
        </Section>
      )}
    </>
  );
}
