import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { listRowStyles } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import type { Language } from "@/domain/settings";
import { colors, primaryColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

interface SettingRowProps {
  icon: IconName;
  name: string;
  value?: string;
  valueLanguage?: Language;
  onPress: () => void;
}

/** A row that opens another screen. `value` wraps below `name` when they do not fit on one line. */
export function SettingRow({
  icon,
  name,
  value,
  valueLanguage,
  onPress,
}: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={value === undefined ? name : t("settings.rowLabel", { name, value })}
      style={listRowStyles.row}
      onPress={onPress}
    >
      <Icon name={icon} color={primaryColors.base} />
      <View style={styles.content}>
        <AppText weight={800} style={styles.text}>
          {name}
        </AppText>
        {value !== undefined && (
          <AppText language={valueLanguage} color={colors.secondaryText} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
