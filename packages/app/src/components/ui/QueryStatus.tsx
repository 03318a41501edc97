import type { UseQueryResult } from "@tanstack/react-query";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

interface Props {
  query: Pick<UseQueryResult, "fetchStatus" | "error"> & { refetch: () => unknown };
}

/** Stands in for data that a query does not have: loading, offline, or failed with the reason. */
export function QueryStatus({ query }: Props) {
  const { common } = strings;
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={common.offlineTitle}
        body={common.offlineBody}
      />
    );
  }
  if (!query.error || query.fetchStatus === "fetching") return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={common.failedTitle}
      body={explainError(query.error)}
    >
      <Button variant="secondary" label={common.tryAgain} onPress={query.refetch} />
    </EmptyState>
  );
}
