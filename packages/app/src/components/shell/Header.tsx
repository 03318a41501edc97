import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Text } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { ConnectionState } from "./ConnectionState";
import { goBack } from "./navigation";

interface Props {
  title?: string;
  hasBack?: boolean;
}

/** Over tabs and stacked screens alike. Navigators ask for it again at every step, hence `memo`. */
export const Header = memo(function Header({ title, hasBack }: Props) {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[tw`bg-page`, { paddingTop: top }]}>
      <View style={tw`h-16 flex-row items-center border-b border-line pl-${hasBack ? 1 : 4}`}>
        {hasBack && <IconButton icon="arrow-back" label={strings.common.back} onPress={goBack} />}
        <View style={tw`flex-1`}>
          {title && (
            <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          )}
        </View>
        <ConnectionState />
      </View>
    </View>
  );
});
