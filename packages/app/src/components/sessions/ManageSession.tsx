import type { Track } from "@ski/shared/track";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ListRow, Section } from "@/components/ui";
import { library } from "@/services/sessions";
import { shareAsGpx } from "@/services/sessions/gpxFiles";
import type { LocalSession } from "@/services/sessions/types";
import { askToConfirm } from "@/stores/confirmation";
import { showError, showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { EditSheet } from "./EditSheet";
import { TrimRows } from "./TrimRows";

async function makePrivate(id: string) {
  await library.edit(id, { visibility: "private" });
  showToast(strings.sharing.madePrivate);
}

async function confirmAndDelete(id: string) {
  const { deleteTitle: title, deleteBody: body, deleted } = strings.sessions;
  if (!(await askToConfirm({ title, body, confirm: strings.common.delete, destructive: true })))
    return;
  await library.remove(id);
  router.dismissTo("/sessions");
  showToast(deleted);
}

interface Props {
  session: LocalSession;
  /** The track as recorded and as trimmed, when this phone has it. */
  tracks?: { whole: Track; kept: Track };
}

export function ManageSession({ session, tracks }: Props) {
  const { sessions, sharing } = strings;
  const { id } = session;
  const [isEditing, setEditing] = useState(false);
  return (
    <Section title={sessions.manage}>
      <View>
        <ListRow icon="create-outline" title={sessions.edit} onPress={() => setEditing(true)} />
        {session.visibility === "followers" && (
          <ListRow
            icon="lock-closed-outline"
            title={sharing.makePrivate}
            onPress={() => makePrivate(id).catch(showError)}
          />
        )}
        {tracks && (
          <TrimRows
            track={tracks.whole}
            trim={session.trim}
            onChange={(trim) => library.edit(id, { trim }).catch(showError)}
          />
        )}
        {tracks && session.preview && (
          <ListRow
            icon="share-outline"
            title={sessions.exportGpx}
            detail={sessions.exportGpxDetail}
            onPress={() => shareAsGpx(session, tracks.kept).catch(showError)}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="dangerInk"
          title={sessions.deleteSession}
          onPress={() => confirmAndDelete(id).catch(showError)}
        />
      </View>
      {isEditing && <EditSheet session={session} onClose={() => setEditing(false)} />}
    </Section>
  );
}
