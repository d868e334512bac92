import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HomeScreen } from "@/components/home/HomeScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { StatisticsScreen } from "@/components/statistics/StatisticsScreen";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useLanguage } from "@/i18n/useLanguage";
import { colors, primaryColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";
import { getFontStyle, textVariants } from "@/theme/typography";

import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 62;
const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <Icon name={focused ? icon : inactiveIcon} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { fontSize, lineHeight } = textVariants.caption;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: primaryColors.base,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontSize,
          lineHeight,
          fontWeight: "normal",
          ...getFontStyle(800, language),
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xxs },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t("tabs.home"), "home-variant", "home-variant-outline")}
      />
      <Tab.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={createTabOptions(t("tabs.statistics"), "chart-box", "chart-box-outline")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t("tabs.settings"), "cog", "cog-outline")}
      />
    </Tab.Navigator>
  );
}
