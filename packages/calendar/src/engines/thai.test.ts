import { describe, expect, it } from "vitest";

import { createThaiCalendar } from "./thai";

describe("createThaiCalendar", () => {
  it("starts the years between a moved leap day's two positions one day earlier", () => {
    const calculated = createThaiCalendar({});
    const overridden = createThaiCalendar({ 2030: false, 2032: true });
    const offsets = [2030, 2031, 2032, 2033].map(
      (year) => overridden.getMonths(year)[0]!.firstDay - calculated.getMonths(year)[0]!.firstDay,
    );
    expect(offsets).toEqual([0, -1, -1, 0]);
  });
});
