import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { advanceTime, changeAppState, pressControl } from "@/__tests__/renderApp";
import { BILLING_TIMEOUT_MS } from "@/hooks/useBilling";
import { BillingError } from "@/services/billing";

import { openPaywall } from "./openPaywall";
import { createFakeBilling, type FakeBilling } from "../../../../dev/billing.fake";

const STORE_DELAY_MS = 5_000;

function queryHeading(name: string) {
  return screen.queryByRole("heading", { name });
}

async function openSlowPaywall(delayMs = STORE_DELAY_MS): Promise<FakeBilling> {
  const billing = await openPaywall();
  billing.setDelayMs(delayMs);
  return billing;
}

describe("plans", () => {
  it("lists the three plans with the store's prices, and selects the first", async () => {
    await openPaywall();

    expect(screen.getByRole("radio", { name: "Annual, $39.99 a year" })).toBeChecked();
    expect(
      screen.getByRole("radio", { name: "6 months, $24.99 every 6 months" }),
    ).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Weekly, $2.99 a week" })).not.toBeChecked();
  });

  it("states the renewal terms of the selected plan", async () => {
    await openPaywall();

    await pressControl(/^Weekly/, "radio");

    expect(screen.getByText(/^Renews at \$2\.99 each week/)).toBeOnTheScreen();
  });

  it("disables Subscribe while they load", async () => {
    await openPaywall({ ...createFakeBilling(), getPlans: () => new Promise(() => {}) });

    expect(screen.getByRole("progressbar", { name: "Loading prices…" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  });

  it("reports a timeout while loading", async () => {
    await openPaywall({ ...createFakeBilling(), getPlans: () => new Promise(() => {}) });

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(queryHeading("We couldn’t load the prices")).toBeOnTheScreen();
  });

  it("loads them on Try again after a failure", async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, "getPlans").mockRejectedValueOnce(new BillingError("offline"));
    await openPaywall(billing);

    await pressControl("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });

  it.each([
    ["is unavailable", () => Promise.reject(new BillingError("unavailable"))],
    ["has no plans", () => Promise.resolve([])],
  ])("offers nothing when the store %s", async (_, getPlans) => {
    await openPaywall({ ...createFakeBilling(), getPlans });

    expect(queryHeading("Premium isn’t available")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  });
});

describe("purchase", () => {
  it("buys the selected plan", async () => {
    const purchase = jest.spyOn(await openPaywall(), "purchase");
    await pressControl(/^6 months/, "radio");

    await pressControl("Subscribe");

    expect(purchase).toHaveBeenCalledWith("sixMonth");
    expect(queryHeading("Welcome to Premium!")).toBeOnTheScreen();
  });

  it("disables the buttons while it is pending", async () => {
    await openSlowPaywall();

    await pressControl("Subscribe");

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
    expect(screen.getAllByRole("radio", { disabled: true })).toHaveLength(3);
  });

  it("buys once on a double tap", async () => {
    const purchase = jest.spyOn(await openSlowPaywall(), "purchase");
    const subscribeButton = screen.getByRole("button", { name: "Subscribe" });

    await act(async () => {
      fireEvent.press(subscribeButton);
      fireEvent.press(subscribeButton);
    });
    await advanceTime(STORE_DELAY_MS);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it("is still pending when the Paywall is closed and reopened", async () => {
    await openSlowPaywall();
    await pressControl("Subscribe");

    await pressControl("Close");
    await pressControl(/^Mixed lessons/);

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
  });

  it("unlocks the content when it completes after Close", async () => {
    await openSlowPaywall();
    await pressControl("Subscribe");
    await pressControl("Close");

    await advanceTime(STORE_DELAY_MS);

    expect(screen.getByRole("button", { name: /^Mixed lessons\. 0 of 3/ })).toBeOnTheScreen();
  });

  it.each([
    ["offline", "You’re offline"],
    ["cancelled", "Cancelled"],
    ["declined", "The store declined this"],
    ["unavailable", "The store isn’t available"],
  ] as const)("stays on the offer with a notice when it fails as %s", async (outcome, title) => {
    const billing = await openPaywall();
    billing.setNextOutcome(outcome);

    await pressControl("Subscribe");

    expect(screen.getByRole("alert", { name: title })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  it("shows a general notice for an unexpected error", async () => {
    jest.spyOn(await openPaywall(), "purchase").mockRejectedValue(new Error("Store SDK failure"));

    await pressControl("Subscribe");

    expect(screen.getByRole("alert", { name: "That didn’t work" })).toBeOnTheScreen();
  });

  it("announces a failure to screen readers", async () => {
    const billing = await openPaywall();
    billing.setNextOutcome("declined");

    await pressControl("Subscribe");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("The store declined this"),
    );
  });
});

describe("timeout", () => {
  async function purchaseAfterTimeout(): Promise<FakeBilling> {
    const delayMs = BILLING_TIMEOUT_MS + STORE_DELAY_MS;
    const billing = await openSlowPaywall(delayMs);
    await pressControl("Subscribe");
    await advanceTime(delayMs);
    billing.setDelayMs(0);
    return billing;
  }

  it("times out after 20 s and not before", async () => {
    const billing = await openPaywall();
    billing.setNextOutcome("timeout");
    await pressControl("Subscribe");

    await advanceTime(19_000);
    expect(screen.queryByRole("alert")).toBeNull();
    await advanceTime(1_000);
    expect(screen.getByRole("alert", { name: "The store is taking too long" })).toBeOnTheScreen();
  });

  it("buys on Try again", async () => {
    const billing = await openPaywall();
    billing.setNextOutcome("timeout");
    await pressControl("Subscribe");
    await advanceTime(BILLING_TIMEOUT_MS);

    await pressControl("Try again");

    expect(queryHeading("Welcome to Premium!")).toBeOnTheScreen();
  });

  it("does not label the purchase button Try again after Restore timed out", async () => {
    const billing = await openPaywall();
    billing.setNextOutcome("timeout");
    await pressControl("Restore");

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  it("unlocks nothing when the purchase resolves later", async () => {
    await purchaseAfterTimeout();

    await pressControl("Close");

    expect(screen.getByRole("button", { name: /^Mixed lessons\. Locked/ })).toBeOnTheScreen();
  });

  it("receives the late purchase by Restore", async () => {
    await purchaseAfterTimeout();

    await pressControl("Restore");

    expect(queryHeading("Premium is back!")).toBeOnTheScreen();
  });

  it("receives the late purchase on return to the foreground", async () => {
    await purchaseAfterTimeout();

    await changeAppState("background");
    await changeAppState("active");
    await advanceTime();

    expect(queryHeading("Welcome to Premium!")).toBeOnTheScreen();
  });
});

it("says when there is nothing to restore", async () => {
  await openPaywall();

  await pressControl("Restore");

  expect(screen.getByRole("alert", { name: "Nothing to restore" })).toBeOnTheScreen();
});

it.each([
  ["Terms", "Subscription terms"],
  ["Privacy", "Privacy"],
])("opens the bundled page for %s", async (linkName, expectedTitle) => {
  await openPaywall();

  await pressControl(linkName, "link");

  expect(queryHeading(expectedTitle)).toBeOnTheScreen();
});
