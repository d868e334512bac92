import type { ReactElement } from "react";

import { useBillingTransaction } from "@/hooks/useBilling";
import { useEntitlement } from "@/hooks/useEntitlement";

import { PaywallOffer } from "./PaywallOffer";
import { PaywallSuccess } from "./PaywallSuccess";

export function PaywallScreen(): ReactElement {
  const { isPremium } = useEntitlement();
  const billingTransaction = useBillingTransaction();
  // The entitlement decides, so a purchase that arrives by a refresh also ends the offer.
  if (isPremium) {
    return <PaywallSuccess isRestored={billingTransaction.lastTransaction?.type === "restore"} />;
  }
  return <PaywallOffer {...billingTransaction} />;
}
