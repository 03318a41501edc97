import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "@/components/ui";
import { useLook } from "@/theme";

interface Props {
  title: string;
  detail?: string;
  /** The way out, beside the title. */
  action: ReactNode;
  /** The share of the screen that it may take before it scrolls. */
  maxHeight: `${number}%`;
  children: ReactNode;
}

/** A card under the map. It takes room from the map rather than covering it. */
export function MapPanel({ title, detail, action, maxHeight, children }: Props) {
  const { tw } = useLook();
  return (
    <View
      role="region"
      aria-label={title}
      style={[tw`border-t border-line bg-surface`, { maxHeight }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`w-full max-w-2xl gap-2 self-center px-4 pb-3 pt-2`}
      >
        <View style={tw`-mr-2 flex-row flex-wrap items-start gap-x-2`}>
          <View style={tw`min-h-12 grow basis-[58%] justify-center`}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {detail && (
              <Text variant="meta" color="muted">
                {detail}
              </Text>
            )}
          </View>
          {action}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
