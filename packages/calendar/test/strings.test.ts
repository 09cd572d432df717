import { describe, expect, it } from "vitest";

import { lunar, observances } from "../../mobile/src/i18n/locales/en/messages.json";
import { flattenMessages } from "../../mobile/test/support/flattenMessages";
import { describeLunarDate, TRADITION_IDS } from "../src";
import { findObservance, listAllObservances } from "./helpers";

const STRINGS = new Map(flattenMessages({ lunar, observances }));

function translate(key: string, values: Record<string, string | number> = {}): string {
  return STRINGS.get(key)!.replace(/{{(\w+)(?:, digits)?}}/g, (_, name: string) =>
    String(values[name]),
  );
}

describe("the English observance strings", () => {
  it("are exactly the keys that the tables use", () => {
    const usedKeys = TRADITION_IDS.flatMap(listAllObservances).flatMap(({ nameKey, aboutKey }) => [
      nameKey,
      aboutKey,
    ]);
    const definedKeys = flattenMessages({ observances }).map(([key]) => key);
    expect([...new Set(usedKeys)].toSorted()).toEqual(definedKeys.toSorted());
  });

  it("have at most 28 words each", () => {
    expect([...STRINGS.values()].filter((text) => text.split(" ").length > 28)).toEqual([]);
  });

  it("name Thailand's Visakha Bucha as Vesak", () => {
    expect(translate(findObservance("thailand", "vesak", 2027).nameKey)).toContain("Vesak");
  });
});

describe("describeLunarDate", () => {
  it.each([
    ["thailand", "2027-01-07", "Month 1, day 14 of the waning moon"],
    ["myanmar", "2026-07-29", "Waso, day 15 of the waxing moon"],
    ["sri-lanka", "2026-05-01", "Vesak (leap month), day 15 of the waxing moon"],
    ["sri-lanka", "2027-05-22", "Vesak, day 2 of the waning moon (a doubled day)"],
    ["china", "2025-07-25", "Leap month 6, day 1"],
    ["tibet", "2024-07-10", "Leap month 6, day 4 (a doubled day)"],
  ] as const)("describes %s %s as %s", (traditionId, date, expected) => {
    expect(describeLunarDate(traditionId, date, translate).date).toBe(expected);
  });

  it.each([
    ["thailand", "2027-01-07", ["Buddhist Era 2570", "Year of the Horse"]],
    ["myanmar", "2027-01-07", ["Buddhist Era 2570", "Myanmar Era 1388"]],
    ["vietnam", "2023-08-01", ["Buddhist Era 2567", "Year of the Cat"]],
    ["japan", "2019-04-30", ["Heisei 31", "Year of the Boar"]],
    ["tibet", "2027-06-18", ["Tibetan year 2154", "Year of the Sheep", "Fire element"]],
  ] as const)("labels the year of %s %s", (traditionId, date, expected) => {
    expect(describeLunarDate(traditionId, date, translate).yearLabels).toEqual(expected);
  });
});
