import { describe, expect, it } from "vitest";

import { formatMonthAndDay } from "../../test/helpers";
import { findRetreat } from "./retreats";

describe("findRetreat", () => {
  it.each(["2027-07-19", "2027-09-01", "2027-10-15"])("finds the Thai rains on %s", (date) => {
    expect(findRetreat("thailand", date)).toEqual({
      nameKey: "lunar.retreats.rains",
      from: "2027-07-19",
      to: "2027-10-15",
      provisional: false,
    });
  });

  it.each(["2027-07-18", "2027-10-16"])("finds no Thai retreat on %s", (date) => {
    expect(findRetreat("thailand", date)).toBeNull();
  });

  it.each(["2000-01-01", "2027-02-15", "2050-12-31"])(
    "finds Korea's winter retreat on %s",
    (date) => {
      expect(findRetreat("korea", date)?.nameKey).toBe("lunar.retreats.winter");
    },
  );

  it("ends a Korean retreat a month early when it contains a leap month", () => {
    expect(formatMonthAndDay("korea", findRetreat("korea", "2028-08-01")!.to)).toBe("6/15");
  });

  it("marks a Korean retreat provisional when it contains a leap month", () => {
    expect(findRetreat("korea", "2028-08-01")?.provisional).toBe(true);
  });

  it("marks a Tibetan retreat provisional when month 6 is doubled", () => {
    expect(findRetreat("tibet", "2024-08-25")?.provisional).toBe(true);
  });
});
