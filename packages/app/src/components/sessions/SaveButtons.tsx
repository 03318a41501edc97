import type { Visibility } from "@ski/shared";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui";
import { requireSignIn } from "@/services/account/requireSignIn";
import { confirmFollowers } from "@/services/people/actions";
import { saveRecording } from "@/services/sessions/saveRecording";
import type { Choices } from "@/services/sessions/types";
import { useUser } from "@/stores/account";
import { useAudience } from "@/stores/audience";
import { showError, showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { AudienceRow } from "./AudienceRow";

interface Props {
  id: string;
  /** Null while the title is not valid. */
  choices: Choices | null;
  canShare: boolean;
}

export function SaveButtons({ id, choices, canShare }: Props) {
  const { tw } = useLook();
  const { sessions, sharing } = strings;
  const user = useUser();
  const audience = useAudience();

  const save = useMutation({
    async mutationFn(visibility: Visibility) {
      if (!choices || !(await saveRecording(id, { ...choices, visibility }))) return;
      router.dismissTo("/sessions");
      showToast(visibility === "private" ? sessions.saved : sharing.shared);
      if (visibility === "followers") await confirmFollowers(audience.letIn);
    },
    onError: showError,
  });
  // A guest comes back here after signing in, and sees who would get it before anything is sent.
  const share = () => (user ? save.mutate("followers") : requireSignIn("share"));
  const isBlocked = !choices || save.isPending;
  const style = tw`min-h-16 flex-1 px-2`;

  return (
    <>
      {canShare && <AudienceRow audience={audience} />}
      <View style={tw`flex-row gap-3`}>
        <Button
          variant={canShare && user ? "secondary" : "primary"}
          label={sessions.savePrivate}
          busy={save.isPending && save.variables === "private"}
          disabled={isBlocked}
          onPress={() => save.mutate("private")}
          style={style}
        />
        <Button
          variant={canShare && user ? "primary" : "secondary"}
          label={sharing.share}
          busy={save.isPending && save.variables === "followers"}
          disabled={isBlocked || !canShare}
          onPress={share}
          style={style}
        />
      </View>
    </>
  );
}
