import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SaveFailureNotice } from "@/components/app-shell/SaveFailureNotice";
import { LEGAL_PAGE_ICONS, LEGAL_PAGES } from "@/components/legal/legalPages";
import { PremiumSettingsGroup } from "@/components/paywall/PremiumSettingsGroup";
import { AppText } from "@/components/ui/AppText";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { ListGroup } from "@/components/ui/ListGroup";
import { Mascot } from "@/components/ui/Mascot";
import { Screen } from "@/components/ui/Screen";
import { APP_VERSION } from "@/data/appInfo";
import { useSettings } from "@/hooks/useSettings";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

import { SettingRow } from "./SettingRow";
import { SlowDefaultRow } from "./SlowDefaultRow";
import { useLevelName } from "./useLevelName";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { gradeSystem, level, explLang, accent } = useSettings();
  const levelName = useLevelName(level);
  return (
    <Screen hasTabBar>
      <AppText role="heading" variant="title" style={styles.title}>
        {t("tabs.settings")}
      </AppText>
      <SaveFailureNotice />
      <LabelledGroup label={t("settings.groups.learner")}>
        <ListGroup>
          <SettingRow
            icon="school"
            name={t("settings.names.gradeSystem")}
            value={t(`gradeSystems.${gradeSystem}`)}
            onPress={() => navigation.navigate("SettingPicker", { setting: "gradeSystem" })}
          />
          <SettingRow
            icon="stairs"
            name={t("settings.names.level")}
            value={levelName.text}
            valueLanguage={levelName.language}
            onPress={() => navigation.navigate("SettingPicker", { setting: "level" })}
          />
          <SettingRow
            icon="translate"
            name={t("settings.names.explLang")}
            value={LANGUAGE_NAMES[explLang]}
            onPress={() => navigation.navigate("SettingPicker", { setting: "explLang" })}
          />
        </ListGroup>
      </LabelledGroup>
      <LabelledGroup label={t("settings.groups.voice")}>
        <ListGroup>
          <SettingRow
            icon="account-voice"
            name={t("settings.names.accent")}
            value={t(`accents.${accent}.name`)}
            onPress={() => navigation.navigate("SettingPicker", { setting: "accent" })}
          />
          <SlowDefaultRow />
        </ListGroup>
      </LabelledGroup>
      <LabelledGroup label={t("settings.groups.premium")}>
        <PremiumSettingsGroup />
      </LabelledGroup>
      <LabelledGroup label={t("settings.groups.about")}>
        <ListGroup>
          {LEGAL_PAGES.map((page) => (
            <SettingRow
              key={page}
              icon={LEGAL_PAGE_ICONS[page]}
              name={t(`legal.${page}.title`)}
              onPress={() => navigation.navigate("LegalPage", { page })}
            />
          ))}
        </ListGroup>
      </LabelledGroup>
      <View style={styles.about}>
        <Mascot size={sizes.touchTarget} />
        <AppText variant="secondary" weight={800} align="center">
          {t("settings.version", { version: APP_VERSION })}
        </AppText>
        <AppText variant="secondary" color={colors.secondaryText} align="center">
          {t("settings.scope")}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  about: { padding: spacing.md, alignItems: "center", gap: spacing.xs },
});
