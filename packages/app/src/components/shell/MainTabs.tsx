import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { withLiveBar } from "@/components/recording/LiveBar";
import { UnreadDot } from "@/components/feed/UnreadDot";
import { Icon, type IconName } from "@/components/ui";
import { useHasUnreadActivity } from "@/queries/activity";
import * as strings from "@/strings";
import { FONT, useLook } from "@/theme";
import { useHeaderOptions } from "./useHeaderOptions";

const BAR_HEIGHT = 60;
/** Reaches into the tab's padding, so that "My sessions" fits a narrow phone. */
const LABEL = {
  fontFamily: FONT.semibold,
  fontSize: 11,
  lineHeight: 16,
  marginHorizontal: -5,
  maxWidth: 90,
};

function tabOptions(title: string, icon: IconName, hasNews = false) {
  return {
    title,
    tabBarLabel: title,
    tabBarAccessibilityLabel: hasNews ? `${title}, ${strings.feed.unreadActivity}` : title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <UnreadDot isShown={hasNews}>
        <Icon name={icon} size={26} color={focused ? "brandInk" : "muted"} />
      </UnreadDot>
    ),
  };
}

export function MainTabs() {
  const { colors } = useLook();
  const { bottom } = useSafeAreaInsets();
  const hasUnread = useHasUnreadActivity();
  const { tabs } = strings.common;
  return (
    <Tabs
      screenLayout={withLiveBar}
      screenOptions={{
        ...useHeaderOptions(),
        tabBarActiveTintColor: colors.brandInk,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: LABEL,
        tabBarStyle: { height: BAR_HEIGHT + bottom, backgroundColor: colors.surface },
      }}
    >
      <Tabs.Screen name="index" options={tabOptions(tabs.map, "map-outline")} />
      <Tabs.Screen name="feed" options={tabOptions(tabs.feed, "people-outline", hasUnread)} />
      <Tabs.Screen name="record" options={tabOptions(tabs.record, "radio-button-on-outline")} />
      <Tabs.Screen name="sessions" options={tabOptions(tabs.sessions, "stats-chart-outline")} />
      <Tabs.Screen
        name="account"
        options={{
          ...tabOptions(tabs.account, "person-circle-outline"),
          title: strings.account.title,
        }}
      />
    </Tabs>
  );
}
