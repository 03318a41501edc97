import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { Button, Section } from "@/components/ui";
import { api } from "@/services/api";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import type { SampleAccounts as OnPhones } from "./SampleAccounts";

/** One-tap sign-in, on a server that was started with sample data. */
export const SampleAccounts: typeof OnPhones = ({ onChoose }) => {
  const { tw } = useLook();
  const { data } = useQuery({ queryKey: ["health"], queryFn: () => api("health", {}) });
  if (!data?.samples) return null;
  return (
    <View style={tw`mt-4`}>
      <Section title={strings.account.sampleAccounts}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {data.samples.accounts.map((sample) => (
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
