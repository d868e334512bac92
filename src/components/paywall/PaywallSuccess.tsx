import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconDisc } from "@/components/ui/IconDisc";
import { Mascot } from "@/components/ui/Mascot";
import { Screen } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { BenefitList } from "./BenefitList";

const MASCOT_SIZE = 112;

export function PaywallSuccess({ isRestored }: { isRestored: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const title = t(isRestored ? "paywall.restoredTitle" : "paywall.purchasedTitle");
  useAnnouncement(title);
  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label={t("common.continue")} onPress={() => navigation.goBack()} />}
    >
      <StateMessage
        title={title}
        message={t("paywall.successMessage")}
        illustration={
          <View style={styles.halo}>
            <Mascot size={MASCOT_SIZE} />
            <View style={styles.crown}>
              <IconDisc icon="crown" backgroundColor={colors.star} color={colors.text} />
            </View>
          </View>
        }
      >
        <Card>
          <BenefitList />
        </Card>
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  halo: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  crown: { position: "absolute", right: 0, bottom: 0 },
});
