import type { Mode } from "@ski/shared";
import { Button, Notice, Pill } from "@/components/ui";
import { useCatalogueStatus } from "@/queries/catalogue";
import { useLatestGrooming } from "@/queries/latestGrooming";
import * as strings from "@/strings";
import { SavedAge } from "../SavedAge";

/** Speaks up only when the map may be incomplete or out of date. */
export function CopyStatus({ mode }: { mode: Mode }) {
  const { isComplete, fetchStatus, error, refetch } = useCatalogueStatus(mode);
  const { savedAt } = useLatestGrooming();
  if (isComplete) return <SavedAge savedAt={savedAt} />;
  if (fetchStatus === "fetching" || (fetchStatus === "idle" && !error)) {
    return <Pill icon="cloud-download-outline" label={strings.trails.downloading} />;
  }
  return (
    <Notice tone="warning" icon="cloud-offline-outline" text={strings.trails.notDownloaded}>
      {fetchStatus === "idle" && (
        <Button variant="secondary" label={strings.common.tryAgain} onPress={refetch} />
      )}
    </Notice>
  );
}
