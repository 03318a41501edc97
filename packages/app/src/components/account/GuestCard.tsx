import { router } from "expo-router";
import { View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import * as strings from "@/strings";
import { useLook } from "@/theme";

export function GuestCard() {
  const { tw } = useLook();
  const { account } = strings;
  return (
    <Card style={tw`p-4`}>
      <Text role="heading" variant="title">
        {account.guest}
      </Text>
      <Text color="muted">{account.guestBody}</Text>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label={account.signIn}
          onPress={() => router.navigate("/sign-in")}
          style={tw`grow`}
        />
        <Button
          variant="secondary"
          label={account.createAccount}
          onPress={() => router.navigate("/sign-up")}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}
