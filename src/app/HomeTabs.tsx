import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextTabs } from "../components";
import { useProfile } from "../hooks";
import { Book, Club, History, Log, Settings, Stats, Today } from "../screens";
import type { TabName } from "../types/routes";
import { MembershipNews } from "./MembershipNews";
import { needingAccount } from "./needingAccount";

const TABS: Record<TabName, () => ComponentType> = {
  Log: () => Log,
  History: () => History,
  Stats: needingAccount(() => Stats, "tabs.Stats.name", "paid"),
  Today: () => Today,
  Book: needingAccount(() => Book, "tabs.Book.name", "club"),
  Club: needingAccount(() => Club, "tabs.Club.name", "club"),
  Settings: () => Settings,
};

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const names = state.routeNames as TabName[];
  const current = state.routes[state.index]?.name ?? "Log";
  return (
    <View className="bg-ground" style={{ paddingBottom: insets.bottom }}>
      <MembershipNews onClubTab={current === "Club"} />
      <TextTabs
        rule="above"
        size="tab"
        tabs={names.map((name) => ({
          value: name,
          label: t(`tabs.${name}.name`),
          short: t(`tabs.${name}.short`),
        }))}
        value={current}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
};

export const HomeTabs = (): ReactElement => {
  const coaches = useProfile().role !== "athlete";
  const names = (Object.keys(TABS) as TabName[]).filter((name) => coaches || name !== "Today");
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} getComponent={TABS[name]} />
      ))}
    </Tabs.Navigator>
  );
};
