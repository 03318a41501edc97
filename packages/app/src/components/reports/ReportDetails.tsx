import { GLIDES, type Mode } from "@ski/shared";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { Chips, FormField, Text } from "@/components/ui";
import type { Observations } from "@/services/reports/createOwnReports";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import type { ReportFormValues } from "./reportForm";

interface Props {
  control: Control<ReportFormValues, unknown, Required<Observations>>;
  mode: Mode;
}

/** The optional part of a report. Asphalt has no snow depth or glide. */
export function ReportDetails({ control, mode }: Props) {
  const { tw } = useLook();
  const { reports } = strings;
  const { field: glide } = useController({ control, name: "glide" });
  return (
    <>
      {mode === "ski" && (
        <>
          <FormField
            control={control}
            name="snowDepthCm"
            label={reports.snowDepth}
            rule={reports.snowDepthRule}
            inputMode="numeric"
          />
          <View style={tw`gap-1`}>
            <Text variant="small" color="muted" aria-hidden>
              {reports.glide}
            </Text>
            <Chips
              label={reports.glide}
              options={GLIDES}
              labels={reports.glides}
              value={glide.value}
              onChange={(tapped) => glide.onChange(tapped === glide.value ? null : tapped)}
            />
          </View>
        </>
      )}
      <FormField
        control={control}
        name="comment"
        label={reports.comment}
        rule={reports.commentRule}
        multiline
        style={tw`min-h-20`}
      />
    </>
  );
}
