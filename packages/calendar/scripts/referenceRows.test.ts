import { describe, expect, it } from "vitest";

import { checkReferenceRows } from "./referenceRows";

const HEADER = "date,event,lunar_month,leap_month,lunar_day,basis,source\n";

describe("checkReferenceRows", () => {
  it.each([
    ["2027-02-06,new-year,1,0,1,,", []],
    ["2027-02-06,new-year,,,,,", []],
    ["2027-02-07,,1,0,1,,", ["2027-02-07: expected lunar_day 1, received 2"]],
    ["2027-02-07,new-year,,,,,", ["2027-02-07: expected event new-year, received []"]],
  ])("reports the failures of %s", (row, failures) => {
    expect(checkReferenceRows("china", HEADER + row)).toEqual({ rowCount: 1, failures });
  });

  it("rejects a file without rows", () => {
    expect(() => checkReferenceRows("china", HEADER)).toThrow("has no rows");
  });
});
