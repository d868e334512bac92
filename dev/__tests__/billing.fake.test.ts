import { createFakeBilling } from "../billing.fake";
import { createMemoryKeyValueStore } from "../memoryKeyValueStore";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") });
});

it("sells a weekly plan that expires in seven days", async () => {
  expect(await createFakeBilling().purchase("weekly")).toEqual({
    premium: true,
    plan: "weekly",
    checkedAt: "2027-01-11T12:00:00.000Z",
    expiresAt: "2027-01-18T12:00:00.000Z",
  });
});

it("restores a subscription that an earlier instance stored", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await createFakeBilling({ keyValueStore }).purchase("annual");

  expect(await createFakeBilling({ keyValueStore }).restore()).toMatchObject({ plan: "annual" });
});

it("restores nothing once the subscription has expired", async () => {
  const billing = createFakeBilling();
  await billing.purchase("weekly");

  jest.setSystemTime(new Date("2027-01-19T12:00:00Z"));

  expect(await billing.restore()).toMatchObject({ premium: false, plan: null });
});

it.each(["offline", "cancelled", "declined"] as const)("sells nothing when %s", async (code) => {
  const billing = createFakeBilling();
  billing.setNextOutcome(code);

  await expect(billing.purchase("weekly")).rejects.toMatchObject({ code });
  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
});

it("completes a purchase only after the delay", async () => {
  const billing = createFakeBilling();
  billing.setDelayMs(25_000);
  void billing.purchase("weekly");

  await jest.advanceTimersByTimeAsync(24_999);
  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  await jest.advanceTimersByTimeAsync(1);
  expect(await billing.getEntitlement()).toMatchObject({ premium: true });
});
