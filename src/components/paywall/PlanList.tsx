import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { PLAN_IDS, type PlanId } from "@/domain/entitlement";
import type { Plan } from "@/services/billing";
import { colors, DISABLED_OPACITY, primaryColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

interface PlanListProps {
  plans: Plan[];
  selectedPlanId: PlanId | undefined;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("paywall.plansLabel")} style={styles.list}>
      {plans.map(({ id, displayPrice }) => {
        const isSelected = id === selectedPlanId;
        const name = t(`paywall.planNames.${id}`);
        const price = t(`paywall.prices.${id}`, { price: displayPrice });
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={t("paywall.planLabel", { name, price })}
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.plan, isSelected ? styles.selected : isDisabled && styles.dimmed]}
            onPress={() => onSelect(id)}
          >
            <Icon
              name={isSelected ? "check-circle" : "circle-outline"}
              color={isSelected ? primaryColors.base : colors.outline}
            />
            <View style={styles.text}>
              <AppText variant="heading">{name}</AppText>
              <AppText variant="secondary" weight={700}>
                {price}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Has the layout of `PlanList`, so nothing moves when the prices arrive. */
export function PlanListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("paywall.loadingPlans")} style={styles.list}>
      {PLAN_IDS.map((id) => (
        <View key={id} style={styles.plan}>
          <Icon name="circle" color={colors.border} />
          <View style={styles.text}>
            <AppText variant="heading" color={colors.secondaryText}>
              {t(`paywall.planNames.${id}`)}
            </AppText>
            <AppText variant="secondary" color={colors.secondaryText}>
              {t("paywall.loadingPrice")}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  plan: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: primaryColors.base, backgroundColor: primaryColors.soft },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
});
