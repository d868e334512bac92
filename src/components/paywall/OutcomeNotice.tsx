import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type NoticeProps } from "@/components/ui/Notice";
import type { TransactionOutcome } from "@/hooks/useBilling";

/** A purchase has no notice, because the Paywall replaces its content instead. */
type NoticeOutcome = Exclude<TransactionOutcome, "purchased">;

const APPEARANCES: Record<NoticeOutcome, Pick<NoticeProps, "tone" | "icon">> = {
  restored: { tone: "success", icon: "check-circle" },
  nothingToRestore: { tone: "neutral", icon: "information-outline" },
  cancelled: { tone: "neutral", icon: "information-outline" },
  timeout: { tone: "warning", icon: "timer-sand" },
  offline: { tone: "warning", icon: "wifi-off" },
  unavailable: { tone: "warning", icon: "store-off-outline" },
  declined: { tone: "danger", icon: "credit-card-off-outline" },
  unknown: { tone: "danger", icon: "alert-circle-outline" },
};

interface OutcomeNoticeProps extends Pick<NoticeProps, "style"> {
  outcome: TransactionOutcome | undefined;
}

export function OutcomeNotice({ outcome, style }: OutcomeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === undefined || outcome === "purchased") return null;
  return (
    <Notice
      {...APPEARANCES[outcome]}
      title={t(`billingOutcomes.${outcome}.title`)}
      message={t(`billingOutcomes.${outcome}.message`)}
      style={style}
    />
  );
}
