import { zodResolver } from "@hookform/resolvers/zod";
import { groomingBody, TECHNIQUES } from "@ski/shared";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { goBack } from "@/components/shell/navigation";
import { Button, Chips, Notice, Screen, Section, Text } from "@/components/ui";
import { logGrooming } from "@/services/grooming";
import type { FacilityTrails } from "@/services/trails/createCatalogue";
import { showToast } from "@/stores/toast";
import * as strings from "@/strings";
import { explainError } from "@/strings/errors";
import { TimeStepper } from "./TimeStepper";
import { TrailChoice } from "./TrailChoice";

const groomingForm = groomingBody
  .pick({ trailIds: true, technique: true })
  .extend({ time: z.number().nullable() });

export function GroomingForm({ facility, trails, choice }: FacilityTrails & { choice: ReactNode }) {
  const { grooming, common } = strings;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(groomingForm),
    defaultValues: { trailIds: trails.map(({ id }) => id), time: null },
  });
  const { field: technique } = useController({ control, name: "technique" });
  const { field: time } = useController({ control, name: "time" });
  const { field: trailIds } = useController({ control, name: "trailIds" });
  const { errors, isSubmitting, isSubmitSuccessful } = formState;
  // Stays busy while the screen slides away, so that a second tap logs nothing.
  const isBusy = isSubmitting || isSubmitSuccessful;

  const save = handleSubmit(async (log) => {
    try {
      await logGrooming(facility, log);
    } catch (error) {
      return setError("root", { message: explainError(error) });
    }
    showToast(grooming.saved);
    goBack();
  });

  return (
    <Screen
      title={grooming.log}
      footer={
        <>
          {errors.technique && <Notice tone="warning" text={grooming.techniqueRule} />}
          {errors.trailIds && <Notice tone="warning" text={grooming.trailsRule} />}
          {errors.root?.message && <Notice tone="warning" text={errors.root.message} />}
          <Button size="glove" label={common.save} busy={isBusy} onPress={save} />
        </>
      }
    >
      {choice || (
        <View>
          <Text role="heading" variant="title">
            {facility.name}
          </Text>
          <Text color="muted">{facility.town}</Text>
        </View>
      )}
      <Section title={grooming.technique}>
        <Chips
          label={grooming.technique}
          options={TECHNIQUES}
          labels={grooming.techniques}
          value={technique.value}
          onChange={technique.onChange}
        />
      </Section>
      <TimeStepper time={time.value} onChange={time.onChange} />
      <TrailChoice trails={trails} chosen={trailIds.value} onChange={trailIds.onChange} />
    </Screen>
  );
}
