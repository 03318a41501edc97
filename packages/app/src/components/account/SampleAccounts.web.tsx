import { View } from "react-native";
import { Button, Section } from "@/components/ui";
import { useSamples } from "@/queries/samples";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import type { SampleAccounts as OnPhones } from "./SampleAccounts";

/** One-tap sign-in, on a server that was started with sample data. */
export const SampleAccounts: typeof OnPhones = ({ onChoose }) => {
  const { tw } = useLook();
  const samples = useSamples();
  if (!samples) return null;
  return (
    <View style={tw`mt-4`}>
      <Section title={strings.account.sampleAccounts}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {samples.accounts.map((sample) => (
            <Button
              key={sample.username}
              variant="secondary"
              label={sample.username}
              spokenLabel={strings.account.signInAs(sample.username)}
              onPress={() => onChoose(sample)}
              style={tw`grow`}
            />
          ))}
        </View>
      </Section>
    </View>
  );
};
