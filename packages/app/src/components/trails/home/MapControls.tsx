import { MODES, type Mode } from "@ski/shared";
import { router } from "expo-router";
import { View } from "react-native";
import { Icon, IconButton, Text, Touchable, type IconName } from "@/components/ui";
import { useSettings } from "@/stores/settings";
import { chooseFacility } from "@/stores/trailMap";
import * as strings from "@/strings";
import { useLook } from "@/theme";

const FLOATING = "rounded-full border border-line bg-surface shadow-md";
const MODE_ICONS: Record<Mode, IconName> = { ski: "snow-outline", rollerski: "sunny-outline" };
/** Larger text than this would leave a small phone no map between the controls. */
const LARGEST_TEXT = 1.3;

function switchMode(mode: Mode) {
  chooseFacility(null);
  useSettings.setState({ mode });
}

function ModeToggle({ mode }: { mode: Mode }) {
  const { tw } = useLook();
  return (
    <View
      role="radiogroup"
      aria-label={strings.trails.mode}
      style={tw`max-w-full flex-row self-start ${FLOATING}`}
    >
      {MODES.map((option) => {
        const isOn = option === mode;
        const color = isOn ? "page" : "ink";
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isOn}
            onPress={() => !isOn && switchMode(option)}
            style={tw.style(
              "min-h-12 shrink flex-row items-center gap-1.5 rounded-full px-4",
              isOn && "bg-ink",
            )}
          >
            <Icon name={MODE_ICONS[option]} size={18} color={color} />
            <Text
              variant="strong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={tw`shrink`}
            >
              {strings.trails.modes[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface Props {
  mode: Mode;
  isLocating: boolean;
  onLocate: () => void;
}

export function MapControls({ mode, isLocating, onLocate }: Props) {
  const { tw } = useLook();
  return (
    <>
      <View style={tw`flex-row gap-2`}>
        <Touchable
          onPress={() => router.push("/search")}
          style={tw`min-h-14 flex-1 flex-row items-center gap-2 px-4 ${FLOATING}`}
        >
          <Icon name="search-outline" color="muted" />
          <Text
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={tw`flex-1`}
          >
            {strings.trails.searchPrompt}
          </Text>
        </Touchable>
        <IconButton
          floating
          icon="locate-outline"
          label={strings.trails.locate}
          disabled={isLocating}
          onPress={onLocate}
        />
      </View>
      <ModeToggle mode={mode} />
    </>
  );
}
