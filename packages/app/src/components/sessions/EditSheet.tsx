import { useState } from "react";
import { Button, Sheet } from "@/components/ui";
import { library } from "@/services/sessions";
import { defaultTitle } from "@/services/sessions/titles";
import type { LocalSession } from "@/services/sessions/types";
import { showError } from "@/stores/toast";
import * as strings from "@/strings";
import { TitleAndSport, titleToSave } from "./TitleAndSport";

/** However it is closed, what was typed is kept. */
export function EditSheet({ session, onClose }: { session: LocalSession; onClose: () => void }) {
  const [draft, setDraft] = useState<Partial<Pick<LocalSession, "title" | "sport">>>({});
  const sport = draft.sport ?? session.sport;
  const startedAt = Date.parse(session.startedAt);
  const fallback = defaultTitle(startedAt, sport);
  const hadDefault = session.title === defaultTitle(startedAt, session.sport);
  const typed = draft.title ?? (hadDefault ? fallback : session.title);
  const title = titleToSave(typed, fallback);

  function save() {
    onClose();
    if (!title || (title === session.title && sport === session.sport)) return;
    library.edit(session.id, { title, ...(sport !== session.sport && { sport }) }).catch(showError);
  }

  return (
    <Sheet
      title={strings.sessions.edit}
      onClose={save}
      footer={<Button label={strings.common.save} disabled={!title} onPress={save} />}
    >
      <TitleAndSport
        title={typed}
        fallback={fallback}
        sport={sport}
        onChange={(change) => setDraft({ ...draft, ...change })}
      />
    </Sheet>
  );
}
