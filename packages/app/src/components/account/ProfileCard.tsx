import type { Account } from "@ski/shared";
import { useState } from "react";
import { View } from "react-native";
import { SendState } from "@/components/outbox/SendState";
import { Avatar } from "@/components/people/Avatar";
import { Card, IconButton, Pill, Text } from "@/components/ui";
import { useUnsent } from "@/stores/unsent";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { DisplayNameSheet } from "./DisplayNameSheet";

export function ProfileCard({ user }: { user: Account }) {
  const { tw } = useLook();
  const { account } = strings;
  const [isEditing, setEditing] = useState(false);
  const [renaming] = useUnsent("displayName");
  const name = renaming && !renaming.refusal ? renaming.write.displayName : user.displayName;
  return (
    <Card style={tw`py-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar person={{ ...user, displayName: name }} />
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View style={tw`flex-row flex-wrap items-center gap-2`}>
            <Text variant="meta" color="muted" style={tw`shrink`}>{`@${user.username}`}</Text>
            <Pill
              label={account.roles[user.role]}
              tone={user.role === "groomer" ? "good" : "neutral"}
            />
          </View>
        </View>
        <IconButton
          icon="create-outline"
          label={account.editName}
          onPress={() => setEditing(true)}
        />
      </View>
      {renaming && <SendState item={renaming} />}
      {isEditing && <DisplayNameSheet current={name} onClose={() => setEditing(false)} />}
    </Card>
  );
}
