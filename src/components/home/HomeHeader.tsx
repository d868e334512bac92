import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLevelName } from "@/components/settings/useLevelName";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Mascot } from "@/components/ui/Mascot";
import { APP_NAME } from "@/data/appInfo";
import { useSettings } from "@/hooks/useSettings";
import { useStreak } from "@/hooks/useStreak";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

const MASCOT_SIZE = 40;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { level } = useSettings();
  const levelName = useLevelName(level);
  const { currentDayCount } = useStreak();
  const hasStreak = currentDayCount > 0;
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Mascot size={MASCOT_SIZE} />
        <AppText role="heading" variant="subtitle" language="en">
          {APP_NAME}
        </AppText>
      </View>
      <Chip
        icon="fire"
        iconColor={hasStreak ? colors.streak : colors.outline}
        text={String(currentDayCount)}
        textLanguage="en"
        aria-label={
          hasStreak ? t("home.streakLabel", { count: currentDayCount }) : t("home.noStreakLabel")
        }
        onPress={() => navigation.navigate("Tabs", { screen: "Statistics" })}
      />
      <Chip
        hasOptions
        text={levelName.text}
        textLanguage={levelName.language}
        aria-label={t("home.levelLabel", { level: levelName.text })}
        style={styles.levelChip}
        onPress={() => navigation.navigate("SettingPicker", { setting: "level" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // The brand takes the spare width of a shared line. On a line of its own, the level chip fills it.
  brand: { flexGrow: 1000, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  levelChip: { flexGrow: 1, flexShrink: 1 },
});
