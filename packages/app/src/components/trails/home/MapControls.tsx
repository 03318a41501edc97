import type { MapView } from "@ski/map";
import { MODES, type Mode } from "@ski/shared";
import { positionOf } from "@ski/shared/track";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Icon, IconButton, Text, Touchable, type IconName } from "@/components/ui";
import { locate } from "@/stores/position";
import { useSettings } from "@/stores/settings";
import { showError, showProblem } from "@/stores/toast";
import { chooseFacility } from "@/stores/trailMap";
import * as strings from "@/strings";
import { useLook } from "@/theme";

const FLOATING = "rounded-full border border-line bg-surface shadow-md";
const MODE_ICONS: Record<Mode, IconName> = { ski: "snow-outline", rollerski: "sunny-outline" };
/** Larger text than this would leave a small phone no map between the controls. */
const LARGEST_TEXT = 1.3;
/** Shows the trails within a short drive. */
const AROUND_USER_ZOOM = 11.5;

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
  moveMap: (view: MapView) => void;
}

function LocateButton({ moveMap }: Pick<Props, "moveMap">) {
  const [isLocating, setLocating] = useState(false);

  async function goToUser() {
    setLocating(true);
    const place = await locate().finally(() => setLocating(false));
    if (place === "denied") showProblem(strings.trails.locationDenied);
    else if (place === "not_found") showProblem(strings.trails.noPosition);
    else moveMap({ center: positionOf(place), zoom: AROUND_USER_ZOOM });
  }

  return (
    <IconButton
      floating
      icon="locate-outline"
      label={strings.trails.locate}
      disabled={isLocating}
      onPress={() => goToUser().catch(showError)}
    />
  );
}

export function MapControls({ mode, moveMap }: Props) {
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
        <LocateButton moveMap={moveMap} />
      </View>
      <ModeToggle mode={mode} />
    </>
  );
}
