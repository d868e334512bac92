import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { ExplanationScreen } from "@/components/explanation/ExplanationScreen";
import { LegalPageScreen } from "@/components/legal/LegalPageScreen";
import { LessonListScreen } from "@/components/lesson-list/LessonListScreen";
import { LessonSummaryScreen } from "@/components/lesson-summary/LessonSummaryScreen";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { PracticeScreen } from "@/components/practice/PracticeScreen";
import { SettingPickerScreen } from "@/components/settings/SettingPickerScreen";
import { SetupScreen } from "@/components/setup/SetupScreen";
import { useSettings } from "@/hooks/useSettings";
import { colors, primaryColors } from "@/theme/colors";

import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: primaryColors.base,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

export function RootNavigator(): ReactElement {
  const { onboarded } = useSettings();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="LessonList" component={LessonListScreen} />
            <Stack.Screen name="Explanation" component={ExplanationScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen
              name="LessonSummary"
              component={LessonSummaryScreen}
              options={{ animation: "fade" }}
            />
            <Stack.Screen name="SettingPicker" component={SettingPickerScreen} />
            <Stack.Screen name="LegalPage" component={LegalPageScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: "slide_from_bottom" }}
            />
          </>
        ) : (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
