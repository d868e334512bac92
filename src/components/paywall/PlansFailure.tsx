import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { StateMessage } from "@/components/ui/StateMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { BillingFailure } from "@/hooks/useBilling";
import { useRootNavigation } from "@/navigation/routes";

interface PlansFailureProps {
  failure: BillingFailure;
  onRetry: () => void;
}

export function PlansFailure({ failure, onRetry }: PlansFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isUnavailable = failure === "unavailable";
  const title = t(isUnavailable ? "paywall.unavailableTitle" : "paywall.plansFailedTitle");
  useAnnouncement(title);

  if (isUnavailable) {
    return (
      <StateMessage title={title} message={t("paywall.unavailableMessage")}>
        <Button label={t("paywall.unavailableAction")} onPress={() => navigation.goBack()} />
      </StateMessage>
    );
  }
  return (
    <StateMessage title={title} message={t("paywall.plansFailedMessage")}>
      <Button icon="refresh" label={t("common.tryAgain")} onPress={onRetry} />
    </StateMessage>
  );
}
