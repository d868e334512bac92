import { pressControl, renderApp } from "@/__tests__/renderApp";

import { createFakeBilling, type FakeBilling } from "../../../../dev/billing.fake";

/** Opens the Paywall from Home, as an adult so that no parental gate intervenes. */
export async function openPaywall(billing = createFakeBilling()): Promise<FakeBilling> {
  await renderApp({ billing, settings: { gradeSystem: "adult" } });
  await pressControl(/^Mixed lessons\. Locked/);
  return billing;
}
