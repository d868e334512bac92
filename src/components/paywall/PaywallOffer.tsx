import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useParentalGate } from "@/components/parental-gate/useParentalGate";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Mascot } from "@/components/ui/Mascot";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsShortWindow } from "@/components/ui/useIsShortWindow";
import type { PlanId } from "@/domain/entitlement";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { classifyBillingError, usePlans, type BillingTransaction } from "@/hooks/useBilling";
import { spacing } from "@/theme/layout";

import { BenefitList } from "./BenefitList";
import { LegalLinks } from "./LegalLinks";
import { OutcomeNotice } from "./OutcomeNotice";
import { PlanList, PlanListSkeleton } from "./PlanList";
import { PlansFailure } from "./PlansFailure";
import { RenewalTerms } from "./RenewalTerms";

const MASCOT_SIZE = 88;

// Both are window heights in points, divided by the font scale.
/** Below this height, the mascot is left out and the legal links scroll. */
const FULL_LAYOUT_MIN_HEIGHT = 740;
/** Below this height, the renewal terms scroll too. */
const PINNED_TERMS_MIN_HEIGHT = 560;

export function PaywallOffer({
  startTransaction,
  pendingTransaction,
  lastTransaction,
  outcome,
  clearOutcome,
}: BillingTransaction): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const { runAfterGate, gateSheet } = useParentalGate();
  const plansQuery = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const plans = plansQuery.data;
  const selectedPlan = plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.[0];
  const isPending = pendingTransaction !== undefined;
  const isPurchasing = pendingTransaction?.type === "purchase";
  const hasPurchaseTimedOut = outcome === "timeout" && lastTransaction?.type === "purchase";
  const hasFullLayout = height / fontScale >= FULL_LAYOUT_MIN_HEIGHT;
  const areTermsPinned = height / fontScale >= PINNED_TERMS_MIN_HEIGHT;
  useAnnouncement(isPending ? t("paywall.waitingForStore") : null);

  function getSubscribeLabel(): string {
    if (isPurchasing) return t("paywall.waitingForStore");
    return t(hasPurchaseTimedOut ? "common.tryAgain" : "paywall.subscribe");
  }

  function purchaseSelectedPlan(): void {
    if (!selectedPlan) return;
    runAfterGate(() => startTransaction({ type: "purchase", planId: selectedPlan.id }));
  }

  function selectPlan(planId: PlanId): void {
    setSelectedPlanId(planId);
    clearOutcome();
  }

  const header = (
    <ScreenHeader
      dismissAction="close"
      trailing={
        <Button
          isCompact
          variant="text"
          label={t("paywall.restore")}
          isBusy={pendingTransaction?.type === "restore"}
          disabled={isPurchasing}
          style={styles.restore}
          onPress={() => startTransaction({ type: "restore" })}
        />
      }
    />
  );

  if (plansQuery.isError) {
    return (
      <Screen header={header} footer={outcome && <OutcomeNotice outcome={outcome} />}>
        <PlansFailure
          failure={classifyBillingError(plansQuery.error)}
          onRetry={() => void plansQuery.refetch()}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <OutcomeNotice outcome={outcome} />
          <Button
            label={getSubscribeLabel()}
            isBusy={isPurchasing}
            disabled={!selectedPlan || pendingTransaction?.type === "restore"}
            onPress={purchaseSelectedPlan}
          />
          {areTermsPinned && <RenewalTerms plan={selectedPlan} />}
          {hasFullLayout && <LegalLinks isDisabled={isPending} />}
        </>
      }
    >
      <View style={styles.heading}>
        {hasFullLayout && <Mascot size={MASCOT_SIZE} />}
        <AppText role="heading" variant={hasFullLayout ? "title" : "subtitle"} align="center">
          {t("paywall.title")}
        </AppText>
      </View>
      {!isShortWindow && <BenefitList />}
      {plans ? (
        <PlanList
          plans={plans}
          selectedPlanId={selectedPlan?.id}
          isDisabled={isPending}
          onSelect={selectPlan}
        />
      ) : (
        <PlanListSkeleton />
      )}
      {/* On the smallest phones, the plans come first so that all three are in view. */}
      {isShortWindow && <BenefitList />}
      {!areTermsPinned && <RenewalTerms plan={selectedPlan} />}
      {!hasFullLayout && <LegalLinks isDisabled={isPending} />}
      {gateSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: { flexShrink: 1, marginRight: -spacing.md },
  content: { justifyContent: "center", gap: spacing.lg, paddingBottom: spacing.sm },
  heading: { alignItems: "center" },
});
