import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { FlagSheet } from "@/components/people/FlagSheet";
import { Notice, QueryStatus, Section, Text } from "@/components/ui";
import { NextPage } from "@/components/ui/PagedList";
import { useTrailReports } from "@/queries/reports";
import type { ReportedTrail } from "@/services/reports/createOwnReports";
import { useNow } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import * as strings from "@/strings";
import { formatAge } from "@/strings/format";
import { useLook } from "@/theme";
import { ReportCard } from "./ReportCard";

/** Why the list may be incomplete: it has not loaded, or is a saved copy of some age. */
function Freshness({ query, now }: { query: UseInfiniteQueryResult<unknown>; now: number }) {
  const { reports } = strings;
  const isOnline = useConnection((state) => state.isOnline);
  if (query.data === undefined) {
    if (!query.isPaused) return <QueryStatus query={query} />;
    return <Notice icon="cloud-offline-outline" text={reports.notLoaded} />;
  }
  if (isOnline && !query.isRefetchError) return null;
  const age = formatAge(query.dataUpdatedAt, now);
  return <Notice icon="cloud-offline-outline" text={reports.savedCopy(age)} />;
}

/** A trail's reports of the last 14 days. It grows with its content: put it in what scrolls. */
export function TrailReports({ trail }: { trail: ReportedTrail }) {
  const { tw } = useLook();
  const now = useNow();
  const { query, rows } = useTrailReports(trail, now);
  const [flaggedId, setFlaggedId] = useState<string | null>(null);
  return (
    <Section title={strings.reports.latest}>
      <Freshness query={query} now={now} />
      {rows.length > 0 && (
        <View role="list" aria-label={strings.reports.latest} style={tw`gap-2`}>
          {rows.map((row) => (
            <ReportCard
              key={row.report.id}
              {...row}
              now={now}
              onFlag={() => setFlaggedId(row.report.id)}
            />
          ))}
        </View>
      )}
      {rows.length === 0 && query.data && <Text color="muted">{strings.reports.none}</Text>}
      <NextPage query={query} />
      {flaggedId && (
        <FlagSheet subject="report" subjectId={flaggedId} onClose={() => setFlaggedId(null)} />
      )}
    </Section>
  );
}
