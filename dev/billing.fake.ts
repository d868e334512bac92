import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import { isFuture } from "date-fns/isFuture";
import { openURL } from "expo-linking";

import { entitlementSchema, PLAN_IDS, type Entitlement, type PlanId } from "@/domain/entitlement";
import { BillingError, type Billing, type BillingErrorCode } from "@/services/billing";
import type { KeyValueStore } from "@/storage/keyValueStore";

/** With "timeout", the call never settles. */
export type BillingOutcome = "success" | "timeout" | BillingErrorCode;

export interface FakeBillingOptions {
  /** Persists the store's side of the subscription. Without it, the fake keeps it in memory. */
  keyValueStore?: KeyValueStore;
  /** The outcome of each call for which `setNextOutcome` set none. */
  defaultOutcome?: BillingOutcome;
}

export interface FakeBilling extends Billing {
  /** Applies to the next `purchase` or `restore`. "offline" also fails `getEntitlement` until then. */
  setNextOutcome(outcome: BillingOutcome): void;
  /** Delays every later `purchase` and `restore`. */
  setDelayMs(delayMs: number): void;
  /** Starts a subscription on the store's side, as a purchase on another device would. */
  grantSubscription(planId: PlanId): Promise<Entitlement>;
}

/** Outside the app's key prefix, so that Reset data leaves the subscription in place. */
const SUBSCRIPTION_KEY = "dev:subscription";
const MANAGE_SUBSCRIPTION_URL = "https://example.com/subscriptions";

const PLAN_DETAILS: Record<PlanId, { displayPrice: string; duration: Duration }> = {
  annual: { displayPrice: "$39.99", duration: { years: 1 } },
  sixMonth: { displayPrice: "$24.99", duration: { months: 6 } },
  weekly: { displayPrice: "$2.99", duration: { weeks: 1 } },
};

export function createFakeBilling({
  keyValueStore,
  defaultOutcome = "success",
}: FakeBillingOptions = {}): FakeBilling {
  let nextOutcome = defaultOutcome;
  let delayMs = 0;
  let subscription: Entitlement | null = null;

  async function grantSubscription(planId: PlanId): Promise<Entitlement> {
    const now = new Date();
    subscription = {
      premium: true,
      plan: planId,
      checkedAt: now.toISOString(),
      expiresAt: add(now, PLAN_DETAILS[planId].duration).toISOString(),
    };
    await keyValueStore?.multiSet([[SUBSCRIPTION_KEY, JSON.stringify(subscription)]]);
    return subscription;
  }

  async function readEntitlement(): Promise<Entitlement> {
    const storedJson = (await keyValueStore?.multiGet([SUBSCRIPTION_KEY]))?.[0][1];
    if (storedJson) subscription = entitlementSchema.parse(JSON.parse(storedJson));
    const checkedAt = new Date().toISOString();
    return subscription?.expiresAt && isFuture(subscription.expiresAt)
      ? { ...subscription, checkedAt }
      : { premium: false, plan: null, checkedAt, expiresAt: null };
  }

  async function applyNextOutcome(): Promise<void> {
    const outcome = nextOutcome;
    nextOutcome = defaultOutcome;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === "timeout") return new Promise(() => {});
    if (outcome !== "success") throw new BillingError(outcome);
  }

  return {
    async getPlans() {
      return PLAN_IDS.map((id) => ({ id, displayPrice: PLAN_DETAILS[id].displayPrice }));
    },
    async purchase(planId) {
      await applyNextOutcome();
      return grantSubscription(planId);
    },
    async restore() {
      await applyNextOutcome();
      return readEntitlement();
    },
    async getEntitlement() {
      if (nextOutcome === "offline") throw new BillingError("offline");
      return readEntitlement();
    },
    async openManage() {
      await openURL(MANAGE_SUBSCRIPTION_URL);
    },
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    setDelayMs(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    grantSubscription,
  };
}
