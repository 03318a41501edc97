import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Button, Chips, DraftSheet, Icon, ListRow, Notice, Text } from "@/components/ui";
import { ownReports } from "@/services/reports";
import type { ReportedTrail } from "@/services/reports/createOwnReports";
import { useUser } from "@/stores/account";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError, reasonFor } from "@/strings/errors";
import { ReportDetails } from "./ReportDetails";
import { conditionChips, reportForm, type Condition } from "./reportForm";

interface Props {
  trail: ReportedTrail;
  condition: Condition;
  onClose: () => void;
  onSaved?: () => void;
}

export function ReportSheet({ trail, condition, onClose, onSaved }: Props) {
  const { reports, common } = strings;
  const user = useUser();
  const [isUnfolded, setUnfolded] = useState(false);
  // Said at once, so that nobody types a comment in the cold for nothing.
  const [warning, setWarning] = useState(() =>
    ownReports.isTooSoon(trail.id) ? reasonFor("report_too_soon") : undefined,
  );
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(reportForm),
    defaultValues: { condition, snowDepthCm: "", glide: null, comment: "" },
  });
  const { field: chosen } = useController({ control, name: "condition" });

  const save = handleSubmit(
    async (observed) => {
      try {
        await ownReports.save(trail, observed);
      } catch (error) {
        return setWarning(explainError(error));
      }
      onClose();
      showToast(reports.saved);
      onSaved?.();
    },
    () => setUnfolded(true),
  );

  return (
    <DraftSheet
      title={reports.questions[trail.kind]}
      hasTypedText={() => getValues(["snowDepthCm", "comment"]).some((text) => text.trim())}
      onClose={onClose}
      footer={
        <>
          {warning && <Notice tone="warning" text={warning} />}
          <Button size="glove" label={common.save} busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Chips
        label={reports.questions[trail.kind]}
        {...conditionChips(trail.kind)}
        value={chosen.value}
        onChange={chosen.onChange}
      />
      <ListRow
        title={reports.more}
        detail={reports.moreDetail[trail.kind]}
        aria-expanded={isUnfolded}
        trailing={<Icon name={isUnfolded ? "chevron-up" : "chevron-down"} color="muted" />}
        onPress={() => setUnfolded(!isUnfolded)}
      />
      {isUnfolded && <ReportDetails control={control} mode={trail.kind} />}
      <Text variant="meta" color="muted">
        {user ? reports.asUser(user.displayName) : reports.asGuest}
      </Text>
    </DraftSheet>
  );
}
