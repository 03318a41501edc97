import { Tabs } from "expo-router/js-tabs";
import { withLiveBar } from "@/components/recording/LiveBar";
import * as strings from "@/strings";
import { Header } from "./Header";
import { TabBar, TABS } from "./TabBar";

export function MainTabs() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={withLiveBar}
      screenOptions={{ header: ({ options }) => <Header title={options.title} /> }}
    >
      {Object.entries(TABS).map(([name, { label }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: name === "account" ? strings.account.title : label }}
        />
      ))}
    </Tabs>
  );
}
