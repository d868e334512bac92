import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Plan } from "@/services/billing";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

/** `plan` is undefined while the plans load. */
export function RenewalTerms({ plan }: { plan: Plan | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="label"
      weight={600}
      color={colors.secondaryText}
      align="center"
      style={styles.text}
    >
      {plan
        ? t(`paywall.renewalTerms.${plan.id}`, { price: plan.displayPrice })
        : t("paywall.renewalTermsWithoutPrice")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xl },
});
