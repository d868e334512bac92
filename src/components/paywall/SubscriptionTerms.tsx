import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useRootNavigation } from "@/navigation/routes";
import type { Plan } from "@/services/billing";
import { colors } from "@/theme/colors";

const LEGAL_PAGES = ["terms", "privacy"] as const;

interface SubscriptionTermsProps {
  /** Undefined while the plans load. */
  plan: Plan | undefined;
  isDisabled: boolean;
}

export function SubscriptionTerms({ plan, isDisabled }: SubscriptionTermsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View>
      <AppText variant="label" weight={600} color={colors.secondaryText} align="center">
        {plan
          ? t(`paywall.renewalTerms.${plan.id}`, { price: plan.displayPrice })
          : t("paywall.renewalTermsWithoutPrice")}
      </AppText>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            isCompact
            role="link"
            variant="text"
            label={t(`paywall.${page}`)}
            disabled={isDisabled}
            onPress={() => navigation.navigate("LegalPage", { page })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
