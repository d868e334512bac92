import { screen } from "@testing-library/react-native";

import { openTab } from "@/__tests__/openTab";
import { advanceTime, changeAppState, pressControl, renderApp } from "@/__tests__/renderApp";
import { answerGate } from "@/components/parental-gate/__tests__/answerGate";
import { BILLING_TIMEOUT_MS } from "@/hooks/useBilling";
import { BillingError } from "@/services/billing";

import { createFakeBilling, type FakeBilling } from "../../../../dev/billing.fake";

async function openSettings({ premium = false } = {}): Promise<FakeBilling> {
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  const billing = createFakeBilling();
  await renderApp({ billing, premium });
  await openTab("Settings");
  return billing;
}

it("opens the Paywall from Get Premium", async () => {
  await openSettings();

  await pressControl("Get Premium");

  expect(screen.getByRole("heading", { name: "Pitchlark Premium" })).toBeOnTheScreen();
});

it("shows a subscriber's plan and its date", async () => {
  await openSettings({ premium: true });

  expect(screen.getByText("Annual Premium")).toBeOnTheScreen();
  expect(screen.getByText("Paid until 11 January 2028")).toBeOnTheScreen();
});

it("asks a subscriber to go online during the grace period", async () => {
  const billing = await openSettings({ premium: true });
  billing.setNextOutcome("offline");

  jest.setSystemTime(new Date(2028, 0, 12, 12));
  await changeAppState("active");

  expect(screen.getByText(/Go online to keep Premium/)).toBeOnTheScreen();
});

describe("Restore purchases", () => {
  it("restores a subscription from another device", async () => {
    const billing = await openSettings();
    await billing.grantSubscription("weekly");

    await pressControl("Restore purchases");

    expect(screen.getByRole("alert", { name: "Purchase restored" })).toBeOnTheScreen();
    expect(screen.getByText("Weekly Premium")).toBeOnTheScreen();
  });

  it("is busy until the timeout", async () => {
    const billing = await openSettings();
    billing.setNextOutcome("timeout");

    await pressControl("Restore purchases");
    expect(screen.getByRole("button", { name: /Restore purchases/ })).toBeBusy();
    await advanceTime(BILLING_TIMEOUT_MS);
    expect(screen.getByRole("alert", { name: "The store is taking too long" })).toBeOnTheScreen();
  });

  it("keeps the plan when it fails offline", async () => {
    const billing = await openSettings({ premium: true });
    billing.setNextOutcome("offline");

    await pressControl("Restore purchases");

    expect(screen.getByRole("alert", { name: "You’re offline" })).toBeOnTheScreen();
    expect(screen.getByText("Annual Premium")).toBeOnTheScreen();
  });

  it("clears its notice when the learner leaves Settings", async () => {
    await openSettings();
    await pressControl("Restore purchases");
    expect(screen.getByRole("alert", { name: "Nothing to restore" })).toBeOnTheScreen();

    await openTab("Home");
    await openTab("Settings");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("Manage subscription", () => {
  it("opens the store's page only after the parental gate", async () => {
    const openManage = jest.spyOn(await openSettings(), "openManage").mockResolvedValue();

    await pressControl("Manage subscription");
    expect(openManage).not.toHaveBeenCalled();
    await answerGate();
    expect(openManage).toHaveBeenCalledTimes(1);
  });

  it("shows a failure to open the page", async () => {
    const billing = await openSettings();
    jest.spyOn(billing, "openManage").mockRejectedValue(new BillingError("unavailable"));
    await pressControl("Manage subscription");

    await answerGate();

    expect(screen.getByRole("alert", { name: "We couldn’t open the store" })).toBeOnTheScreen();
  });
});
