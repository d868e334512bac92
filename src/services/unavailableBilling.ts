import { BillingError, type Billing } from "./billing";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError("unavailable"));
}

/** The billing of a build that is connected to no store: it sells and unlocks nothing. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManage: rejectAsUnavailable,
};
