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
