import { useFocusEffect } from "@react-navigation/native";
import { isAfter } from "date-fns/isAfter";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useParentalGate } from "@/components/parental-gate/useParentalGate";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { Entitlement } from "@/domain/entitlement";
import { useBillingTransaction, useManageSubscription } from "@/hooks/useBilling";
import { useClockValue } from "@/hooks/useClockValue";
import { useEntitlement } from "@/hooks/useEntitlement";
import { formatDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/useLanguage";
import { useRootNavigation } from "@/navigation/routes";
import { colors, primaryColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { OutcomeNotice } from "./OutcomeNotice";

/** The Premium group of Settings, without its label. */
export function PremiumSettingsGroup(): ReactElement {
  const { entitlement, isPremium } = useEntitlement();
  return (
    <ListGroup>
      {isPremium && entitlement ? <PlanRow entitlement={entitlement} /> : <GetPremiumRow />}
      <RestoreRow />
      <ManageRow />
    </ListGroup>
  );
}

function GetPremiumRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={t("premiumSettings.getPremium")}
      leading={<Icon name="crown" color={primaryColors.base} />}
      trailing={<Icon name="chevron-right" color={colors.outline} />}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}

function PlanRow({ entitlement: { plan, expiresAt } }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isInGracePeriod = useClockValue((now) => expiresAt !== null && isAfter(now, expiresAt));
  const dateKey = isInGracePeriod ? "renewalUnconfirmed" : "activeUntil";
  const date = expiresAt && formatDate(new Date(expiresAt), "long", language);
  return (
    <ListRow
      title={plan ? t(`premiumSettings.planNames.${plan}`) : t("paywall.title")}
      subtitle={date ? t(`premiumSettings.${dateKey}`, { date }) : undefined}
      leading={<Icon name="crown" color={primaryColors.base} />}
      trailing={
        isInGracePeriod ? (
          <Icon name="alert-circle" color={colors.warning} />
        ) : (
          <Icon name="check-circle" color={colors.success} />
        )
      }
    />
  );
}

function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { startTransaction, pendingTransaction, outcome, clearOutcome } = useBillingTransaction();
  const isPending = pendingTransaction !== undefined;
  useClearOnBlur(clearOutcome);
  return (
    <View>
      <ListRow
        title={t("premiumSettings.restore")}
        subtitle={isPending ? t("paywall.waitingForStore") : undefined}
        aria-busy={isPending}
        disabled={isPending}
        leading={<Icon name="restore" color={primaryColors.base} />}
        trailing={isPending && <ActivityIndicator color={primaryColors.base} />}
        onPress={() => startTransaction({ type: "restore" })}
      />
      <OutcomeNotice outcome={outcome} style={styles.notice} />
    </View>
  );
}

function ManageRow(): ReactElement {
  const { t } = useTranslation();
  const { mutate: openManagePage, isError, reset: clearError } = useManageSubscription();
  const { runAfterGate, gateSheet } = useParentalGate();
  useClearOnBlur(clearError);
  return (
    <View>
      <ListRow
        title={t("premiumSettings.manage")}
        leading={<Icon name="credit-card-outline" color={primaryColors.base} />}
        trailing={<Icon name="open-in-new" color={colors.outline} />}
        onPress={() => runAfterGate(openManagePage)}
      />
      {isError && (
        <Notice
          tone="warning"
          icon="store-off-outline"
          title={t("premiumSettings.manageFailedTitle")}
          message={t("premiumSettings.manageFailedMessage")}
          style={styles.notice}
        />
      )}
      {gateSheet}
    </View>
  );
}

/** Settings stays mounted in its tab, where a notice would otherwise persist after blur. */
function useClearOnBlur(clearNotice: () => void): void {
  useFocusEffect(useCallback(() => clearNotice, [clearNotice]));
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
