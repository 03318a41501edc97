import { router, useFocusEffect } from "expo-router";
import { useMemo } from "react";
import { FlatList, View } from "react-native";
import { Button, EmptyState, Screen, Text } from "@/components/ui";
import { library } from "@/services/sessions";
import { historyRows, type HistoryRow, type Totals } from "@/services/sessions/history";
import { useOwnSessions } from "@/stores/sessions";
import * as strings from "@/strings";
import { formatKm, formatMonth } from "@/strings/format";
import { useLook } from "@/theme";
import { ImportButton } from "./ImportButton";
import { PeriodTotals } from "./PeriodTotals";
import { SessionRow } from "./SessionRow";

function MonthHeading({ month, totals }: { month: number; totals: Totals }) {
  const { tw } = useLook();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 pb-2 pt-5`}>
      <Text role="heading" variant="label" color="muted">
        {formatMonth(month)}
      </Text>
      <Text variant="small" color="muted">
        {`${strings.sessions.count(totals.count)} · ${formatKm(totals.distanceM, 1)} km`}
      </Text>
    </View>
  );
}

const renderRow = ({ item }: { item: HistoryRow }) =>
  "session" in item ? <SessionRow session={item.session} /> : <MonthHeading {...item} />;

const keyOf = (row: HistoryRow) => ("session" in row ? row.session.id : String(row.month));

/** The list is the phone's own, so it is whole without this; the header tells of being offline. */
function lookForChanges() {
  library.pull().catch(() => {});
}

export function MySessionsScreen() {
  const { tw } = useLook();
  const { emptyTitle, emptyBody, record } = strings.sessions;
  const sessions = useOwnSessions();
  const rows = useMemo(() => historyRows(sessions), [sessions]);
  useFocusEffect(lookForChanges);

  if (rows.length === 0) {
    return (
      <Screen>
        <EmptyState icon="stats-chart-outline" title={emptyTitle} body={emptyBody}>
          <Button label={record} onPress={() => router.navigate("/record")} />
          <ImportButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <FlatList
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        initialNumToRender={7}
        windowSize={7}
        contentContainerStyle={tw`w-full max-w-2xl self-center p-4`}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <PeriodTotals sessions={sessions} />
            <ImportButton />
          </View>
        }
      />
    </Screen>
  );
}
