import { memo } from "react";
import { Platform, View } from "react-native";
import { Icon, Screen, Text, Touchable, type IconName } from "@/components/ui";
import { startRecording } from "@/services/recording/actions";
import { sportToRecord, useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { SimulationOffer } from "./Simulation";

const { promises } = strings.recording;
const PROMISES: [IconName, string][] = [
  ["phone-portrait-outline", Platform.OS === "web" ? promises.pocketInBrowser : promises.pocket],
  ["cloud-offline-outline", promises.offline],
  ["lock-closed-outline", promises.private],
];

export const IdleRecorder = memo(function IdleRecorder() {
  const { tw } = useLook();
  const sport = useSettings(sportToRecord);
  return (
    <Screen>
      <View style={tw`grow items-center justify-center gap-4`}>
        <View style={tw`rounded-full bg-brandTint p-4`}>
          <Touchable
            aria-label={strings.recording.startSpoken}
            onPress={() => void startRecording({ isOnRecordTab: true })}
            style={tw`h-48 w-48 items-center justify-center gap-1 rounded-full bg-brand`}
          >
            <Icon name="play" size={56} color="onBrand" />
            <Text variant="figure" color="onBrand" maxFontSizeMultiplier={1.6}>
              {strings.recording.start}
            </Text>
          </Touchable>
        </View>
        <Text variant="meta" color="muted" style={tw`text-center`}>
          {strings.recording.startsAs(strings.common.sports[sport])}
        </Text>
      </View>
      <View style={tw`gap-3 rounded-card bg-sunken p-4`}>
        {PROMISES.map(([icon, text]) => (
          <View key={icon} style={tw`flex-row items-center gap-3`}>
            <Icon name={icon} size={20} color="brandInk" />
            <Text variant="meta" style={tw`flex-1`}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      <SimulationOffer />
    </Screen>
  );
});
