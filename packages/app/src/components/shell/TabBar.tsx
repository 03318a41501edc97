import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo } from "react";
import { Platform, View } from "react-native";
import { UnreadDot } from "@/components/feed/UnreadDot";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { useHasUnreadActivity } from "@/queries/activity";
import * as strings from "@/strings";
import { useLook } from "@/theme";

const { tabs } = strings.common;

/** By route name, from left to right. */
export const TABS = {
  index: { label: tabs.map, icon: "map-outline" },
  feed: { label: tabs.feed, icon: "people-outline" },
  record: { label: tabs.record, icon: "radio-button-on-outline" },
  sessions: { label: tabs.sessions, icon: "stats-chart-outline" },
  account: { label: tabs.account, icon: "person-circle-outline" },
} satisfies Record<string, { label: string; icon: IconName }>;

type TabName = keyof typeof TABS;

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  name: TabName;
  isOpen: boolean;
  hasNews: boolean;
}

const Tab = memo(function Tab({ name, isOpen, hasNews, navigation }: TabProps) {
  const { tw } = useLook();
  const { label, icon } = TABS[name];
  const color = isOpen ? "brandInk" : "muted";
  return (
    <Touchable
      // VoiceOver has no role for a tab.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-selected={isOpen}
      aria-label={hasNews ? `${label}, ${strings.feed.unreadActivity}` : label}
      repeatable
      onPress={() => navigation.navigate(name)}
      style={tw`h-15 flex-1 items-center justify-center gap-0.5`}
    >
      <UnreadDot isShown={hasNews}>
        <Icon name={icon} size={26} color={color} />
      </UnreadDot>
      <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
});

/** The navigator's own bar renders every tab twice over at each step, which a new timer waits for. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { tw } = useLook();
  const hasUnread = useHasUnreadActivity();
  return (
    <View
      role="tablist"
      style={[tw`flex-row border-t border-line bg-surface`, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          name={name as TabName}
          isOpen={index === state.index}
          hasNews={name === "feed" && hasUnread}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
