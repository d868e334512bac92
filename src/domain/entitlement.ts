import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

export const PLAN_IDS = ["annual", "sixMonth", "weekly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  checkedAt: z.iso.datetime({ offset: true }),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** How long a cached entitlement is honoured after `expiresAt`. */
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export function isPremiumActive(entitlement: Entitlement | null, now: Date): boolean {
  if (entitlement === null || !entitlement.premium) return false;
  if (entitlement.expiresAt === null) return true;
  return now.getTime() < Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}
