import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { RootScreenProps } from "@/navigation/routes";
import { colors } from "@/theme/colors";

import { LevelNamesPreview } from "./LevelNamesPreview";
import { SettingOptions } from "./SettingOptions";

export function SettingPickerScreen({
  route,
  navigation,
}: RootScreenProps<"SettingPicker">): ReactElement {
  const { setting } = route.params;
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t(`settings.names.${setting}`)} />}
      footer={<Button label={t("settings.done")} onPress={() => navigation.goBack()} />}
    >
      <SettingOptions setting={setting} />
      {setting === "gradeSystem" && <LevelNamesPreview />}
      <AppText variant="secondary" color={colors.secondaryText}>
        {t(`settings.descriptions.${setting}`)}
      </AppText>
    </Screen>
  );
}
