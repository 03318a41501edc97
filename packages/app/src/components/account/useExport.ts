import { useMutation } from "@tanstack/react-query";
import { gatherExport, shareExport } from "@/services/account/ownData";
import { askToConfirm } from "@/stores/confirmation";
import { showError } from "@/stores/toast";
import * as strings from "@/strings";

async function exportData() {
  const { privacy } = strings;
  const data = await gatherExport();
  const question = {
    title: privacy.partialTitle,
    body: privacy.partialBody,
    confirm: privacy.exportPartial,
  };
  if (!data.partial || (await askToConfirm(question))) await shareExport(data);
}

export function useExport() {
  const { mutate, isPending } = useMutation({ mutationFn: exportData, onError: showError });
  return { startExport: () => mutate(), isExporting: isPending };
}
