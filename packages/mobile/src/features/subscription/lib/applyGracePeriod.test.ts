import { expect, test } from "vitest";

import { applyGracePeriod } from "./applyGracePeriod";

const ACTIVE = { adFree: true, status: "active", expiresAt: "2027-02-01T00:00:00Z" };

test.each([
  ["2027-01-20T00:00:00Z", "active", true],
  ["2027-02-04T00:00:00Z", "active", true],
  ["2027-02-04T00:00:01Z", "expired", false],
])("at %s a cached subscription is %s", (now, status, adFree) => {
  expect(applyGracePeriod(ACTIVE, Date.parse(now))).toMatchObject({ status, adFree });
});

test("an expiry that the store confirmed has no grace period", () => {
  const expired = { ...ACTIVE, status: "expired", adFree: false };
  expect(applyGracePeriod(expired, Date.parse("2027-02-02T00:00:00Z")).adFree).toBe(false);
});
