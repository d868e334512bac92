import type { Entitlement, PlanId } from "@/domain/entitlement";

export interface Plan {
  id: PlanId;
  /** The store's localized price string. */
  displayPrice: string;
}

export type BillingErrorCode = "offline" | "cancelled" | "declined" | "unavailable";

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
  }
}

/** Each method rejects with a `BillingError` when the store cannot serve it. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  /** Resolves to a non-premium entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page. */
  openManage(): Promise<void>;
}
