import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { spacing } from "@/theme/layout";

const BADGE_SIZE = 36;

const BENEFITS = [
  { name: "lessons", topic: "yesno" },
  { name: "mixed", topic: "mixed" },
  { name: "weakSpots", topic: "wh" },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, topic }) => (
        <View key={name} style={styles.benefit}>
          <View>
            <TopicBadge topic={topic} size={BADGE_SIZE} />
          </View>
          <AppText weight={700} style={styles.text}>
            {t(`paywall.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: "100%", alignSelf: "center", gap: spacing.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flexShrink: 1 },
});
