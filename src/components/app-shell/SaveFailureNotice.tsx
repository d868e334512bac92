import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsSaveFailing } from "@/hooks/useIsSaveFailing";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

/** Renders nothing unless writes keep failing. */
export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isSaveFailing = useIsSaveFailing();
  useAnnouncement(isSaveFailing ? t("appErrors.saveFailing") : null);
  if (!isSaveFailing) return null;
  return (
    <Card accessible role="alert" backgroundColor={colors.dangerSoft} style={styles.notice}>
      <Icon name="content-save-alert-outline" color={colors.danger} />
      <AppText variant="secondary" weight={700} color={colors.danger} style={styles.message}>
        {t("appErrors.saveFailing")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
