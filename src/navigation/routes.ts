import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { LegalPage } from "@/components/legal/legalPages";
import type { ExplanationTopic, Section } from "@/domain/content";
import type { LessonProgress } from "@/domain/progress";

export type TabParamList = {
  Home: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LessonList: { section: Section };
  Explanation: { topic: ExplanationTopic };
  Practice: { initialProgress: LessonProgress };
  LessonSummary: { progress: LessonProgress; isNewBest: boolean };
  SettingPicker: { setting: "gradeSystem" | "level" | "accent" | "explLang" };
  LegalPage: { page: LegalPage };
  Paywall: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
