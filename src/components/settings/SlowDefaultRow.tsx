import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { colors, primaryColors } from "@/theme/colors";

/** The whole row is the control, because a `Switch` alone is smaller than a touch target. */
export function SlowDefaultRow(): ReactElement {
  const { t } = useTranslation();
  const { slowDefault } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      role="switch"
      aria-checked={slowDefault}
      aria-label={t("settings.slowDefault")}
      title={t("settings.slowDefault")}
      leading={<Icon name="tortoise" color={primaryColors.base} />}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={slowDefault}
            thumbColor={colors.surface}
            trackColor={{ false: colors.outline, true: colors.success }}
          />
        </View>
      }
      onPress={() => updateSettings({ slowDefault: !slowDefault })}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
