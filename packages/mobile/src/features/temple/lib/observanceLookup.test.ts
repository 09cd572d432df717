import { SUPPORTED_RANGE, TRADITION_IDS } from "@pinegate/calendar";
import { expect, test } from "vitest";

import { findNextObservanceDate, getObservancesOn } from "./observanceLookup";

test("the next observance excludes today", () => {
  expect(findNextObservanceDate("thailand", "2027-05-19")).toBe("2027-05-20");
  expect(findNextObservanceDate("thailand", "2027-05-20")).toBe("2027-05-28");
});

test.each(TRADITION_IDS)("%s has a next observance throughout a year", (traditionId) => {
  let date: string | undefined = "2027-01-01";
  while (date && date < "2028-01-01") date = findNextObservanceDate(traditionId, date);
  expect(date).toBeDefined();
});

test.each(["1800-01-01", "2999-01-01"])("a device clock set to %s gives no observances", (date) => {
  expect(getObservancesOn("korea", date)).toEqual([]);
  expect(findNextObservanceDate("korea", date)).toBeUndefined();
});

test("the last supported day has no next observance", () => {
  expect(findNextObservanceDate("korea", SUPPORTED_RANGE.to)).toBeUndefined();
});
