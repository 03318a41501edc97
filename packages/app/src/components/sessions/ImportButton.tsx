import { UnreadableGpx } from "@ski/shared/track";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { Button, Notice } from "@/components/ui";
import { importPickedGpx } from "@/services/sessions/gpxFiles";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";

const explain = (error: unknown) =>
  error instanceof UnreadableGpx ? strings.sessions.gpxProblems[error.cause] : explainError(error);

export function ImportButton() {
  const { sessions } = strings;
  const { mutate, isPending, error } = useMutation({
    mutationFn: importPickedGpx,
    onSuccess(imported) {
      if (!imported) return;
      showToast(imported.isNew ? sessions.imported : sessions.alreadyImported);
      router.push({ pathname: "/my-session/[id]", params: { id: imported.id } });
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label={sessions.importGpx}
        busy={isPending}
        onPress={mutate}
      />
      {error && <Notice tone="danger" text={explain(error)} />}
    </>
  );
}
