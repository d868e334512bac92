import { act } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import type { Entitlement } from "@/domain/entitlement";
import { BillingError } from "@/services/billing";
import { ENTITLEMENT_KEY } from "@/storage/keys";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createMemoryKeyValueStore } from "../../../dev/memoryKeyValueStore";
import { useEntitlement, useSaveEntitlement } from "../useEntitlement";
import { advanceTime, changeAppState, renderAppDataHook } from "./renderAppData";

const checkedAt = "2027-01-11T12:00:00.000Z";
const FREE: Entitlement = { premium: false, plan: null, checkedAt, expiresAt: null };
const PREMIUM: Entitlement = {
  premium: true,
  plan: "weekly",
  checkedAt,
  expiresAt: "2027-01-18T12:00:00.000Z",
};

beforeEach(() => jest.useFakeTimers({ now: new Date(checkedAt) }));

function createPremiumCache(): KeyValueStore {
  return createMemoryKeyValueStore({ [ENTITLEMENT_KEY]: JSON.stringify(PREMIUM) });
}

function createDeferredEntitlement() {
  let resolve: (entitlement: Entitlement) => void = () => {};
  const promise = new Promise<Entitlement>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

describe("the refresh", () => {
  it("runs at launch", async () => {
    const { result } = await renderAppDataHook(useEntitlement, {
      getEntitlement: async () => PREMIUM,
    });

    expect(result.current).toEqual({ entitlement: PREMIUM, isPremium: true });
  });

  it("runs on return to the foreground", async () => {
    const getEntitlement = jest.fn().mockResolvedValueOnce(PREMIUM).mockResolvedValue(FREE);
    const { result } = await renderAppDataHook(useEntitlement, { getEntitlement });

    await changeAppState("active");

    expect(result.current.entitlement).toEqual(FREE);
  });

  it.each([
    ["fails", () => Promise.reject(new BillingError("offline"))],
    ["returns an invalid entitlement", async () => ({ ...FREE, checkedAt: "yesterday" })],
  ])("changes nothing when it %s", async (_description, getEntitlement) => {
    const { result } = await renderAppDataHook(useEntitlement, {
      keyValueStore: createPremiumCache(),
      getEntitlement,
    });

    expect(result.current.entitlement).toEqual(PREMIUM);
  });

  it("does not overwrite a purchase that was made after it started", async () => {
    const refresh = createDeferredEntitlement();
    const { result } = await renderAppDataHook(
      () => ({ ...useEntitlement(), saveEntitlement: useSaveEntitlement() }),
      { getEntitlement: () => refresh.promise },
    );

    act(() => result.current.saveEntitlement(PREMIUM));
    refresh.resolve(FREE);
    await advanceTime(0);

    expect(result.current.isPremium).toBe(true);
  });

  it("does not overwrite the result of a later refresh", async () => {
    const firstRefresh = createDeferredEntitlement();
    const getEntitlement = jest
      .fn()
      .mockReturnValueOnce(firstRefresh.promise)
      .mockResolvedValue(PREMIUM);
    const { result } = await renderAppDataHook(useEntitlement, { getEntitlement });

    await changeAppState("active");
    firstRefresh.resolve(FREE);
    await advanceTime(0);

    expect(result.current.isPremium).toBe(true);
  });
});

it("ends Premium when the grace period ends while the app is open", async () => {
  jest.setSystemTime(new Date("2027-01-21T11:59:00.000Z"));
  const { result } = await renderAppDataHook(useEntitlement, {
    keyValueStore: createPremiumCache(),
  });
  expect(result.current.isPremium).toBe(true);

  await advanceTime(millisecondsInMinute);

  expect(result.current.isPremium).toBe(false);
});
