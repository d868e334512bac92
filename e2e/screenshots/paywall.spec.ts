import { addYears } from "date-fns";

import { LAUNCH_TIME, test } from "./fixtures";
import type { Scenario } from "../../dev/scenario";
import type { AppDriver } from "../support/appDriver";
import { writeStoredRecord } from "../support/storedData";

const BILLING_TIMEOUT_MS = 20_000;
/** The key under which the fake store keeps its side of the subscription. */
const SUBSCRIPTION_KEY = "dev:subscription";

async function openPaywall(app: AppDriver, scenario: Scenario = {}): Promise<void> {
  await app.launchToHome(scenario);
  await app.openLesson("intonation", 3);
}

test("A purchase through the parental gate", async ({ app, captureScreen }) => {
  await openPaywall(app);
  await captureScreen("paywall", app.getByRole("radio", "paywall.planLabel"));
  await app.pressButton("paywall.restore");
  await captureScreen(
    "paywall-nothing-to-restore",
    app.getText("billingOutcomes.nothingToRestore.title"),
  );
  await app.pressButton("paywall.subscribe");
  await captureScreen("parental-gate", app.getText("parentalGate.message"));
  await app.answerParentalGate(1);
  await captureScreen("parental-gate-wrong-answer", app.getText("parentalGate.wrongAnswer"));
  await app.answerParentalGate();
  await captureScreen("paywall-purchased", app.getText("paywall.purchasedTitle"));
});

test("A restored purchase", async ({ app, page, captureScreen }) => {
  await openPaywall(app);
  await writeStoredRecord(page, SUBSCRIPTION_KEY, {
    premium: true,
    plan: "annual",
    checkedAt: LAUNCH_TIME,
    expiresAt: addYears(LAUNCH_TIME, 1),
  });
  await app.pressButton("paywall.restore");
  await captureScreen("paywall-restored", app.getText("paywall.restoredTitle"));
});

for (const billing of ["offline", "cancelled", "declined"] as const) {
  test(`A purchase that fails: ${billing}`, async ({ app, captureScreen }) => {
    await openPaywall(app, { billing, gradeSystem: "adult" });
    await app.pressButton("paywall.subscribe");
    await captureScreen(`paywall-${billing}`, app.getText(`billingOutcomes.${billing}.title`));
  });
}

test("A purchase that times out", async ({ app, page, captureScreen }) => {
  await openPaywall(app, { billing: "timeout", gradeSystem: "adult" });
  await app.pressButton("paywall.subscribe");
  await captureScreen("paywall-waiting", app.getButton("paywall.waitingForStore"));
  await page.clock.fastForward(BILLING_TIMEOUT_MS);
  await captureScreen("paywall-timeout", app.getText("billingOutcomes.timeout.title"));
});

for (const { name, billing, textKey } of [
  { name: "loading", billing: "plansLoading", textKey: "paywall.loadingPrice" },
  { name: "plans-failed", billing: "plansFailed", textKey: "paywall.plansFailedTitle" },
  { name: "unavailable", billing: "unavailable", textKey: "paywall.unavailableTitle" },
] as const) {
  test(`No plans: ${name}`, async ({ app, captureScreen }) => {
    await openPaywall(app, { billing });
    await captureScreen(`paywall-${name}`, app.getText(textKey));
  });
}
