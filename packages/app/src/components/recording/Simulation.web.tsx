import { useMutation } from "@tanstack/react-query";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useSamples } from "@/queries/samples";
import { recorder } from "@/services/recording";
import { simulation, SPEED_UP } from "@/services/recording/simulation.web";
import { useRecording } from "@/stores/recording";
import { useSettings } from "@/stores/settings";
import { showError } from "@/stores/toast";
import { simulation as texts } from "@/strings/simulation.web";

async function startSimulatedSki(): Promise<void> {
  await simulation.rewind();
  await recorder.start(useSettings.getState().lastSkiSport, { isSimulated: true });
}

/** Shown only by a server that runs with sample data. */
export function SimulationOffer() {
  const samples = useSamples();
  const { mutate, isPending } = useMutation({ mutationFn: startSimulatedSki, onError: showError });
  if (!samples) return null;
  return (
    <Card>
      <Text variant="meta" color="muted">
        {texts.offer}
      </Text>
      <Button
        variant="secondary"
        icon="flask-outline"
        label={texts.start}
        busy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}

export function SimulationNotice() {
  if (!useRecording()?.isSimulated) return null;
  return <Notice icon="flask-outline" text={texts.running(SPEED_UP)} />;
}
