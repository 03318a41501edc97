import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, Notice, Screen, Text } from "@/components/ui";
import { useLook } from "@/theme";

interface Props {
  title: string;
  heading: string;
  body?: string;
  /** The label of the button that sends the form. */
  action: string;
  submit: () => void;
  busy: boolean;
  failure?: string;
  /** Under the card: the other ways in. */
  below?: ReactNode;
  children: ReactNode;
}

/** The layout of every form about credentials. The button and its failure stay over the keyboard. */
export function FormCard({ title, heading, body, action, submit, busy, failure, ...slots }: Props) {
  const { tw } = useLook();
  return (
    <Screen
      title={title}
      footer={
        <>
          {failure ? <Notice tone="danger" text={failure} /> : null}
          <Button label={action} busy={busy} onPress={submit} />
        </>
      }
    >
      <Card style={tw`gap-4 px-4 pb-1 pt-4`}>
        <View style={tw`gap-1`}>
          <Text role="heading" variant="title">
            {heading}
          </Text>
          {body ? <Text color="muted">{body}</Text> : null}
        </View>
        {slots.children}
      </Card>
      {slots.below && <View style={tw`gap-2`}>{slots.below}</View>}
    </Screen>
  );
}
