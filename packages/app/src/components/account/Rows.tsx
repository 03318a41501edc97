import { router, type Href } from "expo-router";
import { Children, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, ListRow, Section } from "@/components/ui";
import { useLook } from "@/theme";

/** A titled card of rows, with a line between them. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  const { tw } = useLook();
  return (
    <Section title={title}>
      <Card style={tw`gap-0 py-0`}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && tw`border-t border-line`}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}

type LinkProps = Omit<ComponentProps<typeof ListRow>, "onPress"> & { href: Href };

export function LinkRow({ href, trailing, ...row }: LinkProps) {
  return (
    <ListRow
      role="link"
      onPress={() => router.navigate(href)}
      trailing={
        <>
          {trailing}
          <Icon name="chevron-forward" size={18} color="muted" />
        </>
      }
      {...row}
    />
  );
}
