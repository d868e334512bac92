import { type Entitlement, isPremiumActive } from "../entitlement";

const entitlement: Entitlement = {
  premium: true,
  plan: "weekly",
  checkedAt: "2027-01-01T12:00:00.000Z",
  expiresAt: "2027-01-08T20:00:00+08:00",
};

describe("isPremiumActive", () => {
  it.each([
    ["before expiry", "2027-01-05T12:00:00.000Z", true],
    ["in the last millisecond of the grace period", "2027-01-11T11:59:59.999Z", true],
    ["at the end of the grace period", "2027-01-11T12:00:00.000Z", false],
  ])("%s (%s) returns %s", (_description, now, expected) => {
    expect(isPremiumActive(entitlement, new Date(now))).toBe(expected);
  });

  it("returns false without an entitlement", () => {
    expect(isPremiumActive(null, new Date("2027-01-05"))).toBe(false);
  });

  it("returns false for a revoked entitlement that has not expired", () => {
    expect(isPremiumActive({ ...entitlement, premium: false }, new Date("2027-01-05"))).toBe(false);
  });

  it("honours a premium entitlement without an expiry date", () => {
    expect(isPremiumActive({ ...entitlement, expiresAt: null }, new Date("2037-01-05"))).toBe(true);
  });
});
