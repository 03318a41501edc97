import { useState } from "react";
import { Chips, Section } from "@/components/ui";
import type { ReportedTrail } from "@/services/reports/createOwnReports";
import * as strings from "@/strings";
import { conditionChips, type Condition } from "./reportForm";
import { ReportSheet } from "./ReportSheet";

interface Props {
  trail: ReportedTrail;
  title?: string;
  onSaved?: () => void;
}

/** A report in two taps: a chip opens the sheet with that chip chosen, and Save is the second. */
export function ReportChips({ trail, title = strings.reports.reportConditions, onSaved }: Props) {
  const [tapped, setTapped] = useState<Condition | null>(null);
  return (
    <Section title={title}>
      <Chips label={title} {...conditionChips(trail.kind)} value={null} onChange={setTapped} />
      {tapped && (
        <ReportSheet
          trail={trail}
          condition={tapped}
          onClose={() => setTapped(null)}
          onSaved={onSaved}
        />
      )}
    </Section>
  );
}
