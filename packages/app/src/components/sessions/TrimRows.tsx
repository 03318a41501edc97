import type { Track } from "@ski/shared/track";
import { useState } from "react";
import { ListRow } from "@/components/ui";
import type { Trim } from "@/services/sessions/types";
import * as strings from "@/strings";
import { TrimSheet } from "./TrimSheet";

interface Props {
  track: Track;
  trim: Trim | null;
  onChange: (trim: Trim | null) => void;
}

export function TrimRows({ track, trim, onChange }: Props) {
  const { sessions } = strings;
  const [isOpen, setOpen] = useState(false);
  if (!track.some((segment) => segment.length > 1)) return null;
  return (
    <>
      <ListRow icon="cut-outline" title={sessions.trim} onPress={() => setOpen(true)} />
      {trim && (
        <ListRow
          icon="arrow-undo-outline"
          title={sessions.undoTrim}
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && (
        <TrimSheet
          track={track}
          trim={trim}
          onClose={() => setOpen(false)}
          onApply={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      )}
    </>
  );
}
