import { View } from "react-native";
import { Card, Icon, Text } from "@/components/ui";
import type { OutboxItem } from "@/services/outbox/createOutbox";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";
import { formatDayAndTime } from "@/strings/format";
import { useLook } from "@/theme";
import { describeWrite } from "./describeWrite";
import { SendState } from "./SendState";

export function UnsentCard({ item }: { item: OutboxItem }) {
  const { tw } = useLook();
  const isFromGuestDays = useUser() !== null && item.authorId === null;
  const { icon, title, details = [] } = describeWrite(item.write);
  return (
    <Card testID="unsent-item">
      <View style={tw`flex-row gap-3`}>
        <View style={tw`h-10 w-10 items-center justify-center rounded-full bg-sunken`}>
          <Icon name={icon} size={20} color="muted" />
        </View>
        <View style={tw`flex-1`}>
          <Text variant="strong">{title}</Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} selectable>
              {detail}
            </Text>
          ))}
          <Text variant="meta" color="muted">
            {formatDayAndTime(item.createdAt)}
            {isFromGuestDays && ` · ${strings.outbox.asGuest}`}
          </Text>
        </View>
      </View>
      <SendState item={item} />
    </Card>
  );
}
