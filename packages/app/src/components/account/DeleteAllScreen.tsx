import { Unreachable } from "@ski/shared";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { Button, Notice, Screen, TextField } from "@/components/ui";
import { DeletionUnconfirmed } from "@/services/account/createDeletion";
import { deleteAll } from "@/services/account/ownData";
import { credentials } from "@/services/api";
import { useConnection } from "@/stores/connection";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";
import { VERBATIM } from "./fields";
import { useExport } from "./useExport";
import { WhatGoes } from "./WhatGoes";

/** Why the account cannot be deleted just now. */
function useObstacle(): "deleteExpired" | "deleteOffline" | "deleteUnconfirmed" | null {
  const { user, expired, deletionAsked } = useStore(credentials.state);
  const isOnline = useConnection((state) => state.isOnline);
  if (expired) return deletionAsked ? null : "deleteExpired";
  if (!user || isOnline) return null;
  return deletionAsked ? "deleteUnconfirmed" : "deleteOffline";
}

function explainFailure(error: Error): string {
  if (error instanceof DeletionUnconfirmed) return strings.privacy.deleteUnconfirmed;
  return error instanceof Unreachable ? strings.privacy.deleteUnreachable : explainError(error);
}

function startAfresh() {
  showToast(strings.privacy.deleted);
  router.dismissTo("/account");
}

export function DeleteAllScreen() {
  const { account, privacy } = strings;
  const [typed, setTyped] = useState("");
  const obstacle = useObstacle();
  const { startExport, isExporting } = useExport();
  const deletion = useMutation({ mutationFn: deleteAll, onSuccess: startAfresh });
  const problem = obstacle ? privacy[obstacle] : deletion.error && explainFailure(deletion.error);
  const isConfirmed = typed.trim().toUpperCase() === privacy.confirmWord;

  return (
    <Screen
      title={privacy.deleteAll}
      footer={
        <>
          {problem ? <Notice tone="danger" text={problem} /> : null}
          {obstacle === "deleteExpired" ? (
            <Button label={account.signInAgain} onPress={() => router.navigate("/sign-in")} />
          ) : (
            <Button
              variant="danger"
              icon="trash-outline"
              label={privacy.deleteAll}
              disabled={!isConfirmed || obstacle !== null || isExporting}
              busy={deletion.isPending}
              onPress={deletion.mutate}
            />
          )}
        </>
      }
    >
      <WhatGoes />
      <TextField
        label={privacy.typeToConfirm(privacy.confirmWord)}
        value={typed}
        onChangeText={setTyped}
        {...VERBATIM}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <Button
        variant="ghost"
        icon="download-outline"
        label={privacy.exportFirst}
        busy={isExporting}
        disabled={deletion.isPending}
        onPress={startExport}
      />
    </Screen>
  );
}
