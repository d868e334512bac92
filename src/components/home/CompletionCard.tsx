import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

interface CompletionCardProps {
  milestone: "freeLessonsDone" | "levelDone";
  onAction: () => void;
}

/** Shown when the level has no open lesson left to start. */
export function CompletionCard({ milestone, onAction }: CompletionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card backgroundColor={colors.starSoft} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="trophy" color={colors.starStrong} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(`home.${milestone}.title`)}
        </AppText>
      </View>
      <AppText variant="secondary">{t(`home.${milestone}.message`)}</AppText>
      <Button
        isCompact
        variant="dark"
        label={t(`home.${milestone}.action`)}
        style={styles.action}
        onPress={onAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  action: { marginTop: spacing.sm },
});
